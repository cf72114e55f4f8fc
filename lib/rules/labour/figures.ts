import { secondsBetween } from "../durations";
import type { Surge } from "./session";

/** A surge with its figures. A missing figure is shown as a dash and never averaged. */
export type SurgeRow = {
  surge: Surge;
  /** Counted from the first surge. */
  number: number;
  durationSec?: number;
  /** From the start of the surge before, unless that stretch is a break. */
  gapSec?: number;
  /** The same stretch, when it is a break. */
  breakSec?: number;
};

export type Averages = {
  surgeCount: number;
  durationSec?: number;
  gapSec?: number;
  breaksLeftOut: number;
};

export const RECENT_SURGES = 6;
/** The longest gap that is common between consecutive surges in early labour. */
export const MAX_EARLY_GAP_SEC = 30 * 60;

const ASSUMED_BREAK_SEC = 60 * 60;
const LIKELY_BREAK_SEC = 20 * 60;
const LIKELY_BREAK_RATIO = 3;

export function recordedSeconds({ startAt, endAt }: Surge): number | undefined {
  return endAt === undefined ? undefined : secondsBetween(startAt, endAt);
}

export function durationOf(surge: Surge): number | undefined {
  return surge.durationUnknown ? undefined : recordedSeconds(surge);
}

function rowOf(surge: Surge, before: Surge | undefined, number: number): SurgeRow {
  const apart = before && secondsBetween(before.startAt, surge.startAt);
  const isBreak = apart !== undefined && (surge.breakBefore ?? apart > ASSUMED_BREAK_SEC);
  return {
    surge,
    number,
    durationSec: durationOf(surge),
    gapSec: isBreak ? undefined : apart,
    breakSec: isBreak ? apart : undefined,
  };
}

/** The one place where figures come from timestamps: rows `from` up to `to`, oldest first. */
export function surgeRows(surges: readonly Surge[], from = 0, to = surges.length): SurgeRow[] {
  const first = Math.max(0, from);
  return surges
    .slice(first, to)
    .map((surge, offset) => rowOf(surge, surges[first + offset - 1], first + offset + 1));
}

export function completedCount(surges: readonly Surge[]): number {
  return surges.findLastIndex(({ endAt }) => endAt !== undefined) + 1;
}

export function findRow(surges: readonly Surge[], id: string): SurgeRow | undefined {
  const index = surges.findLastIndex((surge) => surge.id === id);
  return surgeRows(surges, index, index + 1)[0];
}

function known(figures: (number | undefined)[]): number[] {
  return figures.filter((figure) => figure !== undefined);
}

function mean(figures: number[]): number | undefined {
  if (figures.length === 0) return undefined;
  return Math.round(figures.reduce((total, figure) => total + figure) / figures.length);
}

/** The last `RECENT_SURGES` completed rows, oldest first. */
export function getAveragedRows(surges: readonly Surge[]): SurgeRow[] {
  const endIndex = completedCount(surges);
  return surgeRows(surges, endIndex - RECENT_SURGES, endIndex);
}

/** Averages the displayed whole seconds, so the result can be verified against the list. */
export function averagesOf(surges: readonly Surge[]): Averages {
  const rows = getAveragedRows(surges);
  return {
    surgeCount: rows.length,
    durationSec: mean(known(rows.map((row) => row.durationSec))),
    gapSec: mean(known(rows.map((row) => row.gapSec))),
    breaksLeftOut: known(rows.map((row) => row.breakSec)).length,
  };
}

/** The lower median of the gaps in `rows`. Unlike a mean, it is not skewed by one missed surge. */
export function getMedianGapSec(rows: readonly SurgeRow[]): number | undefined {
  const gaps = known(rows.map((row) => row.gapSec));
  return gaps.sort((a, b) => a - b)[Math.floor((gaps.length - 1) / 2)];
}

/** Whether to offer to mark this row's gap as a break. */
export function looksLikeBreak(surges: readonly Surge[], { number, gapSec }: SurgeRow): boolean {
  const gapBefore = surgeRows(surges, number - 2, number - 1)[0]?.gapSec;
  if (gapSec === undefined || gapBefore === undefined) return false;
  return gapSec > LIKELY_BREAK_SEC && gapSec > LIKELY_BREAK_RATIO * gapBefore;
}
