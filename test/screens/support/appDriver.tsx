import { act, fireEvent, renderAsync, screen } from "@testing-library/react-native";
import { AccessibilityInfo, type AppStateStatus, DeviceEventEmitter, Platform } from "react-native";

import { PHONE_SERVICES } from "@/app/phoneServices";
import { Root } from "@/app/Root";
import type { Services } from "@/lib/state/services";

import { device, emitAppState } from "./device";

export type AccessibleName = string | RegExp;

const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

/** Stores the preferences of an onboarded user, with `overrides` applied. */
export function seedPrefs(overrides: { hapticsOn?: boolean; soundOn?: boolean } = {}) {
  const json = JSON.stringify({ format: 1, revision: 1, data: { onboarded: true, ...overrides } });
  device.storage.set("cradletide/prefs/seeded/a", json);
  device.storage.set("cradletide/prefs/seeded/b", json);
}

export function seedEntitlement() {
  const now = Date.now();
  const entitlement = {
    productId: "seeded",
    transactionId: "seeded",
    purchasedAt: now,
    lastVerifiedAt: now,
    expiresAt: now + YEAR_MS,
  };
  device.secureStorage.set("cradletide.entitlement", JSON.stringify(entitlement));
}

/** Runs `action`, then settles the promises and zero-delay timers that it started. */
export async function runAndSettle(action?: () => void) {
  await act(async () => action?.());
  await act(() => jest.advanceTimersByTimeAsync(0));
}

/** Mounts the app with the release's services, except for those in `overrides`. */
export async function launchApp(overrides: Partial<Services> = {}) {
  await renderAsync(<Root {...PHONE_SERVICES} {...overrides} />);
  await runAndSettle();
}

/** Simulates a force-quit: only stored state survives. */
export async function relaunchApp() {
  await screen.unmountAsync();
  // A new fake clock at the same time discards the pending timers.
  jest.useFakeTimers({ now: Date.now() });
  await launchApp();
}

/** Launches an onboarded app and starts a labour session. */
export async function launchTracker() {
  await launchApp();
  await tap("Labour", "Start Labour Session");
}

/** Presses the controls with the accessible `names`, in order. */
export async function tap(...names: AccessibleName[]) {
  for (const name of names) {
    const control = screen.getByRole(/^(button|tab|switch|radio)$/, { name });
    await runAndSettle(() => fireEvent.press(control));
  }
}

/** Advances the fake clock, rendering after each second. */
export async function runClock(seconds: number) {
  for (let remaining = seconds; remaining > 0; remaining -= 1) {
    await act(() => jest.advanceTimersByTimeAsync(Math.min(1, remaining) * 1000));
  }
}

export async function recordSurge(durationSeconds: number) {
  await tap("Surge Starts");
  await runClock(durationSeconds);
  await tap("Surge Ends");
}

export function setAppState(state: AppStateStatus) {
  return runAndSettle(() => emitAppState(state));
}

export function emitNativeEvent(eventName: string, payload?: object) {
  return runAndSettle(() => DeviceEventEmitter.emit(eventName, payload));
}

/** Returns the sentences sent to the screen reader, oldest first. */
export function getAnnouncements() {
  const { announceForAccessibility, announceForAccessibilityWithOptions } =
    jest.mocked(AccessibilityInfo);
  const announce =
    Platform.OS === "ios" ? announceForAccessibilityWithOptions : announceForAccessibility;
  return announce.mock.calls.map(([sentence]) => sentence);
}
