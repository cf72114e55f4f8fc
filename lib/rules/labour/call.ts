import { momentText, type Wall } from "../dates";
import { counted, HOUR, lengthText, MINUTE, secondsBetween, spanText } from "../durations";
import { oneLine } from "../text";
import { averagesOf, type SurgeRow, surgeRows, usualGapSec } from "./figures";
import { mentions, WATERS_BROKE } from "./milestones";
import { type LabourSession, type Surge, timingSince } from "./session";

/** One thing to read aloud. `caveat` says why a count may be lower than what happened. */
export type Fact = { label: string; value: string; caveat?: string };

const WINDOWS = [
  { label: "Timed in the last 10 minutes", length: 10 * MINUTE },
  { label: "Timed in the last hour", length: HOUR },
];

const LATEST_NOTES = 3;
// A stretch this many usual gaps long has room for a surge that nobody timed.
const UNTIMED_RATIO = 1.75;

/** When timing last resumed, if that was after `since`. */
function resumedAfter(surges: readonly Surge[], since: number): number | undefined {
  const followsUntimedStretch = ({ number, gapSec }: SurgeRow): boolean =>
    gapSec === undefined || gapSec > UNTIMED_RATIO * (usualGapSec(surges, number - 1) ?? Infinity);
  const firstInside = surges.findLastIndex(({ startAt }) => startAt <= since) + 1;
  return surgeRows(surges, Math.max(1, firstInside)).findLast(followsUntimedStretch)?.surge.startAt;
}

function countFacts(session: LabourSession, wall: Wall): Fact[] {
  const { surges } = session;
  const last = surges.at(-1);
  if (!last) return [{ label: "Surges timed", value: "None yet" }];
  const countSince = (since: number): number =>
    surges.filter(({ startAt }) => startAt >= since && startAt <= wall.now).length;
  const quietSec = secondsBetween(last.startAt, wall.now);
  const hasGoneQuiet = (quietSec ?? 0) > UNTIMED_RATIO * (usualGapSec(surges) ?? Infinity);

  const caveatSince = (since: number): string | undefined => {
    if (hasGoneQuiet) return `Nothing timed since ${momentText(last.startAt, wall)}`;
    const resumedAt = resumedAfter(surges, since);
    if (resumedAt !== undefined) return `Timing resumed at ${momentText(resumedAt, wall)}`;
    const beganAt = timingSince(session);
    return beganAt > since ? `Timing only began at ${momentText(beganAt, wall)}` : undefined;
  };
  // An empty window is left out, since "0 surges" would sound as if they had stopped.
  const counts = WINDOWS.flatMap(({ label, length }) => {
    const since = wall.now - length;
    const count = countSince(since);
    return count ? [{ label, value: counted(count, "surge"), caveat: caveatSince(since) }] : [];
  });
  if (!hasGoneQuiet && counts.length === WINDOWS.length) return counts;
  const ago = quietSec === undefined ? "" : ` (${spanText(quietSec)} ago)`;
  return [{ label: "Last surge timed", value: momentText(last.startAt, wall) + ago }, ...counts];
}

export function averageFacts({ surges }: LabourSession): Fact[] {
  const { durationSec, gapSec } = averagesOf(surges);
  return [
    { label: "Lasting about", seconds: durationSec },
    { label: "Start to start, about", seconds: gapSec },
  ]
    .filter(({ seconds }) => seconds !== undefined)
    .map(({ label, seconds }) => ({ label, value: lengthText(seconds) }));
}

/** A midwife asks about the waters however long ago they broke, so that note never drops off. */
function noteFacts({ notes }: LabourSession, wall: Wall): Fact[] {
  return [...notes]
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
    ...countFacts(session, wall),
    ...(fullAccess ? [...averageFacts(session), ...noteFacts(session, wall)] : []),
  ];
}
