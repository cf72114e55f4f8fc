import { exactTimeText, momentText, type Wall } from "../dates";
import { SECOND } from "../durations";
import { accept, type Checked, refuse } from "../text";
import { averagesOf, durationOf, RECENT_SURGES, surgeRows, usualGapSec } from "./figures";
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

/** The next gap takes in the deleted one, so it takes on a break that she marked there. */
export function removeSurge(session: LabourSession, id: string): LabourSession {
  const index = session.surges.findIndex((surge) => surge.id === id);
  const next = session.surges[index + 1];
  const without = { ...session, surges: session.surges.filter((surge) => surge.id !== id) };
  return next && session.surges[index]?.breakBefore
    ? editSurge(without, next.id, { breakBefore: true })
    : without;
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

/** A surge that lands inside a marked break splits it, and the longer part stays the break. */
function insertByTime(session: LabourSession, surge: Surge): LabourSession {
  const index = session.surges.findLastIndex(({ startAt }) => startAt <= surge.startAt) + 1;
  const [before, next] = [session.surges[index - 1], session.surges[index]];
  if (!before || !next?.breakBefore || surge.startAt < (before.startAt + next.startAt) / 2) {
    return insertAt(session, index, { ...surge, breakBefore: undefined });
  }
  const inserted = insertAt(session, index, { ...surge, breakBefore: true });
  return editSurge(inserted, next.id, { breakBefore: undefined });
}

/** Adds a missed surge, or gives new times to the one that has its id. */
export function placeSurge(
  session: LabourSession,
  surge: EndedSurge,
  { now, uses24Hours }: Wall,
): Checked<LabourSession> {
  const obstacle = obstacleTo(session, surge, now);
  if (obstacle) return refuse(reasonFor(obstacle, uses24Hours));
  const old = session.surges.find(({ id }) => id === surge.id);
  const keepsItsPlace =
    old &&
    session.surges.every(
      (other) => other === old || other.startAt < old.startAt === other.startAt < surge.startAt,
    );
  return accept(
    keepsItsPlace
      ? editSurge(session, surge.id, surge)
      : insertByTime(removeSurge(session, surge.id), surge),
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

/** Where the rhythm skipped a beat, else where its next beat fell, else as lately as fits. */
export function guessMissedSurge(session: LabourSession, id: string, now: number): EndedSurge {
  const { surges } = session;
  const duration = usualDurationMs(surges);
  const usual = usualGapSec(surges) || Infinity;
  const recent = surgeRows(surges, surges.length - 2 * RECENT_SURGES).reverse();
  const from = (startAt: number): EndedSurge => ({
    id,
    sessionId: session.id,
    startAt,
    endAt: startAt + duration,
  });
  const skippedBeats = recent.flatMap(({ surge, gapSec = 0 }) =>
    gapSec >= SKIPPED_GAP_RATIO * usual
      ? [surge.startAt - Math.round(gapSec / Math.round(gapSec / usual)) * SECOND]
      : [],
  );
  const nextBeat = (surges.at(-1)?.startAt ?? now) + usual * SECOND;
  const beforeOthers = recent.map(({ surge }) => surge.startAt - 2 * duration);
  const guesses = [...skippedBeats, nextBeat, now - duration, ...beforeOthers].map(from);
  return guesses.find((guess) => !obstacleTo(session, guess, now)) ?? from(now - duration);
}

export function checkPastTime(at: number, now: number): Checked<number> {
  return at > now ? refuse("That time is still in the future.") : accept(at);
}

export function checkBirthTime(session: LabourSession, at: number, wall: Wall): Checked<number> {
  const last = session.surges.at(-1);
  if (last && at < last.startAt) {
    return refuse(`That is before your last surge began, at ${momentText(last.startAt, wall)}.`);
  }
  return checkPastTime(at, wall.now);
}
