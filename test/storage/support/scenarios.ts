import { MINUTE } from "@/lib/rules/durations";
import { DEFAULT_PREFS } from "@/lib/state/storage/format";

import {
  createTestDevice,
  flushWrites,
  START_TIME,
  type TestApp,
  type TestDevice,
  WRITE_EFFECTS,
} from "./testDevice";

export const EMPTY_STATE = {
  prefs: DEFAULT_PREFS,
  affirmations: { own: [], favouriteIds: [] },
  practice: [],
  sessions: [],
};

export function getState(app: TestApp) {
  return {
    prefs: app.prefs$.get(),
    affirmations: app.affirmations$.get(),
    practice: app.practice$.get(),
    sessions: app.sessions$.get(),
  };
}

export function getLastSession(app: TestApp) {
  return app.sessions$.get().at(-1)!;
}

/** Records a 1-minute surge and advances the clock 3 more minutes. */
export function recordSurge({ clock }: TestDevice, { timing }: TestApp) {
  timing.startSurge();
  clock.time += MINUTE;
  const surge = timing.endSurge()!;
  clock.time += 3 * MINUTE;
  return surge;
}

export function addAffirmation({ affirmations$ }: TestApp, text: string) {
  const collection = affirmations$.get();
  const affirmation = { id: text, text, createdAt: START_TIME, updatedAt: START_TIME };
  affirmations$.set({ ...collection, own: [...collection.own, affirmation] });
}

export function addPracticeLog({ practice$ }: TestApp, id: string) {
  practice$.set([
    ...practice$.get(),
    { id, kind: "breathing", refId: "box", startedAt: START_TIME, durationSec: 32, roundsDone: 2 },
  ]);
}

/** Launches over one saved document of each kind. The session is active and has two surges. */
export async function launchWithSavedData() {
  const device = createTestDevice();
  const firstApp = await device.launchApp();
  firstApp.setPrefs({ name: "Amara", onboarded: true });
  addAffirmation(firstApp, "I am strong");
  addPracticeLog(firstApp, "log-1");
  firstApp.timing.startSession();
  recordSurge(device, firstApp);
  recordSurge(device, firstApp);
  await flushWrites();
  return { device, savedState: getState(firstApp), app: await device.launchApp() };
}

/** Every way to kill the app during the given writes. Write `n` is in flight after `n` ms. */
export function listKillPoints(writeIndexes: number[]) {
  return writeIndexes.flatMap((writeIndex) =>
    WRITE_EFFECTS.map((effect) => ({ writeIndex, effect })),
  );
}
