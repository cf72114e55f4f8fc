import { type BillingStub, createBillingStub, type StubResult } from "@/test/support/billingStub";

const RESULTS: readonly StubResult[] = ["purchased", "pending", "cancelled", "unreachable"];
const ACCOUNT_KEY = "store-account";

/** The stub, set by `store` and `delay`, with a store account that outlives a reload. */
export function createBrowserBilling(options: URLSearchParams): BillingStub {
  const chosen = RESULTS.find((result) => result === options.get("store"));
  return Object.defineProperties(createBillingStub(), {
    delayMs: { value: Number(options.get("delay")) },
    next: { get: () => chosen ?? (navigator.onLine ? "purchased" : "unreachable") },
    latest: {
      get: () => JSON.parse(sessionStorage.getItem(ACCOUNT_KEY) ?? "null"),
      set: (latest) => sessionStorage.setItem(ACCOUNT_KEY, JSON.stringify(latest)),
    },
  });
}
