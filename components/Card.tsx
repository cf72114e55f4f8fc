import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps, type ViewStyle } from "react-native";

import { CORNER, type Palette, SPACE } from "@/constants/theme";
import { themedStyles, usePalette } from "@/lib/hooks/useTheme";

export function cardSurface(palette: Palette): ViewStyle {
  return {
    borderRadius: CORNER.card,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
    boxShadow: `0 4px 12px ${palette.shadow}`,
  };
}

export function Card({ style, ...rest }: ViewProps): ReactElement {
  return <View style={[useStyles().card, style]} {...rest} />;
}

export function HeroCard({ style, children }: ViewProps): ReactElement {
  const { terracottaTint, honeyTint } = usePalette();
  return (
    <View style={[useStyles().hero, style]}>
      <LinearGradient
        colors={[terracottaTint, honeyTint]}
        start={[0, 0]}
        end={[1, 1]}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  card: { ...cardSurface(palette), padding: SPACE.lg },
  hero: { overflow: "hidden", padding: SPACE.gutter, borderRadius: CORNER.card },
}));
