import { SECOND } from "../durations";
import { MAX_EARLY_GAP_SEC, type SurgeRow } from "./figures";
import type { Surge } from "./session";

type BreakFlag = Surge["breakBefore"];

/** The `breakBefore` of `nextRow` once `removedRow` is deleted and their intervals merge. */
export function mergeBreakFlags(removedRow: SurgeRow, nextRow: SurgeRow): BreakFlag {
  // `nextRow` becomes the first row, which has no interval before it.
  if (removedRow.number === 1) return undefined;
  if (removedRow.surge.breakBefore || nextRow.surge.breakBefore) return true;
  // An interval that contains an automatic break is long enough to be one too.
  if (removedRow.breakSec !== undefined || nextRow.breakSec !== undefined) return undefined;
  return nextRow.surge.breakBefore ?? removedRow.surge.breakBefore;
}

/**
 * The `breakBefore` of one part of the interval before `splitRow`, once an inserted surge divides
 * it. The longer part of a break stays a break, as does any part over `MAX_EARLY_GAP_SEC`.
 */
export function splitBreakFlag(splitRow: SurgeRow, partMs: number, otherPartMs: number): BreakFlag {
  if (splitRow.surge.breakBefore === false) return false;
  if (splitRow.breakSec === undefined) return undefined;
  return partMs >= otherPartMs || partMs > MAX_EARLY_GAP_SEC * SECOND ? true : undefined;
}
