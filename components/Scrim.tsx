import type { ReactElement, ReactNode } from "react";
import { Pressable, type StyleProp, StyleSheet, type ViewStyle } from "react-native";
import Animated, { css } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SPACE } from "@/constants/theme";
import { usePalette } from "@/lib/hooks/useTheme";

import { useCover } from "./cover";

const FADE_IN = {
  animationName: css.keyframes({ from: { opacity: 0 }, to: { opacity: 1 } }),
  animationDuration: 220,
  animationTimingFunction: "ease-out",
} as const;

type Props = { children: ReactNode; style: StyleProp<ViewStyle> };

/** Dims the screen behind a cover. A tap on it dismisses the cover. */
export function Scrim({ children, style }: Props): ReactElement {
  const { dismiss } = useCover();
  const backgroundColor = usePalette().scrim;
  const paddingTop = useSafeAreaInsets().top + SPACE.sm;
  return (
    <Animated.View
      style={[StyleSheet.absoluteFill, { backgroundColor, paddingTop }, style, FADE_IN]}
    >
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        onPress={dismiss}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </Animated.View>
  );
}
