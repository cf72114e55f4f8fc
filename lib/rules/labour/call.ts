import { momentText, type Wall } from "../dates";
import { counted, HOUR, lengthText, MINUTE, secondsBetween, spanText } from "../durations";
import { oneLine } from "../text";
import { averagesOf, getAveragedRows, surgeRows } from "./figures";
import { mentions, WATERS_BROKE } from "./milestones";
import { type LabourSession, type Surge, timingSince } from "./session";
import { isAfterUntimedInterval, isTimingIdle } from "./untimedIntervals";

/** One thing to read aloud. `caveat` says why `value` may understate the surge frequency. */
export type Fact = { label: string; value: string; caveat?: string };

const WINDOWS = [
  { label: "Timed in the last 10 minutes", length: 10 * MINUTE },
  { label: "Timed in the last hour", length: HOUR },
];

const LAST_SURGE_LABEL = "Last surge timed";
const LATEST_NOTES = 3;

/**
 * The index of the first surge that started at or after `windowStart`. Surges recorded before the
 * clock was set back are excluded, because their timestamps are not comparable with the window.
 */
function findFirstIndexInWindow(surges: readonly Surge[], windowStart: number): number {
  const lastExcludedIndex = surges.findLastIndex(
    ({ startAt }, index) =>
      startAt < windowStart || startAt > (surges[index + 1]?.startAt ?? Infinity),
  );
  return lastExcludedIndex + 1;
}

/** Describes each part of the window in which surges may have gone unrecorded. */
function buildCountCaveat(
  surges: readonly Surge[],
  windowStart: number,
  wall: Wall,
): string | undefined {
  const rows = surgeRows(surges, findFirstIndexInWindow(surges, windowStart));
  const resumedRow = rows.findLast((row) => isAfterUntimedInterval(surges, row));
  const firstSurge = surges[0];
  const lastSurge = surges.at(-1);
  const sentences: string[] = [];
  if (firstSurge && firstSurge.startAt > windowStart) {
    sentences.push(`Timing only began at ${momentText(firstSurge.startAt, wall)}`);
  }
  if (resumedRow) {
    sentences.push(`Timing resumed at ${momentText(resumedRow.surge.startAt, wall)}`);
  }
  if (lastSurge && isTimingIdle(surges, wall.now)) {
    sentences.push(`Nothing timed since ${momentText(lastSurge.startAt, wall)}`);
  }
  return sentences.length > 0 ? sentences.join(". ") : undefined;
}

function buildCountFacts(surges: readonly Surge[], wall: Wall): Fact[] {
  const lastSurge = surges.at(-1);
  if (!lastSurge) return [{ label: "Surges timed", value: "None yet" }];

  const lastSurgeTime = momentText(lastSurge.startAt, wall);
  const idleSec = secondsBetween(lastSurge.startAt, wall.now);
  if (idleSec === undefined) {
    const caveat = "The phone’s clock has changed since then";
    return [{ label: LAST_SURGE_LABEL, value: lastSurgeTime, caveat }];
  }

  const countFacts = WINDOWS.flatMap(({ label, length }) => {
    const windowStart = wall.now - length;
    const surgeCount = surges.length - findFirstIndexInWindow(surges, windowStart);
    // An empty window is omitted: "0 surges" would imply that the surges had stopped.
    if (surgeCount === 0) return [];
    const caveat = buildCountCaveat(surges, windowStart, wall);
    return [{ label, value: counted(surgeCount, "surge"), caveat }];
  });
  if (countFacts.length === WINDOWS.length && !isTimingIdle(surges, wall.now)) return countFacts;
  const value = `${lastSurgeTime} (${spanText(idleSec)} ago)`;
  return [{ label: LAST_SURGE_LABEL, value }, ...countFacts];
}

/** An untimed interval that is not marked as a break inflates the average gap. */
function buildAverageGapCaveat(surges: readonly Surge[]): string | undefined {
  const untimedGaps = getAveragedRows(surges)
    .filter((row) => isAfterUntimedInterval(surges, row))
    .map((row) => row.gapSec)
    .filter((gapSec) => gapSec !== undefined);
  if (untimedGaps.length === 0) return undefined;
  return `Includes a gap of ${spanText(Math.max(...untimedGaps))}`;
}

export function buildAverageFacts({ surges }: LabourSession): Fact[] {
  const { durationSec, gapSec } = averagesOf(surges);
  const facts: Fact[] = [];
  if (durationSec !== undefined) {
    facts.push({ label: "Lasting about", value: lengthText(durationSec) });
  }
  if (gapSec !== undefined) {
    const caveat = buildAverageGapCaveat(surges);
    facts.push({ label: "Start to start, about", value: lengthText(gapSec), caveat });
  }
  return facts;
}

/** The latest session and surge notes. One that mentions `WATERS_BROKE` is always included. */
function buildNoteFacts({ notes, surges }: LabourSession, wall: Wall): Fact[] {
  const surgeNotes = surges.flatMap(({ note, startAt }) =>
    note ? { text: note, at: startAt } : [],
  );
  return [...surgeNotes, ...notes]
    .sort((first, second) => first.at - second.at)
    .reverse()
    .filter(({ text }, index) => index < LATEST_NOTES || mentions(text, WATERS_BROKE))
    .map(({ text, at }) => ({ label: oneLine(text), value: momentText(at, wall) }));
}

/** What a midwife asks on the phone, for an active session. */
export function callFacts(session: LabourSession, wall: Wall, fullAccess: boolean): Fact[] {
  const since = timingSince(session);
  const seconds = secondsBetween(since, wall.now);
  const span = seconds === undefined ? "" : ` (${spanText(seconds)})`;
  return [
    { label: "Timing since", value: momentText(since, wall) + span },
    ...buildCountFacts(session.surges, wall),
    ...(fullAccess ? [...buildAverageFacts(session), ...buildNoteFacts(session, wall)] : []),
  ];
}
