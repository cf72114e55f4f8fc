import { type ReactElement, type ReactNode, use, useRef } from "react";
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type View,
  type ViewStyle,
} from "react-native";

import { SIZE } from "@/constants/theme";

import { OpenerContext } from "./cover";

type Props = Omit<PressableProps, "style" | "children" | "onPress"> & {
  /** What a screen reader calls it. */
  label: string;
  locked?: boolean;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** The base of every control: named, large enough for a thumb, and giving a little when pressed. */
export function Tappable(props: Props): ReactElement {
  const { label, role = "button", locked, onPress, style, ...rest } = props;
  const view = useRef<View>(null);
  const rememberOpener = use(OpenerContext);
  return (
    <Pressable
      ref={view}
      // iOS has no trait for "tab", so VoiceOver would read a tab as static text.
      role={Platform.OS === "ios" && role === "tab" ? "button" : role}
      aria-label={locked ? `${label}, locked` : label}
      onPress={() => {
        rememberOpener?.(view);
        onPress();
      }}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: SIZE.target, minHeight: SIZE.target, userSelect: "none" },
  pressed: { opacity: 0.85, transform: [{ scale: 0.985 }] },
});
