import { HOUR } from "@/lib/rules/durations";
import { averagesOf, surgeRows } from "@/lib/rules/labour/figures";
import { summaryText } from "@/lib/rules/labour/summary";

import { getLastSession, launchWithSavedData, recordSurge } from "./support/scenarios";
import { flushWrites } from "./support/testDevice";

jest.useFakeTimers();

describe("after the clock goes back during the third of four surges", () => {
  async function recordAndRelaunch() {
    const { device, app } = await launchWithSavedData();
    app.timing.startSurge();
    device.clock.time -= HOUR;
    app.timing.endSurge();
    device.clock.time += 1000;
    recordSurge(device, app);
    await flushWrites();
    const wall = { now: device.clock.time, uses24Hours: true };
    return {
      wall,
      recorded: getLastSession(app),
      loaded: getLastSession(await device.launchApp()),
    };
  }

  test("the surges load in recorded order", async () => {
    const { recorded, loaded } = await recordAndRelaunch();

    expect(loaded).toEqual(recorded);
  });

  test("the negative duration and gap have no figure", async () => {
    const rows = surgeRows((await recordAndRelaunch()).loaded.surges);

    expect(rows.map((row) => row.durationSec)).toEqual([60, 60, undefined, 60]);
    expect(rows.map((row) => row.gapSec)).toEqual([undefined, 240, 240, undefined]);
  });

  test("the averages exclude the negative intervals", async () => {
    const { loaded } = await recordAndRelaunch();

    expect(averagesOf(loaded.surges)).toMatchObject({ durationSec: 60, gapSec: 240 });
  });

  test("the summary has no negative or NaN figure", async () => {
    const { loaded, wall } = await recordAndRelaunch();

    expect(summaryText(loaded, { wall, fullAccess: true })).not.toMatch(/NaN|-\d/);
  });
});
