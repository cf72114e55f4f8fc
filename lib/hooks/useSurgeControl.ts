import { announce } from "@/lib/device/screenReader";
import { isActive, openSurge, type Surge } from "@/lib/rules/labour/session";
import { spokenDuration } from "@/lib/rules/labour/wording";

import { usePart, useStore } from "./useStore";

type SurgeControl = {
  open: Surge | undefined;
  label: "Surge Starts" | "Surge Ends";
  /** Performs the action in `label`. Returns false if the double-tap guard ignored it. */
  press(): boolean;
  end(answer?: { forgotten: boolean }): boolean;
};

export function useSessionActive(): boolean {
  return usePart(useStore().sessions$, (sessions) => sessions.some(isActive));
}

/** Starts and ends surges, and confirms each by touch, sound and speech. */
export function useSurgeControl(): SurgeControl {
  const { sessions$, timing, cues } = useStore();
  const open = usePart(sessions$, (sessions) => openSurge(sessions.find(isActive)));

  const start = (): boolean => {
    if (!timing.startSurge()) return false;
    cues.signal("surgeStart");
    announce("Surge started");
    return true;
  };
  const end: SurgeControl["end"] = (answer) => {
    const ended = timing.endSurge(answer);
    if (!ended) return false;
    cues.signal("surgeEnd");
    announce(`Surge ended, ${spokenDuration(ended)}`);
    return true;
  };
  return open
    ? { open, label: "Surge Ends", press: () => end(), end }
    : { open, label: "Surge Starts", press: start, end };
}
