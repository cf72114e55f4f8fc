import {
  EMPTY_STATE,
  getLastSession,
  getState,
  launchWithSavedData,
  listKillPoints,
  recordSurge,
} from "./support/scenarios";
import { flushWrites, type TestApp } from "./support/testDevice";

jest.useFakeTimers();

describe.each([
  {
    action: "Delete Session",
    runDeletion: (app: TestApp) => app.editing.deleteSession(getLastSession(app)),
    deletedState: { sessions: [] },
    deletedKeys: /session/,
    writeCount: 4,
  },
  {
    action: "Delete all my data",
    runDeletion: (app: TestApp) => app.deleteAll(),
    deletedState: EMPTY_STATE,
    deletedKeys: /cradletide/,
    writeCount: 10,
  },
])("$action", ({ runDeletion, deletedState, deletedKeys, writeCount }) => {
  // The first kill point loses the tombstone write, so the deletion has not begun.
  const killPoints = listKillPoints([...Array(writeCount).keys()]).slice(1);

  test.each(killPoints)(
    "completes after a kill (write $writeIndex $effect)",
    async ({ writeIndex, effect }) => {
      const { device, app, savedState } = await launchWithSavedData();
      runDeletion(app);
      await jest.advanceTimersByTimeAsync(writeIndex);
      device.killApp(effect);
      const relaunched = await device.launchApp();
      await flushWrites();

      expect(getState(relaunched)).toEqual({ ...savedState, ...deletedState });
      expect(device.findKeys(deletedKeys)).toEqual([]);
    },
  );

  test("changes nothing if killed before its first write", async () => {
    const { device, app, savedState } = await launchWithSavedData();
    runDeletion(app);
    device.killApp("lost");

    expect(getState(await device.launchApp())).toEqual(savedState);
  });

  test.each(["succeeds", "fails"])(
    "is not undone by an in-flight write that %s",
    async (result) => {
      const { device, app } = await launchWithSavedData();
      device.faults.shouldReject = jest.fn().mockReturnValueOnce(result === "fails");
      recordSurge(device, app);
      runDeletion(app);
      await flushWrites();

      expect(device.findKeys(deletedKeys)).toEqual([]);
    },
  );

  test("is not undone by a write that awaits a retry", async () => {
    const { device, app } = await launchWithSavedData();
    device.faults.shouldReject = () => true;
    recordSurge(device, app);
    await flushWrites();
    device.clearFaults();
    runDeletion(app);
    await flushWrites();

    expect(device.findKeys(deletedKeys)).toEqual([]);
  });

  test("works when storage is full", async () => {
    const { device, app } = await launchWithSavedData();
    device.faults.shouldReject = ({ method }) => method === "setItem";
    runDeletion(app);
    await flushWrites();

    expect(device.findKeys(deletedKeys)).toEqual([]);
  });

  test("is retried when a removal fails", async () => {
    const { device, app } = await launchWithSavedData();
    device.faults.shouldReject = ({ method }) => method === "removeItem";
    runDeletion(app);
    await flushWrites();
    device.clearFaults();
    await flushWrites();

    expect(device.findKeys(deletedKeys)).toEqual([]);
  });

  test.each(["getItem", "getAllKeys"])("survives a kill and then a failed %s", async (method) => {
    const { device, app, savedState } = await launchWithSavedData();
    runDeletion(app);
    device.killApp("applied");
    device.faults.shouldReject = (call) => call.method === method;
    await device.launchApp();
    await flushWrites();
    device.clearFaults();

    expect(getState(await device.launchApp())).toEqual({ ...savedState, ...deletedState });
  });
});

test("Delete Session interrupted on full storage does not expose an older revision", async () => {
  const { device, app } = await launchWithSavedData();
  app.editing.deleteSurge(getLastSession(app).surges[0]!);
  const expectedSession = getLastSession(app);
  await jest.advanceTimersByTimeAsync(1);
  device.faults.shouldReject = ({ method }) => method === "setItem";
  await flushWrites();
  app.editing.deleteSession(expectedSession);
  // The tombstone is rejected, and one copy is removed.
  await jest.advanceTimersByTimeAsync(2);

  expect(getLastSession(await device.launchApp())).toEqual(expectedSession);
});

describe("data entered after Delete all my data", () => {
  test("survives a retry of the deletion", async () => {
    const { device, app } = await launchWithSavedData();
    device.faults.shouldReject = ({ method }) => method === "removeItem";
    app.deleteAll();
    app.setPrefs({ name: "Bea" });
    app.timing.startSession();
    await flushWrites();
    device.clearFaults();
    await flushWrites();

    expect(getState(await device.launchApp())).toEqual(getState(app));
  });

  test("survives a tombstone that a failed key listing hid", async () => {
    const { device, app } = await launchWithSavedData();
    app.deleteAll();
    device.killApp("applied");
    device.faults.shouldReject = jest.fn().mockReturnValueOnce(true);
    const degradedApp = await device.launchApp();
    degradedApp.timing.startSession();
    await flushWrites();

    expect(getState(await device.launchApp())).toEqual(getState(degradedApp));
  });
});

test("Delete all my data removes unreadable documents", async () => {
  const { device } = await launchWithSavedData();
  device.disk.set("cradletide/session/corrupt/a", "{");
  const app = await device.launchApp();
  app.deleteAll();
  await flushWrites();

  expect(device.disk.size).toBe(0);
  expect(app.unreadable$.get()).toEqual([]);
});

test("Delete all my data keeps keys outside the app's prefix", async () => {
  const { device, app } = await launchWithSavedData();
  device.disk.set("other-library/key", "value");
  app.deleteAll();
  await flushWrites();

  expect([...device.disk.keys()]).toEqual(["other-library/key"]);
});
