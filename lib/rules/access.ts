import { addMonths } from "date-fns/addMonths";

import { PRODUCT_ID, type Transaction } from "./billing";
import { DAY } from "./durations";

export type Entitlement = Transaction & {
  productId: string;
  expiresAt: number;
  lastVerifiedAt: number;
};

export const TERM_MONTHS = 12;

// A store never reports a declined approval, so the wait has to lapse by itself.
const APPROVAL_WAIT = 7 * DAY;

export function hasAccess(entitlement: Entitlement | undefined, now: number): boolean {
  return entitlement !== undefined && now < entitlement.expiresAt;
}

export function awaitsApproval(askedAt: number | undefined, now: number): boolean {
  return askedAt !== undefined && now - askedAt < APPROVAL_WAIT;
}

/** A store can reissue a restored purchase under a new `transactionId`, so the time must be later. */
export function isNewTransaction(
  entitlement: Entitlement | undefined,
  { transactionId, purchasedAt }: Transaction,
): boolean {
  if (!entitlement) return true;
  return transactionId !== entitlement.transactionId && purchasedAt > entitlement.purchasedAt;
}

/** Only a new transaction adds a term, so restoring twice adds nothing. */
export function applyTransaction(
  held: Entitlement | undefined,
  found: Transaction,
  now: number,
): Entitlement {
  if (held && !isNewTransaction(held, found)) return { ...held, lastVerifiedAt: now };
  const termStart = Math.max(found.purchasedAt, held?.expiresAt ?? 0);
  return {
    productId: PRODUCT_ID,
    transactionId: found.transactionId,
    purchasedAt: found.purchasedAt,
    expiresAt: addMonths(termStart, TERM_MONTHS).getTime(),
    lastVerifiedAt: now,
  };
}

export function longerLasting(
  first: Entitlement | undefined,
  second: Entitlement | undefined,
): Entitlement | undefined {
  return (second?.expiresAt ?? 0) > (first?.expiresAt ?? 0) ? second : first;
}
