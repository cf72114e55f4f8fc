import {
  editSurge,
  endSession,
  endSurge,
  isBrief,
  isOverlong,
  openSurge,
  putNote,
  removeNote,
  startSurge,
  timingSince,
  timingUntil,
} from "@/lib/rules/labour/session";
import {
  buildNote,
  buildOpenSurge,
  buildSession,
  buildSurge,
  getTimeAtMinute,
} from "@/test/support/sessionBuilders";

const OPEN_SURGE_SESSION = buildSession([buildOpenSurge(0)]);
const STOPPED_SESSION = buildSession([0], { state: "stopped", endedAt: getTimeAtMinute(2) });

describe("startSurge", () => {
  it("appends an open surge", () => {
    const session = startSurge(buildSession([0]), "new", getTimeAtMinute(5));
    expect(openSurge(session)).toEqual({
      id: "new",
      sessionId: "session",
      startAt: getTimeAtMinute(5),
    });
  });

  it.each([
    ["a surge is open", OPEN_SURGE_SESSION],
    ["the session has ended", STOPPED_SESSION],
  ])("is a no-op when %s", (_title, session) => {
    expect(startSurge(session, "new", getTimeAtMinute(5))).toBe(session);
  });

  it.each([
    [499, 1],
    [500, 2],
    [-3_600_000, 2],
  ])("%i ms after the last surge ended, leaves %i surge(s)", (offsetMs, expectedCount) => {
    const session = startSurge(buildSession([0]), "new", getTimeAtMinute(1) + offsetMs);
    expect(session.surges).toHaveLength(expectedCount);
  });
});

describe("endSurge", () => {
  it.each([500, 40_000, -3_600_000])("closes the surge %i ms after its start", (offsetMs) => {
    const now = getTimeAtMinute(0) + offsetMs;
    const { surges } = endSurge(OPEN_SURGE_SESSION, { now, forgotten: false });
    expect(surges).toEqual([{ ...buildOpenSurge(0), endAt: now }]);
  });

  it("ignores a second tap after 499 ms", () => {
    const ending = { now: getTimeAtMinute(0) + 499, forgotten: false };
    expect(endSurge(OPEN_SURGE_SESSION, ending)).toBe(OPEN_SURGE_SESSION);
  });

  it("is a no-op without an open surge", () => {
    const session = buildSession([0]);
    expect(endSurge(session, { now: getTimeAtMinute(5), forgotten: false })).toBe(session);
  });

  it("marks the duration of a forgotten surge unknown", () => {
    const { surges } = endSurge(OPEN_SURGE_SESSION, { now: getTimeAtMinute(180), forgotten: true });
    expect(surges).toEqual([buildSurge(0, { durationSec: 10_800, durationUnknown: true })]);
  });
});

describe("endSession", () => {
  it("closes the open surge and the session at the same time", () => {
    const now = getTimeAtMinute(0) + 200;
    expect(endSession(OPEN_SURGE_SESSION, "birth", { now, forgotten: false })).toMatchObject({
      state: "birth",
      endedAt: now,
      closingCardOpen: true,
      surges: [{ endAt: now }],
    });
  });

  it("is a no-op for an ended session", () => {
    const ending = { now: getTimeAtMinute(5), forgotten: false };
    expect(endSession(STOPPED_SESSION, "birth", ending)).toBe(STOPPED_SESSION);
  });
});

describe("isOverlong", () => {
  const surge = buildOpenSurge(0);

  it.each([
    [299_999, false],
    [300_000, true],
  ])("%i ms after the start is %s", (offsetMs, expected) => {
    expect(isOverlong(surge, surge.startAt + offsetMs)).toBe(expected);
  });

  it.each([
    [299_999, false],
    [300_000, true],
  ])("%i ms after a confirmation is %s", (offsetMs, expected) => {
    const confirmation = { surgeId: surge.id, at: getTimeAtMinute(6) };
    expect(isOverlong(surge, confirmation.at + offsetMs, confirmation)).toBe(expected);
  });

  it("ignores the confirmation of another surge", () => {
    const confirmation = { surgeId: "other", at: getTimeAtMinute(4) };
    expect(isOverlong(surge, getTimeAtMinute(5), confirmation)).toBe(true);
  });
});

describe("isBrief", () => {
  it.each([
    [4.999, true],
    [5, false],
    [-1, false],
  ])("for %d seconds is %s", (durationSec, expected) => {
    expect(isBrief(buildSurge(0, { durationSec }))).toBe(expected);
  });
});

describe("editSurge", () => {
  it("changes only the surge with the id", () => {
    const { surges } = editSurge(buildSession([0, 5]), "surge-5", { sensation: 7 });
    expect(surges).toEqual([buildSurge(0), buildSurge(5, { sensation: 7 })]);
  });
});

describe("session notes", () => {
  const session = buildSession([], { notes: [buildNote(5, "Bath"), buildNote(10, "Toast")] });

  it("inserts a backdated note in time order", () => {
    const { notes } = putNote(session, buildNote(7, "Waters broke"));
    expect(notes.map(({ text }) => text)).toEqual(["Bath", "Waters broke", "Toast"]);
  });

  it("replaces the note with the same id", () => {
    const { notes } = putNote(session, buildNote(5, "Shower"));
    expect(notes.map(({ text }) => text)).toEqual(["Shower", "Toast"]);
  });

  it("removes a note by id", () => {
    expect(removeNote(session, "note-5").notes).toEqual([buildNote(10, "Toast")]);
  });
});

describe("timingSince", () => {
  it.each([
    ["the first surge's start", buildSession([30, 35]), 30],
    ["the session's start without surges", buildSession(), 0],
  ])("is %s", (_title, session, expectedMinute) => {
    expect(timingSince(session)).toBe(getTimeAtMinute(expectedMinute));
  });
});

describe("timingUntil", () => {
  it.each([
    ["the end of an ended session", STOPPED_SESSION, 2],
    ["the end of the last surge", buildSession([0, 5]), 6],
    ["the start of an open surge", buildSession([0, buildOpenSurge(5)]), 5],
    ["the session's start without surges", buildSession(), 0],
  ])("is %s", (_title, session, expectedMinute) => {
    expect(timingUntil(session)).toBe(getTimeAtMinute(expectedMinute));
  });
});
