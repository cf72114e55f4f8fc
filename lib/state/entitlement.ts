import * as v from "valibot";

import type { SecureStorage } from "@/lib/device/secureStorage";
import { type Entitlement, longerLasting } from "@/lib/rules/access";

import type { HerRecord } from "./record";
import { entitlementSchema, type Prefs } from "./storage/format";
import { awaitWithTimeout } from "./storage/timeout";
import { createWriter } from "./storage/writer";
import { createValue, type Value } from "./value";

export const ENTITLEMENT_KEY = "cradletide.entitlement";

// Short, because the launch waits for this read and `spareEntitlement` covers a timeout.
const LAUNCH_READ_TIMEOUT_MS = 1000;

const storedSchema = v.pipe(v.string(), v.parseJson(), entitlementSchema);

function parseEntitlement(json: string | null): Entitlement | undefined {
  const result = v.safeParse(storedSchema, json);
  return result.success ? result.output : undefined;
}

/** `needsSync` is true when secure storage may differ from the returned `entitlement`. */
async function loadEntitlement(
  secureStorage: SecureStorage,
  { spareEntitlement, entitlementSavePending }: Prefs,
): Promise<{ entitlement: Entitlement | undefined; needsSync: boolean }> {
  try {
    const read = secureStorage.getItem(ENTITLEMENT_KEY);
    const json = await awaitWithTimeout(read, LAUNCH_READ_TIMEOUT_MS);
    const stored = parseEntitlement(json);
    const isCorrupt = json !== null && stored === undefined;
    return entitlementSavePending || isCorrupt
      ? { entitlement: longerLasting(spareEntitlement, stored), needsSync: true }
      : { entitlement: stored, needsSync: false };
  } catch {
    return { entitlement: spareEntitlement, needsSync: true };
  }
}

/** Persists the Entitlement in secure storage, with a fallback copy in prefs. Never rejects. */
export async function openEntitlement(
  secureStorage: SecureStorage,
  { prefs$, setPrefs }: HerRecord,
): Promise<Value<Entitlement | undefined>> {
  const { entitlement, needsSync } = await loadEntitlement(secureStorage, prefs$.get());
  const entitlement$ = createValue(entitlement);
  // A separate queue, so that a hung secure storage call never blocks a session write.
  const writer = createWriter();

  /** Reads before writing, so a term that was unreadable at launch is never shortened. */
  async function syncSecureStorage(): Promise<void> {
    const stored = parseEntitlement(await secureStorage.getItem(ENTITLEMENT_KEY));
    const longest = longerLasting(entitlement$.get(), stored);
    if (longest === stored) entitlement$.set(stored);
    else await secureStorage.setItem(ENTITLEMENT_KEY, JSON.stringify(longest));
  }

  /** `deleteAll` and an iOS reinstall clear only prefs, which stay empty until `onboarded`. */
  function restoreSpareEntitlement({ onboarded, spareEntitlement }: Prefs): void {
    const current = entitlement$.get();
    if (onboarded && current && current.transactionId !== spareEntitlement?.transactionId) {
      setPrefs({ spareEntitlement: current });
    }
  }

  entitlement$.onChange((spareEntitlement) => {
    setPrefs({ spareEntitlement, entitlementSavePending: true });
    writer.enqueue(ENTITLEMENT_KEY, syncSecureStorage);
  });
  writer.status$.onChange((status) => {
    if (status === "saved" && prefs$.get().entitlementSavePending) {
      setPrefs({ entitlementSavePending: undefined });
    }
  });
  prefs$.onChange(restoreSpareEntitlement);

  restoreSpareEntitlement(prefs$.get());
  if (needsSync) writer.enqueue(ENTITLEMENT_KEY, syncSecureStorage);
  return entitlement$;
}
