import { comparable, tidy } from "../text";

export const WATERS_BROKE = "Waters broke";

export const MILESTONES = [WATERS_BROKE, "Called the midwife", "On our way", "Arrived"];

export function mentions(text: string, milestone: string): boolean {
  return comparable(text).includes(comparable(milestone));
}

/** Adds a milestone to what she has typed, once however often she taps it. */
export function withMilestone(typed: string, milestone: string): string {
  if (mentions(typed, milestone)) return typed;
  return [tidy(typed).replace(/\.$/, ""), milestone].filter(Boolean).join(". ");
}
