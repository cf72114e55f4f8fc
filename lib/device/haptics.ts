import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";

import type { Cue } from "@/lib/rules/cues";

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

export async function buzz(cue: Cue): Promise<void> {
  for (const [index, strength] of PULSES[cue].entries()) {
    if (index > 0) await new Promise((resolve) => setTimeout(resolve, PULSE_GAP_MS));
    await impactAsync(strength);
  }
}
