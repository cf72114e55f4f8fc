import { wavesBetween } from "@/lib/rules/labour/rhythm";
import type { Surge } from "@/lib/rules/labour/session";
import { buildOpenSurge, buildSurge, getTimeAtMinute } from "@/test/support/sessionBuilders";

function getWaves(...surges: Surge[]) {
  return wavesBetween(surges, getTimeAtMinute(0), getTimeAtMinute(100));
}

describe("wavesBetween", () => {
  it("positions a wave by its start and sizes it by its duration", () => {
    expect(getWaves(buildSurge(50, { durationSec: 120 }))).toMatchObject([
      { centre: 0.51, width: 0.02 },
    ]);
  });

  it.each([
    [undefined, 0.55],
    [1, 0.28],
    [10, 1],
  ])("maps sensation %s to height %s", (sensation, expectedHeight) => {
    expect(getWaves(buildSurge(50, { sensation }))[0]?.height).toBeCloseTo(expectedHeight);
  });

  it("gives an unknown duration the minimum width", () => {
    const surge = buildSurge(10, { durationSec: 3000, durationUnknown: true });
    expect(getWaves(surge)).toMatchObject([{ width: 0.003 }]);
  });

  it("omits surges outside the range", () => {
    expect(getWaves(buildSurge(-5), buildSurge(105))).toEqual([]);
  });

  it("omits the open surge", () => {
    expect(getWaves(buildOpenSurge(50))).toEqual([]);
  });
});
