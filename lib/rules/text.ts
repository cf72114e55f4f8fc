/** Either the value to keep, or a kind sentence that says why it cannot be kept. */
export type Checked<Value> = { ok: true; value: Value } | { ok: false; reason: string };

export function accept<Value>(value: Value): Checked<Value> {
  return { ok: true, value };
}

export function refuse(reason: string): Checked<never> {
  return { ok: false, reason };
}

const NOTE_LIMIT = 1000;
const NAME_LIMIT = 40;

// Zero-width marks, joiners, direction marks, variation selectors and blank fillers.
const INVISIBLE = /[\p{Default_Ignorable_Code_Point}\u2800]/gu;

export function tidy(text: string): string {
  return text.normalize("NFC").trim();
}

export function visiblePart(text: string): string {
  return tidy(text.replace(INVISIBLE, ""));
}

/** Counts code points, because Hermes has no `Intl.Segmenter`. */
export function characterCount(text: string): number {
  return [...tidy(text)].length;
}

/** Equal for two texts that differ only in case, spacing, invisible marks or style of quotes. */
export function comparable(text: string): string {
  // Upper-casing first folds letters that have no one-to-one case pair, such as ß and SS.
  return visiblePart(text)
    .toUpperCase()
    .toLowerCase()
    .replace(/\s+/g, " ")
    .replace(/[‘’ʼ]/g, "'")
    .replace(/[“”]/g, '"');
}

export function oneLine(text: string): string {
  return text.replace(/\s+/g, " ");
}

function checkOptional(text: string, what: string, limit: number): Checked<string | undefined> {
  const over = characterCount(text) - limit;
  if (over <= 0) return accept(visiblePart(text) ? tidy(text) : undefined);
  const [most, extra] = [limit, over].map((count) => count.toLocaleString("en-GB"));
  return refuse(`A ${what} can hold ${most} characters. This one is ${extra} too long to save.`);
}

/** A blank note is no note. */
export function checkNote(text: string): Checked<string | undefined> {
  return checkOptional(text, "note", NOTE_LIMIT);
}

export function checkName(text: string): Checked<string | undefined> {
  return checkOptional(oneLine(text), "name", NAME_LIMIT);
}
