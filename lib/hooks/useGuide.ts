import { useEffect, useMemo } from "react";

import { SECOND } from "@/lib/rules/durations";
import {
  elapsedMs,
  type Phases,
  type Position,
  positionAt,
  type Stopwatch,
} from "@/lib/rules/timeline";

import { useSecondsSince } from "./useClock";
import { useInFront } from "./useInFront";
import { useStore } from "./useStore";

/** A stretch of clock time for an animation to follow. With `frozenAt`, it stands still there. */
export type Span = { beganAt: number; durationMs: number; frozenAt?: number };

export type Guide = Position & { span: Span };

/** Follows the timeline second by second, for at most `rounds`. */
export function useGuide(phases: Phases, stopwatch: Stopwatch, rounds = Infinity): Guide {
  const { zeroAt, pausedAt } = stopwatch;
  const lastTickAt = zeroAt + (useSecondsSince(zeroAt, pausedAt === undefined) ?? 0) * SECOND;
  const inFront = useInFront();
  const position = positionAt(phases, rounds, elapsedMs(stopwatch, lastTickAt));

  const beganAt = zeroAt + position.phaseStartMs;
  const frozenAt = pausedAt ?? (inFront ? undefined : lastTickAt);
  const durationMs = position.phase.seconds * SECOND;
  const span = useMemo(() => ({ beganAt, durationMs, frozenAt }), [beganAt, durationMs, frozenAt]);
  return { ...position, span };
}

/** Lets her hear and feel a guide for as long as it moves. */
export function useCues({ phase, span: { beganAt, frozenAt } }: Guide): void {
  const { cues } = useStore();
  const moving = frozenAt === undefined;
  useEffect(
    () => (moving ? cues.follow(phase, beganAt) : undefined),
    [cues, moving, phase, beganAt],
  );
}
