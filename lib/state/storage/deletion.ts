import type { Storage } from "@/lib/device/storage";

import { DELETE_ALL_TOMBSTONE_KEY, getCopyKeys, getTombstoneKey, KEY_PREFIX } from "./keys";

/**
 * Commits a multi-key deletion in one write, so that the next launch can finish it after a kill.
 * Only the key matters: the value is never read, so it cannot be corrupt or unreadable.
 */
async function writeTombstone(storage: Storage, key: string): Promise<void> {
  try {
    await storage.setItem(key, "true");
  } catch {
    // Full storage rejects this write. The deletion must proceed, because it frees space.
  }
}

/** Removes `newestKey` last, so an interruption never leaves only the older copy. */
export async function deleteDocument(
  storage: Storage,
  name: string,
  newestKey: string | undefined,
): Promise<void> {
  await writeTombstone(storage, getTombstoneKey(name));
  for (const key of getCopyKeys(name, newestKey)) await storage.removeItem(key);
  await storage.removeItem(getTombstoneKey(name));
}

export async function deleteAllDocuments(storage: Storage): Promise<void> {
  await writeTombstone(storage, DELETE_ALL_TOMBSTONE_KEY);
  const keys = (await storage.getAllKeys()).filter(
    (key) => key.startsWith(KEY_PREFIX) && key !== DELETE_ALL_TOMBSTONE_KEY,
  );
  for (const key of keys) await storage.removeItem(key);
  await storage.removeItem(DELETE_ALL_TOMBSTONE_KEY);
}

/** Completes a `deleteAllDocuments` that a kill interrupted, if there is one. */
export async function resumeDeleteAll(storage: Storage): Promise<void> {
  const keys = await storage.getAllKeys();
  if (keys.includes(DELETE_ALL_TOMBSTONE_KEY)) await deleteAllDocuments(storage);
}
