import { MINUTE, SECOND } from "../durations";

export type Surge = {
  id: string;
  sessionId: string;
  startAt: number;
  /** Missing only while the surge is open. */
  endAt?: number;
  sensation?: number;
  note?: string;
  durationUnknown?: boolean;
  /** Her own word on whether the gap before this surge is a break. */
  breakBefore?: boolean;
};

export type SessionNote = { id: string; sessionId: string; at: number; text: string };

export type Outcome = "birth" | "stopped";

export type LabourSession = {
  id: string;
  startedAt: number;
  endedAt?: number;
  state: "active" | Outcome;
  /** In recorded order, which a changed clock does not alter. Only the last can be open. */
  surges: Surge[];
  notes: SessionNote[];
  /** The closing card stays until she taps Done. */
  closingCardOpen?: boolean;
};

export const MIN_SENSATION = 1;
export const MAX_SENSATION = 10;

const DOUBLE_TAP = 500;
const BRIEF_SURGE = 5 * SECOND;
const LONG_SURGE = 5 * MINUTE;

export function isActive(session: LabourSession): boolean {
  return session.state === "active";
}

export function openSurge(session: LabourSession | undefined): Surge | undefined {
  const last = session?.surges.at(-1);
  return last?.endAt === undefined ? last : undefined;
}

/** A yes to "Still in this surge?". */
export type Confirmed = { surgeId: string; at: number };

/** Whether to ask "Still in this surge?". */
export function isOverlong(surge: Surge, now: number, confirmed?: Confirmed): boolean {
  return now - (confirmed?.surgeId === surge.id ? confirmed.at : surge.startAt) >= LONG_SURGE;
}

function isWithin(span: number, from: number | undefined, to: number): boolean {
  return from !== undefined && to >= from && to - from < span;
}

/** Whether to ask "Keep this surge?". */
export function isBrief({ startAt, endAt }: Surge): boolean {
  return endAt !== undefined && isWithin(BRIEF_SURGE, startAt, endAt);
}

export function startSurge(session: LabourSession, id: string, now: number): LabourSession {
  const justEnded = isWithin(DOUBLE_TAP, session.surges.at(-1)?.endAt, now);
  if (!isActive(session) || openSurge(session) || justEnded) return session;
  return { ...session, surges: [...session.surges, { id, sessionId: session.id, startAt: now }] };
}

export function editSurge(
  session: LabourSession,
  id: string,
  change: Partial<Surge>,
): LabourSession {
  const surges = session.surges.map((surge) => (surge.id === id ? { ...surge, ...change } : surge));
  return { ...session, surges };
}

/** When a surge ends, and whether she may have left it running by mistake. */
export type Ending = { now: number; forgotten: boolean };

function closeOpenSurge(session: LabourSession, { now, forgotten }: Ending): LabourSession {
  const open = openSurge(session);
  if (!open) return session;
  return editSurge(session, open.id, { endAt: now, ...(forgotten && { durationUnknown: true }) });
}

export function endSurge(session: LabourSession, ending: Ending): LabourSession {
  const justStarted = isWithin(DOUBLE_TAP, openSurge(session)?.startAt, ending.now);
  return justStarted ? session : closeOpenSurge(session, ending);
}

export function endSession(session: LabourSession, state: Outcome, ending: Ending): LabourSession {
  if (!isActive(session)) return session;
  return { ...closeOpenSurge(session, ending), state, endedAt: ending.now, closingCardOpen: true };
}

export function removeNote(session: LabourSession, id: string): LabourSession {
  return { ...session, notes: session.notes.filter((note) => note.id !== id) };
}

/** Adds the note, or replaces the one that has its id. Notes are held in order of time. */
export function putNote(session: LabourSession, note: SessionNote): LabourSession {
  const notes = [...removeNote(session, note.id).notes, note].sort((a, b) => a.at - b.at);
  return { ...session, notes };
}

/** The first surge, since a session may be started long before it or be given an earlier one. */
export function timingSince(session: LabourSession): number {
  return session.surges[0]?.startAt ?? session.startedAt;
}

/** When the session ended or, if it has not, the last moment in its record. */
export function timingUntil({ startedAt, endedAt, surges }: LabourSession): number {
  const last = surges.at(-1);
  return endedAt ?? last?.endAt ?? last?.startAt ?? startedAt;
}
