import { parseLocalTime } from "./support/appDriver";
import { expect, test } from "./support/fixtures";
import { expectFacts, expectNewestSurges } from "./support/tracker";

test("acceptance check 10: ending a session closes any open surge", async ({ app }) => {
  const tapTime = parseLocalTime("2027-03-05T02:44:35").getTime();
  await app.launch("access=full&surges=0");
  await app.tapButtons("Surge Starts");
  await app.getByTestId("lower-overlay").click();
  await app.selectMenuItem("End Session");
  await app.fastForwardClock(35);

  await app.tapButtons("Baby is here", "Done");

  await expect
    .poll(() => app.readDocuments("session"))
    .toMatchObject([{ state: "birth", endedAt: tapTime, surges: [{ endAt: tapTime }] }]);
  await app.selectMenuItem("Past Sessions");
  await app.tapButtons(/^5 March 2027, Baby is here, 1 surge/);
  await expectNewestSurges(app, ["1 | 2:44 am | 0:35 | –"]);
});

test("Not yet leaves the session active", async ({ app }) => {
  await app.launch("access=free&surges=1");
  await app.selectMenuItem("End Session");

  await app.tapButtons("Not yet");

  await expect(app.getDialog()).toHaveCount(0);
  await expect(app.getButton("Surge Starts")).toBeVisible();
});

test.describe("the closing card", () => {
  test.beforeEach(async ({ app }) => {
    await app.launch("access=free&surges=3");
    await app.selectMenuItem("End Session");
    await app.tapButtons("Baby is here");
  });

  test("persists across relaunches until Done", async ({ app }) => {
    await app.relaunch();
    await expect(app.getByText("The timing is done")).toBeVisible();

    await app.tapButtons("Done");
    await app.relaunch();
    await app.selectTab("Labour");

    await expect(app.getByText("No labour session yet")).toBeVisible();
  });

  test("shares the summary", async ({ app }) => {
    await app.tapButtons("Share Summary");

    expect(await app.readSharedText()).toContain(
      "Timing began: 2:33 am\nBaby is here: 2:44 am\nTimed over: 11 min\nSurges timed: 3\n\n",
    );
  });

  test("reopens the session with Carry on timing", async ({ app }) => {
    await app.tapButtons("Carry on timing");
    await app.fastForwardClock(60);
    await app.recordSurge(50);
    await app.tapButtons("Close");

    await expectNewestSurges(app, ["4 | 2:45 am | 0:50 | 4:00"]);
  });

  test("corrects the time of birth", async ({ app }) => {
    await app.tapButtons("Adjust time of birth", "1 minute earlier", "Done");

    await expectFacts(app, [
      "Timing began | 2:33 am",
      "Baby is here | 2:43 am",
      "Timed over | 10 min",
      "Surges timed | 3",
    ]);
  });

  test("rejects a time of birth in the future or before the last surge", async ({ app }) => {
    await app.tapButtons("Adjust time of birth", "1 minute later");
    await expect(app.getAlert()).toHaveText("That time is still in the future.");

    await app.tapButtons("15 minutes earlier");
    await expect(app.getAlert()).toHaveText("That is before your last surge began, at 2:41 am.");
  });

  test("deletes the session only after confirmation", async ({ app }) => {
    await app.tapButtons("Delete Session", "Cancel");
    expect(await app.readDocuments("session")).toHaveLength(1);

    await app.tapButtons("Delete Session", "Delete");

    await expect(app.getByText("No labour session yet")).toBeVisible();
    await expect.poll(() => app.readDocuments("session")).toEqual([]);
  });
});

test("a closing card left open for a week offers a new session", async ({ app }) => {
  await app.launch("access=free&surges=6");
  await app.selectMenuItem("End Session");
  await app.tapButtons("Stopped");
  await app.fastForwardClock(7 * 24 * 60 * 60);

  await app.tapButtons("Start Labour Session");

  await expect(app.getByText("Here when you need it")).toBeVisible();
});

test.describe("after the closing card of a birth", () => {
  test.beforeEach(async ({ app }) => {
    await app.launch("access=full&surges=2");
    await app.selectMenuItem("End Session");
    await app.tapButtons("Baby is here", "Done");
  });

  test("the Labour tab does not offer Carry on timing", async ({ app }) => {
    await expect(app.getButton("Start Labour Session")).toBeVisible();
    await expect(app.getButton("Carry on timing")).toHaveCount(0);
  });

  test("the past session resumes only after a confirmation", async ({ app }) => {
    await app.selectMenuItem("Past Sessions");
    await app.tapButtons(/Baby is here/, "Carry on timing");
    await expect(app.getByText(/clears the time of birth/)).toBeVisible();

    await app.tapButtons("Carry on");

    await expect(app.getByTestId("surge-start")).toBeVisible();
  });
});
