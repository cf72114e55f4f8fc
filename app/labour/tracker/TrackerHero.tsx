import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import { HeroCard } from "@/components/Card";
import { Picture } from "@/components/Picture";
import { Text } from "@/components/Text";
import { PICTURES } from "@/constants/pictures";
import { SPACE } from "@/constants/theme";
import { useWall } from "@/lib/hooks/useClock";
import { useShortScreen } from "@/lib/hooks/useTheme";
import { HOUR } from "@/lib/rules/durations";
import type { Surge } from "@/lib/rules/labour/session";

import { AveragesBlock } from "../log/AveragesBlock";
import { Rhythm } from "../log/Rhythm";
import { RunningTime } from "../RunningTime";

function LastHourChart({ surges }: { surges: readonly Surge[] }): ReactElement {
  const { now } = useWall();
  return (
    <Rhythm
      surges={surges}
      from={{ at: now - HOUR, label: "An hour ago" }}
      to={{ at: now, label: "Now" }}
    />
  );
}

function FirstSurgePrompt(): ReactElement {
  return (
    <View style={styles.prompt}>
      {!useShortScreen() && <Picture of={PICTURES.welcomeCompanion} style={styles.picture} />}
      <Text variant="stat">Here when you need it</Text>
      <Text colour="soft">Tap the big button as a surge begins, and again as it fades.</Text>
    </View>
  );
}

type Props = { surges: readonly Surge[]; onShowOverlay(): void };

export function TrackerHero({ surges, onShowOverlay }: Props): ReactElement {
  const lastSurge = surges.at(-1);
  const isSurgeOpen = lastSurge !== undefined && lastSurge.endAt === undefined;
  // The compact layout keeps the newest row visible above the surge button.
  const isCompact = useShortScreen();
  return (
    <HeroCard style={[styles.card, isCompact && styles.compactCard]}>
      {lastSurge ? (
        <View>
          <Text variant="overline" colour="quiet">
            {isSurgeOpen ? "This surge so far" : "Since the last surge began"}
          </Text>
          <View style={isCompact && styles.compactRow}>
            <RunningTime
              since={lastSurge.startAt}
              variant={isCompact ? "hero" : "clock"}
              maxFontSizeMultiplier={1.2}
            />
            <View style={isCompact && styles.compactChart}>
              <LastHourChart surges={surges} />
            </View>
          </View>
        </View>
      ) : (
        <FirstSurgePrompt />
      )}
      {isSurgeOpen && (
        <Button
          look="plain"
          icon="chevron-up"
          label="Show the breathing guide"
          onPress={onShowOverlay}
        />
      )}
      <AveragesBlock surges={surges} />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.sm },
  compactCard: { gap: SPACE.xs, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
  compactRow: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: SPACE.md },
  compactChart: { flexGrow: 1, flexBasis: 110 },
  prompt: { gap: SPACE.xs, paddingBottom: SPACE.sm },
  picture: { height: 220, margin: -SPACE.gutter, marginBottom: SPACE.md },
});
