import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { HeroCard } from "@/components/Card";
import { Text } from "@/components/Text";
import { SPACE } from "@/constants/theme";
import { useWall } from "@/lib/hooks/useClock";
import { HOUR } from "@/lib/rules/durations";
import type { Surge } from "@/lib/rules/labour/session";

import { AveragesBlock } from "../log/AveragesBlock";
import { Rhythm } from "../log/Rhythm";
import { RunningTime } from "../RunningTime";

function LastHour({ surges }: { surges: readonly Surge[] }): ReactElement {
  const { now } = useWall();
  return (
    <Rhythm
      surges={surges}
      from={{ at: now - HOUR, label: "An hour ago" }}
      to={{ at: now, label: "Now" }}
    />
  );
}

type Props = { surges: readonly Surge[]; hidden: boolean };

export function TrackerHero({ surges, hidden }: Props): ReactElement {
  const last = surges.at(-1);
  return (
    <HeroCard style={styles.card}>
      {last ? (
        <View>
          <Text variant="overline" colour="quiet">
            {last.endAt === undefined ? "This surge so far" : "Since the last surge began"}
          </Text>
          <RunningTime
            since={last.startAt}
            hidden={hidden}
            variant="clock"
            maxFontSizeMultiplier={1.2}
          />
          <LastHour surges={surges} />
        </View>
      ) : (
        <View style={styles.welcome}>
          <Text variant="title">Here when you need it</Text>
          <Text colour="soft">Tap the big button as a surge begins, and again as it fades.</Text>
        </View>
      )}
      <AveragesBlock surges={surges} />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.sm },
  welcome: { gap: SPACE.xs, paddingBottom: SPACE.sm },
});
