import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { usePalette } from "@/lib/hooks/useTheme";

/** Fades the bottom edge of a scroll view. Keep `height` within the content's bottom padding. */
export function BottomFade({ height }: { height: number }): ReactElement {
  const { groundClear, ground } = usePalette();
  return <LinearGradient colors={[groundClear, ground]} style={[styles.fade, { height }]} />;
}

const styles = StyleSheet.create({
  fade: { position: "absolute", left: 0, right: 0, bottom: 0, pointerEvents: "none" },
});
