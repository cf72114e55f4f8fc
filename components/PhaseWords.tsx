import { type ReactElement, useEffect } from "react";
import { Platform, StyleSheet, View } from "react-native";

import { announce } from "@/lib/device/screenReader";
import type { Phase, PhaseKind } from "@/lib/rules/timeline";

import { Text } from "./Text";

const LABELS: Record<PhaseKind, string> = {
  inhale: "Inhale",
  hold: "Hold",
  exhale: "Exhale",
  squeeze: "Squeeze",
  relax: "Relax",
  lift: "Lift",
  lower: "Lower",
};

// The words are already large, and must stay inside their circle.
const MOST_SCALE = 1.2;
const SMALL_CIRCLE = 230;

type Props = { phase: Phase; count: number; size: number };

/** The phase and its count, centred on a picture. A screen reader hears the phase alone. */
export function PhaseWords({ phase, count, size }: Props): ReactElement {
  useEffect(() => {
    // iOS has no live regions.
    if (Platform.OS === "ios") announce(LABELS[phase.kind]);
  }, [phase]);
  return (
    <View style={[StyleSheet.absoluteFill, styles.centre]}>
      <View aria-live="polite" collapsable={false}>
        <Text
          testID="phase-label"
          variant={size < SMALL_CIRCLE ? "stat" : "title"}
          centred
          maxFontSizeMultiplier={MOST_SCALE}
        >
          {LABELS[phase.kind]}
        </Text>
      </View>
      <Text
        testID="phase-count"
        aria-hidden
        variant="count"
        centred
        maxFontSizeMultiplier={MOST_SCALE}
      >
        {count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  centre: { justifyContent: "center" },
});
