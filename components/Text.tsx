import type { ReactElement } from "react";
import { Text as PlainText, StyleSheet, type TextProps } from "react-native";

import { type TextColour, TYPE } from "@/constants/theme";
import { usePalette } from "@/lib/hooks/useTheme";

export type TextVariant = keyof typeof TYPE;

type Props = TextProps & { variant?: TextVariant; colour?: TextColour; centred?: boolean };

export function Text({
  variant = "body",
  colour = "main",
  centred,
  style,
  ...rest
}: Props): ReactElement {
  const color = usePalette()[colour];
  return (
    <PlainText
      maxFontSizeMultiplier={2}
      style={[styles[variant], { color }, centred && styles.centred, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ ...TYPE, centred: { textAlign: "center" } });
