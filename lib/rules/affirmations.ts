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
const SEEN_IN_A_SURGE = 7;

/** Whether it needs smaller type than a library affirmation to be seen whole. */
export function isLengthy(text: string): boolean {
  return text.length > 80;
}

function refusalOf({ id, text }: Affirmation, own: readonly OwnAffirmation[]): string | undefined {
  const others = own.filter((other) => other.id !== id);
  const over = characterCount(text) - MAX_CHARACTERS;
  if (characterCount(visiblePart(text)) < MIN_CHARACTERS) {
    return `That’s a little too short. Use at least ${MIN_CHARACTERS} characters.`;
  }
  if (over > 0) return `That’s too long by ${over}. Keep it to ${MAX_CHARACTERS} characters.`;
  if (others.map((other) => comparable(other.text)).includes(comparable(text))) {
    return "You’ve already saved this one.";
  }
  if (others.length === own.length && own.length >= MAX_OWN) {
    return `You’ve reached ${MAX_OWN} of your own. Delete one to make room for this.`;
  }
  return undefined;
}

/** Adds the affirmation, or rewrites the one that has its id. */
export function saveOwn(
  collection: Collection,
  draft: Affirmation,
  now: number,
): Checked<Collection> {
  const reason = refusalOf(draft, collection.own);
  if (reason) return refuse(reason);
  const written = { ...draft, text: tidy(draft.text), updatedAt: now };
  const own = collection.own.some(({ id }) => id === draft.id)
    ? collection.own.map((old) => (old.id === draft.id ? { ...old, ...written } : old))
    : [...collection.own, { ...written, createdAt: now }];
  return accept({ ...collection, own });
}

export function deleteOwn({ own, favouriteIds }: Collection, id: string): Collection {
  return {
    own: own.filter((affirmation) => affirmation.id !== id),
    favouriteIds: favouriteIds.filter((favourite) => favourite !== id),
  };
}

export function toggleFavourite(collection: Collection, id: string): Collection {
  const others = collection.favouriteIds.filter((favourite) => favourite !== id);
  const wasFavourite = others.length < collection.favouriteIds.length;
  return { ...collection, favouriteIds: wasFavourite ? others : [...others, id] };
}

/** Moves on by a surge's worth each time, so that a long list is seen through to its end. */
function turned<Item>(items: readonly Item[], turns: number): Item[] {
  const start = (turns * (items.length > SEEN_IN_A_SURGE ? SEEN_IN_A_SURGE : 1)) % items.length;
  return [...items.slice(start), ...items.slice(0, start)];
}

/** The texts for one surge, in order: hers and her favourites, then the library's surge themes. */
export function surgeAffirmations(
  { own, favouriteIds }: Collection,
  library: readonly LibraryAffirmation[],
  surgesBefore: number,
): string[] {
  const newestFirst = [...own].reverse();
  const hers = [...newestFirst, ...library.filter(({ id }) => favouriteIds.includes(id))];
  const topUp = turned(
    SURGE_THEMES.flatMap((surgeTheme) =>
      library.filter(({ id, theme }) => theme === surgeTheme && !favouriteIds.includes(id)),
    ),
    surgesBefore,
  );
  const inTurn = [...turned(hers, surgesBefore), ...topUp];
  // A single one of hers cannot open every surge, so it takes turns with the library.
  const opening = hers.length === 1 && surgesBefore % 2 === 1 ? topUp : inTurn;
  // Her newest comes second at the latest, so she meets it in the very next surge.
  const order = [...opening.slice(0, 1), ...newestFirst.slice(0, 1), ...inTurn];
  return [...new Set(order.map(({ text }) => text))];
}
