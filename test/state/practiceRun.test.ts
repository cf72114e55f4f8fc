import { EXERCISES } from "@/constants/content/exercises";
import { PATTERNS } from "@/constants/content/patterns";
import { byId } from "@/lib/rules/byId";
import { pelvicPlan } from "@/lib/rules/exercises";
import type { PracticeLog, PracticePlan } from "@/lib/rules/practice";
import { createPracticeRun } from "@/lib/state/practiceRun";
import { createValue } from "@/lib/state/value";
import { parseLocalTime } from "@/test/support/sessionBuilders";

const STARTED_AT = parseLocalTime("2027-03-10T10:00");
const BOX_PLAN = buildBreathingPlan("box", 2);

function buildBreathingPlan(refId: string, rounds: number): PracticePlan {
  return { kind: "breathing", refId, phases: byId(PATTERNS, refId).phases, rounds };
}

function createFixture() {
  let now = STARTED_AT;
  const clock = { now: () => now, uses24Hours: () => true };
  const cues = { signal: jest.fn(), follow: jest.fn() };
  const practice$ = createValue<PracticeLog[]>([]);
  const advanceSeconds = (seconds: number) => {
    now += seconds * 1000;
  };
  return { run: createPracticeRun({ clock, cues, practice$ }), cues, practice$, advanceSeconds };
}

describe("ending a practice run", () => {
  it.each([
    ["box", 32, 2, BOX_PLAN],
    ["4-7-8", 570, 30, buildBreathingPlan("4-7-8", 30)],
    ["slow-kegels", 100, 10, pelvicPlan(byId(EXERCISES, "slow-kegels"))],
    ["quick-flicks", 20, 10, pelvicPlan(byId(EXERCISES, "quick-flicks"))],
    ["elevator", 84, 3, pelvicPlan(byId(EXERCISES, "elevator"))],
  ])("saves one %s log of %i seconds and %i rounds", (refId, durationSec, roundsDone, plan) => {
    const { run, practice$, advanceSeconds } = createFixture();
    run.start(plan);
    advanceSeconds(durationSec);
    run.end();
    expect(practice$.get()).toMatchObject([
      { kind: plan.kind, refId, startedAt: STARTED_AT, durationSec, roundsDone },
    ]);
  });

  it("saves one log when End coincides with completion", () => {
    const { run, practice$, advanceSeconds } = createFixture();
    run.start(BOX_PLAN);
    advanceSeconds(32);
    run.end();
    run.end();
    expect(practice$.get()).toHaveLength(1);
  });

  it("counts only whole rounds when ended early", () => {
    const { run, advanceSeconds } = createFixture();
    run.start(BOX_PLAN);
    advanceSeconds(31.9);
    run.end();
    expect(run.state$.get()).toMatchObject({
      stage: "done",
      log: { durationSec: 31, roundsDone: 1 },
    });
  });

  it("saves nothing if the run never started", () => {
    const { run, practice$ } = createFixture();
    run.pause();
    run.end();
    expect(practice$.get()).toEqual([]);
  });

  it("signals the finish cue once on completion", () => {
    const { run, cues, advanceSeconds } = createFixture();
    run.start(BOX_PLAN);
    advanceSeconds(32);
    run.end();
    run.end();
    expect(cues.signal.mock.calls).toEqual([["finish"]]);
  });

  it("signals no cue when ended early", () => {
    const { run, cues, advanceSeconds } = createFixture();
    run.start(BOX_PLAN);
    advanceSeconds(20);
    run.end();
    expect(cues.signal).not.toHaveBeenCalled();
  });
});

describe("pausing a practice run", () => {
  it("saves the progress so far", () => {
    const { run, practice$, advanceSeconds } = createFixture();
    run.start(BOX_PLAN);
    advanceSeconds(17);
    run.pause();
    expect(practice$.get()).toMatchObject([{ durationSec: 17, roundsDone: 1 }]);
  });

  it.each([600, -3600])("excludes a pause during which the clock moves %i seconds", (pauseSec) => {
    const { run, practice$, advanceSeconds } = createFixture();
    run.start(BOX_PLAN);
    advanceSeconds(10.5);
    run.pause();
    advanceSeconds(pauseSec);
    run.resume();
    advanceSeconds(9.5);
    run.end();
    expect(practice$.get()).toMatchObject([{ durationSec: 20, roundsDone: 1 }]);
  });

  it("excludes a pause that is never resumed", () => {
    const { run, practice$, advanceSeconds } = createFixture();
    run.start(BOX_PLAN);
    advanceSeconds(10);
    run.pause();
    advanceSeconds(600);
    run.end();
    expect(practice$.get()).toMatchObject([{ durationSec: 10, roundsDone: 0 }]);
  });
});

describe("an action that does not apply", () => {
  it.each(["start", "pause", "resume", "end"] as const)(
    "leaves the state unchanged on a repeated %s",
    (action) => {
      const { run, advanceSeconds } = createFixture();
      run.start(BOX_PLAN);
      run[action](BOX_PLAN);
      const previousState = run.state$.get();
      advanceSeconds(5);
      run[action](BOX_PLAN);
      expect(run.state$.get()).toBe(previousState);
    },
  );
});
