import { exactTimeText, momentText, type Wall } from "../dates";
import { SECOND } from "../durations";
import { accept, type Checked, refuse } from "../text";
import { mergeBreakFlags, splitBreakFlag } from "./breaks";
import { averagesOf, durationOf, getMedianGapSec, RECENT_SURGES, surgeRows } from "./figures";
import { editSurge, type LabourSession, type Surge } from "./session";

export type EndedSurge = Surge & { endAt: number };

const GUESSED_DURATION_SEC = 60;
const SKIPPED_GAP_RATIO = 1.6;

/** A surge of unknown duration claims only its first second, so others can be added after it. */
function occupiedUntil({ startAt, endAt = Infinity, durationUnknown }: Surge): number {
  return durationUnknown ? startAt + SECOND : endAt;
}

type Obstacle = "backwards" | "future" | "afterSession" | Surge;

function obstacleTo(session: LabourSession, surge: EndedSurge, now: number): Obstacle | undefined {
  const until = occupiedUntil(surge);
  if (until <= surge.startAt) return "backwards";
  if (until > now) return "future";
  if (surge.startAt > (session.endedAt ?? Infinity)) return "afterSession";
  return session.surges.findLast(
    (other) =>
      other.id !== surge.id && other.startAt < until && surge.startAt < occupiedUntil(other),
  );
}

function reasonFor(obstacle: Obstacle, uses24Hours: boolean): string {
  switch (obstacle) {
    case "backwards":
      return "That would end the surge before it starts. Give it a little longer.";
    case "future":
      return "That reaches into the future. Try an earlier start or a shorter surge.";
    case "afterSession":
      return "That is after the session ended. Try an earlier start.";
    default:
      return `That would overlap the surge that began at ${exactTimeText(obstacle.startAt, uses24Hours)}.`;
  }
}

/** Deletes the surge with `id`. Its interval merges into the next surge's, with any break. */
export function removeSurge(session: LabourSession, id: string): LabourSession {
  const index = session.surges.findIndex((surge) => surge.id === id);
  if (index === -1) return session;
  const [removedRow, nextRow] = surgeRows(session.surges, index, index + 2);
  const updated = { ...session, surges: session.surges.filter((surge) => surge.id !== id) };
  if (!removedRow || !nextRow) return updated;
  const breakBefore = mergeBreakFlags(removedRow, nextRow);
  return editSurge(updated, nextRow.surge.id, { breakBefore });
}

function insertAt(session: LabourSession, index: number, surge: Surge): LabourSession {
  const { surges } = session;
  return { ...session, surges: [...surges.slice(0, index), surge, ...surges.slice(index)] };
}

/** Undoes `removeSurge(earlier, id)`, keeping any surge that she has timed since. */
export function restoreSurge(
  session: LabourSession,
  earlier: LabourSession,
  id: string,
): LabourSession {
  const index = earlier.surges.findIndex((surge) => surge.id === id);
  const [surge, next] = [earlier.surges[index], earlier.surges[index + 1]];
  if (!surge || session.surges.some((other) => other.id === id)) return session;
  const restored = insertAt(session, index, surge);
  return next ? editSurge(restored, next.id, { breakBefore: next.breakBefore }) : restored;
}

/** Inserts `surge` in order of `startAt`, splitting any break that contains it. */
function insertSurgeByTime(session: LabourSession, surge: Surge): LabourSession {
  const index = session.surges.findLastIndex(({ startAt }) => startAt <= surge.startAt) + 1;
  const previousSurge = session.surges[index - 1];
  const [nextRow] = surgeRows(session.surges, index, index + 1);
  if (!previousSurge || !nextRow) {
    return insertAt(session, index, { ...surge, breakBefore: undefined });
  }
  const beforeMs = surge.startAt - previousSurge.startAt;
  const afterMs = nextRow.surge.startAt - surge.startAt;
  const insertedSurge = { ...surge, breakBefore: splitBreakFlag(nextRow, beforeMs, afterMs) };
  return editSurge(insertAt(session, index, insertedSurge), nextRow.surge.id, {
    breakBefore: splitBreakFlag(nextRow, afterMs, beforeMs),
  });
}

/**
 * Whether `surge` is already recorded and its new `startAt` passes neither adjacent surge. Only
 * adjacent surges are compared, because `surges` is not sorted by time after a clock change.
 */
function canKeepIndex(surges: readonly Surge[], surge: Surge): boolean {
  const index = surges.findIndex(({ id }) => id === surge.id);
  const recordedSurge = surges[index];
  if (!recordedSurge) return false;
  const rangeStart = Math.min(recordedSurge.startAt, surge.startAt);
  const rangeEnd = Math.max(recordedSurge.startAt, surge.startAt);
  return ![surges[index - 1], surges[index + 1]].some(
    (adjacent) => adjacent && adjacent.startAt > rangeStart && adjacent.startAt < rangeEnd,
  );
}

/** Inserts a missed surge, or updates the times of the recorded surge with the same `id`. */
export function placeSurge(
  session: LabourSession,
  surge: EndedSurge,
  { now, uses24Hours }: Wall,
): Checked<LabourSession> {
  const conflict = obstacleTo(session, surge, now);
  if (conflict) return refuse(reasonFor(conflict, uses24Hours));
  return accept(
    canKeepIndex(session.surges, surge)
      ? editSurge(session, surge.id, surge)
      : insertSurgeByTime(removeSurge(session, surge.id), surge),
  );
}

function usualDurationMs(surges: readonly Surge[]): number {
  return (averagesOf(surges).durationSec || GUESSED_DURATION_SEC) * SECOND;
}

export function asEnded(surge: Surge): EndedSurge {
  return { ...surge, endAt: surge.endAt ?? surge.startAt };
}

export function moved(surge: EndedSurge, by: number): EndedSurge {
  return { ...surge, startAt: surge.startAt + by, endAt: surge.endAt + by };
}

/** A length that is not known starts from her usual one, not from hours left on the timer. */
export function lengthened(surge: EndedSurge, by: number, among: readonly Surge[]): EndedSurge {
  const length =
    durationOf(surge) === undefined ? usualDurationMs(among) : surge.endAt - surge.startAt;
  return { ...surge, endAt: surge.startAt + Math.max(0, length + by), durationUnknown: undefined };
}

/**
 * Returns the first candidate without a conflict: inside a recent long gap, one median gap after
 * the last surge, ending at the latest valid time, or shortly before a recent surge.
 */
export function guessMissedSurge(session: LabourSession, id: string, now: number): EndedSurge {
  const { surges } = session;
  const durationMs = usualDurationMs(surges);
  const medianGapSec = getMedianGapSec(surgeRows(surges, surges.length - RECENT_SURGES));
  const rowsNewestFirst = surgeRows(surges, surges.length - 2 * RECENT_SURGES).reverse();
  const lastSurge = surges.at(-1);
  const latestStartAt = Math.min(now, session.endedAt ?? now) - durationMs;
  const createCandidate = (startAt: number): EndedSurge => ({
    id,
    sessionId: session.id,
    startAt,
    endAt: startAt + durationMs,
  });

  const startTimes: number[] = [];
  if (lastSurge && medianGapSec) {
    for (const { surge, gapSec = 0 } of rowsNewestFirst) {
      if (gapSec < SKIPPED_GAP_RATIO * medianGapSec) continue;
      const intervalCount = Math.round(gapSec / medianGapSec);
      startTimes.push(surge.startAt - Math.round(gapSec / intervalCount) * SECOND);
    }
    startTimes.push(lastSurge.startAt + medianGapSec * SECOND);
  }
  startTimes.push(latestStartAt);
  startTimes.push(...rowsNewestFirst.map(({ surge }) => surge.startAt - 2 * durationMs));

  const validCandidate = startTimes
    .map(createCandidate)
    .find((candidate) => !obstacleTo(session, candidate, now));
  return validCandidate ?? createCandidate(latestStartAt);
}

export function checkPastTime(at: number, now: number): Checked<number> {
  return at > now ? refuse("That time is still in the future.") : accept(at);
}

export function checkBirthTime(session: LabourSession, at: number, wall: Wall): Checked<number> {
  const lastSurge = session.surges.at(-1);
  if (lastSurge && at < lastSurge.startAt) {
    const startTime = momentText(lastSurge.startAt, wall);
    return refuse(`That is before your last surge began, at ${startTime}.`);
  }
  if (!lastSurge && at < session.startedAt) {
    return refuse(`That is before this session began, at ${momentText(session.startedAt, wall)}.`);
  }
  return checkPastTime(at, wall.now);
}
