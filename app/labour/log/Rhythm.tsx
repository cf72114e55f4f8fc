import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { Text } from "@/components/Text";
import { SPACE } from "@/constants/theme";
import { usePalette } from "@/lib/hooks/useTheme";
import { counted } from "@/lib/rules/durations";
import { type Wave, wavesBetween } from "@/lib/rules/labour/rhythm";
import type { Surge } from "@/lib/rules/labour/session";

const WIDTH = 3600;
const HEIGHT = 34;
// At true scale a one-minute surge is a 5 px spike. Surges 3 minutes apart still do not overlap.
const WAVE_WIDTH_SCALE = 1.5;

function buildWavePath({ centre, width, height }: Wave): string {
  const halfWidth = width * WIDTH * WAVE_WIDTH_SCALE;
  const buildSlope = (deltaY: number): string =>
    `c${halfWidth / 2} 0 ${halfWidth / 2} ${deltaY} ${halfWidth} ${deltaY}`;
  const peak = height * HEIGHT;
  return `M${centre * WIDTH - halfWidth} ${HEIGHT}${buildSlope(-peak)}${buildSlope(peak)}z`;
}

export type Edge = { at: number; label: string };

/** Surges as waves: placed by time, as wide as they lasted, and as high as they felt. */
export function Rhythm({
  surges,
  from,
  to,
}: {
  surges: readonly Surge[];
  from: Edge;
  to: Edge;
}): ReactElement {
  const { wave } = usePalette();
  const waves = wavesBetween(surges, from.at, to.at);
  const span = `from ${from.label} to ${to.label}`.toLowerCase();
  return (
    <View
      role="img"
      accessible
      aria-label={`A picture of ${counted(waves.length, "surge")} timed ${span}`}
    >
      <Svg
        width="100%"
        height={HEIGHT}
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
        preserveAspectRatio="none"
      >
        <Path d={`M0 ${HEIGHT}h${WIDTH}v-1H0z`} fill={wave} fillOpacity={0.4} />
        {waves.length > 0 && (
          <Path d={waves.map(buildWavePath).join("")} fill={wave} fillOpacity={0.8} />
        )}
      </Svg>
      <View style={styles.edges}>
        {[from, to].map(({ label }, index) => (
          <Text
            key={index}
            variant="caption"
            colour="quiet"
            maxFontSizeMultiplier={1.2}
            style={styles.edge}
          >
            {label}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  edges: { flexDirection: "row", justifyContent: "space-between", gap: SPACE.lg, paddingTop: 2 },
  edge: { flexShrink: 1 },
});
