import { type ReactElement, type ReactNode, use, useRef } from "react";
import {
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
export function Tappable({ label, locked, onPress, style, ...rest }: Props): ReactElement {
  const view = useRef<View>(null);
  const rememberOpener = use(OpenerContext);
  return (
    <Pressable
      ref={view}
      role="button"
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
