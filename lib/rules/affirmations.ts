import {
  accept,
  characterCount,
  type Checked,
  comparable,
  refuse,
  tidy,
  visiblePart,
} from "./text";

export const THEMES = ["calm", "strength", "surge", "rest", "baby", "support", "change"] as const;

export type AffirmationTheme = (typeof THEMES)[number];

export type Affirmation = { id: string; text: string; theme?: AffirmationTheme };
export type LibraryAffirmation = Required<Affirmation> & { free: boolean };
export type OwnAffirmation = Affirmation & { createdAt: number; updatedAt: number };

/** Everything about affirmations that is hers. Her own are held oldest first. */
export type Collection = { own: OwnAffirmation[]; favouriteIds: string[] };

export const MAX_CHARACTERS = 200;
const MIN_CHARACTERS = 3;
const MAX_OWN = 200;

const SURGE_THEMES: readonly AffirmationTheme[] = ["surge", "calm", "strength"];
const AFFIRMATIONS_PER_SURGE = 7;

/** Whether it needs smaller type than a library affirmation to be seen whole. */
export function isLengthy(text: string): boolean {
  return text.length > 80;
}

function getValidationError(
  { id, text }: Affirmation,
  own: readonly OwnAffirmation[],
): string | undefined {
  const others = own.filter((other) => other.id !== id);
  const length = characterCount(text);
  if (length < MIN_CHARACTERS || !visiblePart(text)) {
    return `That’s a little too short. Use at least ${MIN_CHARACTERS} characters.`;
  }
  if (length > MAX_CHARACTERS) {
    return `That’s too long by ${length - MAX_CHARACTERS}. Keep it to ${MAX_CHARACTERS} characters.`;
  }
  if (others.map((other) => comparable(other.text)).includes(comparable(text))) {
    return "You’ve already saved this one.";
  }
  const isNew = others.length === own.length;
  if (isNew && own.length >= MAX_OWN) {
    return `You’ve reached ${MAX_OWN} of your own. Delete one to make room for this.`;
  }
  return undefined;
}

/** Inserts `draft`, or replaces the custom affirmation with the same `id`. */
export function saveOwn(
  collection: Collection,
  draft: Affirmation,
  now: number,
): Checked<Collection> {
  const error = getValidationError(draft, collection.own);
  if (error) return refuse(error);
  const existing = collection.own.find(({ id }) => id === draft.id);
  const createdAt = existing?.createdAt ?? now;
  const saved = { ...draft, text: tidy(draft.text), createdAt, updatedAt: now };
  const own = existing
    ? collection.own.map((affirmation) => (affirmation === existing ? saved : affirmation))
    : [...collection.own, saved];
  return accept({ ...collection, own });
}

export function deleteOwn(collection: Collection, id: string): Collection {
  return {
    ...collection,
    own: collection.own.filter((affirmation) => affirmation.id !== id),
    favouriteIds: collection.favouriteIds.filter((favourite) => favourite !== id),
  };
}

export function toggleFavourite(collection: Collection, id: string): Collection {
  const others = collection.favouriteIds.filter((favourite) => favourite !== id);
  const wasFavourite = others.length < collection.favouriteIds.length;
  return { ...collection, favouriteIds: wasFavourite ? others : [...others, id] };
}

/** A long list advances by `AFFIRMATIONS_PER_SURGE` each surge, so every item gets displayed. */
function rotateTexts(texts: readonly string[], surgeIndex: number): string[] {
  if (texts.length === 0) return [];
  const step = texts.length > AFFIRMATIONS_PER_SURGE ? AFFIRMATIONS_PER_SURGE : 1;
  const startIndex = (surgeIndex * step) % texts.length;
  return [...texts.slice(startIndex), ...texts.slice(0, startIndex)];
}

/** The texts for one surge in display order: custom and favourite first, then `SURGE_THEMES`. */
export function surgeAffirmations(
  { own, favouriteIds }: Collection,
  library: readonly LibraryAffirmation[],
  surgeIndex: number,
): string[] {
  const customNewestFirst = own.map(({ text }) => text).reverse();
  const favourites = library.filter(({ id }) => favouriteIds.includes(id)).map(({ text }) => text);
  const preferred = [...new Set([...customNewestFirst, ...favourites])];
  const fallback = SURGE_THEMES.flatMap((theme) => library.filter((item) => item.theme === theme))
    .map(({ text }) => text)
    .filter((text) => !preferred.includes(text));

  const rotatedFallback = rotateTexts(fallback, surgeIndex);
  const rotated = [...rotateTexts(preferred, surgeIndex), ...rotatedFallback];
  // Consecutive surges must start differently, so a single preferred text is first on alternate ones.
  const startsWithFallback = preferred.length === 1 && surgeIndex % 2 === 1;
  const first = (startsWithFallback ? rotatedFallback : rotated).slice(0, 1);
  // The newest custom text is second at the latest, so it appears in the next surge.
  return [...new Set([...first, ...customNewestFirst.slice(0, 1), ...rotated])];
}
