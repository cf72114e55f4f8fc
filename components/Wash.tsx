import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { Accent } from "@/constants/theme";
import { usePalette } from "@/lib/hooks/useTheme";

/** A soft ground that fades from a tint at the top. */
export function Wash({ accent }: { accent: Accent }): ReactElement {
  const palette = usePalette();
  return (
    <LinearGradient
      colors={[palette[`${accent}Tint`], palette.ground]}
      locations={[0, 0.75]}
      style={StyleSheet.absoluteFill}
    />
  );
}
