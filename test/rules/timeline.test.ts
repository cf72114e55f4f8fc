import * as fc from "fast-check";

import { PATTERNS } from "@/constants/content/patterns";
import { byId } from "@/lib/rules/byId";
import {
  between,
  elapsedMs,
  pause,
  positionAt,
  resume,
  type Stopwatch,
} from "@/lib/rules/timeline";

// Columns: pattern id, phase kind, start and end in ms, start and end level, round length in ms.
const PHASE_CASES = [
  ["box", "inhale", 0, 4000, 0, 1, 16_000],
  ["box", "hold", 4000, 8000, 1, 1, 16_000],
  ["box", "exhale", 8000, 12_000, 1, 0, 16_000],
  ["box", "hold", 12_000, 16_000, 0, 0, 16_000],
  ["4-7-8", "inhale", 0, 4000, 0, 1, 19_000],
  ["4-7-8", "hold", 4000, 11_000, 1, 1, 19_000],
  ["4-7-8", "exhale", 11_000, 19_000, 1, 0, 19_000],
  ["surge", "inhale", 0, 4000, 0, 1, 10_000],
  ["surge", "exhale", 4000, 10_000, 1, 0, 10_000],
] as const;

describe.each(PHASE_CASES)(
  "positionAt: %s %s from %i to %i ms",
  (id, kind, startMs, endMs, fromLevel, level, roundMs) => {
    const { phases } = byId(PATTERNS, id);
    const expectedPhase = { phase: { kind, level }, fromLevel };
    const fullCount = (endMs - startMs) / 1000;

    it.each([1, 2, 30])("starts on the full count in round %i", (round) => {
      const phaseStartMs = (round - 1) * roundMs + startMs;
      expect(positionAt(phases, 30, phaseStartMs)).toMatchObject({
        ...expectedPhase,
        round,
        phaseStartMs,
        count: fullCount,
      });
    });

    it.each([1, 2, 30])("ends on a count of 1 in round %i", (round) => {
      const lastMs = (round - 1) * roundMs + endMs - 1;
      expect(positionAt(phases, 30, lastMs)).toMatchObject({ ...expectedPhase, round, count: 1 });
    });

    it("does not advance while paused", () => {
      const stopwatch = pause({ zeroAt: 0 }, startMs + 1500);
      expect(positionAt(phases, 30, elapsedMs(stopwatch, 99_000))).toMatchObject({
        ...expectedPhase,
        count: fullCount - 1,
      });
    });

    it("ends exactly 7,300 ms later after a 7,300 ms pause", () => {
      const stopwatch = resume(pause({ zeroAt: 0 }, startMs + 1500), startMs + 8800);
      expect(positionAt(phases, 30, elapsedMs(stopwatch, endMs + 7299)).phaseStartMs).toBe(startMs);
      expect(positionAt(phases, 30, elapsedMs(stopwatch, endMs + 7300)).phaseStartMs).toBe(endMs);
    });
  },
);

describe("positionAt", () => {
  it("stays on the last phase after the final round", () => {
    expect(positionAt(byId(PATTERNS, "4-7-8").phases, 30, 570_000)).toMatchObject({
      round: 30,
      phase: { kind: "exhale" },
      count: 1,
    });
  });

  it.each([
    [10_800_000, "through your nose"],
    [10_804_000, "through your mouth"],
  ])("with unlimited rounds of Surge Breathing, at %i ms has the cue %j", (timeMs, expected) => {
    expect(positionAt(byId(PATTERNS, "surge").phases, Infinity, timeMs).phase.cue).toBe(expected);
  });
});

describe("stopwatch", () => {
  it("keeps the first pause time when paused twice", () => {
    expect(elapsedMs(pause(pause({ zeroAt: 0 }, 1000), 5000), 9000)).toBe(1000);
  });

  it("is unchanged by resume while running", () => {
    expect(resume({ zeroAt: 1000 }, 5000)).toEqual({ zeroAt: 1000 });
  });

  it("clamps to zero when the clock is set back", () => {
    expect(elapsedMs({ zeroAt: 5000 }, 1000)).toBe(0);
  });

  it("sums only the running intervals, even if the clock changes during a pause", () => {
    const intervals = fc.array(fc.record({ runningMs: fc.nat(60_000), pausedMs: fc.integer() }));
    const property = fc.property(intervals, (steps) => {
      let stopwatch: Stopwatch = { zeroAt: 0 };
      let now = 0;
      for (const { runningMs, pausedMs } of steps) {
        stopwatch = pause(stopwatch, now + runningMs);
        now += runningMs + pausedMs;
        stopwatch = resume(stopwatch, now);
      }
      expect(elapsedMs(stopwatch, now)).toBe(steps.reduce((sum, step) => sum + step.runningMs, 0));
    });
    fc.assert(property, { seed: 1 });
  });
});

describe("between", () => {
  it("interpolates linearly", () => {
    expect(between(10, 2, 0.25)).toBe(8);
  });
});
