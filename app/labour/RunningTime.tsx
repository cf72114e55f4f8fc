import type { ComponentProps, ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Text } from "@/components/Text";
import { useSecondsSince } from "@/lib/hooks/useClock";
import { timerText } from "@/lib/rules/durations";

type Props = Omit<ComponentProps<typeof Text>, "style"> & { since: number };

/** A component of its own, so that a tick draws this figure and nothing else. */
export function RunningTime({ since, ...text }: Props): ReactElement {
  return (
    <Text role="timer" style={styles.figures} {...text}>
      {timerText(useSecondsSince(since))}
    </Text>
  );
}

const styles = StyleSheet.create({
  figures: { fontVariant: ["tabular-nums"] },
});
