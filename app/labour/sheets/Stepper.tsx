import { type ReactElement, useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";

import { Pill, Pills } from "@/components/Pills";
import { Text } from "@/components/Text";
import { SPACE } from "@/constants/theme";
import { announce } from "@/lib/device/screenReader";
import { lengthText, SECOND, spokenLength } from "@/lib/rules/durations";

const DIRECTIONS = { time: ["earlier", "later"], length: ["shorter", "longer"] } as const;

type Props = {
  label: string;
  value: string;
  of: keyof typeof DIRECTIONS;
  /** The small step and the large one, in seconds. */
  steps: readonly [number, number];
  onStep(milliseconds: number): void;
};

export function Stepper({ label, value, of, steps: [small, large], onStep }: Props): ReactElement {
  const [down, up] = DIRECTIONS[of];
  const previousValue = useRef(value);
  useEffect(() => {
    if (value !== previousValue.current) announce(`${label} ${value}`);
    previousValue.current = value;
  }, [label, value]);
  return (
    <View role="group" aria-label={label} style={styles.stepper}>
      <View style={styles.reading}>
        <Text variant="overline" colour="quiet">
          {label}
        </Text>
        <Text variant="stat" style={styles.value}>
          {value}
        </Text>
      </View>
      <Pills>
        {[-large, -small, small, large].map((by) => (
          <Pill
            key={by}
            label={`${spokenLength(Math.abs(by))} ${by < 0 ? down : up}`}
            text={`${by < 0 ? "−" : "+"}${lengthText(Math.abs(by))}`}
            style={styles.step}
            onPress={() => onStep(by * SECOND)}
          />
        ))}
      </Pills>
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { gap: SPACE.sm },
  reading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACE.md,
  },
  value: { flexShrink: 1 },
  step: { minWidth: "22%", paddingHorizontal: 2 },
});
