import { type ReactElement, useState } from "react";

import { Button } from "@/components/Button";
import { Footer } from "@/components/Scroll";
import { EmptyState } from "@/components/Vignette";
import { PICTURES } from "@/constants/pictures";
import { usePart, useStore } from "@/lib/hooks/useStore";
import { resumableSession } from "@/lib/rules/labour/history";

import { CareTeamFooter } from "./CareTeamFooter";
import { TabScreen } from "../navigation/TabScreen";
import { MenuButton, MenuSheet } from "./sheets/MenuSheet";

export function NoSession(): ReactElement {
  const { sessions$, unreadable$, timing } = useStore();
  const resumable = usePart(sessions$, resumableSession);
  // After a failed read there may well be a session, so the title must not say that there is none.
  const readFailed = usePart(unreadable$, (names) => names.length > 0);
  const [menuOpen, setMenuOpen] = useState(false);
  return (
    <TabScreen
      actions={<MenuButton onPress={() => setMenuOpen(true)} />}
      cover={menuOpen && <MenuSheet />}
      onDismiss={() => setMenuOpen(false)}
    >
      <EmptyState
        picture={PICTURES.labourWaiting}
        title={readFailed ? "Ready when you are" : "No labour session yet"}
        sentence="When your surges begin, start here. One button times each, and you’ll be guided to breathe through it."
      />
      <Footer>
        {resumable?.state === "stopped" && (
          <Button look="plain" label="Carry on timing" onPress={timing.carryOn} />
        )}
        <Button label="Start Labour Session" onPress={timing.startSession} />
        <CareTeamFooter />
      </Footer>
    </TabScreen>
  );
}
