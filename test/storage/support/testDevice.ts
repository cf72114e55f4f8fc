import type { Storage } from "@/lib/device/storage";
import { createEditing } from "@/lib/state/editing";
import { openRecord } from "@/lib/state/record";
import { createTiming } from "@/lib/state/timing";

export type StorageCall = { method: keyof Storage; key: string; value?: string };

/** What an interrupted or rejected write leaves on disk. A torn write stores half of its value. */
export const WRITE_EFFECTS = ["lost", "torn", "applied"] as const;
export type WriteEffect = (typeof WRITE_EFFECTS)[number];

export type TestDevice = ReturnType<typeof createTestDevice>;
export type TestApp = Awaited<ReturnType<TestDevice["launchApp"]>>;

export const START_TIME = Date.UTC(2027, 2, 10, 10);

export function hangForever() {
  return new Promise<never>(() => undefined);
}

/**
 * The real state and writer over an in-memory disk with fault injection. Requires Jest's fake
 * timers: reads resolve at once, and each write takes `faults.getLatencyMs()` of fake time.
 */
export function createTestDevice(initialEntries: Record<string, string> = {}) {
  const disk = new Map(Object.entries(initialEntries));
  const writeLog: StorageCall[] = [];
  const inFlightWrites = new Set<StorageCall>();
  const clock = { time: START_TIME, now: () => clock.time, uses24Hours: () => true };
  const noFaults = {
    shouldReject: (_call: StorageCall) => false,
    shouldHang: (_call: StorageCall) => false,
    getLatencyMs: () => 1,
    rejectedWriteEffect: "lost" as WriteEffect,
  };
  const faults = { ...noFaults };
  let killCount = 0;

  function applyWrite({ key, value }: StorageCall, effect: WriteEffect) {
    if (effect === "lost") return;
    if (value === undefined) disk.delete(key);
    else disk.set(key, effect === "torn" ? value.slice(0, value.length / 2) : value);
  }

  async function runRead<Result>(call: StorageCall, result: Result) {
    if (faults.shouldHang(call)) await hangForever();
    if (faults.shouldReject(call)) throw new Error(`Injected ${call.method} failure.`);
    return result;
  }

  async function runWrite(call: StorageCall) {
    writeLog.push(call);
    inFlightWrites.add(call);
    await new Promise((resolve) => setTimeout(resolve, faults.getLatencyMs()));
    inFlightWrites.delete(call);
    const isRejected = faults.shouldReject(call);
    applyWrite(call, isRejected ? faults.rejectedWriteEffect : "applied");
    if (isRejected) throw new Error(`Injected ${call.method} failure.`);
  }

  /** A write that a killed app starts from a pending microtask never reaches the disk. */
  function connectStorage(): Storage {
    const killCountAtLaunch = killCount;
    const writeIfAlive = (call: StorageCall) =>
      killCount === killCountAtLaunch ? runWrite(call) : hangForever();
    return {
      getAllKeys: () => runRead({ method: "getAllKeys", key: "" }, [...disk.keys()]),
      getItem: (key) => runRead({ method: "getItem", key }, disk.get(key) ?? null),
      setItem: (key, value) => writeIfAlive({ method: "setItem", key, value }),
      removeItem: (key) => writeIfAlive({ method: "removeItem", key }),
    };
  }

  /** Clearing the timers stops the in-flight write and every retry, as process death does. */
  function killApp(effect: WriteEffect = "lost") {
    killCount += 1;
    jest.clearAllTimers();
    for (const call of inFlightWrites) applyWrite(call, effect);
    inFlightWrites.clear();
  }

  /** Kills the running app, if any, and opens a new one over the same disk. */
  async function launchApp() {
    killApp();
    writeLog.length = 0;
    const record = await openRecord(connectStorage(), clock);
    return {
      ...record,
      timing: createTiming(record.sessions$, clock),
      editing: createEditing(record.sessions$, clock),
    };
  }

  return {
    disk,
    clock,
    faults,
    /** The `setItem` and `removeItem` calls since the last launch. */
    writeLog,
    launchApp,
    killApp,
    clearFaults: () => Object.assign(faults, noFaults),
    findKeys: (pattern: RegExp) => [...disk.keys()].filter((key) => pattern.test(key)).sort(),
  };
}

/** Advances fake time past every queued write and at least one retry. */
export async function flushWrites() {
  await jest.advanceTimersByTimeAsync(5000);
}
