import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { Glide, type Pose } from "@/components/Glide";
import { Text } from "@/components/Text";
import { CORNER, SPACE } from "@/constants/theme";
import type { Guide } from "@/lib/hooks/useGuide";
import { themedStyles } from "@/lib/hooks/useTheme";
import { floorBetween } from "@/lib/rules/exercises";
import { between } from "@/lib/rules/timeline";

type Props = { guide: Guide; levels: number; height: number };

export function ElevatorGauge({ guide, levels, height }: Props): ReactElement {
  const styles = useStyles();
  const { span, fromLevel, phase } = guide;
  const floor = floorBetween(fromLevel, phase.level, levels);
  const stepped = useReducedMotion();
  const poseAt = (progress: number): Pose => {
    const level = stepped ? floor / levels : between(fromLevel, phase.level, progress);
    return { transform: [{ translateY: (1 - level) * height }] };
  };
  const floorsDownwards = Array.from({ length: levels }, (_, index) => levels - index);
  return (
    <View style={styles.gauge}>
      <View aria-hidden style={[styles.shaft, { height }]}>
        <Glide
          testID="elevator-fill"
          span={span}
          poseAt={poseAt}
          style={[StyleSheet.absoluteFill, styles.fill]}
        />
        {floorsDownwards.map((each) => (
          <View key={each} style={[styles.floor, each === floor && styles.current]}>
            <Text
              variant="heading"
              colour={each === floor ? "ground" : "main"}
              maxFontSizeMultiplier={1.4}
            >
              {each}
            </Text>
          </View>
        ))}
      </View>
      <Text testID="elevator-floor" variant="smallLabel" colour="sage" maxFontSizeMultiplier={1.2}>
        {floor > 0 ? `Floor ${floor}` : "Resting"}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  gauge: { alignItems: "center", gap: SPACE.xs },
  shaft: {
    width: 64,
    overflow: "hidden",
    alignItems: "center",
    justifyContent: "space-around",
    borderRadius: CORNER.pill,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
  },
  fill: { backgroundColor: palette.gauge },
  floor: {
    flex: 1,
    maxHeight: 44,
    aspectRatio: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: CORNER.pill,
  },
  current: { backgroundColor: palette.sage },
}));
