import type { Clock } from "@/lib/device/clock";
import type { Storage } from "@/lib/device/storage";
import type { Collection } from "@/lib/rules/affirmations";
import { settleSessions } from "@/lib/rules/labour/history";
import type { LabourSession } from "@/lib/rules/labour/session";
import type { PracticeLog } from "@/lib/rules/practice";

import { newId } from "./ids";
import { documentName } from "./storage/documents";
import { type Prefs, sessionSchema } from "./storage/format";
import { openShelf, type Shelf } from "./storage/shelf";
import { AFFIRMATIONS, PRACTICE, PREFS, type Single } from "./storage/singles";
import { createValue, type Value } from "./value";

/** Everything that she has stored. Setting an observable is all it takes to save it. */
export type HerRecord = {
  prefs$: Value<Prefs>;
  affirmations$: Value<Collection>;
  practice$: Value<PracticeLog[]>;
  /** Oldest first. */
  sessions$: Value<LabourSession[]>;
  saving$: Shelf["status$"];
  unreadable$: Value<readonly string[]>;
  setPrefs(change: Partial<Prefs>): void;
  deleteAll(): void;
};

type Kept<Data> = { value$: Value<Data>; reset(): void };

async function keepSingle<Data>(
  shelf: Shelf,
  clock: Clock,
  { kind, schema, empty, merge }: Single<Data>,
): Promise<Kept<Data>> {
  const found = await shelf.open(kind, schema);
  const [first, ...later] = found;
  // A fresh name cannot overwrite a document that is there but could not be read.
  const freshName = (): string => documentName(kind, newId(clock.now()));
  let name = first?.name ?? freshName();
  let stored = later.map(({ data }) => data).reduce(merge, first?.data ?? empty);
  const absorbed = later.map((document) => document.name);
  if (first && (!first.intact || absorbed.length > 0)) shelf.save(name, stored, absorbed);

  const value$ = createValue(stored);
  value$.onChange((value) => {
    if (value !== stored) shelf.save(name, value, absorbed);
    stored = value;
  });
  return {
    value$,
    reset() {
      name = freshName();
      stored = empty;
      value$.set(empty);
    },
  };
}

async function keepSessions(shelf: Shelf): Promise<Kept<LabourSession[]>> {
  const found = await shelf.open("session", sessionSchema);
  // Leaving out those with a damaged copy has them written again, which mends it.
  let stored = found.filter(({ intact }) => intact).map(({ data }) => data);

  function saveChanges(sessions: LabourSession[]): void {
    for (const { id } of stored) {
      if (!sessions.some((session) => session.id === id)) shelf.remove(documentName("session", id));
    }
    for (const session of sessions) {
      if (!stored.includes(session)) shelf.save(documentName("session", session.id), session);
    }
    stored = sessions;
  }

  const value$ = createValue(settleSessions(found.map(({ data }) => data)));
  saveChanges(value$.get());
  value$.onChange(saveChanges);
  return {
    value$,
    reset() {
      stored = [];
      value$.set([]);
    },
  };
}

export async function openRecord(storage: Storage, clock: Clock): Promise<HerRecord> {
  const shelf = await openShelf(storage);
  const kept = await Promise.all([
    keepSingle(shelf, clock, PREFS),
    keepSingle(shelf, clock, AFFIRMATIONS),
    keepSingle(shelf, clock, PRACTICE),
    keepSessions(shelf),
  ]);
  const [prefs, affirmations, practice, sessions] = kept;
  const unreadable$ = createValue(shelf.unreadable);
  return {
    prefs$: prefs.value$,
    affirmations$: affirmations.value$,
    practice$: practice.value$,
    sessions$: sessions.value$,
    saving$: shelf.status$,
    unreadable$,
    setPrefs: (change) => prefs.value$.set({ ...prefs.value$.get(), ...change }),
    deleteAll() {
      shelf.removeAll();
      unreadable$.set([]);
      for (const { reset } of kept) reset();
    },
  };
}
