import type { Clock } from "@/lib/device/clock";
import type { Storage } from "@/lib/device/storage";
import type { Collection } from "@/lib/rules/affirmations";
import { settleSessions } from "@/lib/rules/labour/history";
import type { LabourSession } from "@/lib/rules/labour/session";
import type { PracticeLog } from "@/lib/rules/practice";

import { newId } from "./ids";
import { type DocumentStore, openDocumentStore } from "./storage/documentStore";
import { type Prefs, sessionSchema } from "./storage/format";
import { getDocumentName } from "./storage/keys";
import { AFFIRMATIONS, PRACTICE, PREFS, type Single } from "./storage/singles";
import { createValue, type Value } from "./value";

/** All persisted user data. Setting an observable saves it. */
export type HerRecord = {
  prefs$: Value<Prefs>;
  affirmations$: Value<Collection>;
  practice$: Value<PracticeLog[]>;
  /** Oldest first. */
  sessions$: Value<LabourSession[]>;
  saving$: DocumentStore["status$"];
  unreadable$: DocumentStore["unreadable$"];
  setPrefs(change: Partial<Prefs>): void;
  deleteAll(): void;
};

/** `resetValue` empties `value$` without writing to storage. */
type PersistedValue<Data> = { value$: Value<Data>; resetValue(): void };

// Only sessions above this size yield before serializing. A yield needs a timer, and Android
// suspends timers in the background, so smaller documents start their write synchronously.
const MAX_SYNC_SURGE_COUNT = 250;

async function openSingle<Data>(
  store: DocumentStore,
  clock: Clock,
  { kind, schema, empty, merge }: Single<Data>,
): Promise<PersistedValue<Data>> {
  // A new id cannot collide with a document that exists but failed to load.
  const createName = (): string => getDocumentName(kind, newId(clock.now()));

  const [oldest, ...duplicates] = await store.loadDocuments(kind, schema);
  let name = oldest?.name ?? createName();
  let mergedNames = duplicates.map((duplicate) => duplicate.name);
  let savedData = duplicates.map(({ data }) => data).reduce(merge, oldest?.data ?? empty);
  if (oldest?.needsRepair || duplicates.length > 0) {
    store.saveDocument(name, savedData, { mergedNames });
  }

  const value$ = createValue(savedData);
  value$.onChange((data) => {
    if (data === savedData) return;
    savedData = data;
    store.saveDocument(name, data, { mergedNames });
  });
  return {
    value$,
    resetValue() {
      name = createName();
      mergedNames = [];
      savedData = empty;
      value$.set(empty);
    },
  };
}

async function openSessions(store: DocumentStore): Promise<PersistedValue<LabourSession[]>> {
  const documents = await store.loadDocuments("session", sessionSchema);
  // A session that needs repair counts as unsaved, so the first `saveChanges` rewrites it.
  let savedSessions = documents.filter(({ needsRepair }) => !needsRepair).map(({ data }) => data);

  function saveChanges(sessions: LabourSession[]): void {
    const removed = savedSessions.filter((saved) => !sessions.some(({ id }) => id === saved.id));
    const changed = sessions.filter((session) => !savedSessions.includes(session));
    savedSessions = sessions;
    for (const { id } of removed) store.removeDocument(getDocumentName("session", id));
    for (const session of changed) {
      const yieldFirst = session.surges.length > MAX_SYNC_SURGE_COUNT;
      store.saveDocument(getDocumentName("session", session.id), session, { yieldFirst });
    }
  }

  const value$ = createValue(settleSessions(documents.map(({ data }) => data)));
  saveChanges(value$.get());
  value$.onChange(saveChanges);
  return {
    value$,
    resetValue() {
      savedSessions = [];
      value$.set([]);
    },
  };
}

/** Never rejects: a document that fails to load is left untouched and listed in `unreadable$`. */
export async function openRecord(storage: Storage, clock: Clock): Promise<HerRecord> {
  const store = await openDocumentStore(storage);
  const persistedValues = await Promise.all([
    openSingle(store, clock, PREFS),
    openSingle(store, clock, AFFIRMATIONS),
    openSingle(store, clock, PRACTICE),
    openSessions(store),
  ]);
  const [prefs, affirmations, practice, sessions] = persistedValues;
  return {
    prefs$: prefs.value$,
    affirmations$: affirmations.value$,
    practice$: practice.value$,
    sessions$: sessions.value$,
    saving$: store.status$,
    unreadable$: store.unreadable$,
    setPrefs: (change) => prefs.value$.set({ ...prefs.value$.get(), ...change }),
    deleteAll() {
      store.removeAllDocuments();
      for (const { resetValue } of persistedValues) resetValue();
    },
  };
}
