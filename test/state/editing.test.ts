import { HOUR, MINUTE } from "@/lib/rules/durations";
import type { LabourSession } from "@/lib/rules/labour/session";
import { createEditing } from "@/lib/state/editing";
import { createTiming } from "@/lib/state/timing";
import { createValue } from "@/lib/state/value";

function createSurge(id: string, startAt: number) {
  return { id, sessionId: "session", startAt, endAt: startAt + MINUTE };
}

const FIRST_SURGE = createSurge("first", 0);
const SECOND_SURGE = createSurge("second", 10 * MINUTE);
const NOTE = { id: "note", sessionId: "session", at: MINUTE, text: "Called the midwife" };

/** An active session with two surges and a note, one hour after it started. */
function createEditableSession() {
  const clock = { now: () => HOUR, uses24Hours: () => true };
  const surges = [FIRST_SURGE, SECOND_SURGE];
  const sessions$ = createValue<LabourSession[]>([
    { id: "session", startedAt: 0, state: "active", surges, notes: [NOTE] },
  ]);
  const editing = createEditing(sessions$, clock);
  return {
    sessions$,
    editing,
    timing: createTiming(sessions$, clock),
    getSession: () => sessions$.get()[0]!,
    undoDeletion: () => editing.deletion$.get()?.undo(),
  };
}

test("editSurge changes only the given fields of the given surge", () => {
  const { editing, getSession } = createEditableSession();
  editing.editSurge(FIRST_SURGE, { sensation: 7 });
  editing.editSurge(FIRST_SURGE, { note: "Strong" });

  expect(getSession().surges).toEqual([
    { ...FIRST_SURGE, sensation: 7, note: "Strong" },
    SECOND_SURGE,
  ]);
});

describe("placeSurge", () => {
  test("inserts a missed surge by its start time", () => {
    const { editing, getSession } = createEditableSession();
    const missedSurge = createSurge("missed", 5 * MINUTE);

    expect(editing.placeSurge(missedSurge)).toBeUndefined();
    expect(getSession().surges).toEqual([FIRST_SURGE, missedSurge, SECOND_SURGE]);
  });

  test("refuses an overlap and returns the reason", () => {
    const { editing, getSession } = createEditableSession();

    expect(editing.placeSurge(createSurge("missed", 1000))).toContain("overlap");
    expect(getSession().surges).toEqual([FIRST_SURGE, SECOND_SURGE]);
  });

  test("cancels the pending undo, which could now cause an overlap", () => {
    const { editing } = createEditableSession();
    editing.deleteSurge(FIRST_SURGE);
    editing.placeSurge(createSurge("missed", 1000));

    expect(editing.deletion$.get()).toBeUndefined();
  });
});

describe("deleteSurge", () => {
  test("removes the surge and offers an undo", () => {
    const { editing, getSession } = createEditableSession();
    editing.deleteSurge(FIRST_SURGE);

    expect(getSession().surges).toEqual([SECOND_SURGE]);
    expect(editing.deletion$.get()).toMatchObject({
      what: "Surge",
      sessionId: "session",
      at: HOUR,
    });
  });

  test("undo restores the surge and withdraws the offer", () => {
    const { editing, getSession, undoDeletion } = createEditableSession();
    editing.deleteSurge(FIRST_SURGE);
    undoDeletion();

    expect(getSession().surges).toEqual([FIRST_SURGE, SECOND_SURGE]);
    expect(editing.deletion$.get()).toBeUndefined();
  });

  test("undo keeps a surge that started after the deletion", () => {
    const { editing, timing, getSession, undoDeletion } = createEditableSession();
    editing.deleteSurge(SECOND_SURGE);
    timing.startSurge();
    undoDeletion();

    expect(getSession().surges).toMatchObject([FIRST_SURGE, SECOND_SURGE, { startAt: HOUR }]);
  });

  test("undo still works after a double tap", () => {
    const { editing, getSession, undoDeletion } = createEditableSession();
    editing.deleteSurge(FIRST_SURGE);
    editing.deleteSurge(FIRST_SURGE);
    undoDeletion();

    expect(getSession().surges).toEqual([FIRST_SURGE, SECOND_SURGE]);
  });

  test("ignores an open surge", () => {
    const { editing, timing, getSession } = createEditableSession();
    timing.startSurge();
    editing.deleteSurge(getSession().surges[2]!);

    expect(getSession().surges).toHaveLength(3);
  });
});

describe("notes", () => {
  test("putNote replaces the note that has the same id", () => {
    const { editing, getSession } = createEditableSession();
    editing.putNote({ ...NOTE, text: "Midwife arrived" });

    expect(getSession().notes).toEqual([{ ...NOTE, text: "Midwife arrived" }]);
  });

  test("deleteNote can be undone", () => {
    const { editing, getSession, undoDeletion } = createEditableSession();
    editing.deleteNote(NOTE);
    expect(getSession().notes).toEqual([]);

    undoDeletion();
    expect(getSession().notes).toEqual([NOTE]);
  });

  test("withdrawNote offers no undo", () => {
    const { editing, getSession } = createEditableSession();
    editing.withdrawNote(NOTE);

    expect(getSession().notes).toEqual([]);
    expect(editing.deletion$.get()).toBeUndefined();
  });
});

describe("setBirthTime", () => {
  test("changes endedAt", () => {
    const { editing, timing, getSession } = createEditableSession();
    timing.endSession("birth");

    expect(editing.setBirthTime(getSession(), 30 * MINUTE)).toBeUndefined();
    expect(getSession().endedAt).toBe(30 * MINUTE);
  });

  test("refuses a future time and returns the reason", () => {
    const { editing, timing, getSession } = createEditableSession();
    timing.endSession("birth");

    expect(editing.setBirthTime(getSession(), 2 * HOUR)).toContain("future");
    expect(getSession().endedAt).toBe(HOUR);
  });

  test("does not set endedAt on a session that has been resumed", () => {
    const { editing, timing, getSession } = createEditableSession();
    timing.endSession("birth");
    const endedSession = getSession();
    timing.carryOn();
    editing.setBirthTime(endedSession, 30 * MINUTE);

    expect(getSession().endedAt).toBeUndefined();
  });
});

test("putAwayClosingCard clears closingCardOpen", () => {
  const { editing, timing, getSession } = createEditableSession();
  timing.endSession("stopped");
  editing.putAwayClosingCard(getSession());

  expect(getSession().closingCardOpen).toBeUndefined();
});

describe("deleteSession", () => {
  test("keeps the other sessions", () => {
    const { editing, timing, sessions$, getSession } = createEditableSession();
    timing.endSession("stopped");
    timing.startSession();
    editing.deleteSession(getSession());

    expect(sessions$.get()).toMatchObject([{ startedAt: HOUR }]);
  });

  test("is not reversed by a later undo or edit", () => {
    const { editing, sessions$, getSession, undoDeletion } = createEditableSession();
    editing.deleteSurge(FIRST_SURGE);
    editing.deleteSession(getSession());
    undoDeletion();
    editing.putNote(NOTE);
    editing.placeSurge(FIRST_SURGE);

    expect(sessions$.get()).toEqual([]);
  });
});
