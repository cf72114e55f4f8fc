import { useEffect, useState } from "react";
import { Keyboard, type KeyboardEventName } from "react-native";

// iOS gives notice, so that the layout can move with the keyboard; Android only reports afterwards.
const EVENTS: KeyboardEventName[] = [
  "keyboardWillShow",
  "keyboardDidShow",
  "keyboardWillHide",
  "keyboardDidHide",
];

export function useKeyboardOpen(): boolean {
  const [open, setOpen] = useState(() => Keyboard.isVisible());
  useEffect(() => {
    const listeners = EVENTS.map((event) =>
      Keyboard.addListener(event, () => setOpen(event.endsWith("Show"))),
    );
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  return open;
}
