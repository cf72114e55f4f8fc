import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import type { Accent } from "@/constants/theme";
import { usePalette } from "@/lib/hooks/useTheme";

const WAVE_PATHS = [
  "M0 14C18 0 34 2 52 12S84 22 100 6V100H0z",
  "M0 26C20 38 36 34 54 24S86 16 100 28V100H0z",
  "M0 48C16 36 36 38 54 46S84 52 100 42V100H0z",
];

export function WaveBackground({ accent }: { accent: Accent }): ReactElement {
  const fill = usePalette()[`${accent}Tint`];
  return (
    <View aria-hidden style={styles.container}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        {WAVE_PATHS.map((path) => (
          <Path key={path} d={path} fill={fill} fillOpacity={0.55} />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: "absolute", left: 0, right: 0, bottom: 0, height: "32%" },
});
