import {
  addAffirmation,
  addPracticeLog,
  EMPTY_STATE,
  getLastSession,
  getState,
  launchWithSavedData,
  listKillPoints,
  recordSurge,
} from "./support/scenarios";
import { flushWrites, type StorageCall, type TestDevice } from "./support/testDevice";

jest.useFakeTimers();

const NEWER_FORMAT_JSON = '{"format":2,"revision":1,"data":{}}';
const INVALID_DATA_JSON = '{"format":1,"revision":99,"data":7}';

describe.each(
  ["session", "affirmations", "practice", "prefs"].flatMap((kind) => [
    { kind, copy: "a" },
    { kind, copy: "b" },
  ]),
)("when copy $copy of $kind", ({ kind, copy }) => {
  describe.each<[string, (device: TestDevice, key: string) => void]>([
    ["is truncated", ({ disk }, key) => disk.set(key, '{"format":1,"rev')],
    ["fails validation", ({ disk }, key) => disk.set(key, INVALID_DATA_JSON)],
    ["is missing", ({ disk }, key) => disk.delete(key)],
    ["cannot be read", ({ faults }, key) => (faults.shouldReject = (call) => call.key === key)],
  ])("%s", (_description, injectFault) => {
    async function launchWithFault() {
      const { device, savedState } = await launchWithSavedData();
      const keys = device.findKeys(new RegExp(`/${kind}/`));
      const [faultyKey, validKey] = copy === "a" ? keys : keys.reverse();
      injectFault(device, faultyKey!);
      return { device, savedState, validKey, app: await device.launchApp() };
    }

    test("nothing is lost", async () => {
      const { app, savedState } = await launchWithFault();

      expect(getState(app)).toEqual(savedState);
      expect(app.unreadable$.get()).toEqual([]);
    });

    test("it is repaired", async () => {
      const { device, savedState, validKey } = await launchWithFault();
      device.clearFaults();
      await flushWrites();
      device.disk.delete(validKey!);

      expect(getState(await device.launchApp())).toEqual(savedState);
    });
  });
});

test("an unread copy with a higher revision does not override a later write", async () => {
  const { device } = await launchWithSavedData();
  const [keyB] = device.findKeys(/session.*b$/) as [string];
  device.disk.set(keyB, JSON.stringify({ ...JSON.parse(device.disk.get(keyB)!), revision: 99 }));
  device.faults.shouldReject = ({ method, key }) => method === "getItem" && key === keyB;
  const app = await device.launchApp();
  recordSurge(device, app);
  await flushWrites();
  device.clearFaults();

  expect(getState(await device.launchApp())).toEqual(getState(app));
});

describe.each([
  { description: "both copies are corrupt", copies: "[ab]", json: "{" },
  { description: "both copies have a newer format", copies: "[ab]", json: NEWER_FORMAT_JSON },
  { description: "one copy has a newer format", copies: "a", json: NEWER_FORMAT_JSON },
])("when $description", ({ copies, json }) => {
  async function launchWithUnreadableDocuments() {
    const { device, savedState } = await launchWithSavedData();
    const keys = device.findKeys(new RegExp(`/(affirmations|session)/.*/${copies}$`));
    for (const key of keys) device.disk.set(key, json);
    return { device, savedState, app: await device.launchApp() };
  }

  test("the document is reported", async () => {
    const { app } = await launchWithUnreadableDocuments();

    expect([...app.unreadable$.get()].sort()).toEqual([
      expect.stringContaining("cradletide/affirmations/"),
      expect.stringContaining("cradletide/session/"),
    ]);
  });

  test("the other documents load", async () => {
    const { app, savedState } = await launchWithUnreadableDocuments();

    const { prefs, practice } = savedState;
    expect(getState(app)).toEqual({ ...EMPTY_STATE, prefs, practice });
  });

  test("new data is saved without overwriting it", async () => {
    const { device, app } = await launchWithUnreadableDocuments();
    const originalEntries = Object.fromEntries(device.disk);
    app.timing.startSession();
    recordSurge(device, app);
    addAffirmation(app, "I am calm");
    await flushWrites();

    expect(Object.fromEntries(device.disk)).toMatchObject(originalEntries);
    expect(getState(await device.launchApp())).toEqual(getState(app));
  });
});

test.each(["getAllKeys", "getItem"])("the launch completes when %s hangs", async (method) => {
  const { device } = await launchWithSavedData();
  device.faults.shouldHang = (call) => call.method === method;
  let unreadableNames: readonly string[] = [];
  void device.launchApp().then((app) => (unreadableNames = app.unreadable$.get()));
  await jest.advanceTimersByTimeAsync(10_000);

  expect(unreadableNames).not.toEqual([]);
});

describe.each<StorageCall["method"]>(["getAllKeys", "getItem"])(
  "after a launch in which %s failed",
  (method) => {
    /** Saves a second document of each kind while the first is unreadable, then relaunches. */
    async function launchWithDuplicates() {
      const { device } = await launchWithSavedData();
      device.faults.shouldReject = (call) => call.method === method;
      const degradedApp = await device.launchApp();
      device.clearFaults();
      degradedApp.setPrefs({ soundOn: true });
      addAffirmation(degradedApp, "I am calm");
      addPracticeLog(degradedApp, "log-2");
      degradedApp.timing.startSession();
      recordSurge(device, degradedApp);
      await flushWrites();
      return { device, app: await device.launchApp() };
    }

    test("the old and new documents are merged", async () => {
      const { app } = await launchWithDuplicates();

      expect(getState(app)).toMatchObject({
        prefs: { name: "Amara", onboarded: true, soundOn: true },
        affirmations: { own: [{ text: "I am strong" }, { text: "I am calm" }] },
        practice: [{ id: "log-1" }, { id: "log-2" }],
      });
    });

    test("both sessions load and only the later one stays active", async () => {
      const { app } = await launchWithDuplicates();

      expect(app.sessions$.get().map(({ state, surges }) => [state, surges.length])).toEqual([
        ["stopped", 2],
        ["active", 1],
      ]);
    });

    test("an affirmation deleted after the merge stays deleted", async () => {
      const { device, app } = await launchWithDuplicates();
      app.affirmations$.set({ own: [], favouriteIds: [] });
      await flushWrites();

      expect((await device.launchApp()).affirmations$.get().own).toEqual([]);
    });

    test("a kill during the merge loses nothing", async () => {
      // Four documents are rewritten (2 writes each) and three are deleted (4 writes each).
      for (const { writeIndex, effect } of listKillPoints([...Array(20).keys()])) {
        const { device, app } = await launchWithDuplicates();
        await jest.advanceTimersByTimeAsync(writeIndex);
        device.killApp(effect);

        expect(getState(await device.launchApp())).toEqual(getState(app));
      }
    });
  },
);

test("a stored session with two open surges loads with the earlier one closed", async () => {
  const { device, app } = await launchWithSavedData();
  const session = getLastSession(app);
  const surges = session.surges.map((surge) => ({ ...surge, endAt: undefined }));
  app.sessions$.set([{ ...session, surges }]);
  await flushWrites();

  expect(getLastSession(await device.launchApp()).surges).toEqual([
    { ...surges[0], endAt: surges[0]!.startAt, durationUnknown: true },
    surges[1],
  ]);
});
