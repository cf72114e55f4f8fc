import type { Wall } from "@/lib/rules/dates";
import { MINUTE, SECOND } from "@/lib/rules/durations";
import type { EndedSurge } from "@/lib/rules/labour/corrections";
import type { LabourSession, SessionNote, Surge } from "@/lib/rules/labour/session";

const SESSION_ID = "session";

/** Parses an ISO date and time without an offset as local time, in epoch milliseconds. */
export function parseLocalTime(isoDateTime: string): number {
  return new Date(isoDateTime).getTime();
}

/** The timestamp `minute` minutes after 10:00 local time on Wednesday 10 March 2027. */
export function getTimeAtMinute(minute: number): number {
  return parseLocalTime("2027-03-10T10:00") + Math.round(minute * MINUTE);
}

/** A 24-hour wall clock that reads `getTimeAtMinute(minute)`. */
export function buildWallClock(minute: number): Wall {
  return { now: getTimeAtMinute(minute), uses24Hours: true };
}

type SurgeOptions = Partial<Omit<Surge, "startAt" | "endAt">> & { durationSec?: number };

/** A completed surge with the id `surge-<startMinute>`, 60 seconds long by default. */
export function buildSurge(startMinute: number, options: SurgeOptions = {}): EndedSurge {
  const { durationSec = 60, ...overrides } = options;
  const surge = buildOpenSurge(startMinute);
  return { ...surge, endAt: surge.startAt + durationSec * SECOND, ...overrides };
}

export function buildOpenSurge(startMinute: number): Surge {
  return {
    id: `surge-${startMinute}`,
    sessionId: SESSION_ID,
    startAt: getTimeAtMinute(startMinute),
  };
}

/** A number in `items` is shorthand for `buildSurge(number)`. */
export function buildSurges(items: readonly (number | Surge)[]): Surge[] {
  return items.map((item) => (typeof item === "number" ? buildSurge(item) : item));
}

/** A note with the id `note-<minute>`. */
export function buildNote(minute: number, text: string): SessionNote {
  return { id: `note-${minute}`, sessionId: SESSION_ID, at: getTimeAtMinute(minute), text };
}

/** A session started at minute 0, active by default. */
export function buildSession(
  surges: readonly (number | Surge)[] = [],
  overrides: Partial<LabourSession> = {},
): LabourSession {
  return {
    id: SESSION_ID,
    startedAt: getTimeAtMinute(0),
    state: "active",
    surges: buildSurges(surges),
    notes: [],
    ...overrides,
  };
}

/** The numbers from `first` to `last` inclusive, `step` apart. */
export function buildRange(first: number, last: number, step = 1): number[] {
  const length = Math.floor((last - first) / step) + 1;
  return Array.from({ length }, (_, index) => first + index * step);
}
