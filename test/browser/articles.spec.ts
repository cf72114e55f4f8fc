import { expect, test } from "./support/fixtures";
import { readRowTexts, TALL_VIEWPORT } from "./support/lists";

const UNLOCKED_ARTICLE = /min read$/;

test.use({ viewport: TALL_VIEWPORT });

test("exactly 2 of the 12 articles are free", async ({ app }) => {
  await app.launch("access=free");
  await app.selectTab("Foundation");

  await expect(app.getButton(/min read, locked$/)).toHaveCount(10);
  await expect(app.getButton(UNLOCKED_ARTICLE)).toHaveText([
    /^Why the breath matters/,
    /^When to call your care team/,
  ]);
});

test("every article opens with its own image while offline", async ({ app, context }) => {
  await app.launch("access=full");
  await app.page.waitForLoadState("networkidle");
  await context.setOffline(true);
  await app.selectTab("Foundation");
  await expect(app.getButton(UNLOCKED_ARTICLE)).toHaveCount(12);
  const cardTexts = await readRowTexts(app.getButton(UNLOCKED_ARTICLE));
  const titleImage = app.page.locator("img").filter({ visible: true });
  const imageUrls = new Set<string | null>();

  for (const title of cardTexts.map((text) => text.split(" | ")[0]!)) {
    await test.step(title, async () => {
      await app.tapButtons(new RegExp(`^${title}`));
      await expect(app.getHeading(title).first()).toBeVisible();
      await expect(app.getByText("Draws on")).toBeVisible();
      await expect(titleImage).toHaveJSProperty("complete", true);
      await expect(titleImage).not.toHaveJSProperty("naturalWidth", 0);
      imageUrls.add(await titleImage.getAttribute("src"));
      await app.tapButtons("Back");
    });
  }

  expect(imageUrls.size).toBe(12);
});
