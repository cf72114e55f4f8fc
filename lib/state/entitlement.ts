import * as v from "valibot";

import type { SecureStorage } from "@/lib/device/secureStorage";
import { type Entitlement, longerLasting } from "@/lib/rules/access";

import type { HerRecord } from "./record";
import { entitlementSchema } from "./storage/format";
import { createWriter } from "./storage/writer";
import { createValue, type Value } from "./value";

export const ENTITLEMENT_KEY = "cradletide.entitlement";

const storedSchema = v.pipe(v.string(), v.parseJson(), entitlementSchema);

/** The Entitlement, kept in secure storage. A failed read or write is tried until it succeeds. */
export async function openEntitlement(
  secureStorage: SecureStorage,
  { prefs$, setPrefs }: HerRecord,
): Promise<Value<Entitlement | undefined>> {
  const entitlement$ = createValue<Entitlement | undefined>(undefined);
  // Its own writer, so that a stalled keychain never holds up a surge.
  const writer = createWriter();

  async function read(): Promise<Entitlement | undefined> {
    const stored = v.safeParse(storedSchema, await secureStorage.getItem(ENTITLEMENT_KEY));
    return stored.success ? stored.output : undefined;
  }

  /** Reads before writing, so that a term which could not be read earlier is never shortened. */
  function reconcile(): void {
    writer.enqueue(ENTITLEMENT_KEY, async () => {
      const stored = await read();
      const best = longerLasting(entitlement$.get(), stored);
      if (best === stored) entitlement$.set(stored);
      else await secureStorage.setItem(ENTITLEMENT_KEY, JSON.stringify(best));
    });
  }

  try {
    entitlement$.set(await read());
  } catch {
    entitlement$.set(prefs$.get().spareEntitlement);
    reconcile();
  }
  entitlement$.onChange((spareEntitlement) => {
    setPrefs({ spareEntitlement });
    reconcile();
  });
  return entitlement$;
}
