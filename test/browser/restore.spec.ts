import { parseLocalTime } from "./support/appDriver";
import { expect, test } from "./support/fixtures";
import { addStorePurchase, UNREACHABLE_MESSAGE } from "./support/storeAccount";

const PURCHASE_TIME = parseLocalTime("2026-11-20T09:00:00");

test("Restore on the Paywall opens the locked item", async ({ app }) => {
  await app.launch("access=free");
  await app.tapButtons(/^Surge Breathing/);
  // The price shows that the Paywall's own status request has finished without finding a purchase.
  await expect(app.getButton("Purchase · £14.99")).toBeVisible();
  await addStorePurchase(app, PURCHASE_TIME);

  await app.tapButtons("Restore");

  await expect(app.getHeading("Surge Breathing")).toBeVisible();
});

test("Restore in Settings shows the expiry date", async ({ app }) => {
  await app.launch("access=free");
  await addStorePurchase(app, PURCHASE_TIME);

  await app.tapButtons("Settings", "Restore purchase");

  await expect(app.getAlert()).toHaveText("Full access is yours until 20 November 2027.");
  await expect(app.getByText("Until 20 November 2027")).toBeVisible();
});

const FAILED_RESTORES = [
  {
    outcome: "no purchase",
    query: "access=free",
    message: "Nothing to restore on this store account.",
  },
  {
    outcome: "an expired purchase",
    query: "access=expired",
    message: "Your purchase was found, but ended on 5 February 2027.",
  },
  {
    outcome: "an unreachable store",
    query: "access=free&store=unreachable",
    message: UNREACHABLE_MESSAGE,
  },
];

for (const { outcome, query, message } of FAILED_RESTORES) {
  test(`Restore reports ${outcome} on the Paywall and in Settings`, async ({ app }) => {
    await app.launch(query);

    await app.tapButtons("Settings", "Unlock everything", "Restore");
    await expect(app.getAlert()).toHaveText(message);

    await app.tapButtons("Close", "Restore purchase");
    await expect(app.getAlert()).toHaveText(message);
    await expect(app.getByText("Free version")).toBeVisible();
  });
}

test("a Restore timeout leaves current access unchanged", async ({ app }) => {
  await app.launch("access=full&delay=60000");
  await app.tapButtons("Settings", "Restore purchase");
  await expect(app.getByText("Asking the store…")).toBeVisible();

  await app.runClock(20);

  await expect(app.getAlert()).toHaveText(UNREACHABLE_MESSAGE);
  await expect(app.getByText("Until 5 March 2028")).toBeVisible();
});
