import * as v from "valibot";

import type { Storage } from "@/lib/device/storage";

import { FORMAT, type Schema } from "./format";

export type Kind = "prefs" | "affirmations" | "practice" | "session";

export type Document<Data> = { name: string; revision: number; data: Data };

/** `intact` is false when one copy is damaged, missing or behind the other. */
export type Opened<Data> = Document<Data> & { intact: boolean };

export const KEY_PREFIX = "cradletide/";

const versioned = v.looseObject({ format: v.number() });

export function documentName(kind: Kind, id: string): string {
  return `${KEY_PREFIX}${kind}/${id}`;
}

export function keysOf(name: string): string[] {
  return [`${name}/a`, `${name}/b`];
}

export function nameOf(key: string): string {
  return key.slice(0, key.lastIndexOf("/"));
}

export function namesOfKind(keys: readonly string[], kind: Kind): string[] {
  const ofKind = keys.filter((key) => key.startsWith(documentName(kind, "")));
  return [...new Set(ofKind.map(nameOf))].sort();
}

/** One copy after the other, so that a kill in either write leaves the other whole. */
export async function writeDocument(storage: Storage, document: Document<unknown>): Promise<void> {
  const { name, revision, data } = document;
  const text = JSON.stringify({ format: FORMAT, revision, data });
  for (const key of keysOf(name)) await storage.setItem(key, text);
}

type Copy<Data> = { revision: number; data: Data } | "newerFormat" | "damaged";

function parseCopy<Data>(text: string | null, data: Schema<Data>): Copy<Data> {
  try {
    const stored = v.parse(versioned, JSON.parse(text ?? ""));
    if (stored.format > FORMAT) return "newerFormat";
    return v.parse(v.object({ format: v.literal(FORMAT), revision: v.number(), data }), stored);
  } catch {
    return "damaged";
  }
}

/** The newest valid copy. Nothing when neither can be read, or a later release has written one. */
export async function readDocument<Data>(
  storage: Storage,
  name: string,
  schema: Schema<Data>,
): Promise<Opened<Data> | undefined> {
  const texts = await Promise.all(
    keysOf(name).map((key) => storage.getItem(key).catch(() => null)),
  );
  const intact = texts[0] === texts[1];
  const copies = texts.slice(intact ? 1 : 0).map((text) => parseCopy(text, schema));
  if (copies.includes("newerFormat")) return undefined;
  const [newest] = copies
    .filter((copy) => typeof copy === "object")
    .sort((a, b) => b.revision - a.revision);
  return newest && { name, revision: newest.revision, data: newest.data, intact };
}
