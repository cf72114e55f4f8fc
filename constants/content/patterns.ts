import type { BreathingPattern } from "@/lib/rules/exercises";

import type { Emblem } from "../icons";

type PatternCard = BreathingPattern & Emblem & { purpose: string; about: string };

const BOX: PatternCard = {
  id: "box",
  name: "Box Breathing",
  free: true,
  icon: "square-outline",
  accent: "sage",
  purpose: "Steady and even",
  about: "Four even counts, like the sides of a square. Somewhere steady to rest a busy mind.",
  phases: [
    { kind: "inhale", seconds: 4, cue: "through your nose", level: 1 },
    { kind: "hold", seconds: 4, cue: "lightly, shoulders soft", level: 1 },
    { kind: "exhale", seconds: 4, cue: "slowly and evenly", level: 0 },
    { kind: "hold", seconds: 4, cue: "rest here a moment", level: 0 },
  ],
};

const FOUR_SEVEN_EIGHT: PatternCard = {
  id: "4-7-8",
  name: "4-7-8 Breathing",
  free: false,
  icon: "moon",
  accent: "honey",
  purpose: "For deep relaxation",
  about:
    "A still pause and a long breath out. For winding down, or when you feel tense or anxious.",
  phases: [
    { kind: "inhale", seconds: 4, cue: "through your nose", level: 1 },
    { kind: "hold", seconds: 7, cue: "only while it feels easy", level: 1 },
    { kind: "exhale", seconds: 8, cue: "softly, through your mouth", level: 0 },
  ],
};

export const SURGE_BREATHING: PatternCard = {
  id: "surge",
  name: "Surge Breathing",
  free: false,
  icon: "sunny",
  accent: "terracotta",
  purpose: "For active labour",
  about:
    "The breath that the tracker guides in each surge. Practise now, so that it feels familiar.",
  phases: [
    { kind: "inhale", seconds: 4, cue: "through your nose", level: 1 },
    { kind: "exhale", seconds: 6, cue: "through your mouth", level: 0 },
  ],
};

export const PATTERNS: readonly PatternCard[] = [BOX, FOUR_SEVEN_EIGHT, SURGE_BREATHING];

export const BREATHING_COMFORT =
  "Sit supported or lie on your side. Let a hold go if it strains, and stop if you feel dizzy.";
