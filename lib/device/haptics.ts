import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";

import type { Cue } from "@/lib/rules/cues";

import { quietly } from "./quietly";

const { Soft, Light, Medium, Heavy, Rigid } = ImpactFeedbackStyle;

// Strengths alone are hard to tell apart, so cues that meet also differ in their number of pulses.
const PULSES: Record<Cue, readonly ImpactFeedbackStyle[]> = {
  inhale: [Light, Medium],
  hold: [Light],
  exhale: [Medium, Light, Soft],
  squeeze: [Rigid, Rigid],
  relax: [Soft],
  lift: [Rigid],
  lower: [Soft, Soft],
  finish: [Soft, Soft, Soft, Soft],
  surgeStart: [Heavy],
  surgeEnd: [Heavy, Heavy],
};

const PULSE_GAP_MS = 140;

/** Starts the pulse pattern for `cue`. Returns a function that cancels the remaining pulses. */
export function playHapticPattern(cue: Cue): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function playPulse(index: number): void {
    void quietly(() => impactAsync(PULSES[cue][index]));
    if (index + 1 < PULSES[cue].length) {
      timer = setTimeout(() => playPulse(index + 1), PULSE_GAP_MS);
    }
  }

  playPulse(0);
  return () => clearTimeout(timer);
}
