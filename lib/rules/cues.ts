import type { PhaseKind } from "./timeline";

/** A moment that she is told of by sound and touch, other than a phase beginning. */
export type Signal = "finish" | "surgeStart" | "surgeEnd";

export type Cue = PhaseKind | Signal;

/** A cue this far behind its moment would mislead her, so it is dropped. */
export const TOO_LATE_MS = 400;

/** A swell lasts its whole phase, so it can be joined part-way; any other sound marks a moment. */
export function isSwell(cue: Cue): boolean {
  return cue === "inhale" || cue === "exhale";
}
