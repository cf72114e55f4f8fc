import type { Clock } from "@/lib/device/clock";
import type { Wall } from "@/lib/rules/dates";
import * as corrections from "@/lib/rules/labour/corrections";
import * as rules from "@/lib/rules/labour/session";
import type { LabourSession, SessionNote, Surge } from "@/lib/rules/labour/session";

import { createValue, type Value } from "./value";

export type Deletion = { what: "Surge" | "Note"; sessionId: string; at: number; undo(): void };

/** Changes to what is recorded, in any session. One that can be refused returns the reason. */
export type Editing = {
  /** The deletion that can still be undone. */
  deletion$: Value<Deletion | undefined>;
  editSurge(surge: Surge, change: Pick<Surge, "sensation" | "note" | "breakBefore">): void;
  placeSurge(surge: corrections.EndedSurge): string | undefined;
  deleteSurge(surge: Surge): void;
  putNote(note: SessionNote): void;
  /** Takes back a note that she began and then emptied; there is nothing to undo. */
  withdrawNote(note: SessionNote): void;
  deleteNote(note: SessionNote): void;
  setBirthTime(session: LabourSession, at: number): string | undefined;
  putAwayClosingCard(session: LabourSession): void;
  deleteSession(session: LabourSession): void;
};

export function createEditing(sessions$: Value<LabourSession[]>, clock: Clock): Editing {
  const deletion$ = createValue<Deletion | undefined>(undefined);
  const wall = (): Wall => ({ now: clock.now(), uses24Hours: clock.uses24Hours() });
  const find = (id: string): LabourSession | undefined =>
    sessions$.get().find((session) => session.id === id);

  function change(id: string, apply: (session: LabourSession) => LabourSession): void {
    sessions$.set(sessions$.get().map((session) => (session.id === id ? apply(session) : session)));
  }

  function offerUndo(
    what: Deletion["what"],
    sessionId: string,
    restore: (session: LabourSession) => LabourSession,
  ): void {
    deletion$.set({
      what,
      sessionId,
      at: clock.now(),
      undo() {
        deletion$.set(undefined);
        change(sessionId, restore);
      },
    });
  }

  function withdrawNote({ id, sessionId }: SessionNote): void {
    change(sessionId, (session) => rules.removeNote(session, id));
  }

  return {
    deletion$,
    editSurge: ({ id, sessionId }, edit) =>
      change(sessionId, (session) => rules.editSurge(session, id, edit)),
    placeSurge(surge) {
      const session = find(surge.sessionId);
      const placed = session && corrections.placeSurge(session, surge, wall());
      if (!placed?.ok) return placed?.reason;
      // The deleted surge's place may now be taken.
      deletion$.set(undefined);
      change(surge.sessionId, () => placed.value);
      return undefined;
    },
    deleteSurge({ id, sessionId }) {
      const earlier = find(sessionId);
      const stored = earlier?.surges.find((surge) => surge.id === id);
      // A repeated call must not replace the pending undo, and an undo must not reopen a surge.
      if (!earlier || stored?.endAt === undefined) return;
      change(sessionId, (session) => corrections.removeSurge(session, id));
      offerUndo("Surge", sessionId, (session) => corrections.restoreSurge(session, earlier, id));
    },
    putNote: (note) => change(note.sessionId, (session) => rules.putNote(session, note)),
    withdrawNote,
    deleteNote(note) {
      withdrawNote(note);
      offerUndo("Note", note.sessionId, (session) => rules.putNote(session, note));
    },
    setBirthTime(session, at) {
      const checked = corrections.checkBirthTime(session, at, wall());
      if (!checked.ok) return checked.reason;
      change(session.id, (current) =>
        rules.isActive(current) ? current : { ...current, endedAt: at },
      );
      return undefined;
    },
    putAwayClosingCard: ({ id }) =>
      change(id, (session) => ({ ...session, closingCardOpen: undefined })),
    deleteSession: ({ id }) => sessions$.set(sessions$.get().filter((other) => other.id !== id)),
  };
}
