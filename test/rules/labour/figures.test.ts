import * as fc from "fast-check";

import { timerText } from "@/lib/rules/durations";
import {
  averagesOf,
  findRow,
  getMedianGapSec,
  looksLikeBreak,
  recordedSeconds,
  surgeRows,
} from "@/lib/rules/labour/figures";
import { buildOpenSurge, buildSurge, buildSurges } from "@/test/support/sessionBuilders";

describe("surgeRows", () => {
  it("puts the start-to-start gap on the later row", () => {
    expect(surgeRows(buildSurges([0, 6.5]))).toMatchObject([
      { number: 1, durationSec: 60, gapSec: undefined },
      { number: 2, durationSec: 60, gapSec: 390 },
    ]);
  });

  it("rounds a duration down to whole seconds", () => {
    expect(surgeRows([buildSurge(0, { durationSec: 58.999 })])).toMatchObject([
      { durationSec: 58 },
    ]);
  });

  it("keeps the number and gap of a row in a partial range", () => {
    expect(surgeRows(buildSurges([0, 5, 9, 12]), 2, 3)).toMatchObject([{ number: 3, gapSec: 240 }]);
  });

  it.each([
    ["exactly 60 minutes as a gap", buildSurge(60), 3600, undefined],
    ["60 minutes and 1 second as a break", buildSurge(60 + 1 / 60), undefined, 3601],
    ["35 marked minutes as a break", buildSurge(35, { breakBefore: true }), undefined, 2100],
    ["70 unmarked minutes as a gap", buildSurge(70, { breakBefore: false }), 4200, undefined],
    ["a negative interval as neither gap nor break", buildSurge(-55), undefined, undefined],
  ])("treats %s", (_title, surge, gapSec, breakSec) => {
    expect(surgeRows(buildSurges([0, surge]))[1]).toMatchObject({ gapSec, breakSec });
  });

  it.each([
    ["is open", buildOpenSurge(0)],
    ["is marked unknown", buildSurge(0, { durationUnknown: true })],
    ["ends before it starts", buildSurge(0, { durationSec: -3540 })],
  ])("has no duration for a surge that %s", (_title, surge) => {
    expect(surgeRows([surge])).toMatchObject([{ durationSec: undefined }]);
  });
});

describe("recordedSeconds", () => {
  it("returns the recorded length of a surge whose duration is marked unknown", () => {
    expect(recordedSeconds(buildSurge(0, { durationSec: 400, durationUnknown: true }))).toBe(400);
  });
});

describe("averagesOf", () => {
  it.each([
    ["7:30", "starts at 0, 20, 25, 30, 35, 40 and 45", [0, 20, 25, 30, 35, 40, 45]],
    ["5:00", "a long gap before the last six rows", [0, 20, 25, 30, 35, 40, 45, 50]],
    ["5:00", "a 90-minute automatic break", [0, 5, 10, 15, 105, 110, 115]],
    [
      "19:10",
      "a 90-minute unmarked break",
      [0, 5, 10, 15, buildSurge(105, { breakBefore: false }), 110, 115],
    ],
    [
      "3:00",
      "a 35-minute marked break",
      [0, 3, 6, 9, buildSurge(44, { breakBefore: true }), 47, 50],
    ],
    ["8:20", "a 35-minute gap", [0, 3, 6, 9, 44, 47, 50]],
    ["5:00", "a clock set back by an hour", [0, 5, 10, -45, -40]],
    ["5:00", "an open surge after a longer gap", [0, 5, 10, buildOpenSurge(25)]],
    ["–", "one surge", [0]],
  ])("gives an average gap of %s for %s", (expected, _title, surges) => {
    expect(timerText(averagesOf(buildSurges(surges)).gapSec)).toBe(expected);
  });

  it.each([
    ["1:00", true],
    ["30:50", false],
  ])(
    "gives an average duration of %s when a 3-hour surge has durationUnknown %s",
    (expected, durationUnknown) => {
      const longSurge = buildSurge(25, { durationSec: 10_800, durationUnknown });
      const { durationSec } = averagesOf(buildSurges([0, 5, 10, 15, 20, longSurge]));
      expect(timerText(durationSec)).toBe(expected);
    },
  );

  it("averages the displayed seconds, not the milliseconds", () => {
    const surges = [buildSurge(0, { durationSec: 58.9 }), buildSurge(5, { durationSec: 60.9 })];
    expect(averagesOf(surges).durationSec).toBe(59);
  });

  it("rounds a mean of 58.5 seconds up", () => {
    const surges = [buildSurge(0, { durationSec: 58 }), buildSurge(5, { durationSec: 59 })];
    expect(averagesOf(surges).durationSec).toBe(59);
  });

  it("counts the rows used and the breaks excluded", () => {
    expect(averagesOf(buildSurges([0, 5, 95, 100]))).toMatchObject({
      surgeCount: 4,
      breaksLeftOut: 1,
    });
  });

  it("has no averages without a completed surge", () => {
    expect(averagesOf([buildOpenSurge(0)])).toEqual({ surgeCount: 0, breaksLeftOut: 0 });
  });

  it("keeps the average gap within 0 to 60 minutes for any order of start times", () => {
    const startMinutes = fc.array(fc.integer({ min: -200, max: 200 }), { maxLength: 20 });
    const property = fc.property(startMinutes, (minutes) => {
      const { gapSec = 0 } = averagesOf(buildSurges(minutes));
      expect(gapSec).toBeGreaterThanOrEqual(0);
      expect(gapSec).toBeLessThanOrEqual(3600);
    });
    fc.assert(property, { seed: 1 });
  });
});

describe("getMedianGapSec", () => {
  it.each([
    [[0, 4, 12], 240],
    [[0, 10, 12, 17], 300],
    [[0, 90], undefined],
  ])("maps start minutes %j to %s", (minutes, expected) => {
    expect(getMedianGapSec(surgeRows(buildSurges(minutes)))).toBe(expected);
  });
});

describe("findRow", () => {
  it("returns the row for an id", () => {
    expect(findRow(buildSurges([0, 5, 9]), "surge-5")).toMatchObject({ number: 2, gapSec: 300 });
  });

  it("returns undefined for an unknown id", () => {
    expect(findRow(buildSurges([0, 5]), "unknown")).toBeUndefined();
  });
});

describe("looksLikeBreak", () => {
  it.each([
    [true, "21 minutes after a 5-minute gap", [0, 5, 26]],
    [false, "exactly 20 minutes", [0, 5, 25]],
    [false, "exactly three times the previous gap", [0, 8, 32]],
    [false, "the first gap", [0, 40]],
    [false, "an existing break", [0, 5, 95]],
  ])("is %s for %s", (expected, _title, minutes) => {
    const surges = buildSurges(minutes);
    expect(looksLikeBreak(surges, surgeRows(surges).at(-1)!)).toBe(expected);
  });
});
