import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { Footer, Scroll } from "@/components/Scroll";
import { Vignette } from "@/components/Vignette";
import { PICTURES } from "@/constants/pictures";
import { useClock } from "@/lib/hooks/useClock";
import { useStore } from "@/lib/hooks/useStore";
import { HOUR, MINUTE } from "@/lib/rules/durations";
import { type LabourSession, timingUntil } from "@/lib/rules/labour/session";

import { TabScreen } from "../navigation/TabScreen";
import { EndedSession } from "./past/EndedSession";
import { MenuButton } from "./sheets/MenuSheet";
import { useSessionSheets } from "./sheets/useSessionSheets";

// Neither assumes how things turned out.
const AFTER_BIRTH = {
  title: "The timing is done",
  sentence: "Whatever this moment holds, be gentle with yourself. Your record will keep.",
};
const AFTER_STOPPING = {
  title: "Timing has stopped",
  sentence: "Rest if you can. Your record will keep, and you can carry on at any time.",
};

export function ClosingCard({ session }: { session: LabourSession }): ReactElement {
  const { editing, timing } = useStore();
  const { cover, show, close } = useSessionSheets(session);
  // If Done was never tapped, the next labour must not be appended to this session by default.
  const isStale = useClock((now) => now - timingUntil(session) > HOUR, { every: MINUTE });
  const offersNewSession = isStale && session.state === "stopped";
  const startNewSession = (): void => {
    editing.putAwayClosingCard(session);
    timing.startSession();
  };
  return (
    <TabScreen
      actions={<MenuButton onPress={() => show({ kind: "menu" })} />}
      cover={cover}
      onDismiss={close}
    >
      <Scroll>
        <Vignette
          picture={PICTURES.labourClosed}
          {...(session.state === "birth" ? AFTER_BIRTH : AFTER_STOPPING)}
        />
        <EndedSession session={session} show={show} />
      </Scroll>
      <Footer>
        {offersNewSession && <Button label="Start Labour Session" onPress={startNewSession} />}
        <Button
          look={offersNewSession ? "plain" : "filled"}
          label="Done"
          onPress={() => editing.putAwayClosingCard(session)}
        />
      </Footer>
    </TabScreen>
  );
}
