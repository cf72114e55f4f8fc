import { parseLocalTime } from "./support/appDriver";
import { expect, test } from "./support/fixtures";
import { expectAverages, expectNewestSurges, getSurgeRow } from "./support/tracker";

test("acceptance check 1: the timer survives a force-quit", async ({ app }) => {
  await app.launch();
  await app.completeOnboarding();
  await app.selectTab("Labour");
  await expect(app.getByText("No labour session yet")).toBeVisible();
  await app.tapButtons("Start Labour Session");
  await app.runClock(1);
  await app.tapButtons("Surge Starts");
  await app.fastForwardClock(40);

  await app.relaunch();
  await app.tapButtons("Surge Ends", "Close");

  await expect(app.getByTestId("surge-row")).toHaveCount(1);
  await expectNewestSurges(app, ["1 | 2:44 am | 0:40 | –"]);
});

test("acceptance check 2: the gap is measured start to start", async ({ app }) => {
  await app.launch("access=free&surges=0", parseLocalTime("2027-03-05T10:00:00"));
  await app.recordSurge(45, 390);
  await app.recordSurge(58);
  await app.tapButtons("Close");

  await expectNewestSurges(app, ["2 | 10:06 am | 0:58 | 6:30", "1 | 10:00 am | 0:45 | –"]);
});

test("the live timer counts from the start of the last surge", async ({ app }) => {
  await app.launch("access=free&surges=2");
  await expect(app.getByText("Since the last surge began")).toBeVisible();
  await expect(app.page.getByRole("timer")).toHaveText("3:00");

  await app.runClock(7);

  await expect(app.page.getByRole("timer")).toHaveText("3:07");
});

test("clock times follow the 24-hour setting", async ({ app }) => {
  await app.launch("access=free&surges=1&hours=24", parseLocalTime("2027-03-05T21:08:00"));

  await expectNewestSurges(app, ["1 | 21:05 | 1:00 | –"]);
});

test("the tracker shows the care team footer", async ({ app }) => {
  await app.launch("access=free&surges=40");

  await expect(app.getByText("Always follow your care team’s guidance.")).toBeInViewport();
});

test("the averages include a surge as soon as it ends", async ({ app }) => {
  await app.launch("access=full&surges=8");
  await expectAverages(app, { duration: "1:00", gap: "4:00" });

  await app.recordSurge(90);
  await app.tapButtons("Close");

  await expectAverages(app, { duration: "1:05", gap: "3:50" });
});

test("a double tap on Surge Starts leaves the surge open", async ({ app }) => {
  await app.launch("access=free&surges=0");

  await app.getButton("Surge Starts").dblclick();
  await app.fastForwardClock(30);
  await app.tapButtons("Surge Ends", "Close");

  await expectNewestSurges(app, ["1 | 2:44 am | 0:30 | –"]);
});

test("a double tap on Surge Ends starts no new surge", async ({ app }) => {
  await app.launch("access=free&surges=0");
  await app.tapButtons("Surge Starts");
  await app.fastForwardClock(30);

  await app.getButton("Surge Ends").dblclick();

  await expect(app.getDialog("That one lasted 0:30")).toBeVisible();
  await expect(app.getButton("Surge Starts")).toBeVisible();
});

test("a surge keeps running in the background", async ({ app }) => {
  await app.launch("access=free&surges=0");
  await app.tapButtons("Surge Starts");

  await app.setVisibility("hidden");
  await app.fastForwardClock(45);
  await app.setVisibility("visible");

  await expect(app.page.getByRole("timer")).toHaveText("0:45");
  await expect(app.getByTestId("phase-label")).toHaveText("Exhale");
});

test("a sensation and a note are saved without closing Surge Detail", async ({ app }) => {
  await app.launch("access=full&surges=0");
  await app.recordSurge(50);
  const slider = app.getByTestId("sensation");
  await expect(slider).toHaveAttribute("aria-valuetext", "Not set");

  await slider.click({ position: { x: 230, y: 50 } });
  await app.getTextbox("Note").fill("Leaning on the ball");
  await app.relaunch();

  await expectNewestSurges(app, ["1 | 2:44 am | 0:50 | – | 7 | Leaning on the ball"]);
});

test("a surge's note can be edited later from its row", async ({ app }) => {
  await app.launch("access=full&surges=1");
  await getSurgeRow(app, 1).click();
  await app.getTextbox("Note").fill("In the bath");
  await app.tapButtons("Close");

  await getSurgeRow(app, 1).click();
  await expect(app.getTextbox("Note")).toHaveValue("In the bath");
  await app.getTextbox("Note").fill("In the shower");
  await app.tapButtons("Close");

  await expectNewestSurges(app, ["1 | 2:41 am | 1:00 | – | In the shower"]);
});
