import { type ReactNode, useState } from "react";

import { useClock } from "@/lib/hooks/useClock";
import { useStore, useValue } from "@/lib/hooks/useStore";
import { SECOND } from "@/lib/rules/durations";
import { isBrief, isOverlong, type LabourSession, openSurge } from "@/lib/rules/labour/session";

import { StillInSurge } from "./StillInSurge";
import { SurgeOverlay } from "./SurgeOverlay";
import type { ShowSheet } from "../sheets/sheet";
import { useSessionSheets } from "../sheets/useSessionSheets";

type TrackerCover = { cover: ReactNode; overlayUp: boolean; show: ShowSheet; dismiss(): void };

/** What she has put aside during one surge. */
type Aside = { surgeId?: string; overlay?: boolean; question?: boolean };

/** What lies over the tracker: the overlay while a surge is open, and a sheet or a question. */
export function useTrackerCover(session: LabourSession): TrackerCover {
  const open = openSurge(session);
  const { cover: sheet, show, close } = useSessionSheets(session);
  const [aside, setAside] = useState<Aside>({ surgeId: open?.id });
  const confirmed = useValue(useStore().timing.confirmed$);
  const overlong = useClock((now) => open && isOverlong(open, now, confirmed), {
    every: SECOND,
    from: open?.startAt,
    running: open !== undefined,
  });

  // Follows the record and not the button, since the bar and VoiceOver start and end surges too.
  if (aside.surgeId !== open?.id) {
    setAside({ surgeId: open?.id });
    const ended = open ? undefined : session.surges.findLast(({ id }) => id === aside.surgeId);
    if (ended) show({ kind: isBrief(ended) ? "keep" : "justEnded", surgeId: ended.id });
    else close();
  }

  const overlayUp = open !== undefined && !aside.overlay;
  const asking = overlong === true && !aside.question && !sheet;
  const dismiss = (): void => {
    if (sheet) close();
    else setAside(asking ? { ...aside, question: true } : { ...aside, overlay: true });
  };
  const cover = (overlayUp || asking || sheet) && (
    <>
      {overlayUp && (
        <SurgeOverlay surge={open} surgesBefore={session.surges.length - 1} covered={asking} />
      )}
      {asking && open ? <StillInSurge surge={open} /> : sheet}
    </>
  );
  return { cover, overlayUp, show, dismiss };
}
