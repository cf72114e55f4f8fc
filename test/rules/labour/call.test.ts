import * as fc from "fast-check";

import { buildAverageFacts, callFacts } from "@/lib/rules/labour/call";
import type { Surge } from "@/lib/rules/labour/session";
import {
  buildNote,
  buildOpenSurge,
  buildRange,
  buildSession,
  buildSurge,
  buildWallClock,
} from "@/test/support/sessionBuilders";

const TEN_MINUTE_LABEL = "Timed in the last 10 minutes";
const HOUR_LABEL = "Timed in the last hour";

/** The free-tier facts without the leading "Timing since". */
function getCountFacts(surges: (number | Surge)[], nowMinute: number) {
  return callFacts(buildSession(surges), buildWallClock(nowMinute), false).slice(1);
}

describe("callFacts: start of timing", () => {
  it("uses the session's start before the first surge", () => {
    expect(callFacts(buildSession(), buildWallClock(0.5), true)).toEqual([
      { label: "Timing since", value: "10:00 (under a minute)" },
      { label: "Surges timed", value: "None yet" },
    ]);
  });

  it.each([
    [95, "10:05 (1 h 30 min)"],
    [850, "10:05 yesterday (14 h 5 min)"],
    [-50, "10:05"],
  ])("at minute %i reads %j", (nowMinute, value) => {
    const [fact] = callFacts(buildSession([5]), buildWallClock(nowMinute), false);
    expect(fact).toEqual({ label: "Timing since", value });
  });
});

describe("callFacts: counts", () => {
  it("has no caveat after a fully timed hour", () => {
    expect(getCountFacts(buildRange(0, 80, 4), 81)).toEqual([
      { label: TEN_MINUTE_LABEL, value: "3 surges" },
      { label: HOUR_LABEL, value: "15 surges" },
    ]);
  });

  it("counts an open surge", () => {
    expect(getCountFacts([0, 4, 8, buildOpenSurge(12)], 12.5)).toContainEqual({
      label: TEN_MINUTE_LABEL,
      value: "3 surges",
    });
  });

  it("counts a surge that starts on the window boundary", () => {
    expect(getCountFacts([0, 4, 8], 10)).toContainEqual({
      label: TEN_MINUTE_LABEL,
      value: "3 surges",
    });
  });

  it("says when timing began inside the window", () => {
    expect(getCountFacts([0, 4, 8, 12], 13)).toContainEqual({
      label: HOUR_LABEL,
      value: "4 surges",
      caveat: "Timing only began at 10:00",
    });
  });

  it("says when timing resumed after a break", () => {
    expect(getCountFacts([0, 5, 10, 100], 102)).toEqual([
      { label: TEN_MINUTE_LABEL, value: "1 surge", caveat: "Timing resumed at 11:40" },
      { label: HOUR_LABEL, value: "1 surge", caveat: "Timing resumed at 11:40" },
    ]);
  });

  it("says when timing resumed after a long first gap", () => {
    expect(getCountFacts([0, 55, 58, 61, 64], 65)).toContainEqual({
      label: HOUR_LABEL,
      value: "4 surges",
      caveat: "Timing resumed at 10:55",
    });
  });

  it("says when timing resumed at a much higher frequency", () => {
    expect(getCountFacts([0, 20, 40, 68, 71, 74], 75)).toContainEqual({
      label: HOUR_LABEL,
      value: "5 surges",
      caveat: "Timing resumed at 11:08",
    });
  });

  it("replaces an empty window with the time of the last surge", () => {
    expect(getCountFacts(buildRange(0, 60, 5), 85)).toEqual([
      { label: "Last surge timed", value: "11:00 (25 min ago)" },
      { label: HOUR_LABEL, value: "8 surges", caveat: "Nothing timed since 11:00" },
    ]);
  });

  it("gives no count when both windows are empty", () => {
    expect(getCountFacts([0, 5, 10], 100)).toEqual([
      { label: "Last surge timed", value: "10:10 (1 h 30 min ago)" },
    ]);
  });

  it("reports untimed intervals at both ends of a window", () => {
    expect(getCountFacts([0, 3, 100, 103, 106], 120)).toContainEqual({
      label: HOUR_LABEL,
      value: "3 surges",
      caveat: "Timing resumed at 11:40. Nothing timed since 11:46",
    });
  });

  it("gives no count while the clock is behind the last surge", () => {
    expect(getCountFacts(buildRange(0, 60, 4), 2)).toEqual([
      {
        label: "Last surge timed",
        value: "11:00",
        caveat: "The phone’s clock has changed since then",
      },
    ]);
  });

  it("does not count an interval twice after the clock is set back", () => {
    const surges = [...buildRange(0, 60, 4), 5, 9, 13, 17];
    expect(getCountFacts(surges, 18)).toEqual([
      { label: TEN_MINUTE_LABEL, value: "3 surges" },
      {
        label: HOUR_LABEL,
        value: "4 surges",
        caveat: "Timing only began at 10:00. Timing resumed at 10:05",
      },
    ]);
  });

  it("adds a caveat to every hourly count that omits unrecorded surges", () => {
    const scenarios = fc.record({
      gapMinutes: fc.integer({ min: 2, max: 15 }),
      untimedStart: fc.integer({ min: 60, max: 180 }),
      untimedMinutes: fc.integer({ min: 1, max: 90 }),
    });
    const property = fc.property(scenarios, ({ gapMinutes, untimedStart, untimedMinutes }) => {
      const isRecorded = (minute: number) =>
        minute < untimedStart || minute > untimedStart + untimedMinutes;
      const actualMinutes = buildRange(0, 180, gapMinutes);
      // A surge missed within the latest gap cannot be distinguished from a late one.
      const detectableMinutes = actualMinutes.filter(
        (minute) => minute >= 120 && minute <= 180 - gapMinutes,
      );
      fc.pre(detectableMinutes.some(isRecorded) && !detectableMinutes.every(isRecorded));

      expect(getCountFacts(actualMinutes.filter(isRecorded), 180).at(-1)).toMatchObject({
        label: HOUR_LABEL,
        caveat: expect.any(String),
      });
    });
    fc.assert(property, { seed: 1 });
  });
});

describe("callFacts: notes", () => {
  const notes = [
    buildNote(1, "Waters broke"),
    buildNote(2, "Bath"),
    buildNote(3, "Toast"),
    buildNote(4, "Called the\nmidwife"),
    buildNote(5, "On our way"),
  ];

  it("lists the latest three notes and any about the waters", () => {
    expect(callFacts(buildSession([], { notes }), buildWallClock(6), true).slice(2)).toEqual([
      { label: "On our way", value: "10:05" },
      { label: "Called the midwife", value: "10:04" },
      { label: "Toast", value: "10:03" },
      { label: "Waters broke", value: "10:01" },
    ]);
  });

  it("includes surge notes, in time order", () => {
    const session = buildSession([buildSurge(3, { note: "waters broke" })], {
      notes: [buildNote(2, "Bath")],
    });
    expect(callFacts(session, buildWallClock(6), true).slice(-2)).toEqual([
      { label: "waters broke", value: "10:03" },
      { label: "Bath", value: "10:02" },
    ]);
  });

  it("omits notes and averages on the free tier", () => {
    const facts = callFacts(buildSession([0, 4], { notes }), buildWallClock(6), false);
    expect(facts.map(({ label }) => label)).toEqual(["Timing since", TEN_MINUTE_LABEL, HOUR_LABEL]);
  });
});

describe("buildAverageFacts", () => {
  it("omits the gap when there is one surge", () => {
    expect(buildAverageFacts(buildSession([0]))).toEqual([
      { label: "Lasting about", value: "1 min" },
    ]);
  });

  it("names an untimed interval that inflates the average gap", () => {
    expect(buildAverageFacts(buildSession([0, 3, 6, 9, 44, 47, 50]))).toContainEqual({
      label: "Start to start, about",
      value: "8 min 20 s",
      caveat: "Includes a gap of 35 min",
    });
  });

  it("has no caveat once that interval is marked as a break", () => {
    const session = buildSession([0, 3, 6, 9, buildSurge(44, { breakBefore: true }), 47, 50]);
    expect(buildAverageFacts(session)).toContainEqual({
      label: "Start to start, about",
      value: "3 min",
    });
  });
});
