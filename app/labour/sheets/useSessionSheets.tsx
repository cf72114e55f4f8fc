import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useEffect, useEffectEvent, useState } from "react";

import { DeferredMount } from "@/components/DeferredMount";
import { findRow } from "@/lib/rules/labour/figures";
import { isActive, isBrief, type LabourSession, openSurge } from "@/lib/rules/labour/session";

import { BirthTimeSheet } from "./BirthTimeSheet";
import { CallSheet } from "./CallSheet";
import { DeleteSession } from "./DeleteSession";
import { EndSessionSheet } from "./EndSessionSheet";
import { KeepSurge } from "./KeepSurge";
import { MenuSheet } from "./MenuSheet";
import { NoteSheet } from "./NoteSheet";
import { ResumeAfterBirth } from "./ResumeAfterBirth";
import type { SessionProps, SessionSheet, ShowSheet } from "./sheet";
import { SurgeDetailSheet } from "./SurgeDetailSheet";
import { AdjustTimesSheet, MissedSurgeSheet } from "./SurgeTimesSheets";
import { useLocks } from "../../paywall/useLocks";
import { CareTeamNumberSheet } from "../../settings/DetailSheets";

function renderSheet(sheet: SessionSheet, props: SessionProps): ReactElement | undefined {
  const { session, show } = props;
  const row = "surgeId" in sheet ? findRow(session.surges, sheet.surgeId) : undefined;
  switch (sheet.kind) {
    case "menu":
      return <MenuSheet timing={isActive(session) ? props : undefined} />;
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
    case "resume":
      return <ResumeAfterBirth />;
    case "deleteSession":
      return <DeleteSession session={session} />;
    case "surge":
      return row && <SurgeDetailSheet {...props} row={row} justEnded={false} />;
    case "justEnded":
      return (
        row && (
          <DeferredMount>
            <SurgeDetailSheet {...props} row={row} justEnded />
          </DeferredMount>
        )
      );
    case "keep":
      return (
        row && (
          <DeferredMount>
            <KeepSurge row={row} show={show} />
          </DeferredMount>
        )
      );
    case "times":
      return row && <AdjustTimesSheet {...props} row={row} />;
  }
}

type SheetState = {
  sheet?: SessionSheet;
  /** The surge that was open when `sheet` was set. */
  openSurgeId?: string;
  /** Whether access was locked when `sheet` was set. */
  wasLocked?: boolean;
};

function getSheetAfterSurge(session: LabourSession, surgeId?: string): SessionSheet | undefined {
  const surge = session.surges.findLast(({ id }) => id === surgeId);
  return surge && { kind: isBrief(surge) ? "keep" : "justEnded", surgeId: surge.id };
}

type SessionSheets = { cover: ReactElement | undefined; show: ShowSheet; close(): void };

/** Shows one sheet at a time. A surge's start closes it, and a surge's end opens its detail. */
export function useSessionSheets(session: LabourSession): SessionSheets {
  const navigation = useNavigation();
  const { locked, showPaywall } = useLocks();
  const openSurgeId = openSurge(session)?.id;
  const [state, setState] = useState<SheetState>({ openSurgeId });

  // Derived from the session, because the surge bar and magic tap also start and end surges.
  if (state.openSurgeId !== openSurgeId) {
    const sheet = openSurgeId ? undefined : getSheetAfterSurge(session, state.openSurgeId);
    setState({ sheet, openSurgeId });
  }

  const close = (): void => setState((current) => ({ ...current, sheet: undefined }));
  const show: ShowSheet = (sheet) => {
    setState((current) => ({ ...current, sheet, wasLocked: locked }));
    if (locked && sheet.kind === "note") showPaywall();
  };

  // A locked note sheet is pending under the Paywall: a purchase reveals it, and leaving cancels it.
  const isPending = locked && state.sheet?.kind === "note";
  // An expiry closes an open note sheet, which would otherwise reopen with stale text.
  if (isPending && !state.wasLocked) close();
  const cancelPendingSheet = useEffectEvent(close);
  useEffect(
    () => (isPending ? navigation.addListener("focus", () => cancelPendingSheet()) : undefined),
    [isPending, navigation],
  );

  const visibleSheet = isPending ? undefined : state.sheet;
  return { cover: visibleSheet && renderSheet(visibleSheet, { session, show }), show, close };
}
