import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { Footer, Scroll } from "@/components/Scroll";
import { Vignette } from "@/components/Vignette";
import { PICTURES } from "@/constants/pictures";
import { useStore } from "@/lib/hooks/useStore";
import type { LabourSession } from "@/lib/rules/labour/session";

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
  const { editing } = useStore();
  const { cover, show, close } = useSessionSheets(session);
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
        <Button label="Done" onPress={() => editing.putAwayClosingCard(session)} />
      </Footer>
    </TabScreen>
  );
}
