import { quietly } from "@/lib/device/quietly";
import { phoneStorage } from "@/lib/device/storage";
import type { Entitlement } from "@/lib/rules/access";

import { createCues, type Cues } from "./cues";
import { createEditing, type Editing } from "./editing";
import { openEntitlement } from "./entitlement";
import { createPurchases, type Purchases } from "./purchases";
import { type HerRecord, openRecord } from "./record";
import type { Services } from "./services";
import { createTiming, type Timing } from "./timing";
import { createValue, type Value } from "./value";

export type Store = HerRecord &
  Pick<Services, "clock" | "DatePicker"> & {
    entitlement$: Value<Entitlement | undefined>;
    uses24Hours$: Value<boolean>;
    timing: Timing;
    editing: Editing;
    purchases: Purchases;
    cues: Cues;
    /** Text that she typed and that cannot be saved as it stands, by the field that holds it. */
    drafts: Map<string, string>;
    share(text: string): void;
    /** Catches up with what may have changed while the app was away. */
    wake(): void;
  };

/** Never rejects: whatever cannot be read is left alone and listed in `unreadable$`. */
export async function openStore(services: Services): Promise<Store> {
  const { billing, clock, secureStorage, share, DatePicker } = services;
  const record = await openRecord(phoneStorage, clock);
  const entitlement$ = await openEntitlement(secureStorage, record);
  const purchases = createPurchases({ ...record, billing, clock, entitlement$ });
  const editing = createEditing(record.sessions$, clock);
  const uses24Hours$ = createValue(clock.uses24Hours());
  const drafts = new Map<string, string>();
  return {
    ...record,
    clock,
    DatePicker,
    entitlement$,
    uses24Hours$,
    timing: createTiming(record.sessions$, clock),
    editing,
    purchases,
    cues: createCues(record.prefs$, clock),
    drafts,
    share: (text) => void quietly(() => share(text)),
    wake() {
      uses24Hours$.set(clock.uses24Hours());
      purchases.checkApproval();
    },
    deleteAll() {
      drafts.clear();
      editing.deletion$.set(undefined);
      record.deleteAll();
    },
  };
}
