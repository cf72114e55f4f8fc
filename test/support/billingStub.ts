import type { Billing, PurchaseResult, Transaction } from "@/lib/rules/billing";

export type StubResult = PurchaseResult["kind"];

export type BillingStub = Billing & {
  /** What `purchase` gives. While "unreachable", `restore` and `status` fail too. */
  next: StubResult;
  delayMs: number;
  now(): number;
  /** The latest transaction on the store account. */
  latest: Transaction | null;
  /** Completes a purchase, as the store does when a pending one is approved. */
  approve(): Transaction;
};

export const STUB_PRICE = "£14.99";

export function createBillingStub(): BillingStub {
  const answer = async <Answer>(give: () => Answer): Promise<Answer> => {
    if (stub.delayMs > 0) await new Promise((resolve) => setTimeout(resolve, stub.delayMs));
    return give();
  };
  const stub: BillingStub = {
    next: "purchased",
    delayMs: 0,
    now: () => Date.now(),
    latest: null,
    approve() {
      const purchasedAt = stub.now();
      const transaction = { transactionId: `stub-${purchasedAt}`, purchasedAt };
      stub.latest = transaction;
      return transaction;
    },
    purchase: () =>
      answer(() =>
        stub.next === "purchased" ? { kind: "purchased", ...stub.approve() } : { kind: stub.next },
      ),
    restore: () =>
      answer(() => {
        if (stub.next === "unreachable") throw new Error("The stub store is unreachable.");
        return stub.latest;
      }),
    status: () =>
      answer(() =>
        stub.next === "unreachable"
          ? { kind: "unreachable" }
          : { kind: "ready", price: STUB_PRICE, latest: stub.latest },
      ),
  };
  return stub;
}
