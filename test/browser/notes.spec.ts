import { expect, test } from "./support/fixtures";
import { readRowTexts } from "./support/lists";
import { expectNewestSurges, getSurgeRow } from "./support/tracker";

const OVERLONG_NOTE = "a".repeat(1001);

test.beforeEach(async ({ app }) => {
  await app.launch("access=full&surges=2");
});

test("a surge's note keeps its text when the next surge interrupts", async ({ app }) => {
  await getSurgeRow(app, 2).click();
  await app.getTextbox("Note").fill("Mostly in my ba");

  await app.recordSurge(40);
  await app.tapButtons("Close");

  await expectNewestSurges(app, [
    "3 | 2:44 am | 0:40 | 3:00",
    "2 | 2:41 am | 1:00 | 4:00 | Mostly in my ba",
  ]);
});

test.describe("a new note", () => {
  test.beforeEach(async ({ app }) => {
    await app.selectMenuItem("Add Note");
  });

  test("can be built from milestones", async ({ app }) => {
    await app.tapButtons("Waters broke", "Called the midwife", "On our way", "Arrived", "Save");

    await expect(
      app.getButton("Note at 2:44 am: Waters broke. Called the midwife. On our way. Arrived"),
    ).toBeVisible();
  });

  test("is listed between the surges when its time is set back", async ({ app }) => {
    await app.tapButtonRepeatedly("1 minute earlier", 5);
    await app.tapButtons("Waters broke", "Save");

    await expect
      .poll(() => readRowTexts(app.getButton(/^(Surge \d|Note at)/)))
      .toEqual(["2 | 2:41 am | 1:00 | 4:00", "2:39 am · Waters broke", "1 | 2:37 am | 1:00 | –"]);
  });

  test("rejects a time in the future", async ({ app }) => {
    await app.tapButtons("1 minute later");

    await expect(app.getAlert()).toHaveText("That time is still in the future.");
  });

  test("rejects blank text", async ({ app }) => {
    await app.getTextbox("Note").fill("   ");
    await app.tapButtons("Save");

    await expect(app.getAlert()).toContainText("The note is empty");
  });

  test("keeps its text when a surge interrupts", async ({ app }) => {
    await app.getTextbox("Note").fill("Had some toa");

    await app.recordSurge(40);
    await app.tapButtons("Close");

    await expect(app.getButton("Note at 2:44 am: Had some toa")).toBeVisible();
  });

  test("keeps overlong text as a draft when a surge interrupts", async ({ app }) => {
    await app.getTextbox("Note").fill(OVERLONG_NOTE);
    await expect(app.getAlert()).toContainText("A note can hold 1,000 characters");

    await app.recordSurge(40);
    await app.tapButtons("Close");
    await app.selectMenuItem("Add Note");

    await expect(app.getTextbox("Note")).toHaveValue(OVERLONG_NOTE);
  });
});

test.describe("a saved note", () => {
  const NOTE_ROW = "Note at 2:44 am: Arrived";

  test.beforeEach(async ({ app }) => {
    await app.selectMenuItem("Add Note");
    await app.tapButtons("Arrived", "Save");
    await app.fastForwardClock(60);
    await app.tapButtons(NOTE_ROW);
  });

  test("keeps an edit, and its original time, after a relaunch", async ({ app }) => {
    await app.getTextbox("Note").fill("  Arrived at the birth centre ");
    await app.tapButtons("Save");

    await app.relaunch();

    await expect(app.getButton(/^Note at/)).toHaveAccessibleName(`${NOTE_ROW} at the birth centre`);
  });

  test("is restored by Undo after deletion", async ({ app }) => {
    await app.tapButtons("Delete Note");
    await expect(app.getAlert()).toHaveText("Note deleted");
    await expect(app.getButton(NOTE_ROW)).toBeHidden();

    await app.tapButtons("Undo");

    await expect(app.getButton(NOTE_ROW)).toBeVisible();
  });
});

test("an overlong draft stays with the note that it extends", async ({ app }) => {
  const overlongText = "a".repeat(1001);
  await app.selectMenuItem("Add Note");
  await app.getTextbox("Note").fill("Bath");
  await app.getTextbox("Note").fill(overlongText);

  await app.tapButtons("Close", /Bath$/);

  await expect(app.getTextbox("Note")).toHaveValue(overlongText);
});
