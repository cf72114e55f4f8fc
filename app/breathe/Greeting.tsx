import type { ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";

import { HeroCard } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { RestingOrb } from "@/components/Orb";
import { Tappable } from "@/components/Tappable";
import { Text } from "@/components/Text";
import { CORNER, SPACE } from "@/constants/theme";
import { useClock, useToday } from "@/lib/hooks/useClock";
import { usePregnancy } from "@/lib/hooks/usePregnancy";
import { usePref, useStore, useValue } from "@/lib/hooks/useStore";
import { themedStyles } from "@/lib/hooks/useTheme";
import { greetingAt } from "@/lib/rules/dates";
import { MINUTE } from "@/lib/rules/durations";
import { practiceLine, practisedDays } from "@/lib/rules/practice";

import { useRoutes } from "../navigation/routes";

const ORB = 172;
const LONG_NAME = 12;
const ROOMY_SCREEN = 360;

function PracticeWeek(): ReactElement {
  const styles = useStyles();
  const routes = useRoutes();
  const logs = useValue(useStore().practice$);
  const today = useToday();
  const days = practisedDays(logs, today);
  const line = practiceLine(logs, today);
  return (
    <Tappable
      label={`Your practice. ${line}. ${days.filter(Boolean).length} of the last ${days.length} days.`}
      onPress={() => routes.navigate("PracticeHistory")}
      style={styles.week}
    >
      <Text variant="small" colour="soft">
        {line}
      </Text>
      <View style={styles.days}>
        {days.map((practised, index) => (
          <View key={index} style={[styles.day, !practised && styles.restDay]} />
        ))}
        <Icon name="chevron-forward" size={14} colour="quiet" />
      </View>
    </Tappable>
  );
}

export function Greeting(): ReactElement {
  const styles = useStyles();
  const name = usePref("name");
  const pregnancy = usePregnancy();
  const greeting = useClock(greetingAt, { every: MINUTE });
  const { width, fontScale } = useWindowDimensions();
  const longName = (name?.length ?? 0) > LONG_NAME;
  // The orb slides further off the card when the words need its room.
  const orbShowing = longName || width / fontScale < ROOMY_SCREEN ? 64 : 124;
  return (
    <HeroCard style={[styles.card, { paddingRight: orbShowing + SPACE.sm }]}>
      <View style={[styles.orb, { right: orbShowing - ORB }]}>
        <RestingOrb size={ORB} />
      </View>
      {pregnancy && <Text variant="overline" colour="quiet">{`Week ${pregnancy.weeks}`}</Text>}
      <Text testID="greeting" variant={longName ? "heading" : "title"}>
        {name ? `${greeting}, ${name}` : greeting}
      </Text>
      <PracticeWeek />
    </HeroCard>
  );
}

const useStyles = themedStyles((palette) => ({
  card: { minHeight: 156, justifyContent: "center", gap: SPACE.xs },
  orb: { position: "absolute", top: 0, bottom: 0, justifyContent: "center" },
  week: { justifyContent: "center", gap: SPACE.sm },
  days: { flexDirection: "row", alignItems: "center", gap: 6 },
  day: { width: 12, height: 12, borderRadius: CORNER.pill, backgroundColor: palette.wave },
  restDay: { opacity: 0.22 },
}));
