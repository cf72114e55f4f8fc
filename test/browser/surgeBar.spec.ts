import { expect, test } from "./support/fixtures";

for (const tab of ["Breathe", "Affirmations", "Foundation"]) {
  test(`the surge bar starts a surge from the ${tab} tab`, async ({ app }) => {
    await app.launch("access=free&surges=1");
    await app.selectTab(tab);
    await expect(app.getByTestId("surge-bar")).toContainText("Last began 3:00 ago");

    await app.getByTestId("surge-bar").click();

    await expect(app.getButton("Lower the breathing guide")).toBeVisible();
    await expect(app.getButton("Surge Ends")).toBeVisible();
  });
}

test("the surge bar starts a surge from the Paywall", async ({ app }) => {
  await app.launch("access=free&surges=1");
  await app.tapButtons("Averages, locked");
  await expect(app.getPaywall()).toBeVisible();

  await app.getByTestId("surge-bar").click();

  await expect(app.getButton("Lower the breathing guide")).toBeVisible();
  await expect(app.getPaywall()).toBeHidden();
});

test("the surge bar ends an open surge", async ({ app }) => {
  await app.launch("access=free&surges=1");
  await app.tapButtons("Surge Starts", "Lower the breathing guide");
  await app.selectTab("Breathe");
  await app.fastForwardClock(42);
  await expect(app.getByTestId("surge-bar")).toContainText("0:42 so far");

  await app.getByTestId("surge-bar").click();
  await app.selectTab("Labour");

  await expect(app.getDialog("That one lasted 0:42")).toBeVisible();
});

test("the surge bar is removed when the session ends", async ({ app }) => {
  await app.launch("access=free&surges=1");
  await app.selectMenuItem("End Session");
  await app.tapButtons("Stopped");

  await app.selectTab("Breathe");

  await expect(app.getByTestId("greeting")).toBeVisible();
  await expect(app.getByTestId("surge-bar")).toHaveCount(0);
});
