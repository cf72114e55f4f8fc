import type { AppDriver } from "./support/appDriver";
import { expect, test } from "./support/fixtures";
import { expectBreathingPhase, SURGE_PHASES } from "./support/practice";

const [, EXHALE_PHASE] = SURGE_PHASES;

/** Seeks the affirmation's CSS animation to each of `timesMs` and returns the opacity there. */
function sampleAffirmationOpacity(app: AppDriver, timesMs: number[]): Promise<number[]> {
  const container = app.getByTestId("surge-affirmation").locator("..");
  return container.evaluate(
    (element, times) =>
      times.map((timeMs) => {
        for (const animation of element.getAnimations()) animation.currentTime = timeMs;
        return Number(getComputedStyle(element).opacity);
      }),
    timesMs,
  );
}

test("acceptance check 3: the overlay appears with a purchase", async ({ app }) => {
  await app.launch("access=full&surges=0");
  await app.tapButtons("Surge Starts");
  const affirmation = app.getByTestId("surge-affirmation");
  await expect(app.getByTestId("circle-core")).toBeVisible();
  const firstText = await affirmation.innerText();

  await app.runClock(7);
  await expect(affirmation).toHaveText(firstText);
  await app.runClock(1);

  await expect(affirmation).toBeVisible();
  await expect(affirmation).not.toHaveText(firstText);
});

test("each affirmation fades in and out over 8 seconds", async ({ app }) => {
  await app.launch("access=full&surges=0");
  await app.tapButtons("Surge Starts");
  await expect.poll(() => sampleAffirmationOpacity(app, [0, 4000, 8000])).toEqual([0, 1, 0]);

  await app.runClock(8);

  await expect.poll(() => sampleAffirmationOpacity(app, [0, 4000, 8000])).toEqual([0, 1, 0]);
});

test("consecutive surges open with different affirmations", async ({ app }) => {
  await app.launch("access=full&surges=0");
  await app.tapButtons("Surge Starts");
  const firstText = await app.getByTestId("surge-affirmation").innerText();
  await app.fastForwardClock(60);
  await app.tapButtons("Surge Ends");
  await app.fastForwardClock(180);

  await app.tapButtons("Surge Starts");

  await expect(app.getByTestId("surge-affirmation")).not.toHaveText(firstText);
});

test("the overlay guides Surge Breathing on the free tier", async ({ app }) => {
  await app.launch("access=free&surges=0");
  await app.tapButtons("Surge Starts");

  for (const phase of [...SURGE_PHASES, ...SURGE_PHASES]) {
    await expectBreathingPhase(app, phase);
    await app.runClock(phase.seconds);
  }
  await expect(app.page.getByRole("timer")).toHaveText("0:20");
});

test("the free overlay has no affirmation and no lock", async ({ app }) => {
  await app.launch("access=free&surges=3");

  await app.tapButtons("Surge Starts");

  await expect(app.getByTestId("circle-core")).toBeVisible();
  await expect(app.getByTestId("surge-affirmation")).toHaveCount(0);
  await expect(app.getButton(/locked$/)).toHaveCount(0);
});

test("lowering the overlay leaves the surge running", async ({ app }) => {
  await app.launch("access=free&surges=1");
  await app.tapButtons("Surge Starts");

  await app.getByTestId("lower-overlay").click();
  await app.runClock(12);

  await expect(app.getByTestId("circle-core")).toBeHidden();
  await expect(app.getByText("This surge so far")).toBeVisible();
  await expect(app.page.getByRole("timer")).toHaveText("0:12");
});

test("a lowered overlay can be raised again mid-phase", async ({ app }) => {
  await app.launch("access=free&surges=0");
  await app.tapButtons("Surge Starts");
  await app.getByTestId("lower-overlay").click();
  await app.runClock(5);

  await app.tapButtons("Show the breathing guide");

  await expectBreathingPhase(app, EXHALE_PHASE, 1);
});

test("a lowered overlay returns for the next surge", async ({ app }) => {
  await app.launch("access=free&surges=0");
  await app.tapButtons("Surge Starts");
  await app.getByTestId("lower-overlay").click();
  await app.fastForwardClock(60);
  await app.tapButtons("Surge Ends");
  await app.fastForwardClock(180);

  await app.tapButtons("Surge Starts");

  await expect(app.getByTestId("circle-core")).toBeVisible();
});

test("a relaunch resumes the overlay mid-phase", async ({ app }) => {
  await app.launch("access=full&surges=0");
  await app.tapButtons("Surge Starts");
  await app.fastForwardClock(26);

  await app.relaunch();

  await expect(app.page.getByRole("timer")).toHaveText("0:26");
  await expectBreathingPhase(app, EXHALE_PHASE, 2);
});
