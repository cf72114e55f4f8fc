import type { Storage } from "@/lib/device/storage";

import {
  KEY_PREFIX,
  keysOf,
  type Kind,
  nameOf,
  namesOfKind,
  type Opened,
  readDocument,
  writeDocument,
} from "./documents";
import { erase, leftToErase, removeInOrder } from "./erasing";
import type { Schema } from "./format";
import { createWriter, type Writer } from "./writer";

/** Her documents, behind one ordered writer. */
export type Shelf = {
  status$: Writer["status$"];
  /** What `open` could not read. Nothing is ever saved under these names. */
  unreadable: readonly string[];
  /** Every readable document of a kind, oldest first. */
  open<Data>(kind: Kind, schema: Schema<Data>): Promise<Opened<Data>[]>;
  /** `absorbed` names documents whose contents `data` includes; they go once it is safe. */
  save(name: string, data: unknown, absorbed?: readonly string[]): void;
  remove(name: string): void;
  removeAll(): void;
};

export async function openShelf(storage: Storage): Promise<Shelf> {
  const writer = createWriter();
  const revisions = new Map<string, number>();
  const unreadable: string[] = [];

  const storedKeys = await storage.getAllKeys().catch(() => {
    unreadable.push(KEY_PREFIX);
    return [];
  });
  const doomed = await leftToErase(storage, storedKeys);
  const keys = storedKeys.filter((key) => !doomed.includes(key));
  writer.enqueue("left to erase", () => removeInOrder(storage, doomed));

  const save: Shelf["save"] = (name, data, absorbed = []) => {
    const revision = (revisions.get(name) ?? 0) + 1;
    revisions.set(name, revision);
    writer.enqueue(name, async () => {
      await writeDocument(storage, { name, revision, data });
      await erase(storage, absorbed.flatMap(keysOf));
    });
  };

  async function openOne<Data>(name: string, schema: Schema<Data>): Promise<Opened<Data>[]> {
    const document = await readDocument(storage, name, schema);
    if (document) revisions.set(name, document.revision);
    else unreadable.push(name);
    return document ? [document] : [];
  }

  return {
    status$: writer.status$,
    unreadable,
    open: async (kind, schema) =>
      (await Promise.all(namesOfKind(keys, kind).map((name) => openOne(name, schema)))).flat(),
    save,
    remove: (name) => writer.enqueue(name, () => erase(storage, keysOf(name))),
    removeAll() {
      revisions.clear();
      writer.clear();
      writer.enqueue("everything", async () => {
        // If this is a second try, what she has saved since the first must stay.
        const isOld = (key: string): boolean =>
          key.startsWith(KEY_PREFIX) && !revisions.has(nameOf(key));
        await erase(storage, (await storage.getAllKeys()).filter(isOld));
      });
    },
  };
}
