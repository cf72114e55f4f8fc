import * as v from "valibot";

import type { Storage } from "@/lib/device/storage";

import { FORMAT, type Schema } from "./format";
import { getCopyKeys } from "./keys";
import { awaitWithTimeout, STORAGE_TIMEOUT_MS } from "./timeout";

type ValidCopy<Data> = { key: string; revision: number; data: Data };

/** `needsRepair` is true when the other copy is missing, invalid, unreadable or older. */
type NewestCopy<Data> = ValidCopy<Data> & { needsRepair: boolean };

// Android writes a row that exceeds its 2 MiB CursorWindow, but cannot read it back.
const MAX_COPY_BYTES = 2_000_000;

const formatSchema = v.object({ format: v.number() });

/** Throws if the result exceeds `MAX_COPY_BYTES`, so the last readable revision stays stored. */
export function serializeCopy(revision: number, data: unknown): string {
  const json = JSON.stringify({ format: FORMAT, revision, data });
  const byteCount = new TextEncoder().encode(json).length;
  if (byteCount > MAX_COPY_BYTES) {
    throw new Error(`Document size is ${byteCount} bytes; the maximum is ${MAX_COPY_BYTES}.`);
  }
  return json;
}

function parseCopy<Data>(
  key: string,
  json: string | null,
  schema: Schema<Data>,
): ValidCopy<Data> | "newerFormat" | "invalid" {
  if (json === null) return "invalid";
  try {
    const envelope: unknown = JSON.parse(json);
    if (v.parse(formatSchema, envelope).format > FORMAT) return "newerFormat";
    const copySchema = v.object({ format: v.literal(FORMAT), revision: v.number(), data: schema });
    const { revision, data } = v.parse(copySchema, envelope);
    return { key, revision, data };
  } catch {
    return "invalid";
  }
}

/** Returns null if the key is missing, or the read rejects or times out. */
function readJson(storage: Storage, key: string): Promise<string | null> {
  return awaitWithTimeout(storage.getItem(key), STORAGE_TIMEOUT_MS).catch(() => null);
}

/** Returns undefined if neither copy is valid, or if either has a newer format. */
export async function readNewestCopy<Data>(
  storage: Storage,
  name: string,
  schema: Schema<Data>,
): Promise<NewestCopy<Data> | undefined> {
  const [keyA, keyB] = getCopyKeys(name);
  const [jsonA, jsonB] = await Promise.all([readJson(storage, keyA), readJson(storage, keyB)]);
  const needsRepair = jsonA !== jsonB;
  // Identical copies are parsed once, to shorten the launch.
  const copies = [parseCopy(keyB, jsonB, schema)];
  if (needsRepair) copies.push(parseCopy(keyA, jsonA, schema));
  if (copies.includes("newerFormat")) return undefined;
  const [newest] = copies
    .filter((copy) => typeof copy === "object")
    .sort((first, second) => second.revision - first.revision);
  return newest && { ...newest, needsRepair };
}
