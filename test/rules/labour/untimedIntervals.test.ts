import { surgeRows } from "@/lib/rules/labour/figures";
import { isAfterUntimedInterval, isTimingIdle } from "@/lib/rules/labour/untimedIntervals";
import { buildSurge, buildSurges, getTimeAtMinute } from "@/test/support/sessionBuilders";

describe("isAfterUntimedInterval", () => {
  it.each([
    ["regular gaps", [0, 5, 10, 15], []],
    ["regular 30-minute gaps", [0, 30, 60, 90], []],
    ["gradually shorter gaps", [0, 15, 27, 37, 45, 51, 56, 61], []],
    ["one very short gap", [0, 5, 10, 11.2], []],
    ["one missed surge", [0, 4, 8, 16, 20], ["surge-16"]],
    ["an automatic break", [0, 5, 95, 100], ["surge-95"]],
    ["a short marked break", [0, 5, buildSurge(11, { breakBefore: true })], ["surge-11"]],
    ["a first gap over 30 minutes", [0, 55], ["surge-55"]],
    ["a gap followed by much shorter ones", [0, 20, 48, 51], ["surge-20", "surge-48"]],
    ["a clock set back", [60, 65, 10], ["surge-10"]],
  ])("finds the expected rows for %s", (_title, items, expectedIds) => {
    const surges = buildSurges(items);
    const rows = surgeRows(surges).filter((row) => isAfterUntimedInterval(surges, row));
    expect(rows.map(({ surge }) => surge.id)).toEqual(expectedIds);
  });
});

describe("isTimingIdle", () => {
  it.each([
    [[], 60, false],
    [[0, 4, 8], 15, false],
    [[0, 4, 8], 15.1, true],
    [[0], 30, false],
    [[0], 31, true],
    [[0, 10, 20, 30, 120, 123], 132, true],
    [[0, 4, 8], -50, false],
  ])("for start minutes %j at minute %d is %s", (minutes, nowMinute, expected) => {
    expect(isTimingIdle(buildSurges(minutes), getTimeAtMinute(nowMinute))).toBe(expected);
  });
});
