import * as v from "valibot";

import type { Storage } from "@/lib/device/storage";

import { KEY_PREFIX } from "./documents";

const INTENT_PREFIX = `${KEY_PREFIX}erasing/`;

const intentSchema = v.pipe(v.string(), v.parseJson(), v.array(v.string()));

export async function removeInOrder(storage: Storage, keys: readonly string[]): Promise<void> {
  for (const key of keys) await storage.removeItem(key);
}

/** Lists the keys in one write before removing any, so that a kill cannot bring some back. */
export async function erase(storage: Storage, keys: readonly string[]): Promise<void> {
  const [first] = keys;
  if (!first) return;
  const intent = INTENT_PREFIX + first.slice(KEY_PREFIX.length);
  // A full phone refuses even this write, and deleting is how she makes room.
  await storage.setItem(intent, JSON.stringify(keys)).catch(() => undefined);
  await removeInOrder(storage, [...keys, intent]);
}

/** The keys that an interrupted `erase` had still to remove, each list followed by its own key. */
export async function leftToErase(storage: Storage, keys: readonly string[]): Promise<string[]> {
  const intents = keys.filter((key) => key.startsWith(INTENT_PREFIX));
  const lists = intents.map((intent) =>
    storage
      .getItem(intent)
      .then((text) => [...v.parse(intentSchema, text), intent])
      .catch(() => [intent]),
  );
  return (await Promise.all(lists)).flat();
}
