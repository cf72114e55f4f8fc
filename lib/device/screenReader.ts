import { AccessibilityInfo, Platform, type View } from "react-native";

export function announce(sentence: string): void {
  if (Platform.OS === "ios") {
    // Unqueued, VoiceOver drops it in favour of the button that she has just pressed.
    AccessibilityInfo.announceForAccessibilityWithOptions(sentence, { queue: true });
  } else {
    AccessibilityInfo.announceForAccessibility(sentence);
  }
}

/** Moves both the keyboard's focus and the screen reader's. */
export function moveFocus(view: View | null | undefined): void {
  if (!view) return;
  view.focus();
  if (Platform.OS !== "web") AccessibilityInfo.sendAccessibilityEvent(view, "focus");
}
