import { awaitsApproval, hasAccess } from "@/lib/rules/access";
import { MINUTE } from "@/lib/rules/durations";

import { useClock } from "./useClock";
import { usePref, useStore, useValue } from "./useStore";

/** Turns false at the very moment of expiry. */
export function useFullAccess(): boolean {
  const entitlement = useValue(useStore().entitlement$);
  const ticks = { every: MINUTE, from: entitlement?.expiresAt, running: entitlement !== undefined };
  return useClock((now) => hasAccess(entitlement, now), ticks);
}

export function useAwaitingApproval(): boolean {
  const askedAt = usePref("approvalAskedAt");
  return useClock((now) => awaitsApproval(askedAt, now), { every: MINUTE });
}
