import type { LabourSession, Outcome } from "@/lib/rules/labour/session";

/** A plain, mutable reference model of a session. It shares no code with the app's rules. */
export type ModelSession = {
  id: string;
  state: LabourSession["state"];
  surges: ModelSurge[];
  noteIds: string[];
};

export type ModelSurge = { id: string; startAt: number; endAt?: number; sensation?: number };

export function toModelSession({ id, state, surges, notes }: LabourSession): ModelSession {
  return {
    id,
    state,
    surges: surges.map(({ id, startAt, endAt, sensation }) => ({ id, startAt, endAt, sensation })),
    noteIds: notes.map((note) => note.id),
  };
}

/** Equal sessions have equal snapshots. */
export function createSnapshot({ id, state, surges, noteIds }: ModelSession) {
  const surgeFields = surges.map((surge) => [
    surge.id,
    surge.startAt,
    surge.endAt,
    surge.sensation,
  ]);
  return JSON.stringify([id, state, surgeFields, [...noteIds].sort()]);
}

export function findOpenSurge(session: ModelSession | undefined) {
  return session?.surges.find((surge) => surge.endAt === undefined);
}

export function isDoubleTap(previousTapAt: number | undefined, now: number) {
  return previousTapAt !== undefined && now >= previousTapAt && now < previousTapAt + 500;
}

export function endModelSession(session: ModelSession, outcome: Outcome, now?: number) {
  const openSurge = findOpenSurge(session);
  if (openSurge) openSurge.endAt = now ?? openSurge.startAt;
  session.state = outcome;
}

/** The snapshot of an active session after a launch found a later active one and stopped it. */
function createStoppedSnapshot(session: ModelSession) {
  const copy = { ...session, surges: session.surges.map((surge) => ({ ...surge })) };
  if (copy.state === "active") endModelSession(copy, "stopped");
  return createSnapshot(copy);
}

const ABSENT = { snapshot: "absent", stoppedSnapshot: "absent" };

/**
 * Tracks, per session, the versions that a launch may load: the last acknowledged one and every
 * later one. Anything else is either a lost change or a resurrected deletion.
 */
export function createVersionHistory() {
  const versionsById = new Map<string, (typeof ABSENT)[]>();

  function addVersion(id: string, session: ModelSession | undefined) {
    const versions = versionsById.get(id) ?? [ABSENT];
    versionsById.set(id, versions);
    const snapshot = session ? createSnapshot(session) : ABSENT.snapshot;
    if (snapshot === versions.at(-1)!.snapshot) return;
    versions.push(session ? { snapshot, stoppedSnapshot: createStoppedSnapshot(session) } : ABSENT);
  }

  return {
    addVersion,
    listIds: () => [...versionsById.keys()],
    acknowledgeLatest: (id: string) => versionsById.set(id, versionsById.get(id)!.slice(-1)),
    allowsAbsence: (id: string) => versionsById.get(id)!.includes(ABSENT),
    allowsVersion(session: ModelSession, hasActiveSession: boolean) {
      const loaded = createSnapshot(session);
      return versionsById
        .get(session.id)!
        .some(
          ({ snapshot, stoppedSnapshot }) =>
            loaded === snapshot || (hasActiveSession && loaded === stoppedSnapshot),
        );
    },
  };
}
