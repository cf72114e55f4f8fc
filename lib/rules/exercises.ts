import type { PracticePlan } from "./practice";
import type { Phase, PhaseKind, Phases } from "./timeline";

export type BreathingPattern = { id: string; name: string; phases: Phases; free: boolean };

export type PelvicExercise = {
  id: string;
  name: string;
  /** For the Elevator, the time on each floor. */
  squeezeSec: number;
  relaxSec: number;
  reps: number;
  free: boolean;
} & ({ type: "slow" | "flick" } | { type: "elevator"; levels: number });

const TOP_FLOOR_HOLD_SECONDS = 3;

const SQUEEZE_CUES = {
  slow: { squeeze: "Draw in and up. Keep breathing.", relax: "Let go completely." },
  flick: { squeeze: "A quick lift", relax: "And let go" },
};

const PATTERN_WORDS: Partial<Record<PhaseKind, string>> = { inhale: "In", exhale: "out" };

/** "In 4 · hold 7 · out 8". */
export function formatPattern({ phases }: BreathingPattern): string {
  // The no-break space keeps each count on the same line as its phase.
  return phases
    .map(({ kind, seconds }) => `${PATTERN_WORDS[kind] ?? kind}\u00A0${seconds}`)
    .join(" · ");
}

/** Going up, a floor's phase fills that floor of the gauge; going down, it empties it. */
function elevatorPhases(levels: number, seconds: number, relaxSec: number): Phases {
  const lift = (floor: number): Phase => ({
    kind: "lift",
    seconds,
    cue: `Up to floor ${floor}. Keep breathing.`,
    level: floor / levels,
  });
  const lower = (floor: number): Phase => ({
    kind: "lower",
    seconds,
    cue: `Ease down through floor ${floor}.`,
    level: (floor - 1) / levels,
  });
  const floors = Array.from({ length: levels }, (_, index) => index + 1);
  return [
    lift(1),
    ...floors.slice(1).map(lift),
    { kind: "hold", seconds: TOP_FLOOR_HOLD_SECONDS, cue: "Stay here. Keep breathing.", level: 1 },
    ...floors.map(lower).reverse(),
    { kind: "relax", seconds: relaxSec, cue: SQUEEZE_CUES.slow.relax, level: 0 },
  ];
}

function pelvicPhases(exercise: PelvicExercise): Phases {
  const { squeezeSec, relaxSec } = exercise;
  if (exercise.type === "elevator") return elevatorPhases(exercise.levels, squeezeSec, relaxSec);
  const cues = SQUEEZE_CUES[exercise.type];
  return [
    { kind: "squeeze", seconds: squeezeSec, cue: cues.squeeze, level: 1 },
    { kind: "relax", seconds: relaxSec, cue: cues.relax, level: 0 },
  ];
}

export function pelvicPlan(exercise: PelvicExercise): PracticePlan {
  const phases = pelvicPhases(exercise);
  return { kind: "pelvic", refId: exercise.id, phases, rounds: exercise.reps };
}

/** The floor that the gauge passes through between two levels; 0 at rest. */
export function floorBetween(fromLevel: number, toLevel: number, levels: number): number {
  return Math.round(Math.max(fromLevel, toLevel) * levels);
}
