import { surgeRows } from "@/lib/rules/labour/figures";
import {
  averagesCaption,
  breakText,
  outcomeText,
  sessionSpanText,
  spokenRow,
} from "@/lib/rules/labour/wording";
import {
  buildSession,
  buildSurge,
  buildSurges,
  getTimeAtMinute,
} from "@/test/support/sessionBuilders";

describe("averagesCaption", () => {
  it.each([
    [0, 0, "Gaps run start to start"],
    [1, 0, "From 1 surge · gaps run start to start"],
    [4, 0, "Last 4 surges · gaps run start to start"],
    [6, 1, "Last 6 surges · 1 break left out · gaps run start to start"],
    [6, 2, "Last 6 surges · 2 breaks left out · gaps run start to start"],
  ])("describes %i surge(s) and %i break(s)", (surgeCount, breaksLeftOut, expected) => {
    expect(averagesCaption({ surgeCount, breaksLeftOut })).toBe(expected);
  });
});

describe("outcomeText", () => {
  it.each([
    ["birth", "Baby is here"],
    ["stopped", "Stopped"],
  ] as const)("maps %s to %j", (state, expected) => {
    expect(outcomeText({ state })).toBe(expected);
  });
});

describe("sessionSpanText", () => {
  it.each([
    [1235, "20 h 5 min"],
    [10, "–"],
  ])("measures from a first surge at minute 30 to an end at minute %i", (endMinute, expected) => {
    const session = buildSession([30], { state: "birth", endedAt: getTimeAtMinute(endMinute) });
    expect(sessionSpanText(session)).toBe(expected);
  });
});

describe("breakText", () => {
  it("gives the length in whole minutes", () => {
    expect(breakText(5430)).toBe("Break of 1 h 30 min");
  });
});

describe("spokenRow", () => {
  it("reads every field as one sentence", () => {
    const surge = buildSurge(6.5, { durationSec: 61, sensation: 7, note: "In the bath" });
    expect(spokenRow(surgeRows(buildSurges([0, surge]))[1]!, false)).toBe(
      "Surge 2 began at 10:06 am, lasted 1 minute 1 second, gap 6 minutes 30 seconds start to start, sensation 7 of 10, note: In the bath",
    );
  });

  it("says when the duration is unknown", () => {
    const [row] = surgeRows([buildSurge(0, { durationUnknown: true })]);
    expect(spokenRow(row!, true)).toBe("Surge 1 began at 10:00, length not known");
  });
});
