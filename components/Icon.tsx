import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactElement } from "react";
import { StyleSheet, Text } from "react-native";

import type { IconName } from "@/constants/icons";
import type { TextColour } from "@/constants/theme";
import { usePalette } from "@/lib/hooks/useTheme";

type Props = { name: IconName; size?: number; colour?: TextColour };

/** Draws the glyph itself, because the library's component rejects unhandled if its font fails. */
export function Icon({ name, size = 22, colour = "main" }: Props): ReactElement {
  const color = usePalette()[colour];
  return (
    <Text aria-hidden allowFontScaling={false} style={[styles.glyph, { color, fontSize: size }]}>
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </Text>
  );
}

const styles = StyleSheet.create({
  glyph: { fontFamily: Ionicons.getFontFamily(), userSelect: "none" },
});
