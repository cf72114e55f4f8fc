import { expect, test } from "./support/fixtures";
import { expectAverages, expectNewestSurges } from "./support/tracker";

test.describe("a surge under 5 seconds", () => {
  const KEPT_ROW = "1 | 2:44 am | 0:04 | –";

  test.beforeEach(async ({ app }) => {
    await app.launch("access=free&surges=0");
    await app.recordSurge(4);
    await expect(app.getDialog("Keep this surge?")).toBeVisible();
  });

  test("is kept by Keep", async ({ app }) => {
    await app.tapButtons("Keep", "Close");

    await expectNewestSurges(app, [KEPT_ROW]);
  });

  test("is removed by Discard", async ({ app }) => {
    await app.tapButtons("Discard");

    await expect(app.getAlert()).toHaveText("Surge deleted");
    await expect(app.getByTestId("surge-row")).toHaveCount(0);
  });

  test("is kept when the question is dismissed", async ({ app }) => {
    await app.tapButtons("Close");

    await expectNewestSurges(app, [KEPT_ROW]);
  });

  test("is kept after a relaunch", async ({ app }) => {
    await app.relaunch();

    await expectNewestSurges(app, [KEPT_ROW]);
  });

  test("is kept when the next surge starts", async ({ app }) => {
    await app.fastForwardClock(56);
    await app.recordSurge(5);
    await expect(app.getDialog("That one lasted 0:05")).toBeVisible();
    await app.tapButtons("Close");

    await expectNewestSurges(app, ["2 | 2:45 am | 0:05 | 1:00", KEPT_ROW]);
  });
});

test.describe("a surge open for 5 minutes", () => {
  const QUESTION = "Still in this surge?";

  test.beforeEach(async ({ app }) => {
    await app.launch("access=full&surges=1");
    await app.tapButtons("Surge Starts");
    await app.fastForwardClock(299);
    await expect(app.page.getByRole("timer")).toHaveText("4:59");
    await expect(app.getDialog(QUESTION)).toBeHidden();
    await app.runClock(1);
    await expect(app.getDialog(QUESTION)).toBeVisible();
  });

  for (const buttonName of ["Yes", "Close"]) {
    test(`prompts again 5 minutes after ${buttonName}`, async ({ app }) => {
      await app.tapButtons(buttonName);
      await app.fastForwardClock(299);
      await expect(app.page.getByRole("timer")).toHaveText("9:59");
      await expect(app.getDialog(QUESTION)).toBeHidden();

      await app.runClock(1);

      await expect(app.getDialog(QUESTION)).toBeVisible();
    });
  }

  test("ends at the time of the tap on No", async ({ app }) => {
    await app.fastForwardClock(20);

    await app.tapButtons("No", "Close");

    await expectNewestSurges(app, ["2 | 2:44 am | 5:20 | 3:00"]);
  });

  test("has an unknown duration after I forgot to stop it", async ({ app }) => {
    await app.tapButtons("I forgot to stop it", "Close");

    await expectNewestSurges(app, ["2 | 2:44 am | – | 3:00"]);
    await expectAverages(app, { duration: "1:00", gap: "3:00" });
  });

  test("has an unknown duration after Surge Ends, until Count it", async ({ app }) => {
    await app.tapButtons("Surge Ends");
    await expect(app.getDialog("Surge 2, length not known")).toContainText("ran for 5:00");

    await app.tapButtons("Count it", "Close");

    await expectNewestSurges(app, ["2 | 2:44 am | 5:00 | 3:00"]);
  });

  test("is still open, and prompts, after a relaunch 3 hours later", async ({ app }) => {
    await app.fastForwardClock(3 * 3600);

    await app.relaunch();

    await expect(app.getDialog(QUESTION)).toContainText("running since 2:44 am");
    await expect(app.getButton("Surge Ends")).toBeVisible();
  });
});
