import { expect, test } from "./support/fixtures";
import { readRowTexts } from "./support/lists";

test.beforeEach(async ({ app }) => {
  await app.launch("access=free");
  await app.tapButtons(/^Box Breathing/, "Start");
  await app.fastForwardClock(96);
  await app.tapButtons("Done");
  await app.fastForwardClock(24 * 3600);
  await app.selectTab("Foundation");
  await app.tapButtons(/^Slow Kegels/, "Start");
  await app.fastForwardClock(100);
  await app.tapButtons("Done");
});

test("the Breathe tab summarises the last week's practice", async ({ app }) => {
  await app.selectTab("Breathe");

  await expect(app.getButton(/^Your practice/)).toHaveAccessibleName(
    "Your practice. 1 quiet minute today. 2 of the last 7 days.",
  );
});

test("the history lists every run, newest first, after a relaunch", async ({ app }) => {
  await app.relaunch();

  await app.tapButtons(/^Your practice/);

  await expect
    .poll(() => readRowTexts(app.getByTestId("practice-log")))
    .toEqual([
      "Slow Kegels | 10 repetitions · 1 min 40 s | 2:45 am",
      "Box Breathing | 6 rounds · 1 min 36 s | 2:44 am yesterday",
    ]);
});
