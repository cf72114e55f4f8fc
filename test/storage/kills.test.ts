import {
  addAffirmation,
  getLastSession,
  getState,
  launchWithSavedData,
  listKillPoints,
} from "./support/scenarios";
import { flushWrites, type TestApp } from "./support/testDevice";

jest.useFakeTimers();

describe.each<[string, (app: TestApp) => void]>([
  ["starting a surge", (app) => app.timing.startSurge()],
  ["ending the session", (app) => app.timing.endSession("birth")],
  ["adding an affirmation", (app) => addAffirmation(app, "I am calm")],
])("a kill after %s", (_description, applyChange) => {
  test.each(listKillPoints([0, 1, 2]))(
    "keeps the last completed write (write $writeIndex $effect)",
    async ({ writeIndex, effect }) => {
      const { device, app, savedState } = await launchWithSavedData();
      applyChange(app);
      await jest.advanceTimersByTimeAsync(writeIndex);
      device.killApp(effect);

      const isWritten = writeIndex > 0 || effect === "applied";
      expect(getState(await device.launchApp())).toEqual(isWritten ? getState(app) : savedState);
    },
  );
});

test.each([0, 1])("a torn write %i followed by a torn repair loses nothing", async (writeIndex) => {
  const { device, app } = await launchWithSavedData();
  app.timing.startSurge();
  await jest.advanceTimersByTimeAsync(writeIndex);
  device.killApp("torn");
  const expectedState = getState(await device.launchApp());
  device.killApp("torn");

  expect(getState(await device.launchApp())).toEqual(expectedState);
});

test("a rejected torn write followed by a torn retry loses nothing", async () => {
  const { device, app } = await launchWithSavedData();
  app.timing.startSurge();
  await jest.advanceTimersByTimeAsync(1);
  device.faults.shouldReject = ({ method }) => method === "setItem";
  device.faults.rejectedWriteEffect = "torn";
  await flushWrites();

  expect(getState(await device.launchApp())).toEqual(getState(app));
});

test("an open surge resumes from its stored start time", async () => {
  const { device, app } = await launchWithSavedData();
  const startAt = device.clock.time;
  app.timing.startSurge();
  await flushWrites();
  device.clock.time += 40_000;

  const relaunched = await device.launchApp();
  relaunched.timing.endSurge();

  expect(getLastSession(relaunched).surges[2]).toMatchObject({ startAt, endAt: startAt + 40_000 });
});

test("a launch over intact documents writes nothing", async () => {
  const { device } = await launchWithSavedData();
  await flushWrites();

  expect(device.writeLog).toEqual([]);
});
