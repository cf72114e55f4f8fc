import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { LockBadge } from "@/components/IconDisc";
import { Tappable } from "@/components/Tappable";
import { Text } from "@/components/Text";
import { SPACE } from "@/constants/theme";
import { spokenLength, timerText } from "@/lib/rules/durations";
import { averagesOf } from "@/lib/rules/labour/figures";
import type { Surge } from "@/lib/rules/labour/session";
import { averagesCaption } from "@/lib/rules/labour/wording";

import { useLocks } from "../../paywall/useLocks";

type AverageProps = { label: string; seconds: number | undefined; locked: boolean };

function Average({ label, seconds, locked }: AverageProps): ReactElement {
  const spoken = locked || seconds === undefined ? "none to show" : spokenLength(seconds);
  return (
    <View
      accessible={!locked}
      role="group"
      aria-label={`${label}, ${spoken}`}
      style={styles.average}
    >
      <Text variant="stat" colour={locked ? "quiet" : "main"}>
        {locked ? "–:––" : timerText(seconds)}
      </Text>
      <Text variant="caption" colour="quiet">
        {label}
      </Text>
    </View>
  );
}

export function AveragesBlock({ surges }: { surges: readonly Surge[] }): ReactElement {
  const { locked, showPaywall } = useLocks();
  const averages = averagesOf(surges);
  const figures = (
    <>
      <View style={styles.pair}>
        <Average label="Average duration" seconds={averages.durationSec} locked={locked} />
        <Average label="Average gap" seconds={averages.gapSec} locked={locked} />
      </View>
      <Text variant="caption" colour="quiet">
        {averagesCaption(averages)}
      </Text>
    </>
  );
  if (!locked) return <View testID="surge-averages">{figures}</View>;
  return (
    <Tappable testID="surge-averages" label="Averages" locked onPress={showPaywall}>
      {figures}
      <View style={styles.lock}>
        <LockBadge />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: "row", gap: SPACE.md, paddingBottom: SPACE.xs },
  average: { flex: 1 },
  lock: { position: "absolute", top: 0, right: 0 },
});
