import { endSession, isActive, type LabourSession, timingUntil } from "./session";

/** Ended sessions, the latest first. */
export function pastSessions(sessions: readonly LabourSession[]): LabourSession[] {
  return sessions.filter((session) => !isActive(session)).reverse();
}

/** The session that the Labour tab shows: the active one, or one whose closing card is still up. */
export function currentSession(sessions: readonly LabourSession[]): LabourSession | undefined {
  return sessions.find(isActive) ?? sessions.findLast((session) => session.closingCardOpen);
}

/** Undefined while a session is active: an earlier "birth" was then a trial of the tracker. */
export function getLatestBirthTime(sessions: readonly LabourSession[]): number | undefined {
  if (sessions.some(isActive)) return undefined;
  return sessions.findLast(({ state }) => state === "birth")?.endedAt;
}

export function startSession(sessions: LabourSession[], id: string, now: number): LabourSession[] {
  if (sessions.some(isActive)) return sessions;
  return [...sessions, { id, startedAt: now, state: "active", surges: [], notes: [] }];
}

/** The session that "Carry on timing" would reopen. */
export function resumableSession(sessions: readonly LabourSession[]): LabourSession | undefined {
  if (sessions.some(isActive)) return undefined;
  // After a clock change, the session that just ended may not sort last.
  return currentSession(sessions) ?? sessions.at(-1);
}

export function carryOn(sessions: LabourSession[]): LabourSession[] {
  const latest = resumableSession(sessions);
  if (!latest) return sessions;
  return [
    ...sessions.filter((session) => session !== latest),
    { ...latest, state: "active", endedAt: undefined, closingCardOpen: undefined },
  ];
}

/**
 * Puts stored sessions in order, with at most one active. Two can be active when one could not be
 * read for a while and she started another; the earlier then stops where its record does.
 */
export function settleSessions(stored: readonly LabourSession[]): LabourSession[] {
  const sessions = [...stored].sort((a, b) => a.startedAt - b.startedAt);
  const current = sessions.findLast(isActive);
  if (!current) return sessions;
  const others = sessions
    .filter((session) => session !== current)
    .map((session) => {
      if (!isActive(session)) return session;
      const ending = { now: timingUntil(session), forgotten: true };
      return { ...endSession(session, "stopped", ending), closingCardOpen: false };
    });
  return [...others, current];
}
