import { MINUTE } from "@/lib/rules/durations";
import type { LabourSession } from "@/lib/rules/labour/session";
import { createTiming } from "@/lib/state/timing";
import { createValue } from "@/lib/state/value";

/** An active session whose first surge starts at time 0. */
function startFirstSurge() {
  const clock = { time: 0, now: () => clock.time, uses24Hours: () => true };
  const sessions$ = createValue<LabourSession[]>([]);
  const timing = createTiming(sessions$, clock);
  timing.startSession();
  timing.startSurge();
  return { clock, sessions$, timing, getSession: () => sessions$.get()[0]! };
}

describe("an action that does not apply", () => {
  test("startSession during an active session changes nothing", () => {
    const { timing, sessions$ } = startFirstSurge();
    timing.startSession();

    expect(sessions$.get()).toHaveLength(1);
  });

  test("startSurge during a surge changes nothing", () => {
    const { clock, timing, getSession } = startFirstSurge();
    clock.time = MINUTE;

    expect(timing.startSurge()).toBe(false);
    expect(getSession().surges).toMatchObject([{ startAt: 0 }]);
  });

  test("startSurge after the session ended changes nothing", () => {
    const { clock, timing, getSession } = startFirstSurge();
    timing.endSession("stopped");
    clock.time = MINUTE;

    expect(timing.startSurge()).toBe(false);
    expect(getSession().surges).toHaveLength(1);
  });

  test("endSurge between surges changes nothing", () => {
    const { clock, timing, getSession } = startFirstSurge();
    clock.time = MINUTE;
    timing.endSurge();
    clock.time = 2 * MINUTE;

    expect(timing.endSurge()).toBeUndefined();
    expect(getSession().surges).toMatchObject([{ endAt: MINUTE }]);
  });
});

describe("the double-tap guard", () => {
  test.each([
    { elapsedMs: 499, expectedEndAt: undefined },
    { elapsedMs: 500, expectedEndAt: 500 },
    { elapsedMs: -1, expectedEndAt: -1 },
  ])(
    "endSurge after $elapsedMs ms sets endAt to $expectedEndAt",
    ({ elapsedMs, expectedEndAt }) => {
      const { clock, timing, getSession } = startFirstSurge();
      clock.time = elapsedMs;
      timing.endSurge();

      expect(getSession().surges[0]!.endAt).toBe(expectedEndAt);
    },
  );

  test.each([
    { elapsedMs: 499, expected: false },
    { elapsedMs: 500, expected: true },
    { elapsedMs: -1, expected: true },
  ])("startSurge $elapsedMs ms after an end returns $expected", ({ elapsedMs, expected }) => {
    const { clock, timing } = startFirstSurge();
    clock.time = MINUTE;
    timing.endSurge();
    clock.time += elapsedMs;

    expect(timing.startSurge()).toBe(expected);
  });
});

describe("the 5-minute rule", () => {
  test.each([
    { endAt: 5 * MINUTE - 1, expected: undefined },
    { endAt: 5 * MINUTE, expected: true },
  ])(
    "with no answer, ending at $endAt ms sets durationUnknown to $expected",
    ({ endAt, expected }) => {
      const { clock, timing } = startFirstSurge();
      clock.time = endAt;

      expect(timing.endSurge()!.durationUnknown).toBe(expected);
    },
  );

  test.each([
    { forgotten: false, expected: undefined },
    { forgotten: true, expected: true },
  ])(
    "answering forgotten=$forgotten sets durationUnknown to $expected",
    ({ forgotten, expected }) => {
      const { clock, timing } = startFirstSurge();
      clock.time = 6 * MINUTE;
      const surge = timing.endSurge({ forgotten })!;

      expect(surge.endAt).toBe(6 * MINUTE);
      expect(surge.durationUnknown).toBe(expected);
    },
  );

  test.each([
    { endAt: 11 * MINUTE - 1, expected: undefined },
    { endAt: 11 * MINUTE, expected: true },
  ])("a confirmation at 6 minutes restarts the limit (end at $endAt ms)", ({ endAt, expected }) => {
    const { clock, timing, getSession } = startFirstSurge();
    clock.time = 6 * MINUTE;
    timing.confirmSurge(getSession().surges[0]!);
    clock.time = endAt;

    expect(timing.endSurge()!.durationUnknown).toBe(expected);
  });

  test("endSession marks the duration of an overlong surge as unknown", () => {
    const { clock, timing, getSession } = startFirstSurge();
    clock.time = 5 * MINUTE;
    timing.endSession("birth");

    expect(getSession().surges[0]!.durationUnknown).toBe(true);
  });
});

test("endSession closes the surge and the session in one state change", () => {
  const { clock, timing, sessions$ } = startFirstSurge();
  const changes: LabourSession[][] = [];
  sessions$.onChange((sessions) => changes.push(sessions));
  clock.time = MINUTE;
  timing.endSession("birth");

  expect(changes).toMatchObject([
    [{ state: "birth", endedAt: MINUTE, surges: [{ endAt: MINUTE }] }],
  ]);
});

test("carryOn reopens the session but not its last surge", () => {
  const { clock, timing, getSession } = startFirstSurge();
  clock.time = MINUTE;
  timing.endSession("birth");
  timing.carryOn();

  expect(getSession()).toMatchObject({ state: "active", surges: [{ endAt: MINUTE }] });
  expect(getSession().endedAt).toBeUndefined();
});
