export type Kind = "prefs" | "affirmations" | "practice" | "session";

export const KEY_PREFIX = "cradletide/";

/** While this key exists, every key under `KEY_PREFIX` counts as deleted. */
export const DELETE_ALL_TOMBSTONE_KEY = `${KEY_PREFIX}deleted`;

export function getDocumentName(kind: Kind, id: string): string {
  return `${KEY_PREFIX}${kind}/${id}`;
}

/** Returns the keys of both copies. `newestKey`, if given, comes last. */
export function getCopyKeys(name: string, newestKey?: string): [string, string] {
  const keyA = `${name}/a`;
  const keyB = `${name}/b`;
  return newestKey === keyA ? [keyB, keyA] : [keyA, keyB];
}

/** While this key exists, the document counts as deleted. */
export function getTombstoneKey(name: string): string {
  return `${name}/deleted`;
}

/** Returns the distinct document names of `kind` in `keys`, sorted by id. */
export function listDocumentNames(keys: readonly string[], kind: Kind): string[] {
  const names = keys
    .filter((key) => key.startsWith(getDocumentName(kind, "")))
    .map((key) => key.slice(0, key.lastIndexOf("/")));
  return [...new Set(names)].sort();
}
