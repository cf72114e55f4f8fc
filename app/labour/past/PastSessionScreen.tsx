import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { HeroCard } from "@/components/Card";
import { Header } from "@/components/Header";
import { Screen } from "@/components/Screen";
import { Text } from "@/components/Text";
import { SPACE } from "@/constants/theme";
import { usePart, useStore, useUses24Hours } from "@/lib/hooks/useStore";
import { dateText, timeText } from "@/lib/rules/dates";
import { type LabourSession, timingSince, timingUntil } from "@/lib/rules/labour/session";

import { EndedSession } from "./EndedSession";
import { GoBack } from "../../navigation/GoBack";
import type { RouteProps } from "../../navigation/routes";
import { CareTeamFooter } from "../CareTeamFooter";
import { AveragesBlock } from "../log/AveragesBlock";
import { type Edge, Rhythm } from "../log/Rhythm";
import { SessionLog } from "../log/SessionLog";
import { useSessionSheets } from "../sheets/useSessionSheets";

function PastSession({ session }: { session: LabourSession }): ReactElement {
  const { cover, show, close } = useSessionSheets(session);
  const uses24Hours = useUses24Hours();
  const edge = (at: number): Edge => ({ at, label: timeText(at, uses24Hours) });
  const header = (
    <View style={styles.stack}>
      <HeroCard style={styles.stack}>
        <Text variant="overline" colour="quiet">
          The whole session
        </Text>
        <Rhythm
          surges={session.surges}
          from={edge(timingSince(session))}
          to={edge(timingUntil(session))}
        />
        <AveragesBlock surges={session.surges} />
      </HeroCard>
      <EndedSession session={session} show={show} />
    </View>
  );
  return (
    <Screen cover={cover} onDismiss={close}>
      <Header title={dateText(timingSince(session))} />
      <View style={styles.fill}>
        <SessionLog session={session} header={header} show={show} />
      </View>
      <CareTeamFooter />
    </Screen>
  );
}

export function PastSessionScreen({ route }: RouteProps<"PastSession">): ReactElement {
  const session = usePart(useStore().sessions$, (all) =>
    all.find(({ id }) => id === route.params.sessionId),
  );
  return session ? <PastSession session={session} /> : <GoBack />;
}

const styles = StyleSheet.create({
  stack: { gap: SPACE.md },
  fill: { flex: 1 },
});
