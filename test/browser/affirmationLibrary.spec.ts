import type { Locator } from "@playwright/test";

import type { AppDriver } from "./support/appDriver";
import { expect, test } from "./support/fixtures";
import { readRowTexts, TALL_VIEWPORT } from "./support/lists";

function getCards(app: AppDriver): Locator {
  return app.getByTestId("affirmation-card");
}

/** Returns the text of the card at `index`, counted from the top. */
async function readCardText(app: AppDriver, index: number): Promise<string> {
  await expect(getCards(app).nth(index)).toBeVisible();
  return (await readRowTexts(getCards(app)))[index]!;
}

test.describe("on the free tier", () => {
  test.use({ viewport: TALL_VIEWPORT });

  test.beforeEach(async ({ app }) => {
    await app.launch("access=free");
    await app.selectTab("Affirmations");
  });

  test("the library has 10 affirmations and one lock row per theme", async ({ app }) => {
    await expect(getCards(app)).toHaveCount(10);
    await expect(app.getButton(/more in .*, locked$/)).toHaveCount(7);
  });

  test("a lock row opens the Paywall", async ({ app }) => {
    await app.tapButtons(/more in Calm, locked$/);

    await expect(app.getPaywall()).toBeVisible();
  });

  test("Previous wraps around to the last free affirmation", async ({ app }) => {
    const lastFreeText = await readCardText(app, 9);

    await app.tapButtons(await readCardText(app, 0), "Previous");

    await expect(app.getByTestId("affirmation-text")).toHaveText(lastFreeText);
  });
});

test.describe("with full access", () => {
  test.beforeEach(async ({ app }) => {
    await app.launch("access=full&surges=0");
    await app.selectTab("Affirmations");
  });

  test("Next and Previous follow the list order", async ({ app }) => {
    const firstText = await readCardText(app, 0);
    const secondText = await readCardText(app, 1);

    await app.tapButtons(firstText, "Next");
    await expect(app.getByTestId("affirmation-text")).toHaveText(secondText);

    await app.tapButtons("Previous");
    await expect(app.getByTestId("affirmation-text")).toHaveText(firstText);
  });

  test("a favourite survives a relaunch and is alone under the filter", async ({ app }) => {
    const text = await readCardText(app, 2);
    await getCards(app).filter({ hasText: text }).getByRole("switch").click();

    await app.relaunch();
    await app.selectTab("Affirmations");
    await app.toggleSwitch("Favourites only");

    await expect.poll(() => readRowTexts(getCards(app))).toEqual([text]);
  });

  test("removing the last favourite shows the empty state", async ({ app }) => {
    await getCards(app).first().getByRole("switch").click();
    await app.toggleSwitch("Favourites only");

    await app.toggleSwitch("Favourite");

    await expect(app.getByText("No favourites here yet")).toBeVisible();
  });

  test("a favourite marked full-screen opens the next surge", async ({ app }) => {
    const text = await readCardText(app, 2);
    await app.tapButtons(text);
    await app.toggleSwitch("Favourite");

    await app.tapButtons("Surge Starts");

    await expect(app.getByTestId("surge-affirmation")).toHaveText(text);
  });

  test("the favourites hint stays dismissed after a relaunch", async ({ app }) => {
    await expect(app.getAlert()).toContainText("come first during a surge");
    await app.tapButtons("Got it");

    await app.relaunch();
    await app.selectTab("Affirmations");

    await expect(getCards(app).first()).toBeVisible();
    await expect(app.getAlert()).toHaveCount(0);
  });
});
