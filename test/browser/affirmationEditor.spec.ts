import { draftOwnAffirmation, openMineSegment, saveOwnAffirmation } from "./support/affirmations";
import type { AppDriver } from "./support/appDriver";
import { expect, test } from "./support/fixtures";
import { readRowTexts } from "./support/lists";

const OWN_TEXT = "I am strong";

async function expectOwnAffirmations(app: AppDriver, expectedTexts: string[]): Promise<void> {
  await expect(app.getButton(/^Write your own/)).toBeVisible();
  await expect.poll(() => readRowTexts(app.getByTestId("affirmation-card"))).toEqual(expectedTexts);
}

test.describe("with full access", () => {
  test.beforeEach(async ({ app }) => {
    await app.launch("access=full");
    await openMineSegment(app);
  });

  test("acceptance check 5: custom affirmations are validated", async ({ app }) => {
    await expect(app.getByText("In your own words")).toBeVisible();

    await saveOwnAffirmation(app, "  hi ");
    await expect(app.getAlert()).toContainText("too short");

    await app.getTextbox("Affirmation").fill("I am strong");
    await app.tapButtons("Save");
    await saveOwnAffirmation(app, "I am strong");
    await expect(app.getAlert()).toHaveText("You’ve already saved this one.");

    await app.tapButtons("Back", "Discard");
    await expectOwnAffirmations(app, ["I am strong"]);
  });

  test("201 emoji are counted, rejected and left in the editor", async ({ app }) => {
    const overlongText = "🌊".repeat(201);

    await saveOwnAffirmation(app, overlongText);

    await expect(app.getByText("201 / 200")).toBeVisible();
    await expect(app.getAlert()).toContainText("too long by 1");
    await expect(app.getTextbox("Affirmation")).toHaveValue(overlongText);
  });

  test("markup and an ISO date come back as typed after a relaunch", async ({ app }) => {
    await saveOwnAffirmation(app, "<b>calm</b>");
    await saveOwnAffirmation(app, "2027-03-10T10:00:00.000Z");

    await app.relaunch();
    await openMineSegment(app);

    await expectOwnAffirmations(app, ["2027-03-10T10:00:00.000Z", "<b>calm</b>"]);
  });

  test("an edit replaces the text and the theme", async ({ app }) => {
    await saveOwnAffirmation(app, OWN_TEXT);

    await app.tapButtons(OWN_TEXT, "Edit");
    await app.getTextbox("Affirmation").fill("We are strong");
    await app.getRadio("My baby").click();
    await app.tapButtons("Save");

    await expectOwnAffirmations(app, ["We are strong"]);
    await app.tapButtons("We are strong");
    await expect(app.getHeading("My baby")).toBeVisible();
  });

  test("Delete in the editor asks for confirmation", async ({ app }) => {
    await saveOwnAffirmation(app, OWN_TEXT);

    await app.tapButtons(OWN_TEXT, "Edit", "Delete");
    await expect(app.getConfirmation()).toContainText("Delete this affirmation?");
    await app.getByTestId("confirm").click();

    await expectOwnAffirmations(app, []);
  });

  test("leaving with unsaved text asks first", async ({ app }) => {
    await draftOwnAffirmation(app, "One wave at a");

    await app.tapButtons("Back");
    await expect(app.getConfirmation()).toContainText("Leave without saving?");
    await app.tapButtons("Keep writing");

    await expect(app.getTextbox("Affirmation")).toHaveValue("One wave at a");
  });

  test("a new affirmation appears in the next surge", async ({ app }) => {
    await saveOwnAffirmation(app, OWN_TEXT);
    await app.selectTab("Labour");
    await app.tapButtons("Start Labour Session");
    await app.runClock(1);

    await app.tapButtons("Surge Starts");

    await expect(app.getByTestId("surge-affirmation")).toHaveText(OWN_TEXT);
  });
});

test.describe("with 200 saved affirmations", () => {
  test.beforeEach(async ({ app }) => {
    await app.launch("access=full&large");
    await openMineSegment(app);
  });

  test("the 201st is rejected", async ({ app }) => {
    await saveOwnAffirmation(app, OWN_TEXT);

    await expect(app.getAlert()).toContainText("You’ve reached 200 of your own.");
  });

  test("an existing one is still editable", async ({ app }) => {
    await app.tapButtons(/^Breath 1 is mine/, "Edit");
    await app.getTextbox("Affirmation").fill(OWN_TEXT);
    await app.tapButtons("Save");

    await expect(app.getButton(OWN_TEXT)).toBeVisible();
  });
});

test("an expiry mid-edit keeps the draft through a new purchase", async ({ app }) => {
  await app.launchMinuteBeforeExpiry();
  await openMineSegment(app);
  await draftOwnAffirmation(app, OWN_TEXT);

  await app.fastForwardClock(60);
  await app.tapButtons("Save, locked", /^Purchase/, "Save");

  await expectOwnAffirmations(app, [OWN_TEXT]);
});

test.describe("after expiry", () => {
  test.beforeEach(async ({ app }) => {
    await app.launchMinuteBeforeExpiry();
    await openMineSegment(app);
    await saveOwnAffirmation(app, OWN_TEXT);
    await app.fastForwardClock(60);
  });

  test("creating and editing open the Paywall", async ({ app }) => {
    await app.tapButtons("Write your own, locked");
    await expect(app.getPaywall()).toBeVisible();

    await app.tapButtons("Close", OWN_TEXT, "Edit, locked");
    await expect(app.getPaywall()).toBeVisible();
  });

  test("a saved affirmation can be shared as plain text", async ({ app }) => {
    await app.tapButtons(OWN_TEXT, "Share");

    expect(await app.readSharedText()).toBe(OWN_TEXT);
  });

  test("a saved affirmation can be made a favourite", async ({ app }) => {
    await app.toggleSwitch("Favourite");
    await app.toggleSwitch("Favourites only");

    await expectOwnAffirmations(app, [OWN_TEXT]);
  });

  test("a saved affirmation can be deleted", async ({ app }) => {
    await app.tapButtons(OWN_TEXT, "Delete");
    await app.getByTestId("confirm").click();

    await expectOwnAffirmations(app, []);
  });
});
