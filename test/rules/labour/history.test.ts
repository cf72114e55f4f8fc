import {
  carryOn,
  currentSession,
  getLatestBirthTime,
  pastSessions,
  settleSessions,
  startSession,
} from "@/lib/rules/labour/history";
import {
  buildNote,
  buildOpenSurge,
  buildSession,
  getTimeAtMinute,
} from "@/test/support/sessionBuilders";

const STOPPED = buildSession([0], { id: "stopped", state: "stopped", endedAt: getTimeAtMinute(5) });
const BIRTH = buildSession([20], {
  id: "birth",
  state: "birth",
  startedAt: getTimeAtMinute(10),
  endedAt: getTimeAtMinute(30),
  notes: [buildNote(25, "Arrived")],
});
const ACTIVE = buildSession([], { id: "active", startedAt: getTimeAtMinute(40) });

describe("startSession", () => {
  it("appends an empty active session", () => {
    expect(startSession([STOPPED], "active", getTimeAtMinute(40))).toEqual([STOPPED, ACTIVE]);
  });

  it("is a no-op while a session is active", () => {
    expect(startSession([ACTIVE], "second", getTimeAtMinute(50))).toEqual([ACTIVE]);
  });
});

describe("pastSessions", () => {
  it("lists ended sessions, latest first", () => {
    expect(pastSessions([STOPPED, BIRTH, ACTIVE])).toEqual([BIRTH, STOPPED]);
  });
});

describe("currentSession", () => {
  const closingSession = { ...BIRTH, closingCardOpen: true };

  it("prefers the active session", () => {
    expect(currentSession([closingSession, ACTIVE])).toBe(ACTIVE);
  });

  it("falls back to a session whose closing card is open", () => {
    expect(currentSession([STOPPED, closingSession])).toBe(closingSession);
  });

  it("is undefined once the closing card is dismissed", () => {
    expect(currentSession([STOPPED, BIRTH])).toBeUndefined();
  });
});

describe("getLatestBirthTime", () => {
  it("is the end of the session that ended in a birth", () => {
    expect(getLatestBirthTime([BIRTH, STOPPED])).toBe(getTimeAtMinute(30));
  });

  it("is undefined without a birth", () => {
    expect(getLatestBirthTime([STOPPED])).toBeUndefined();
  });

  it("ignores an earlier birth while a session is active", () => {
    expect(getLatestBirthTime([BIRTH, ACTIVE])).toBeUndefined();
  });
});

describe("carryOn", () => {
  it("reopens the latest session with its surges and notes", () => {
    expect(carryOn([STOPPED, { ...BIRTH, closingCardOpen: true }])).toEqual([
      STOPPED,
      { ...BIRTH, state: "active", endedAt: undefined },
    ]);
  });

  it("is a no-op while a session is active", () => {
    expect(carryOn([STOPPED, ACTIVE])).toEqual([STOPPED, ACTIVE]);
  });

  it("reopens the session whose closing card is open, wherever it sorts", () => {
    expect(carryOn([{ ...STOPPED, closingCardOpen: true }, BIRTH])).toEqual([
      BIRTH,
      { ...STOPPED, state: "active", endedAt: undefined },
    ]);
  });

  it("is a no-op without sessions", () => {
    expect(carryOn([])).toEqual([]);
  });
});

describe("settleSessions", () => {
  it("sorts sessions by start time", () => {
    expect(settleSessions([ACTIVE, BIRTH, STOPPED])).toEqual([STOPPED, BIRTH, ACTIVE]);
  });

  it("keeps the active session last after the clock is set back", () => {
    const backdatedSession = { ...ACTIVE, startedAt: getTimeAtMinute(-60) };
    expect(settleSessions([backdatedSession, STOPPED])).toEqual([STOPPED, backdatedSession]);
  });

  it("stops the earlier of two active sessions at its last timestamp", () => {
    const earlierSession = buildSession([buildOpenSurge(5)]);
    expect(settleSessions([ACTIVE, earlierSession])).toMatchObject([
      {
        state: "stopped",
        endedAt: getTimeAtMinute(5),
        closingCardOpen: false,
        surges: [{ endAt: getTimeAtMinute(5), durationUnknown: true }],
      },
      ACTIVE,
    ]);
  });
});
