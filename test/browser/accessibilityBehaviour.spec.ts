import type { Locator } from "@playwright/test";

import { SMALL_VIEWPORT } from "./support/appDriver";
import { expect, test } from "./support/fixtures";
import { enlargeText } from "./support/largeText";

function getKeyframes(locator: Locator): Promise<ComputedKeyframe[]> {
  return locator.evaluate((element) =>
    element.getAnimations().flatMap(({ effect }) => (effect as KeyframeEffect).getKeyframes()),
  );
}

test.describe("keyboard focus", () => {
  test.beforeEach(({ app }) => app.launch("access=full&surges=3"));

  test("Tab reaches only an open sheet and the surge button", async ({ app, page }) => {
    await app.selectMenuItem("End Session");

    const focusedNames = new Set<string | null>();
    for (let pressCount = 0; pressCount < 12; pressCount++) {
      await page.keyboard.press("Tab");
      focusedNames.add(await page.evaluate(() => document.activeElement?.ariaLabel ?? null));
    }

    // `null` is the document itself, which Tab passes through on wrapping around.
    focusedNames.delete(null);
    expect([...focusedNames]).toEqual([
      "Close",
      "Baby is here",
      "Stopped",
      "Not yet",
      "Surge Starts",
    ]);
  });

  test("Escape closes a sheet and returns focus to its opener", async ({ app, page }) => {
    await app.tapButtons("For the call");

    await page.keyboard.press("Escape");

    await expect(page.getByRole("dialog")).toHaveCount(0);
    await expect(app.getButton("For the call")).toBeFocused();
  });

  test("Escape cancels a confirmation and returns focus to its opener", async ({ app, page }) => {
    await app.tapButtons("Settings", "Delete all my data");

    await page.keyboard.press("Escape");

    await expect(page.getByRole("alertdialog")).toHaveCount(0);
    await expect(app.getButton("Delete all my data")).toBeFocused();
  });

  test("Escape lowers the overlay without ending the surge", async ({ app, page }) => {
    await app.tapButtons("Surge Starts");

    await page.keyboard.press("Escape");

    await expect(app.getByTestId("phase-label")).toHaveCount(0);
    await expect(app.getButton("Surge Ends")).toBeFocused();
  });

  test("focus stays on the surge button from one surge to the next", async ({ app, page }) => {
    await app.getButton("Surge Starts").press("Enter");
    await app.fastForwardClock(50);

    await page.keyboard.press("Enter");

    await expect(app.getByText("That one lasted 0:50")).toBeVisible();
    await expect(app.getButton("Surge Starts")).toBeFocused();
  });

  test("arrow keys set the sensation", async ({ app }) => {
    await app.recordSurge(50);
    const slider = app.getByTestId("sensation");

    for (const key of ["ArrowRight", "ArrowRight", "ArrowUp", "ArrowLeft"]) await slider.press(key);

    await expect(slider).toHaveAttribute("aria-valuetext", "2 of 10");
  });
});

test.describe("Reduce Motion", () => {
  test.beforeEach(async ({ app, page }) => {
    await page.emulateMedia({ reducedMotion: "reduce" });
    await app.launch("access=full&surges=1");
    await app.tapButtons("Surge Starts");
  });

  test("the circle animates its opacity at a constant size", async ({ app }) => {
    expect(await getKeyframes(app.getByTestId("circle-core"))).toMatchObject([
      { opacity: "0.3", transform: "scale(0.74)" },
      { opacity: "1", transform: "scale(0.74)" },
    ]);
  });

  test("the affirmation still fades in fully", async ({ app }) => {
    await expect(app.getByTestId("surge-affirmation").locator("..")).toHaveCSS("opacity", "1");
  });
});

test("200% text and a 200-character affirmation leave the surge button in position", async ({
  app,
  page,
}) => {
  const longAffirmation = "Slow breath in. Long breath out. ".repeat(7).slice(0, 200);
  await page.setViewportSize(SMALL_VIEWPORT);
  await app.launch("access=full&surges=1");
  const expectedBounds = await app.getByTestId("surge-start").boundingBox();
  await app.selectTab("Affirmations");
  await app.selectTab("Mine");
  await app.tapButtons("Write your own");
  await app.getTextbox("Affirmation").fill(longAffirmation);
  await app.tapButtons("Save", "Surge Starts");

  await enlargeText(page);
  await app.relaunch();
  await expect(async () => {
    await app.runClock(8);
    expect(await app.getByTestId("surge-affirmation").textContent()).toBe(longAffirmation);
  }).toPass({ intervals: [0] });

  expect(await app.getByTestId("surge-end").boundingBox()).toEqual(expectedBounds);
  const labelBounds = await app.getByText("Surge Ends").boundingBox();
  expect(labelBounds?.height).toBeLessThan(96);
  await app.getByTestId("surge-end").click({ trial: true });
});
