import type { AppDriver } from "./appDriver";

export const UNREACHABLE_MESSAGE = "Can't reach the store, try again";

/** Adds a transaction to the billing stub's account, as a purchase made outside the app would. */
export async function addStorePurchase(app: AppDriver, purchaseTime: Date): Promise<void> {
  const transaction = { transactionId: "external-purchase", purchasedAt: purchaseTime.getTime() };
  await app.page.evaluate(
    (json) => sessionStorage.setItem("store-account", json),
    JSON.stringify(transaction),
  );
}
