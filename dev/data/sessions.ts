import { MINUTE } from "@/lib/rules/durations";
import { type LabourSession, type Surge, timingUntil } from "@/lib/rules/labour/session";
import { newId } from "@/lib/state/ids";

export function sessionOf(
  startedAt: number,
  surges: Omit<Surge, "id" | "sessionId">[],
): LabourSession {
  const id = newId(startedAt);
  return {
    id,
    startedAt,
    state: "active",
    surges: surges.map((surge) => ({ id: newId(surge.startAt), sessionId: id, ...surge })),
    notes: [],
  };
}

/** Surges a minute long and four minutes apart, of which the last begins at `lastAt`. */
export function steadySession(count: number, lastAt: number): LabourSession {
  const starts = Array.from(
    { length: count },
    (_, index) => lastAt - (count - 1 - index) * 4 * MINUTE,
  );
  return sessionOf(
    starts[0] ?? lastAt,
    starts.map((startAt) => ({ startAt, endAt: startAt + MINUTE })),
  );
}

export function stopped(session: LabourSession): LabourSession {
  return { ...session, state: "stopped", endedAt: timingUntil(session) + 5 * MINUTE };
}
