import * as fc from "fast-check";

import { HOUR, MINUTE } from "@/lib/rules/durations";
import { resumableSession } from "@/lib/rules/labour/history";

import { endModelSession, findOpenSurge, isDoubleTap } from "./labourModel";
import { READ_FAULTS, type Simulation } from "./simulation";
import { flushWrites, WRITE_EFFECTS } from "./testDevice";

type State = Simulation["state"];

/** `run` applies one step to both the app and the model. `weight` is its relative frequency. */
function defineCommand<Input>(
  name: string,
  weight: number,
  inputs: fc.Arbitrary<Input>,
  run: (simulation: Simulation, input: Input) => unknown,
) {
  const arbitrary = inputs.map((input) => ({
    run: (simulation: Simulation) => run(simulation, input),
    toString: () => `${name}(${JSON.stringify(input) ?? ""})`,
  }));
  return { weight, arbitrary };
}

function pickItem<Item>(items: Item[], index: number) {
  return items[index % items.length];
}

function findActiveSession(state: State) {
  return state.sessions.find((session) => session.state === "active");
}

function getModelSession(state: State, id: string) {
  return state.sessions.find((session) => session.id === id)!;
}

function listSurges(state: State) {
  return state.app.sessions$.get().flatMap((session) => session.surges);
}

const noInput = fc.constant(undefined);
const indexes = fc.nat(30);
const writeEffects = fc.constantFrom(...WRITE_EFFECTS);

const timingCommands = [
  defineCommand("startSession", 8, noInput, ({ state }) => {
    state.app.timing.startSession();
    if (findActiveSession(state)) return;
    const { id } = state.app.sessions$.get().at(-1)!;
    state.sessions.push({ id, state: "active", surges: [], noteIds: [] });
  }),
  defineCommand("startSurge", 14, fc.constantFrom(200, 3 * MINUTE), ({ device, state }, delay) => {
    const now = (device.clock.time += delay);
    state.app.timing.startSurge();
    const session = findActiveSession(state);
    if (!session || findOpenSurge(session) || isDoubleTap(session.surges.at(-1)?.endAt, now))
      return;
    const { id } = listSurges(state).findLast((surge) => surge.sessionId === session.id)!;
    session.surges.push({ id, startAt: now });
  }),
  defineCommand("endSurge", 14, fc.constantFrom(200, MINUTE), ({ device, state }, delay) => {
    const now = (device.clock.time += delay);
    state.app.timing.endSurge();
    const openSurge = findOpenSurge(findActiveSession(state));
    if (openSurge && !isDoubleTap(openSurge.startAt, now)) openSurge.endAt = now;
  }),
  defineCommand("endSession", 3, fc.constantFrom("birth", "stopped"), (simulation, outcome) => {
    simulation.state.app.timing.endSession(outcome);
    const session = findActiveSession(simulation.state);
    if (session) endModelSession(session, outcome, simulation.device.clock.time);
  }),
  defineCommand("carryOn", 2, noInput, ({ state }) => {
    const resumable = resumableSession(state.app.sessions$.get());
    state.app.timing.carryOn();
    if (!resumable) return;
    const resumed = getModelSession(state, resumable.id);
    resumed.state = "active";
    // The active session always sorts last.
    state.sessions = [...state.sessions.filter((session) => session !== resumed), resumed];
  }),
];

const editingCommands = [
  defineCommand("setSensation", 3, indexes, ({ state }, index) => {
    const surge = pickItem(listSurges(state), index);
    if (!surge) return;
    const sensation = (index % 10) + 1;
    state.app.editing.editSurge(surge, { sensation });
    const { surges } = getModelSession(state, surge.sessionId);
    surges.find(({ id }) => id === surge.id)!.sensation = sensation;
  }),
  defineCommand("addNote", 2, indexes, ({ device, state }, index) => {
    const session = pickItem(state.sessions, index);
    if (!session) return;
    const id = `note-${session.noteIds.length}`;
    state.app.editing.putNote({ id, sessionId: session.id, at: device.clock.time, text: "Note" });
    session.noteIds.push(id);
  }),
  defineCommand("addMissedSurge", 3, indexes, ({ device, state }, minutesAgo) => {
    const session = state.sessions.at(-1);
    const startAt = device.clock.time - minutesAgo * MINUTE;
    const surge = { id: `missed-${startAt}`, startAt, endAt: startAt + MINUTE };
    if (!session || session.surges.some(({ id }) => id === surge.id)) return;
    const refusal = state.app.editing.placeSurge({ ...surge, sessionId: session.id });
    if (refusal) return;
    const index = session.surges.findLastIndex((other) => other.startAt <= startAt) + 1;
    session.surges.splice(index, 0, surge);
    state.undoDeletion = undefined;
  }),
  defineCommand("deleteSurge", 4, indexes, ({ state }, index) => {
    const surge = pickItem(listSurges(state), index);
    if (!surge) return;
    state.app.editing.deleteSurge(surge);
    if (surge.endAt === undefined) return;
    const { surges } = getModelSession(state, surge.sessionId);
    const surgeIndex = surges.findIndex(({ id }) => id === surge.id);
    const removed = surges.splice(surgeIndex, 1);
    state.undoDeletion = () => surges.splice(surgeIndex, 0, ...removed);
  }),
  defineCommand("undoDeletion", 3, noInput, ({ state }) => {
    state.app.editing.deletion$.get()?.undo();
    state.undoDeletion?.();
    state.undoDeletion = undefined;
  }),
  defineCommand("deleteSession", 2, indexes, ({ state }, index) => {
    const session = pickItem(state.app.sessions$.get(), index);
    if (!session) return;
    state.app.editing.deleteSession(session);
    state.sessions = state.sessions.filter(({ id }) => id !== session.id);
  }),
  defineCommand("deleteAll", 1, noInput, ({ state }) => {
    state.app.deleteAll();
    state.sessions = [];
    state.unreadableIds = [];
  }),
];

const clockJumps = fc.integer({ min: -3 * HOUR, max: 3 * HOUR });
const kills = fc.tuple(writeEffects, fc.constantFrom("none", "none", ...READ_FAULTS));
const writeFaults = fc.tuple(writeEffects, fc.array(fc.boolean(), { minLength: 1, maxLength: 5 }));

const environmentCommands = [
  defineCommand("jumpClock", 4, clockJumps, ({ device }, offset) => (device.clock.time += offset)),
  defineCommand("completeWrites", 10, fc.integer({ min: 1, max: 5 }), (_simulation, writeCount) =>
    jest.advanceTimersByTimeAsync(writeCount),
  ),
  defineCommand("flushWrites", 10, noInput, flushWrites),
  defineCommand("killAndRelaunch", 8, kills, (simulation, [effect, readFault]) =>
    simulation.relaunchApp(effect, readFault),
  ),
  defineCommand("rejectWrites", 3, writeFaults, ({ device }, [effect, rejectionPattern]) => {
    let writeCount = 0;
    device.faults.rejectedWriteEffect = effect;
    device.faults.shouldReject = () => pickItem(rejectionPattern, writeCount++)!;
  }),
  defineCommand("clearFaults", 4, noInput, ({ device }) => device.clearFaults()),
  defineCommand("corruptCopy", 3, indexes, async (simulation, index) => {
    const { device, hasValidSibling, relaunchApp } = simulation;
    device.killApp();
    const key = pickItem(device.findKeys(/session/).filter(hasValidSibling), index);
    if (key) device.disk.set(key, "{");
    await relaunchApp("lost", "none");
  }),
];

export const commands = fc.oneof(...timingCommands, ...editingCommands, ...environmentCommands);
