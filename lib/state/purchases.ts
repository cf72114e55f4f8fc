import type { Clock } from "@/lib/device/clock";
import {
  applyTransaction,
  awaitsApproval,
  type Entitlement,
  hasAccess,
  isNewTransaction,
} from "@/lib/rules/access";
import { type Billing, PRODUCT_ID, type Transaction } from "@/lib/rules/billing";
import { SECOND } from "@/lib/rules/durations";

import type { HerRecord } from "./record";
import { awaitWithTimeout } from "./storage/timeout";
import type { Value } from "./value";

export type StoreOutcome =
  | { kind: "granted" | "ended"; expiresAt: number }
  | { kind: "pending" | "cancelled" | "unreachable" | "nothingToRestore" };

export type Purchases = {
  purchase(): Promise<StoreOutcome>;
  restore(): Promise<StoreOutcome>;
  /** Gives the store's price, and takes up any purchase that the store has and she does not. */
  consultStore(): Promise<string | undefined>;
  /** Touches the network only while a purchase awaits approval. */
  checkApproval(): void;
};

type Needs = Pick<HerRecord, "prefs$" | "setPrefs"> & {
  billing?: Billing;
  clock: Clock;
  entitlement$: Value<Entitlement | undefined>;
};

const STORE_TIMEOUT = 20 * SECOND;
const UNREACHABLE: StoreOutcome = { kind: "unreachable" };

export function createPurchases(needs: Needs): Purchases {
  const { billing, clock, entitlement$, prefs$, setPrefs } = needs;

  function takeUp(transaction: Transaction): StoreOutcome {
    const now = clock.now();
    const held = entitlement$.get();
    const entitlement = applyTransaction(held, transaction, now);
    entitlement$.set(entitlement);
    const granted = hasAccess(entitlement, now);
    if (granted && isNewTransaction(held, transaction)) setPrefs({ approvalAskedAt: undefined });
    return { kind: granted ? "granted" : "ended", expiresAt: entitlement.expiresAt };
  }

  /** Returns `fallback` on an error or timeout. `request` keeps running, so a late success counts. */
  async function sendStoreRequest<Result>(
    request: (store: Billing) => Promise<Result>,
    fallback: Result,
  ): Promise<Result> {
    if (!billing) return fallback;
    return awaitWithTimeout(request(billing), STORE_TIMEOUT).catch(() => fallback);
  }

  const consultStore: Purchases["consultStore"] = () =>
    sendStoreRequest(async (store) => {
      const status = await store.status();
      if (status.kind === "unreachable") return undefined;
      if (status.latest) takeUp(status.latest);
      return status.price;
    }, undefined);

  let purchaseInFlight: Promise<StoreOutcome> | undefined;

  /** Concurrent calls, as from a reopened Paywall, share one store request. */
  function requestPurchase(): Promise<StoreOutcome> {
    purchaseInFlight ??= sendStoreRequest(async (store) => {
      const result = await store.purchase(PRODUCT_ID);
      if (result.kind === "pending") setPrefs({ approvalAskedAt: clock.now() });
      return result.kind === "purchased" ? takeUp(result) : result;
    }, UNREACHABLE).finally(() => {
      purchaseInFlight = undefined;
    });
    return purchaseInFlight;
  }

  return {
    purchase: requestPurchase,
    restore: () =>
      sendStoreRequest(async (store) => {
        const latest = await store.restore();
        return latest ? takeUp(latest) : { kind: "nothingToRestore" };
      }, UNREACHABLE),
    consultStore,
    checkApproval() {
      if (awaitsApproval(prefs$.get().approvalAskedAt, clock.now())) void consultStore();
    },
  };
}
