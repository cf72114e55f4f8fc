import { expect, test } from "./support/fixtures";
import { expectAverages, expectNewestSurges, getSurgeRow } from "./support/tracker";

test.describe("after a middle surge is deleted on the free tier", () => {
  const SEEDED_ROWS = [
    "4 | 2:41 am | 1:00 | 4:00",
    "3 | 2:37 am | 1:00 | 4:00",
    "2 | 2:33 am | 1:00 | 4:00",
  ];

  test.beforeEach(async ({ app }) => {
    await app.launch("access=free&surges=4");
    await getSurgeRow(app, 3).click();
    // Delivers pending `onLayout` timers: FlashList throws if one arrives after the list shrinks.
    await app.runClock(0);
    await app.tapButtons("Delete Surge");
    await expectNewestSurges(app, ["3 | 2:41 am | 1:00 | 8:00", "2 | 2:33 am | 1:00 | 4:00"]);
  });

  test("Undo restores it", async ({ app }) => {
    await app.tapButtons("Undo");

    await expectNewestSurges(app, SEEDED_ROWS);
  });

  test("Undo keeps a surge recorded since", async ({ app }) => {
    await app.recordSurge(50);

    await app.tapButtons("Close", "Undo");

    await expectNewestSurges(app, ["5 | 2:44 am | 0:50 | 3:00", ...SEEDED_ROWS]);
  });

  test("Add a missed surge defaults to the skipped time", async ({ app }) => {
    await app.selectMenuItem("Add a missed surge");
    await app.tapButtons("Add surge");

    await expectNewestSurges(app, SEEDED_ROWS);
  });

  test("Add a missed surge rejects an overlap", async ({ app }) => {
    await app.selectMenuItem("Add a missed surge");
    await app.tapButtonRepeatedly("1 minute later", 4);
    await app.tapButtons("Add surge");

    await expect(app.getAlert()).toHaveText(
      "That would overlap the surge that began at 2:41:00 am.",
    );
  });
});

test.describe("Adjust times on the free tier", () => {
  test.beforeEach(async ({ app }) => {
    await app.launch("access=free&surges=3");
    await getSurgeRow(app, 3).click();
    await app.tapButtons("Adjust times");
  });

  test("changes the start and the duration", async ({ app }) => {
    await app.tapButtons("10 seconds earlier", "30 seconds longer", "Done", "Close");

    await expectNewestSurges(app, ["3 | 2:40 am | 1:30 | 3:50"]);
  });

  test("makes the duration unknown", async ({ app }) => {
    await app.toggleSwitch("Duration unknown");
    await app.tapButtons("Done", "Close");

    await expectNewestSurges(app, ["3 | 2:41 am | – | 4:00"]);
  });

  test("marks any gap as a break", async ({ app }) => {
    await app.toggleSwitch("A break came before it");
    await app.tapButtons("Done", "Close");

    await expect(app.getByText("Break of 4 min")).toBeVisible();
  });

  const REJECTIONS = [
    {
      name: "an end before the start",
      step: "30 seconds shorter",
      tapCount: 2,
      message: "That would end the surge before it starts.",
      lastValidRow: "3 | 2:41 am | 0:30 | 4:00",
    },
    {
      name: "an overlap",
      step: "1 minute earlier",
      tapCount: 4,
      message: "That would overlap the surge that began at 2:37:00 am.",
      lastValidRow: "3 | 2:38 am | 1:00 | 1:00",
    },
    {
      name: "a time in the future",
      step: "1 minute later",
      tapCount: 3,
      message: "That reaches into the future.",
      lastValidRow: "3 | 2:43 am | 1:00 | 6:00",
    },
  ];

  for (const { name, step, tapCount, message, lastValidRow } of REJECTIONS) {
    test(`rejects ${name}`, async ({ app }) => {
      await app.tapButtonRepeatedly(step, tapCount);
      await expect(app.getAlert()).toContainText(message);

      await app.tapButtons("Drop that change", "Close");

      await expectNewestSurges(app, [lastValidRow]);
    });
  }
});

test.describe("breaks", () => {
  test.beforeEach(async ({ app }) => {
    await app.launch("access=full&surges=3");
    await app.fastForwardClock(60);
  });

  test("a 90-minute gap is a break, excluded from the average", async ({ app }) => {
    await app.recordSurge(60, 90 * 60);
    await app.recordSurge(60);
    await app.tapButtons("Close");

    await expect(app.getByText("Break of 1 h 30 min")).toBeVisible();
    await expectAverages(app, { duration: "1:00", gap: "4:00" });
    await expect(app.getByTestId("surge-averages")).toContainText("1 break left out");
  });

  test("Not a break turns an assumed break into a gap", async ({ app }) => {
    await app.recordSurge(60, 65 * 60);
    await app.recordSurge(60);

    await app.tapButtons("Not a break", "Close");

    await expectNewestSurges(app, ["5 | 3:50 am | 1:00 | 1:05:00"]);
  });

  test("Surge Detail offers to mark a 35-minute gap as a break", async ({ app }) => {
    await app.recordSurge(60, 35 * 60);
    await app.recordSurge(60);

    await app.tapButtons("Mark as a break", "Close");

    await expect(app.getByText("Break of 35 min")).toBeVisible();
    await expectAverages(app, { duration: "1:00", gap: "4:00" });
  });
});
