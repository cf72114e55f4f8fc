import { phoneClock } from "@/lib/device/clock";
import { phoneStorage } from "@/lib/device/storage";
import { applyTransaction } from "@/lib/rules/access";
import { MINUTE } from "@/lib/rules/durations";
import { isActive } from "@/lib/rules/labour/session";
import { ENTITLEMENT_KEY } from "@/lib/state/entitlement";
import { openRecord } from "@/lib/state/record";
import type { BillingStub } from "@/test/support/billingStub";
import { whenSaved } from "@/test/support/whenSaved";
import { subMonths } from "date-fns/subMonths";

import { addLargeData } from "../data/large";
import { addSampleData } from "../data/sample";
import { steadySession } from "../data/sessions";

function setAccess(access: string | null, billing: BillingStub, now: number): void {
  const purchasedAt = access === "expired" ? subMonths(now, 13).getTime() : now;
  billing.latest = access === "free" ? null : { transactionId: `seeded-${access}`, purchasedAt };
  if (!billing.latest) return localStorage.removeItem(ENTITLEMENT_KEY);
  localStorage.setItem(
    ENTITLEMENT_KEY,
    JSON.stringify(applyTransaction(undefined, billing.latest, now)),
  );
}

/** Writes through the app's own record, so the data is stored exactly as hers would be. */
export async function applyDataOptions(
  options: URLSearchParams,
  billing: BillingStub,
): Promise<void> {
  const now = phoneClock.now();
  const record = await openRecord(phoneStorage, phoneClock);
  record.setPrefs({ onboarded: true });
  if (options.has("access")) setAccess(options.get("access"), billing, now);
  if (options.has("sample")) addSampleData(record, now);
  if (options.has("large")) addLargeData(record, now);
  if (options.has("surges")) {
    const ended = record.sessions$.get().filter((session) => !isActive(session));
    record.sessions$.set([
      ...ended,
      steadySession(Number(options.get("surges")), now - 3 * MINUTE),
    ]);
  }
  await whenSaved(record);
}
