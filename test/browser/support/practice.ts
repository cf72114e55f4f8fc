import { expect, type Locator } from "@playwright/test";

import type { AppDriver } from "./appDriver";

const CONTRACTED_SCALE = 0.54;
const EXPANDED_SCALE = 0.74;

const INHALE = { label: "Inhale", fromScale: CONTRACTED_SCALE, toScale: EXPANDED_SCALE };
const EXHALE = { label: "Exhale", fromScale: EXPANDED_SCALE, toScale: CONTRACTED_SCALE };
const HOLD_FULL = { label: "Hold", fromScale: EXPANDED_SCALE, toScale: EXPANDED_SCALE };
const HOLD_EMPTY = { label: "Hold", fromScale: CONTRACTED_SCALE, toScale: CONTRACTED_SCALE };

type BreathingPhase = typeof INHALE & { seconds: number; cue: string };

export const BOX_PHASES = [
  { ...INHALE, seconds: 4, cue: "through your nose" },
  { ...HOLD_FULL, seconds: 4, cue: "lightly, shoulders soft" },
  { ...EXHALE, seconds: 4, cue: "slowly and evenly" },
  { ...HOLD_EMPTY, seconds: 4, cue: "rest here a moment" },
] as const;

export const FOUR_SEVEN_EIGHT_PHASES = [
  { ...INHALE, seconds: 4, cue: "through your nose" },
  { ...HOLD_FULL, seconds: 7, cue: "only while it feels easy" },
  { ...EXHALE, seconds: 8, cue: "softly, through your mouth" },
] as const;

export const SURGE_PHASES = [
  { ...INHALE, seconds: 4, cue: "through your nose" },
  { ...EXHALE, seconds: 6, cue: "through your mouth" },
] as const;

type Transform = { scale: number; translateY: number };
type TransformAnimation = { from: Transform; to: Transform; durationMs: number; offsetMs: number };

/**
 * Describes the CSS animation on `target`, or returns null if it has none. CSS animations ignore
 * the page clock, so the keyframes and timing are deterministic but the rendered frame is not.
 */
export function readAnimation(target: Locator): Promise<TransformAnimation | null> {
  return target.evaluate((element) => {
    const effect = element.getAnimations()[0]?.effect;
    if (!(effect instanceof KeyframeEffect)) return null;
    const [from, to] = effect.getKeyframes().map(({ transform }) => {
      const matrix = new DOMMatrix(String(transform));
      return { scale: Number(matrix.a.toFixed(2)), translateY: matrix.f };
    });
    const { duration, delay = 0 } = effect.getTiming();
    return { from: from!, to: to!, durationMs: Number(duration), offsetMs: 0 - delay };
  });
}

/** Asserts that label, count, cue and circle are all `elapsedSeconds` into `phase`. */
export async function expectBreathingPhase(
  app: AppDriver,
  phase: BreathingPhase,
  elapsedSeconds = 0,
): Promise<void> {
  await expect(app.getByTestId("phase-label")).toHaveText(phase.label);
  await expect(app.getByTestId("phase-count")).toHaveText(String(phase.seconds - elapsedSeconds));
  await expect(app.getByText(phase.cue)).toBeVisible();
  await expect
    .poll(() => readAnimation(app.getByTestId("circle-core")))
    .toMatchObject({
      from: { scale: phase.fromScale },
      to: { scale: phase.toScale },
      durationMs: phase.seconds * 1000,
      offsetMs: elapsedSeconds * 1000,
    });
}

/** Asserts that storage holds exactly one PracticeLog, and that it matches `expectedLog`. */
export async function expectSinglePracticeLog(
  app: AppDriver,
  expectedLog: { refId: string; roundsDone: number; durationSec: number },
): Promise<void> {
  await expect
    .poll(async () => (await app.readDocuments("practice")).flat())
    .toMatchObject([expectedLog]);
}
