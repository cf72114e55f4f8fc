import type { AppDriver } from "./support/appDriver";
import { expect, test } from "./support/fixtures";
import { expectSinglePracticeLog, readAnimation } from "./support/practice";

/** `from` and `to` are the gauge's fill level, in floors. */
const ELEVATOR_PHASES = [
  ...[1, 2, 3, 4, 5].map((floor) => ({
    label: "Lift",
    caption: `Floor ${floor}`,
    seconds: 2,
    fill: { from: floor - 1, to: floor },
  })),
  { label: "Hold", caption: "Floor 5", seconds: 3, fill: { from: 5, to: 5 } },
  ...[5, 4, 3, 2, 1].map((floor) => ({
    label: "Lower",
    caption: `Floor ${floor}`,
    seconds: 2,
    fill: { from: floor, to: floor - 1 },
  })),
  { label: "Relax", caption: "Resting", seconds: 5, fill: { from: 0, to: 0 } },
];

async function readGaugeFill(app: AppDriver): Promise<{ from: number; to: number } | null> {
  const fill = app.getByTestId("elevator-fill");
  const floorHeight = await fill.evaluate((element) => element.clientHeight / 5);
  const animation = await readAnimation(fill);
  if (!animation) return null;
  return {
    from: 5 - Math.round(animation.from.translateY / floorHeight),
    to: 5 - Math.round(animation.to.translateY / floorHeight),
  };
}

test.beforeEach(async ({ app }) => {
  await app.launch("access=full");
  await app.selectTab("Foundation");
});

test("acceptance check 7: the Elevator gauge moves correctly", async ({ app }) => {
  await app.tapButtons(/^The Elevator/, "Start");

  for (const repetition of [1, 2, 3]) {
    await expect(app.getByText(`Repetition ${repetition} of 3`)).toBeVisible();
    for (const { label, caption, seconds, fill } of ELEVATOR_PHASES) {
      await expect(app.getByTestId("phase-label")).toHaveText(label);
      await expect(app.getByTestId("elevator-floor")).toHaveText(caption);
      await expect.poll(() => readGaugeFill(app)).toEqual(fill);
      await app.runClock(seconds);
    }
  }

  await expect(app.getByTestId("practice-done")).toContainText("3 repetitions");
});

const EXERCISES = [
  { name: "Slow Kegels", log: { refId: "slow-kegels", roundsDone: 10, durationSec: 100 } },
  { name: "Quick Flicks", log: { refId: "quick-flicks", roundsDone: 10, durationSec: 20 } },
  { name: "The Elevator", log: { refId: "elevator", roundsDone: 3, durationSec: 84 } },
];

for (const { name, log } of EXERCISES) {
  test(`${name} lasts ${log.durationSec} seconds and saves one log`, async ({ app }) => {
    await app.tapButtons(new RegExp(`^${name}`), "Start");
    await app.fastForwardClock(log.durationSec - 1);
    await expect(app.getByTestId("phase-label")).toHaveText("Relax");

    await app.runClock(1);
    await app.tapButtons("Done");

    await expectSinglePracticeLog(app, log);
  });
}

for (const [name, phaseSeconds] of Object.entries({ "Slow Kegels": 5, "Quick Flicks": 1 })) {
  test(`${name} alternates Squeeze and Relax every ${phaseSeconds} s`, async ({ app }) => {
    await app.tapButtons(new RegExp(`^${name}`), "Start");

    for (const repetition of [1, 2]) {
      for (const label of ["Squeeze", "Relax"]) {
        await expect(app.getByTestId("phase-label")).toHaveText(label);
        await expect(app.getByTestId("phase-count")).toHaveText(String(phaseSeconds));
        await expect(app.getByText(`Repetition ${repetition} of 10`)).toBeVisible();
        await app.runClock(phaseSeconds);
      }
    }
  });
}

test("the background pauses the Elevator on its current floor", async ({ app }) => {
  await app.tapButtons(/^The Elevator/, "Start");
  await app.runClock(5);

  await app.setVisibility("hidden");
  await expect(app.getButton("Resume")).toBeVisible();
  await app.fastForwardClock(600);
  await app.setVisibility("visible");
  await expect(app.getByTestId("elevator-floor")).toHaveText("Floor 3");

  await app.tapButtons("Resume");
  await app.runClock(1);
  await expect(app.getByTestId("elevator-floor")).toHaveText("Floor 4");
});

test("an exercise card counts only today's runs", async ({ app }) => {
  const card = app.getButton(/^Quick Flicks/);

  for (const expectedText of ["Once today", "Twice today"]) {
    await card.click();
    await app.tapButtons("Start");
    await app.fastForwardClock(20);
    await app.tapButtons("Done");
    await expect(card).toContainText(expectedText);
  }

  await app.fastForwardClock(24 * 3600);
  await expect(card).not.toContainText("today");
});
