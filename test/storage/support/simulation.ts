import assert from "node:assert/strict";

import { averagesOf, surgeRows } from "@/lib/rules/labour/figures";

import {
  createSnapshot,
  createVersionHistory,
  type ModelSession,
  toModelSession,
} from "./labourModel";
import { createTestDevice, type StorageCall, type WriteEffect } from "./testDevice";

export const READ_FAULTS = ["none", "copyA", "copyB", "getItem", "getAllKeys"] as const;
type ReadFault = (typeof READ_FAULTS)[number];

export type Simulation = Awaited<ReturnType<typeof createSimulation>>;

function isValidJson(json: string | undefined) {
  try {
    JSON.parse(json ?? "");
    return true;
  } catch {
    return false;
  }
}

/** Runs the real app beside the reference model and asserts that they agree. */
export async function createSimulation() {
  const device = createTestDevice();
  const history = createVersionHistory();
  const state = {
    app: await device.launchApp(),
    sessions: [] as ModelSession[],
    /** Sessions that the last launch could not read. "saved" does not acknowledge them. */
    unreadableIds: [] as string[],
    undoDeletion: undefined as (() => void) | undefined,
  };

  /** Losing a copy is survivable only while the other one is not torn or missing. */
  function hasValidSibling(key: string) {
    if (!/\/[ab]$/.test(key)) return false;
    return isValidJson(device.disk.get(key.slice(0, -1) + (key.endsWith("a") ? "b" : "a")));
  }

  function isReadRejected(readFault: ReadFault, { method, key }: StorageCall) {
    if (readFault !== "copyA" && readFault !== "copyB") return method === readFault;
    const suffix = readFault === "copyA" ? "/a" : "/b";
    return method === "getItem" && key.endsWith(suffix) && hasValidSibling(key);
  }

  function assertDurability() {
    const hasActiveSession = state.sessions.some((session) => session.state === "active");
    for (const id of history.listIds()) {
      const session = state.sessions.find((loaded) => loaded.id === id);
      if (session) {
        assert(history.allowsVersion(session, hasActiveSession), "Stale or resurrected session.");
      } else if (!state.unreadableIds.includes(id)) {
        assert(history.allowsAbsence(id), "An acknowledged session is missing.");
        // Once a launch has shown a session as deleted, no later launch may load it.
        history.addVersion(id, undefined);
        history.acknowledgeLatest(id);
      }
    }
  }

  async function relaunchApp(effect: WriteEffect, readFault: ReadFault) {
    const shouldRejectWrite = device.faults.shouldReject;
    device.killApp(effect);
    device.faults.shouldReject = (call) => isReadRejected(readFault, call);
    state.app = await device.launchApp();
    device.faults.shouldReject = shouldRejectWrite;
    state.sessions = state.app.sessions$.get().map(toModelSession);
    state.unreadableIds = ["getItem", "getAllKeys"].includes(readFault) ? history.listIds() : [];
    state.undoDeletion = undefined;
    assertDurability();
  }

  function updateHistory() {
    const isSaved = state.app.saving$.get() === "saved";
    const sessionsById = new Map(state.sessions.map((session) => [session.id, session]));
    for (const id of new Set([...history.listIds(), ...sessionsById.keys()])) {
      if (state.unreadableIds.includes(id)) continue;
      history.addVersion(id, sessionsById.get(id));
      if (isSaved) history.acknowledgeLatest(id);
    }
  }

  function assertInvariants() {
    const sessions = state.app.sessions$.get();
    assert.equal(
      sessions.map(toModelSession).map(createSnapshot).join("\n"),
      state.sessions.map(createSnapshot).join("\n"),
    );

    const activeSessions = sessions.filter((session) => session.state === "active");
    assert(activeSessions.length <= 1, "More than one session is active.");
    for (const { surges } of sessions) {
      const isClosedOrCurrent = surges.every(
        (surge) => surge.endAt !== undefined || surge === activeSessions[0]?.surges.at(-1),
      );
      assert(isClosedOrCurrent, "A surge other than the active session's last is open.");

      const rows = surgeRows(surges);
      const { durationSec, gapSec } = averagesOf(surges);
      const figures = rows.flatMap((row) => [row.durationSec, row.gapSec, row.breakSec]);
      const areValid = [...figures, durationSec, gapSec].every((figure = 0) => figure >= 0);
      assert(areValid, "A figure is negative or NaN.");
    }
  }

  return { device, state, hasValidSibling, relaunchApp, updateHistory, assertInvariants };
}
