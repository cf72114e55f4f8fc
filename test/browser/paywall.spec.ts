import { openMineSegment, saveOwnAffirmation } from "./support/affirmations";
import { parseLocalTime } from "./support/appDriver";
import { expect, test } from "./support/fixtures";
import { addStorePurchase, UNREACHABLE_MESSAGE } from "./support/storeAccount";

const LOCKED_PATTERN = /^4-7-8 Breathing.*, locked$/;
const PATTERN_TITLE = "4-7-8 Breathing";

test("acceptance check 8: access expires after 12 months", async ({ app }) => {
  await app.launch("access=free", parseLocalTime("2024-03-10T12:00:00"));
  await app.tapButtons(LOCKED_PATTERN, /^Purchase/, "Back");
  await openMineSegment(app);
  await saveOwnAffirmation(app, "I am strong");

  await app.relaunchAt(parseLocalTime("2025-03-11T12:00:00"));
  await app.tapButtons(LOCKED_PATTERN);
  await expect(app.getPaywall()).toBeVisible();

  await app.tapButtons("Close");
  await openMineSegment(app);
  await app.tapButtons("I am strong");
  await expect(app.getByTestId("affirmation-text")).toHaveText("I am strong");
});

test("acceptance check 9: the store is unreachable during a purchase", async ({ app }) => {
  await app.launch("access=free");
  await app.tapButtons(LOCKED_PATTERN);
  // A phone bundles the Paywall's image; a browser must fetch it before going offline.
  await app.page.evaluate(() => Promise.all([...document.images].map((image) => image.decode())));
  await app.page.context().setOffline(true);

  await app.tapButtons(/^Purchase/);

  await expect(app.getAlert()).toHaveText(UNREACHABLE_MESSAGE);
  await app.tapButtons("Close");
  await expect(app.getButton(LOCKED_PATTERN)).toBeVisible();
});

test("the Paywall shows the term and the store's price", async ({ app }) => {
  await app.launch("access=free");

  await app.tapButtons(LOCKED_PATTERN);

  await expect(app.getByText("One payment. It does not renew.")).toBeVisible();
  await expect(app.getButton("Purchase · £14.99")).toBeVisible();
});

const LOCKED_ITEMS = [
  { tab: "Breathe", title: PATTERN_TITLE },
  { tab: "Foundation", title: "The Elevator" },
  { tab: "Foundation", title: "What hypnobirthing is and is not" },
];

for (const { tab, title } of LOCKED_ITEMS) {
  test(`a purchase from the lock on "${title}" opens it`, async ({ app }) => {
    await app.launch("access=free");
    await app.selectTab(tab);

    await app.tapButtons(new RegExp(`^${title}.*, locked$`), /^Purchase/);
    await expect(app.getHeading(title)).toBeVisible();

    await app.tapButtons("Back");
    await expect(app.getHeading(tab)).toBeVisible();
    await expect(app.getButton(/, locked$/)).toHaveCount(0);
  });
}

test("a cancelled purchase changes nothing", async ({ app }) => {
  await app.launch("access=free&store=cancelled");

  await app.tapButtons(LOCKED_PATTERN, /^Purchase/);

  await expect(app.getButton(/^Purchase/)).toBeEnabled();
  await expect(app.getAlert()).toHaveCount(0);
  await app.tapButtons("Close");
  await expect(app.getButton(LOCKED_PATTERN)).toBeVisible();
});

test.describe("a purchase that takes 25 seconds", () => {
  test.beforeEach(async ({ app }) => {
    await app.launch("access=free&delay=25000");
    await app.tapButtons(LOCKED_PATTERN, "Purchase");
  });

  test("is busy until the 20-second timeout", async ({ app }) => {
    const purchaseButton = app.getButton("Purchase");
    await app.runClock(19);
    await expect(purchaseButton).toHaveAttribute("aria-busy", "true");
    await expect(purchaseButton).toBeDisabled();

    await app.runClock(1);

    await expect(app.getAlert()).toHaveText(UNREACHABLE_MESSAGE);
    await expect(purchaseButton).toBeEnabled();
  });

  test("is still granted after the timeout", async ({ app }) => {
    await app.runClock(25);

    await expect(app.getHeading(PATTERN_TITLE)).toBeVisible();
  });

  test("is granted without navigating once the Paywall is closed", async ({ app }) => {
    await app.tapButtons("Close");

    await app.runClock(25);

    await expect(app.getButton(LOCKED_PATTERN)).toBeHidden();
    await expect(app.getHeading("Breathe")).toBeVisible();
  });
});

test.describe("a pending purchase", () => {
  test.beforeEach(async ({ app }) => {
    await app.launch("access=free&store=pending");
    await app.tapButtons(LOCKED_PATTERN, /^Purchase/);
    await expect(app.getAlert()).toHaveText("Waiting for approval");
  });

  test("is still waiting after a relaunch", async ({ app }) => {
    await app.relaunch();
    await expect(app.getButton(LOCKED_PATTERN)).toBeVisible();

    await app.tapButtons("Settings");

    await expect(app.getByText("Waiting for approval")).toBeVisible();
  });

  test("is granted on returning to the foreground once approved", async ({ app }) => {
    await app.setVisibility("hidden");
    await addStorePurchase(app, parseLocalTime("2027-03-05T02:44:00"));

    await app.setVisibility("visible");

    await expect(app.getHeading(PATTERN_TITLE)).toBeVisible();
  });
});
