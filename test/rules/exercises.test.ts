import { EXERCISES } from "@/constants/content/exercises";
import { PATTERNS } from "@/constants/content/patterns";
import { byId } from "@/lib/rules/byId";
import { floorBetween, formatPattern, pelvicPlan } from "@/lib/rules/exercises";
import { planSeconds } from "@/lib/rules/practice";
import { positionAt } from "@/lib/rules/timeline";

describe("formatPattern", () => {
  it.each([
    ["box", "In\u00A04 · hold\u00A04 · out\u00A04 · hold\u00A04"],
    ["4-7-8", "In\u00A04 · hold\u00A07 · out\u00A08"],
    ["surge", "In\u00A04 · out\u00A06"],
  ])("describes %s", (id, expected) => {
    expect(formatPattern(byId(PATTERNS, id))).toBe(expected);
  });
});

describe("pelvicPlan", () => {
  it.each([
    ["slow-kegels", 100],
    ["quick-flicks", 20],
    ["elevator", 84],
  ])("makes %s last %i seconds", (id, expected) => {
    expect(planSeconds(pelvicPlan(byId(EXERCISES, id)))).toBe(expected);
  });

  it.each([
    ["slow-kegels", 5],
    ["quick-flicks", 1],
  ])("gives %s 10 repetitions of %i-second phases", (id, seconds) => {
    expect(pelvicPlan(byId(EXERCISES, id))).toMatchObject({
      kind: "pelvic",
      refId: id,
      rounds: 10,
      phases: [
        { kind: "squeeze", seconds, level: 1 },
        { kind: "relax", seconds, level: 0 },
      ],
    });
  });
});

describe("floorBetween", () => {
  const { phases, rounds } = pelvicPlan(byId(EXERCISES, "elevator"));
  const phaseStartSeconds = [0, 2, 4, 6, 8, 10, 13, 15, 17, 19, 21, 23];

  it.each([0, 28, 56])("follows the Elevator repetition that starts at %i seconds", (offsetSec) => {
    const labels = phaseStartSeconds.map((startSec) => {
      const { phase, fromLevel } = positionAt(phases, rounds, (offsetSec + startSec) * 1000);
      return `${phase.kind} ${floorBetween(fromLevel, phase.level, 5)}`;
    });
    expect(labels).toEqual([
      "lift 1",
      "lift 2",
      "lift 3",
      "lift 4",
      "lift 5",
      "hold 5",
      "lower 5",
      "lower 4",
      "lower 3",
      "lower 2",
      "lower 1",
      "relax 0",
    ]);
  });
});
