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

test("a double tap on the bar's Surge Ends stays on the current screen", async ({ app }) => {
  await app.launch("access=free&surges=1");
  await app.tapButtons("Surge Starts", "Lower the breathing guide", "Settings");
  await app.fastForwardClock(42);

  await app.getByTestId("surge-bar").dblclick();

  await expect(app.getByTestId("surge-bar")).toContainText("Surge Starts");
  await expect(app.getHeading("Settings")).toBeVisible();
});

test("ending an overlong surge from the bar opens its detail", async ({ app }) => {
  await app.launch("access=free&surges=1");
  await app.tapButtons("Surge Starts", "Lower the breathing guide", "Settings");
  await app.fastForwardClock(320);

  await app.getByTestId("surge-bar").click();

  await expect(app.getButton("Count it")).toBeVisible();
});

test("the bar starts a surge from the editor without discarding the draft", async ({ app }) => {
  await app.launch("access=full&surges=1");
  await app.selectTab("Affirmations");
  await app.selectTab("Mine");
  await app.tapButtons("Write your own");
  await app.getTextbox("Affirmation").fill("I am nearly");

  await app.tapButtons("Surge Starts", "Keep writing");

  await expect(app.getButton("Surge Ends")).toBeVisible();
  await expect(app.getTextbox("Affirmation")).toHaveValue("I am nearly");
});
