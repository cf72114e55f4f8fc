import { addDays } from "date-fns/addDays";
import { endOfDay } from "date-fns/endOfDay";
import { startOfDay } from "date-fns/startOfDay";

import { counted, lengthText, SECOND } from "./durations";
import { type Phases, roundSeconds } from "./timeline";

export const MIN_ROUNDS = 1;
export const MAX_ROUNDS = 30;

export type PracticeLog = {
  id: string;
  kind: "breathing" | "pelvic";
  refId: string;
  startedAt: number;
  durationSec: number;
  roundsDone: number;
};

/** What one run of an exercise consists of. */
export type PracticePlan = Pick<PracticeLog, "kind" | "refId"> & { phases: Phases; rounds: number };

export const ROUND_NAMES = { breathing: "Round", pelvic: "Repetition" };

/** "2 rounds · 32 s". */
export function doneText({ kind, roundsDone, durationSec }: PracticeLog): string {
  const name = ROUND_NAMES[kind].toLowerCase();
  const rounds = roundsDone === 0 ? `Part of a ${name}` : counted(roundsDone, name);
  return `${rounds} · ${lengthText(durationSec)}`;
}

export function planSeconds({ phases, rounds }: PracticePlan): number {
  return roundSeconds(phases) * rounds;
}

/** What she has done after this much time, which is never more than the plan. */
export function progressAfter(
  plan: PracticePlan,
  elapsedMs: number,
): Pick<PracticeLog, "durationSec" | "roundsDone"> {
  const durationSec = Math.min(Math.floor(elapsedMs / SECOND), planSeconds(plan));
  return { durationSec, roundsDone: Math.floor(durationSec / roundSeconds(plan.phases)) };
}

/** A run has one log however often it is recorded. */
export function withLog(logs: readonly PracticeLog[], log: PracticeLog): PracticeLog[] {
  return [...logs.filter(({ id }) => id !== log.id), log];
}

function filterLogsByDay(day: Date | number, logs: readonly PracticeLog[]): PracticeLog[] {
  const dayStart = startOfDay(day).getTime();
  const dayEnd = endOfDay(day).getTime();
  return logs.filter(({ startedAt }) => startedAt >= dayStart && startedAt <= dayEnd);
}

/** Whether she practised on each of the last seven days, today last. */
export function practisedDays(logs: readonly PracticeLog[], today: number): boolean[] {
  return [-6, -5, -4, -3, -2, -1, 0].map(
    (back) => filterLogsByDay(addDays(today, back), logs).length > 0,
  );
}

export function practiceLine(logs: readonly PracticeLog[], today: number): string {
  const todays = filterLogsByDay(today, logs);
  if (todays.length === 0) return "Here whenever you like";
  const minutes = Math.floor(todays.reduce((total, log) => total + log.durationSec, 0) / 60);
  return minutes === 0 ? "A quiet moment today" : `${counted(minutes, "quiet minute")} today`;
}

/** "Twice today". A run counts once it holds a whole repetition. */
export function timesToday(
  logs: readonly PracticeLog[],
  refId: string,
  today: number,
): string | undefined {
  const times = filterLogsByDay(today, logs).filter(
    (log) => log.refId === refId && log.roundsDone,
  ).length;
  if (times === 0) return undefined;
  return `${["Once", "Twice", "Three times"][times - 1] ?? `${times} times`} today`;
}
