import { SECOND } from "../durations";
import { completedCount, surgeRows } from "./figures";
import { MAX_SENSATION, type Surge } from "./session";

/** A surge in a picture, each measure from 0 to 1. `width` is the width at half height. */
export type Wave = { centre: number; width: number; height: number };

const UNRATED_HEIGHT = 0.55;
const LOWEST_HEIGHT = 0.2;
// Keeps a brief surge, or one of unknown length, visible in a picture of a whole labour.
const NARROWEST = 0.003;

export function wavesBetween(surges: readonly Surge[], from: number, to: number): Wave[] {
  const span = Math.max(to - from, SECOND);
  const firstInside = surges.findLastIndex(({ startAt }) => startAt < from) + 1;
  return surgeRows(surges, firstInside, completedCount(surges))
    .filter(({ surge }) => surge.startAt <= to)
    .map(({ surge: { startAt, sensation }, durationSec = 0 }) => {
      const width = Math.max((durationSec * SECOND) / span, NARROWEST);
      const height = sensation
        ? LOWEST_HEIGHT + ((1 - LOWEST_HEIGHT) * sensation) / MAX_SENSATION
        : UNRATED_HEIGHT;
      return { centre: (startAt - from) / span + width / 2, width, height };
    });
}
