import { comparable, tidy } from "../text";

export const WATERS_BROKE = "Waters broke";

export const MILESTONES = [WATERS_BROKE, "Called the midwife", "On our way", "Arrived"];

export function mentions(text: string, milestone: string): boolean {
  return comparable(text).includes(comparable(milestone));
}

/** Appends `milestone` to `noteText`, unless one of its sentences already starts with it. */
export function withMilestone(noteText: string, milestone: string): string {
  const sentences = noteText.split(/[.!?…,;:\n]/).map(comparable);
  if (sentences.some((sentence) => sentence.startsWith(comparable(milestone)))) return noteText;
  const trimmedText = tidy(noteText);
  if (!trimmedText) return milestone;
  const separator = /[.!?…,;:]$/.test(trimmedText) ? " " : ". ";
  return trimmedText + separator + milestone;
}
