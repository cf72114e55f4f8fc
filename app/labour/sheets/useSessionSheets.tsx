import { useFocusEffect } from "@react-navigation/native";
import { type ReactElement, useCallback, useState } from "react";

import { findRow } from "@/lib/rules/labour/figures";
import type { LabourSession } from "@/lib/rules/labour/session";

import { BirthTimeSheet } from "./BirthTimeSheet";
import { CallSheet } from "./CallSheet";
import { DeleteSession } from "./DeleteSession";
import { EndSessionSheet } from "./EndSessionSheet";
import { KeepSurge } from "./KeepSurge";
import { MenuSheet } from "./MenuSheet";
import { NoteSheet } from "./NoteSheet";
import type { SessionProps, SessionSheet, ShowSheet } from "./sheet";
import { SurgeDetailSheet } from "./SurgeDetailSheet";
import { AdjustTimesSheet, MissedSurgeSheet } from "./SurgeTimesSheets";
import { useLocks } from "../../paywall/useLocks";
import { CareTeamNumberSheet } from "../../settings/DetailSheets";

function viewOf(sheet: SessionSheet, props: SessionProps): ReactElement | undefined {
  const { session, show } = props;
  const row = "surgeId" in sheet ? findRow(session.surges, sheet.surgeId) : undefined;
  switch (sheet.kind) {
    case "menu":
      return <MenuSheet timing={session.state === "active" ? props : undefined} />;
    case "call":
      return <CallSheet {...props} />;
    case "number":
      return <CareTeamNumberSheet onSaved={() => show({ kind: "call" })} />;
    case "note":
      return <NoteSheet sessionId={session.id} original={sheet.note} />;
    case "missedSurge":
      return <MissedSurgeSheet session={session} />;
    case "end":
      return <EndSessionSheet />;
    case "birthTime":
      return <BirthTimeSheet session={session} />;
    case "deleteSession":
      return <DeleteSession session={session} />;
    case "surge":
    case "justEnded":
      return (
        row && <SurgeDetailSheet {...props} row={row} justEnded={sheet.kind === "justEnded"} />
      );
    case "keep":
      return row && <KeepSurge row={row} show={show} />;
    case "times":
      return row && <AdjustTimesSheet {...props} row={row} />;
  }
}

type SessionSheets = { cover: ReactElement | undefined; show: ShowSheet; close(): void };

/** One sheet at a time over a session, whether it is active or has ended. */
export function useSessionSheets(session: LabourSession): SessionSheets {
  const [sheet, setSheet] = useState<SessionSheet>();
  const { locked, showPaywall } = useLocks();
  // A locked note sheet stays pending while the Paywall is open, so that a purchase reveals it.
  const visibleSheet = locked && sheet?.kind === "note" ? undefined : sheet;
  // Returning without a purchase cancels the pending sheet.
  useFocusEffect(
    useCallback(() => {
      if (locked) setSheet((current) => (current?.kind === "note" ? undefined : current));
    }, [locked]),
  );
  const show: ShowSheet = (next) => {
    setSheet(next);
    if (locked && next.kind === "note") showPaywall();
  };
  return {
    cover: visibleSheet && viewOf(visibleSheet, { session, show }),
    show,
    close: () => setSheet(undefined),
  };
}
