import { announce } from "@/lib/device/screenReader";
import { isActive, openSurge, type Surge } from "@/lib/rules/labour/session";
import { spokenDuration } from "@/lib/rules/labour/wording";

import { usePart, useStore } from "./useStore";

type SurgeControl = {
  open: Surge | undefined;
  label: "Surge Starts" | "Surge Ends";
  /** Does what `label` says. */
  press(): void;
  end(answer?: { forgotten: boolean }): void;
};

export function useSessionActive(): boolean {
  return usePart(useStore().sessions$, (sessions) => sessions.some(isActive));
}

/** Starts and ends surges, and confirms each by touch, sound and speech. */
export function useSurgeControl(): SurgeControl {
  const { sessions$, timing, cues } = useStore();
  const open = usePart(sessions$, (sessions) => openSurge(sessions.find(isActive)));

  const start = (): void => {
    if (!timing.startSurge()) return;
    cues.signal("surgeStart");
    announce("Surge started");
  };
  const end: SurgeControl["end"] = (answer) => {
    const ended = timing.endSurge(answer);
    if (!ended) return;
    cues.signal("surgeEnd");
    announce(`Surge ended, ${spokenDuration(ended)}`);
  };
  return open
    ? { open, label: "Surge Ends", press: () => end(), end }
    : { open, label: "Surge Starts", press: start, end };
}
