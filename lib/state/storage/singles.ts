import type { Collection } from "@/lib/rules/affirmations";
import type { PracticeLog } from "@/lib/rules/practice";

import {
  affirmationsSchema,
  DEFAULT_PREFS,
  practiceSchema,
  type Prefs,
  prefsSchema,
  type Schema,
} from "./format";
import type { Kind } from "./keys";

/** A kind of which she has one document. */
export type Single<Data> = {
  kind: Kind;
  schema: Schema<Data>;
  empty: Data;
  /** Joins a document that was unreadable for a while with the one written in the meantime. */
  merge(earlier: Data, later: Data): Data;
};

function joinById<Item extends { id: string }>(earlier: Item[], later: Item[]): Item[] {
  return [...new Map([...earlier, ...later].map((item) => [item.id, item])).values()];
}

export const PREFS: Single<Prefs> = {
  kind: "prefs",
  schema: prefsSchema,
  empty: DEFAULT_PREFS,
  merge(earlier, later) {
    const defaults: Record<string, unknown> = DEFAULT_PREFS;
    const chosen = Object.entries(later).filter(([name, value]) => value !== defaults[name]);
    return { ...earlier, ...Object.fromEntries(chosen) };
  },
};

export const AFFIRMATIONS: Single<Collection> = {
  kind: "affirmations",
  schema: affirmationsSchema,
  empty: { own: [], favouriteIds: [] },
  merge: (earlier, later) => ({
    ...earlier,
    ...later,
    own: joinById(earlier.own, later.own),
    favouriteIds: [...new Set([...earlier.favouriteIds, ...later.favouriteIds])],
  }),
};

export const PRACTICE: Single<PracticeLog[]> = {
  kind: "practice",
  schema: practiceSchema,
  empty: [],
  merge: joinById,
};
