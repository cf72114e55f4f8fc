import { secondsBetween } from "../durations";
import {
  getMedianGapSec,
  MAX_EARLY_GAP_SEC,
  RECENT_SURGES,
  type SurgeRow,
  surgeRows,
} from "./figures";
import type { Surge } from "./session";

// An interval this many times the preceding median gap can contain an unrecorded surge.
const PRECEDING_GAP_RATIO = 1.75;
// Gaps shorten as labour progresses, so the comparison with later gaps needs a higher threshold.
const FOLLOWING_GAP_RATIO = 3;
const MIN_FOLLOWING_THRESHOLD_SEC = 10 * 60;

function getUntimedThresholdSec(expectedGapSec: number): number {
  return Math.min(PRECEDING_GAP_RATIO * expectedGapSec, MAX_EARLY_GAP_SEC);
}

/** Whether the interval before `row` may contain unrecorded surges. */
export function isAfterUntimedInterval(surges: readonly Surge[], row: SurgeRow): boolean {
  const index = row.number - 1;
  if (index === 0) return false;
  if (row.gapSec === undefined) return true;

  const precedingRows = surgeRows(surges, index - RECENT_SURGES, index);
  if (row.gapSec > getUntimedThresholdSec(getMedianGapSec(precedingRows) ?? Infinity)) return true;

  const followingRows = surgeRows(surges, index + 1, index + 1 + RECENT_SURGES);
  const followingGapSec = getMedianGapSec(followingRows) ?? Infinity;
  return row.gapSec > Math.max(FOLLOWING_GAP_RATIO * followingGapSec, MIN_FOLLOWING_THRESHOLD_SEC);
}

/** Whether the interval from the last surge to `now` may contain unrecorded surges. */
export function isTimingIdle(surges: readonly Surge[], now: number): boolean {
  const recentRows = surgeRows(surges, surges.length - RECENT_SURGES);
  const lastRow = recentRows.at(-1);
  if (!lastRow) return false;
  // The median lags when gaps shorten quickly, so the latest gap caps it.
  const expectedGapSec = Math.min(
    getMedianGapSec(recentRows) ?? Infinity,
    lastRow.gapSec ?? Infinity,
  );
  const idleSec = secondsBetween(lastRow.surge.startAt, now) ?? 0;
  return idleSec > getUntimedThresholdSec(expectedGapSec);
}
