import { PATTERNS } from "@/constants/content/patterns";
import { byId } from "@/lib/rules/byId";
import {
  doneText,
  planSeconds,
  practiceLine,
  type PracticeLog,
  type PracticePlan,
  practisedDays,
  progressAfter,
  timesToday,
  withLog,
} from "@/lib/rules/practice";
import { parseLocalTime } from "@/test/support/sessionBuilders";

const TODAY = parseLocalTime("2027-03-10T00:00");
const THIRTY_ROUND_PLAN: PracticePlan = {
  kind: "breathing",
  refId: "4-7-8",
  phases: byId(PATTERNS, "4-7-8").phases,
  rounds: 30,
};

function buildLog(overrides: Partial<PracticeLog> = {}): PracticeLog {
  return {
    id: "log",
    kind: "breathing",
    refId: "box",
    startedAt: TODAY,
    durationSec: 32,
    roundsDone: 2,
    ...overrides,
  };
}

describe("planSeconds", () => {
  it("is 570 for thirty rounds of 4-7-8", () => {
    expect(planSeconds(THIRTY_ROUND_PLAN)).toBe(570);
  });
});

describe("progressAfter", () => {
  it.each([
    [18_999, 18, 0],
    [19_000, 19, 1],
    [569_999, 569, 29],
    [570_000, 570, 30],
    [900_000, 570, 30],
  ])("maps %i ms to %i seconds and %i whole rounds", (elapsedMs, durationSec, roundsDone) => {
    expect(progressAfter(THIRTY_ROUND_PLAN, elapsedMs)).toEqual({ durationSec, roundsDone });
  });
});

describe("withLog", () => {
  it("appends a log with a new id", () => {
    expect(withLog([buildLog()], buildLog({ id: "new" }))).toMatchObject([
      { id: "log" },
      { id: "new" },
    ]);
  });

  it("replaces the log with the same id", () => {
    expect(withLog([buildLog()], buildLog({ roundsDone: 5 }))).toMatchObject([{ roundsDone: 5 }]);
  });
});

describe("doneText", () => {
  it.each([
    ["2 rounds · 32 s", buildLog()],
    ["Part of a round · 9 s", buildLog({ roundsDone: 0, durationSec: 9 })],
    ["1 repetition · 28 s", buildLog({ kind: "pelvic", roundsDone: 1, durationSec: 28 })],
  ])("reads %j", (expected, log) => {
    expect(doneText(log)).toBe(expected);
  });
});

describe("practisedDays", () => {
  it("covers seven local days, ending today", () => {
    const startTimes = [
      "2027-03-03T23:59",
      "2027-03-05T00:00",
      "2027-03-08T23:59:59.999",
      "2027-03-10T00:00",
    ];
    const logs = startTimes.map((time) => buildLog({ startedAt: parseLocalTime(time) }));
    expect(practisedDays(logs, TODAY)).toEqual([false, true, false, false, true, false, true]);
  });
});

describe("practiceLine", () => {
  it.each([
    ["Here whenever you like", [buildLog({ startedAt: TODAY - 1 })]],
    ["A quiet moment today", [buildLog({ durationSec: 59 })]],
    ["1 quiet minute today", [buildLog({ durationSec: 30 }), buildLog({ durationSec: 30 })]],
    ["9 quiet minutes today", [buildLog({ durationSec: 570 })]],
  ])("reads %j", (expected, logs) => {
    expect(practiceLine(logs, TODAY)).toBe(expected);
  });
});

describe("timesToday", () => {
  it.each([
    [1, "Once today"],
    [2, "Twice today"],
    [3, "Three times today"],
    [4, "4 times today"],
  ])("maps %i log(s) to %j", (length, expected) => {
    const logs = Array.from({ length }, () => buildLog());
    expect(timesToday(logs, "box", TODAY)).toBe(expected);
  });

  it.each([
    ["of another exercise", { refId: "surge" }],
    ["from yesterday", { startedAt: TODAY - 1 }],
    ["without a whole round", { roundsDone: 0 }],
  ])("ignores a log %s", (_title, overrides) => {
    expect(timesToday([buildLog(overrides)], "box", TODAY)).toBeUndefined();
  });
});
