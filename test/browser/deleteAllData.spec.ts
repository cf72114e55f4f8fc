import { openMineSegment } from "./support/affirmations";
import { expect, test } from "./support/fixtures";

const ONBOARDING_TITLE = "Meet your birth one breath at a time";

test.beforeEach(async ({ app }) => {
  await app.launch("access=full&sample");
  await app.tapButtons("Settings", "Delete all my data");
});

test("acceptance check 11: Delete all my data", async ({ app }) => {
  await app.getByTestId("confirm").click();
  await expect(app.getHeading(ONBOARDING_TITLE)).toBeVisible();

  await app.relaunch();

  await expect(app.getHeading(ONBOARDING_TITLE)).toBeVisible();
  await app.completeOnboarding();
  await openMineSegment(app);
  await expect(app.getByText("In your own words")).toBeVisible();
  await app.selectTab("Labour");
  await expect(app.getByText("No labour session yet")).toBeVisible();
  await app.selectMenuItem("Past Sessions");
  await expect(app.getByText("No past sessions")).toBeVisible();
});

test("only the Entitlement remains in storage, also after a relaunch", async ({ app }) => {
  const readStorageKeys = () => app.page.evaluate(() => Object.keys(localStorage));

  await app.getByTestId("confirm").click();
  await expect.poll(readStorageKeys).toEqual(["cradletide.entitlement"]);

  await app.relaunch();
  await app.runClock(5);
  expect(await readStorageKeys()).toEqual(["cradletide.entitlement"]);
});

test("full access continues without a Restore", async ({ app }) => {
  await app.getByTestId("confirm").click();

  await app.completeOnboarding();
  await app.tapButtons("Settings");

  await expect(app.getByText("Until 5 March 2028")).toBeVisible();
});

test("the confirmation mentions the active session and the purchase", async ({ app }) => {
  await expect(app.getConfirmation()).toContainText("the labour session that is active now");
  await expect(app.getConfirmation()).toContainText("Any purchase stays.");
});

test("Cancel deletes nothing", async ({ app }) => {
  await app.tapButtons("Cancel");

  await expect(app.getButton("First name, Amara")).toBeVisible();
  expect(await app.readDocuments("session")).toHaveLength(2);
});
