import { type ReactNode, useDeferredValue, useState } from "react";

import { useClock } from "@/lib/hooks/useClock";
import { useStore, useValue } from "@/lib/hooks/useStore";
import { SECOND } from "@/lib/rules/durations";
import {
  type Confirmed,
  isOverlong,
  type LabourSession,
  openSurge,
  type Surge,
} from "@/lib/rules/labour/session";

import { StillInSurge } from "./StillInSurge";
import { SurgeOverlay } from "./SurgeOverlay";
import type { ShowSheet } from "../sheets/sheet";
import { useSessionSheets } from "../sheets/useSessionSheets";

type OverlongPrompt = { isDue: boolean; snooze(): void };

/** Snoozing delays the prompt as Yes does, but leaves the surge's duration unconfirmed. */
function useOverlongPrompt(surge: Surge | undefined): OverlongPrompt {
  const { clock, timing } = useStore();
  const confirmed = useValue(timing.confirmed$);
  const [snoozed, setSnoozed] = useState<Confirmed>();
  const isDue = useClock(
    (now) => !!surge && isOverlong(surge, now, confirmed) && isOverlong(surge, now, snoozed),
    { every: SECOND, from: surge?.startAt, running: surge !== undefined },
  );
  return { isDue, snooze: () => setSnoozed(surge && { surgeId: surge.id, at: clock.now() }) };
}

type TrackerCover = {
  cover: ReactNode;
  isOverlayVisible: boolean;
  showSheet: ShowSheet;
  showOverlay(): void;
  /** Closes the topmost of the sheet, the prompt and the overlay. */
  dismissCover(): void;
};

/** Selects what renders over the tracker: the surge overlay, and a sheet or a prompt. */
export function useTrackerCover(session: LabourSession): TrackerCover {
  const surge = openSurge(session);
  const { cover: sheet, show: showSheet, close: closeSheet } = useSessionSheets(session);
  const prompt = useOverlongPrompt(surge);
  const [loweredSurgeId, setLoweredSurgeId] = useState<string>();

  const isOverlayVisible = surge !== undefined && surge.id !== loweredSurgeId;
  // The overlay mounts in a low-priority render, so the button's new state is painted first.
  const isOverlayMounted = useDeferredValue(isOverlayVisible) && isOverlayVisible;
  const isPromptVisible = surge !== undefined && prompt.isDue && !sheet;
  const cover = (isOverlayMounted || isPromptVisible || sheet) && (
    <>
      {isOverlayMounted && (
        <SurgeOverlay
          surge={surge}
          surgesBefore={session.surges.length - 1}
          covered={isPromptVisible}
        />
      )}
      {isPromptVisible ? <StillInSurge surge={surge} /> : sheet}
    </>
  );

  const showOverlay = (): void => setLoweredSurgeId(undefined);
  const dismissCover = (): void => {
    if (sheet) closeSheet();
    else if (isPromptVisible) prompt.snooze();
    else setLoweredSurgeId(surge?.id);
  };
  return { cover, isOverlayVisible, showSheet, showOverlay, dismissCover };
}
