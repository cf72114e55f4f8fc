export const PRODUCT_ID = "cradletide_full_access_12_months";

export type Transaction = {
  transactionId: string;
  /** Epoch milliseconds. */
  purchasedAt: number;
};

export type PurchaseResult =
  | ({ kind: "purchased" } & Transaction)
  | { kind: "pending" }
  | { kind: "cancelled" }
  | { kind: "unreachable" };

export type StoreStatus =
  { kind: "ready"; price: string; latest: Transaction | null } | { kind: "unreachable" };

/** The app stores' billing, as a publisher's adapter provides it. See docs/billing.md. */
export interface Billing {
  purchase(productId: string): Promise<PurchaseResult>;
  /** The latest transaction for the product, or null. Rejects when the store is out of reach. */
  restore(): Promise<Transaction | null>;
  status(): Promise<StoreStatus>;
}
