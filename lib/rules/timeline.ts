import { SECOND } from "./durations";

export type PhaseKind = "inhale" | "hold" | "exhale" | "squeeze" | "relax" | "lift" | "lower";

export type Phase = {
  kind: PhaseKind;
  /** Whole seconds, so that one tick a second meets every boundary. */
  seconds: number;
  cue: string;
  /** Where the phase ends: 0 is empty or let go, 1 is full or lifted. */
  level: number;
};

export type Phases = readonly [Phase, ...Phase[]];

export type Position = {
  /** Counted from 1. */
  round: number;
  phase: Phase;
  /** The level at which the phase began. */
  fromLevel: number;
  /** When the phase began, in milliseconds from the start of the first round. */
  phaseStartMs: number;
  /** Seconds left in the phase, counting down to 1. */
  count: number;
};

/** Elapsed time as two timestamps, so that nothing accumulates and nothing drifts. */
export type Stopwatch = { zeroAt: number; pausedAt?: number };

export function elapsedMs({ zeroAt, pausedAt }: Stopwatch, now: number): number {
  return Math.max(0, (pausedAt ?? now) - zeroAt);
}

export function pause(stopwatch: Stopwatch, now: number): Stopwatch {
  return stopwatch.pausedAt === undefined ? { ...stopwatch, pausedAt: now } : stopwatch;
}

export function resume(stopwatch: Stopwatch, now: number): Stopwatch {
  return { zeroAt: now - elapsedMs(stopwatch, now) };
}

export function roundSeconds(phases: Phases): number {
  return phases.reduce((total, { seconds }) => total + seconds, 0);
}

/** Where the phases stand after this much time. Past the last round, they rest at its end. */
export function positionAt(phases: Phases, rounds: number, sinceStartMs: number): Position {
  const roundMs = roundSeconds(phases) * SECOND;
  const elapsed = Math.min(sinceStartMs, rounds * roundMs - 1);
  const roundsDone = Math.floor(elapsed / roundMs);
  let phaseStartMs = roundsDone * roundMs;
  let fromLevel = 0;
  let [phase] = phases;
  for (phase of phases) {
    if (elapsed < phaseStartMs + phase.seconds * SECOND) break;
    phaseStartMs += phase.seconds * SECOND;
    fromLevel = phase.level;
  }
  const count = phase.seconds - Math.floor((elapsed - phaseStartMs) / SECOND);
  return { round: roundsDone + 1, phase, fromLevel, phaseStartMs, count };
}

export function between(from: number, to: number, progress: number): number {
  return from + (to - from) * progress;
}
