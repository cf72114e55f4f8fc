import type { Storage } from "@/lib/device/storage";

import { readNewestCopy, serializeCopy } from "./copies";
import { deleteAllDocuments, deleteDocument, resumeDeleteAll } from "./deletion";
import type { Schema } from "./format";
import {
  DELETE_ALL_TOMBSTONE_KEY,
  getCopyKeys,
  getTombstoneKey,
  KEY_PREFIX,
  type Kind,
  listDocumentNames,
} from "./keys";
import { awaitWithTimeout, STORAGE_TIMEOUT_MS } from "./timeout";
import { createWriter, type WriterStatus } from "./writer";
import { createValue, type Value } from "../value";

type LoadedDocument<Data> = { name: string; data: Data; needsRepair: boolean };

type SaveOptions = {
  /** Documents that were merged into `data`. They are deleted once `data` is written. */
  mergedNames?: readonly string[];
  /** Serializes `data` in the next macrotask, so that React can paint first. */
  yieldFirst?: boolean;
};

/** JSON documents, each stored as two revisioned copies. See docs/storage.md. */
export type DocumentStore = {
  status$: Value<WriterStatus>;
  /** Names of the documents that failed to load, or `KEY_PREFIX` if listing the keys failed. */
  unreadable$: Value<readonly string[]>;
  /** Returns the readable documents of `kind`, sorted by id. Call it once per kind. */
  loadDocuments<Data>(kind: Kind, schema: Schema<Data>): Promise<LoadedDocument<Data>[]>;
  /** `name` must be loaded or new: never that of an unreadable or removed document. */
  saveDocument(name: string, data: unknown, options?: SaveOptions): void;
  removeDocument(name: string): void;
  removeAllDocuments(): void;
};

export async function openDocumentStore(storage: Storage): Promise<DocumentStore> {
  const writer = createWriter();
  const unreadable$ = createValue<readonly string[]>([]);
  /** By document name, the copy that is known to be valid and has the highest revision. */
  const newestCopies = new Map<string, { key: string; revision: number }>();
  const launchKeys = await listLaunchKeys();

  async function listLaunchKeys(): Promise<readonly string[]> {
    try {
      const keys = await awaitWithTimeout(storage.getAllKeys(), STORAGE_TIMEOUT_MS);
      if (!keys.includes(DELETE_ALL_TOMBSTONE_KEY)) return keys;
    } catch {
      unreadable$.set([KEY_PREFIX]);
    }
    // The tombstone exists or may exist. The next launch would delete anything written beside it.
    writer.enqueueBarrier(() => resumeDeleteAll(storage));
    return [];
  }

  async function loadDocument<Data>(
    name: string,
    schema: Schema<Data>,
  ): Promise<LoadedDocument<Data> | undefined> {
    if (launchKeys.includes(getTombstoneKey(name))) {
      removeDocument(name);
      return undefined;
    }
    const copy = await readNewestCopy(storage, name, schema);
    if (!copy) {
      unreadable$.set([...unreadable$.get(), name]);
      return undefined;
    }
    newestCopies.set(name, { key: copy.key, revision: copy.revision });
    return { name, data: copy.data, needsRepair: copy.needsRepair };
  }

  /** Overwrites the newest copy last, so one valid copy survives any series of torn writes. */
  async function writeCopies(name: string, data: unknown): Promise<void> {
    const newest = newestCopies.get(name);
    const revision = (newest?.revision ?? 0) + 1;
    const json = serializeCopy(revision, data);
    for (const key of getCopyKeys(name, newest?.key)) {
      await storage.setItem(key, json);
      newestCopies.set(name, { key, revision });
    }
  }

  function removeDocument(name: string): void {
    writer.enqueue(name, async () => {
      await deleteDocument(storage, name, newestCopies.get(name)?.key);
      newestCopies.delete(name);
    });
  }

  return {
    status$: writer.status$,
    unreadable$,
    async loadDocuments(kind, schema) {
      const names = listDocumentNames(launchKeys, kind);
      const documents = await Promise.all(names.map((name) => loadDocument(name, schema)));
      return documents.filter((document) => document !== undefined);
    },
    saveDocument(name, data, { mergedNames = [], yieldFirst = false } = {}) {
      writer.enqueue(name, async () => {
        if (yieldFirst) await new Promise((resolve) => setTimeout(resolve, 0));
        await writeCopies(name, data);
        for (const mergedName of mergedNames) {
          if (newestCopies.has(mergedName)) removeDocument(mergedName);
        }
      });
    },
    removeDocument,
    removeAllDocuments() {
      writer.enqueueBarrier(() => deleteAllDocuments(storage));
      unreadable$.set([]);
    },
  };
}
