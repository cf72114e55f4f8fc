import { expect, test } from "./support/fixtures";

test("a list keeps its layout and scroll offset while another screen covers it", async ({
  app,
}) => {
  await app.launch("access=full");
  await app.selectTab("Foundation");
  const articleCard = app.getButton(/^When to call/);
  await articleCard.scrollIntoViewIfNeeded();
  const boundsBefore = await articleCard.boundingBox();

  await app.tapButtons(/^When to call/, "Back");

  expect(await articleCard.boundingBox()).toEqual(boundsBefore);
});

test("a log of 3,000 surges mounts only the rows near the viewport", async ({ app }) => {
  // The real clock, because seeding a session of this size waits for a timer.
  await app.relaunch("access=full&surges=3000");

  await app.tapButtons("Settings", "Back");

  await expect(app.getByTestId("surge-row").first()).toBeVisible();
  expect(await app.getByTestId("surge-row").count()).toBeLessThan(30);
});

test("a new surge scrolls the log back to the top", async ({ app, page }) => {
  await app.launch("access=full&surges=40");
  await app.getByTestId("surge-averages").hover();
  await page.mouse.wheel(0, 800);
  await expect(app.getByTestId("surge-averages")).not.toBeInViewport();

  await app.recordSurge(50);
  await app.tapButtons("Close");

  await expect(app.getByTestId("surge-averages")).toBeInViewport();
});
