import { expect, test } from "./support/fixtures";
import { expectAverages, expectNewestSurges } from "./support/tracker";

test.describe("on the free tier", () => {
  test.beforeEach(async ({ app }) => {
    await app.launch("access=free&surges=2");
  });

  test("acceptance check 4: the free tier shows a lock on sensation", async ({ app }) => {
    await app.recordSurge(45);
    await expect(app.getByTestId("sensation")).toHaveAccessibleName("Sensation, locked");

    await app.getByTestId("sensation").click();

    await expect(app.getPaywall()).toBeVisible();
  });

  test("a purchase from a surge's note returns to Surge Detail, unlocked", async ({ app }) => {
    await app.recordSurge(45);

    await app.tapButtons("Add a note, locked", /^Purchase/);

    await expect(app.getTextbox("Note")).toBeEditable();
    await expect(app.getByTestId("sensation")).toHaveRole("slider");
  });

  test("a purchase from the averages reveals them", async ({ app }) => {
    await expectAverages(app, { duration: "–:––", gap: "–:––" });

    await app.tapButtons("Averages, locked", /^Purchase/);

    await expectAverages(app, { duration: "1:00", gap: "4:00" });
  });

  test("a purchase from Add Note opens Add Note", async ({ app }) => {
    await app.selectMenuItem("Add Note, locked");

    await app.tapButtons(/^Purchase/);

    await expect(app.getDialog("Add Note")).toBeVisible();
  });

  test("closing the Paywall from Add Note leaves no sheet pending", async ({ app }) => {
    await app.selectMenuItem("Add Note, locked");
    await app.tapButtons("Close");

    await app.tapButtons("Averages, locked", /^Purchase/);

    await expectAverages(app, { duration: "1:00", gap: "4:00" });
    await expect(app.getPaywall()).toBeHidden();
    await expect(app.getDialog()).toHaveCount(0);
  });
});

test.describe("when access expires mid-session", () => {
  test.beforeEach(async ({ app }) => {
    await app.launchMinuteBeforeExpiry("surges=1");
  });

  test("the locks return without a Paywall and the open surge is timed", async ({ app }) => {
    await app.tapButtons("Surge Starts");
    await expect(app.getByTestId("surge-affirmation")).toBeVisible();

    await app.fastForwardClock(70);
    await expect(app.getByTestId("surge-affirmation")).toBeHidden();
    await app.tapButtons("Surge Ends", "Close");

    await expect(app.getButton("Averages, locked")).toBeVisible();
    await expectNewestSurges(app, ["2 | 2:44 am | 1:10 | 3:00"]);
  });

  test("a note being typed is kept", async ({ app }) => {
    await app.selectMenuItem("Add Note");
    await app.getTextbox("Note").fill("Feeling calm");

    await app.fastForwardClock(60);
    await app.relaunch();

    await expect(app.getButton("Note at 2:44 am: Feeling calm, locked")).toBeVisible();
  });
});

test("a note sheet that an expiry closed does not reopen after a purchase", async ({
  app,
  page,
}) => {
  await app.launchMinuteBeforeExpiry("surges=2");
  await app.selectMenuItem("Add Note");
  await app.runClock(61);

  await app.tapButtons("Averages, locked", /^Purchase/);

  await expect(app.getButton("Labour menu")).toBeVisible();
  await expect(page.getByRole("dialog")).toHaveCount(0);
});
