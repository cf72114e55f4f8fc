import * as fc from "fast-check";

import { timerText } from "@/lib/rules/durations";
import {
  checkBirthTime,
  checkPastTime,
  guessMissedSurge,
  lengthened,
  moved,
  placeSurge,
  removeSurge,
  restoreSurge,
} from "@/lib/rules/labour/corrections";
import { surgeRows } from "@/lib/rules/labour/figures";
import { startSurge } from "@/lib/rules/labour/session";
import {
  buildOpenSurge,
  buildSession,
  buildSurge,
  buildSurges,
  buildWallClock,
  getTimeAtMinute,
} from "@/test/support/sessionBuilders";

import { unwrapChecked } from "../unwrapChecked";

const WALL_CLOCK = buildWallClock(30);

describe("placeSurge: rejections", () => {
  const BACKWARDS = "That would end the surge before it starts. Give it a little longer.";
  const FUTURE = "That reaches into the future. Try an earlier start or a shorter surge.";
  const OVERLAP = "That would overlap the surge that began at 10:05:00.";

  it.each([
    ["ends before it starts", buildSurge(10, { durationSec: -5 }), BACKWARDS],
    ["has zero length", buildSurge(10, { durationSec: 0 }), BACKWARDS],
    ["starts in the future", buildSurge(31), FUTURE],
    ["ends in the future", buildSurge(29.5), FUTURE],
    ["overlaps the start of another", buildSurge(4.5), OVERLAP],
    ["overlaps the end of another", buildSurge(5.5), OVERLAP],
    ["contains another", buildSurge(4, { durationSec: 180 }), OVERLAP],
  ])("rejects a surge that %s", (_title, surge, reason) => {
    expect(placeSurge(buildSession([0, 5]), surge, WALL_CLOCK)).toEqual({ ok: false, reason });
  });

  it("rejects a surge after the open one", () => {
    const session = buildSession([buildOpenSurge(5)]);
    expect(placeSurge(session, buildSurge(10), WALL_CLOCK)).toEqual({ ok: false, reason: OVERLAP });
  });

  it("rejects a surge after the end of the session", () => {
    const session = buildSession([0], { state: "stopped", endedAt: getTimeAtMinute(8) });
    expect(placeSurge(session, buildSurge(10), WALL_CLOCK)).toEqual({
      ok: false,
      reason: "That is after the session ended. Try an earlier start.",
    });
  });

  it("formats the overlap time for a 12-hour clock", () => {
    const wallClock = { ...WALL_CLOCK, uses24Hours: false };
    expect(placeSurge(buildSession([5]), buildSurge(5.5), wallClock)).toEqual({
      ok: false,
      reason: "That would overlap the surge that began at 10:05:00 am.",
    });
  });
});

describe("placeSurge: order", () => {
  it.each([
    ["inserts before the first surge", [0, 5], buildSurge(-4), 0],
    ["inserts directly after another ends", [0, 5], buildSurge(1), 1],
    ["inserts before the open surge", [0, buildOpenSurge(10)], buildSurge(5), 1],
    [
      "inserts inside a forgotten surge",
      [buildSurge(0, { durationSec: 1200, durationUnknown: true })],
      buildSurge(5),
      1,
    ],
    ["keeps the index after a small move", [0, 5, 10], buildSurge(5.5, { id: "surge-5" }), 1],
    ["reorders a surge moved past the next", [0, 5, 10], buildSurge(12, { id: "surge-5" }), 2],
    [
      "keeps the index after a clock change",
      [0, 5, 10, 2, 7],
      buildSurge(-2, { id: "surge-2" }),
      3,
    ],
  ])("%s", (_title, existingSurges, surge, expectedIndex) => {
    const { surges } = unwrapChecked(placeSurge(buildSession(existingSurges), surge, WALL_CLOCK));
    expect(surges[expectedIndex]).toEqual(surge);
  });

  it("keeps surges ordered and disjoint through any sequence of corrections", () => {
    const corrections = fc.array(
      fc.record({
        id: fc.constantFrom("surge-0", "surge-5", "first-added", "second-added"),
        startMinute: fc.integer({ min: -5, max: 35 }),
        durationSec: fc.integer({ min: -10, max: 300 }),
      }),
    );
    const property = fc.property(corrections, (edits) => {
      let session = buildSession([0, 5, buildOpenSurge(25)]);
      for (const { startMinute, ...options } of edits) {
        const result = placeSurge(session, buildSurge(startMinute, options), WALL_CLOCK);
        if (result.ok) session = result.value;
      }
      const times = session.surges.flatMap(({ startAt, endAt = Infinity }) => [startAt, endAt]);
      expect(times).toEqual([...times].sort((a, b) => a - b));
    });
    fc.assert(property, { seed: 1 });
  });
});

describe("removeSurge", () => {
  it("is a no-op for an unknown id", () => {
    const session = buildSession([0, 5]);
    expect(removeSurge(session, "unknown")).toBe(session);
  });
});

describe("restoreSurge", () => {
  const session = buildSession([0, 5]);

  it("keeps a surge started after the deletion", () => {
    const updated = startSurge(removeSurge(session, "surge-5"), "surge-9", getTimeAtMinute(9));
    expect(restoreSurge(updated, session, "surge-5").surges).toEqual(
      buildSurges([0, 5, buildOpenSurge(9)]),
    );
  });

  it("is a no-op when the surge is present", () => {
    expect(restoreSurge(session, session, "surge-5")).toBe(session);
  });

  it("reverses removeSurge for any start times and break flags", () => {
    const surgeOptions = fc.record({
      startMinute: fc.nat(300),
      breakBefore: fc.constantFrom(true, false, undefined),
    });
    const property = fc.property(
      fc.array(surgeOptions, { minLength: 1 }),
      fc.nat(),
      (options, offset) => {
        const original = buildSession(
          options.map(({ startMinute, breakBefore }, index) =>
            buildSurge(startMinute, { id: String(index), breakBefore }),
          ),
        );
        const id = String(offset % options.length);
        expect(restoreSurge(removeSurge(original, id), original, id)).toEqual(original);
      },
    );
    fc.assert(property, { seed: 1 });
  });
});

describe("moved", () => {
  it("shifts the start and the end equally", () => {
    expect(moved(buildSurge(5), -60_000)).toEqual(buildSurge(4, { id: "surge-5" }));
  });
});

describe("lengthened", () => {
  it.each([
    [5000, 65],
    [-90_000, 0],
  ])("changes a 60-second surge by %i ms to %i seconds", (deltaMs, durationSec) => {
    expect(lengthened(buildSurge(5), deltaMs, [])).toEqual(buildSurge(5, { durationSec }));
  });

  it("starts from the average duration when the duration is unknown", () => {
    const surge = buildSurge(5, { durationSec: 10_800, durationUnknown: true });
    const surges = [buildSurge(0, { durationSec: 45 }), surge];
    expect(lengthened(surge, 5000, surges)).toEqual(buildSurge(5, { durationSec: 50 }));
  });
});

describe("guessMissedSurge", () => {
  it("restores every gap to 4:00 when one surge was skipped", () => {
    const session = buildSession([0, 4, 8, 16, 20]);
    const guess = guessMissedSurge(session, "missed", WALL_CLOCK.now);
    const { surges } = unwrapChecked(placeSurge(session, guess, WALL_CLOCK));
    const gaps = surgeRows(surges, 1).map(({ gapSec }) => timerText(gapSec));
    expect(gaps).toEqual(["4:00", "4:00", "4:00", "4:00", "4:00"]);
  });

  it.each([
    ["one median gap after the last surge", buildSession([0, 4, 8]), 12],
    ["the latest minute in an empty session", buildSession(), 29],
    ["shortly before an open surge", buildSession([buildOpenSurge(29)]), 27],
    [
      "the last minute of an ended session",
      buildSession([], { state: "stopped", endedAt: getTimeAtMinute(10) }),
      9,
    ],
  ])("suggests %s", (_title, session, expectedMinute) => {
    expect(guessMissedSurge(session, "missed", WALL_CLOCK.now)).toEqual(
      buildSurge(expectedMinute, { id: "missed" }),
    );
  });
});

describe("checkPastTime", () => {
  it("accepts the current time", () => {
    expect(checkPastTime(1000, 1000)).toEqual({ ok: true, value: 1000 });
  });

  it("rejects a future time", () => {
    expect(checkPastTime(1001, 1000)).toEqual({
      ok: false,
      reason: "That time is still in the future.",
    });
  });
});

describe("checkBirthTime", () => {
  it("accepts a time during the last surge", () => {
    const birthAt = getTimeAtMinute(5.5);
    expect(checkBirthTime(buildSession([0, 5]), birthAt, WALL_CLOCK)).toEqual({
      ok: true,
      value: birthAt,
    });
  });

  it.each([
    ["That is before your last surge began, at 10:05.", [0, 5], 4],
    ["That is before this session began, at 10:00.", [], -1],
    ["That time is still in the future.", [0, 5], 31],
  ])("rejects with %j", (reason, surges, birthMinute) => {
    const result = checkBirthTime(buildSession(surges), getTimeAtMinute(birthMinute), WALL_CLOCK);
    expect(result).toEqual({ ok: false, reason });
  });
});
