import { summaryText } from "@/lib/rules/labour/summary";

import {
  addAffirmation,
  getLastSession,
  getState,
  launchWithSavedData,
  recordSurge,
} from "./support/scenarios";
import { flushWrites, type TestDevice } from "./support/testDevice";

jest.useFakeTimers();
afterEach(() => jest.restoreAllMocks());

describe("when storage is full", () => {
  async function recordSurgeOnFullStorage() {
    const { device, app, savedState } = await launchWithSavedData();
    device.faults.shouldReject = ({ method }) => method === "setItem";
    recordSurge(device, app);
    await flushWrites();
    return { device, app, savedState };
  }

  test("timing continues in memory", async () => {
    const { device, app } = await recordSurgeOnFullStorage();
    recordSurge(device, app);

    expect(getLastSession(app).surges).toHaveLength(4);
  });

  test("the status stays failing across retries", async () => {
    const { app } = await recordSurgeOnFullStorage();
    const onStatusChange = jest.fn();
    app.saving$.onChange(onStatusChange);
    await flushWrites();

    expect(app.saving$.get()).toBe("failing");
    expect(onStatusChange).not.toHaveBeenCalled();
  });

  test("a retry saves the latest state once there is space", async () => {
    const { device, app } = await recordSurgeOnFullStorage();
    device.clearFaults();
    await flushWrites();

    expect(app.saving$.get()).toBe("saved");
    expect(getState(await device.launchApp())).toEqual(getState(app));
  });

  test("the summary includes the unsaved surge", async () => {
    const { device, app } = await recordSurgeOnFullStorage();
    const wall = { now: device.clock.time, uses24Hours: true };

    expect(summaryText(getLastSession(app), { wall, fullAccess: false })).toContain("#3 at 15:38");
  });

  test("a kill keeps the last saved state", async () => {
    const { device, savedState } = await recordSurgeOnFullStorage();

    expect(getState(await device.launchApp())).toEqual(savedState);
  });
});

test("a failed write is not retried over a newer one", async () => {
  const { device, app } = await launchWithSavedData();
  device.faults.shouldReject = jest.fn().mockReturnValueOnce(true);
  recordSurge(device, app);
  await flushWrites();

  expect(getState(await device.launchApp())).toEqual(getState(app));
});

test("a document whose write fails does not block another", async () => {
  const { device, app } = await launchWithSavedData();
  device.faults.shouldReject = ({ key }) => key.includes("/affirmations/");
  addAffirmation(app, "I am calm");
  recordSurge(device, app);
  await flushWrites();

  expect(getLastSession(await device.launchApp())).toEqual(getLastSession(app));
});

test("a document above Android's row limit does not replace the readable revision", async () => {
  const { device, app, savedState } = await launchWithSavedData();
  // 700,000 characters are 2.1 MB in UTF-8.
  app.editing.editSurge(getLastSession(app).surges[0]!, { note: "波".repeat(700_000) });
  await flushWrites();

  expect(app.saving$.get()).toBe("failing");
  expect(getState(await device.launchApp())).toEqual(savedState);
});

describe("when storage is slow", () => {
  function listWrittenKinds({ writeLog }: TestDevice) {
    return writeLog.filter(({ key }) => key.endsWith("/a")).map(({ key }) => key.split("/")[1]);
  }

  test("a tap updates the state and starts its write synchronously", async () => {
    const { device, app } = await launchWithSavedData();
    device.faults.getLatencyMs = () => 2000;
    app.timing.startSurge();

    expect(getLastSession(app).surges).toHaveLength(3);
    expect(JSON.parse(device.writeLog[0]!.value!).data).toEqual(getLastSession(app));
  });

  test("a slow write does not land after a newer one", async () => {
    const { device, app } = await launchWithSavedData();
    device.faults.getLatencyMs = jest.fn().mockReturnValueOnce(30_000).mockReturnValue(1);
    recordSurge(device, app);
    await jest.advanceTimersByTimeAsync(60_000);

    expect(getState(await device.launchApp())).toEqual(getState(app));
  });

  test("waiting changes are coalesced, in the order each document first changed", async () => {
    const { device, app } = await launchWithSavedData();
    app.setPrefs({ soundOn: true });
    recordSurge(device, app);
    addAffirmation(app, "I am calm");
    recordSurge(device, app);
    await flushWrites();

    expect(listWrittenKinds(device)).toEqual(["prefs", "session", "affirmations"]);
  });

  test("a change to the document being written does not overtake a waiting document", async () => {
    const { device, app } = await launchWithSavedData();
    app.setPrefs({ soundOn: true });
    app.timing.startSurge();
    app.setPrefs({ soundOn: false });
    await flushWrites();

    expect(listWrittenKinds(device)).toEqual(["prefs", "session", "prefs"]);
  });

  test("a write that exceeds the timeout is reported as failing until it completes", async () => {
    const { device, app } = await launchWithSavedData();
    const statuses: string[] = [];
    app.saving$.onChange((status) => statuses.push(status));
    device.faults.getLatencyMs = () => 20_000;
    app.timing.startSurge();
    await jest.advanceTimersByTimeAsync(40_000);

    expect(statuses).toEqual(["saving", "failing", "saved"]);
  });
});

test("a 3,000-surge session is serialized in the macrotask after the tap", async () => {
  const { device, app } = await launchWithSavedData();
  const session = getLastSession(app);
  const surges = [...Array(3000).keys()].map((id) => ({ ...session.surges[0]!, id: String(id) }));
  app.sessions$.set([{ ...session, surges }]);
  await flushWrites();
  device.writeLog.length = 0;
  const stringify = jest.spyOn(JSON, "stringify");

  app.timing.startSurge();
  await new Promise(jest.requireActual("node:timers").setImmediate);
  expect(stringify.mock.calls.length).toBe(0);

  await jest.advanceTimersByTimeAsync(0);
  expect(device.writeLog).toHaveLength(1);
});
