import type { PelvicExercise } from "@/lib/rules/exercises";

import type { Emblem } from "../icons";

type ExerciseCard = PelvicExercise & Emblem & { purpose: string; about: string };

export const EXERCISES: readonly ExerciseCard[] = [
  {
    id: "slow-kegels",
    name: "Slow Kegels",
    type: "slow",
    squeezeSec: 5,
    relaxSec: 5,
    reps: 10,
    free: true,
    icon: "hourglass-outline",
    accent: "sage",
    purpose: "For endurance",
    about: "A long, steady squeeze, then a rest just as long.",
  },
  {
    id: "quick-flicks",
    name: "Quick Flicks",
    type: "flick",
    squeezeSec: 1,
    relaxSec: 1,
    reps: 10,
    free: false,
    icon: "sparkles",
    accent: "honey",
    purpose: "For quick strength",
    about: "A quick lift and a full release, a second each.",
  },
  {
    id: "elevator",
    name: "The Elevator",
    type: "elevator",
    levels: 5,
    squeezeSec: 2,
    relaxSec: 5,
    reps: 3,
    free: false,
    icon: "layers",
    accent: "terracotta",
    purpose: "Level by level",
    about: "Lift a little more at each floor, then come down just as slowly.",
  },
];

export const PELVIC_GUIDANCE: readonly string[] = [
  "To find the muscles, imagine holding back wind and wee together. You should feel an inward lift.",
  "Keep breathing, with your legs and bottom loose.",
  "Let go fully each time. The rest matters too.",
  "Finish when the muscles tire, and stop if it hurts.",
];
