import { AccessibilityInfo, Platform, type View } from "react-native";

export function announce(sentence: string): void {
  if (Platform.OS === "ios") {
    // Unqueued, VoiceOver drops it in favour of the button that she has just pressed.
    AccessibilityInfo.announceForAccessibilityWithOptions(sentence, { queue: true });
  } else {
    AccessibilityInfo.announceForAccessibility(sentence);
  }
}

// Fabric sends accessibility events at once but mounts views after the JavaScript task ends, so an
// event sent from an effect can target a view that is not mounted yet, or is still hidden.
const MOUNT_DELAY_MS = 100;

/** Moves keyboard focus and screen reader focus to `view`. */
export function moveFocus(view: View | null | undefined): void {
  if (!view) return;
  view.focus();
  if (Platform.OS === "web") return;
  setTimeout(() => {
    if (view.isConnected) AccessibilityInfo.sendAccessibilityEvent(view, "focus");
  }, MOUNT_DELAY_MS);
}
