import { type ReactElement, useState } from "react";

import { Header } from "@/components/Header";
import { CardGap, List } from "@/components/List";
import { ListCard } from "@/components/ListCard";
import { RoundButton } from "@/components/RoundButton";
import { Screen } from "@/components/Screen";
import { EmptyState } from "@/components/Vignette";
import { PICTURES } from "@/constants/pictures";
import { useStore, useValue } from "@/lib/hooks/useStore";
import { dateText } from "@/lib/rules/dates";
import { counted } from "@/lib/rules/durations";
import { pastSessions } from "@/lib/rules/labour/history";
import { type LabourSession, timingSince } from "@/lib/rules/labour/session";
import { outcomeText, sessionSpanText } from "@/lib/rules/labour/wording";

import { useLocks } from "../../paywall/useLocks";
import { DeleteSession } from "../sheets/DeleteSession";

export function PastSessionsScreen(): ReactElement {
  const sessions = pastSessions(useValue(useStore().sessions$));
  const { locked, open } = useLocks();
  const [doomedId, setDoomedId] = useState<string>();
  const doomed = sessions.find(({ id }) => id === doomedId);

  const renderItem = ({ item: session }: { item: LabourSession }): ReactElement => {
    const date = dateText(timingSince(session));
    return (
      <ListCard
        title={date}
        lines={[
          outcomeText(session),
          `${counted(session.surges.length, "surge")} · ${sessionSpanText(session)}`,
        ]}
        locked={locked}
        onPress={() => open(["PastSession", { sessionId: session.id }])}
        action={
          <RoundButton
            bare
            icon="trash-outline"
            colour="quiet"
            label={`Delete the session of ${date}`}
            onPress={() => setDoomedId(session.id)}
          />
        }
      />
    );
  };

  return (
    <Screen
      cover={doomed && <DeleteSession session={doomed} />}
      onDismiss={() => setDoomedId(undefined)}
    >
      <Header title="Past Sessions" />
      {sessions.length > 0 ? (
        <List
          data={sessions}
          keyExtractor={({ id }) => id}
          renderItem={renderItem}
          ItemSeparatorComponent={CardGap}
        />
      ) : (
        <EmptyState
          picture={PICTURES.labourClosed}
          title="No past sessions"
          sentence="When you end a session, it is kept here until you choose to delete it."
        />
      )}
    </Screen>
  );
}
