import { parseLocalTime } from "./support/appDriver";
import { expect, test } from "./support/fixtures";
import {
  BOX_PHASES,
  expectBreathingPhase,
  expectSinglePracticeLog,
  FOUR_SEVEN_EIGHT_PHASES,
  readAnimation,
  SURGE_PHASES,
} from "./support/practice";

test("acceptance check 6: Box Breathing runs the right count", async ({ app }) => {
  await app.launch("access=free");
  await app.tapButtons(/^Box Breathing/);
  await app.tapButtonRepeatedly("Fewer rounds", 4);
  await app.tapButtons("Start");

  for (const round of [1, 2]) {
    await expect(app.getByText(`Round ${round} of 2`)).toBeVisible();
    for (const phase of BOX_PHASES) {
      await expectBreathingPhase(app, phase);
      await app.runClock(4);
    }
  }

  await expect(app.getByTestId("practice-done")).toContainText("2 rounds · 32 s");
  await expectSinglePracticeLog(app, { refId: "box", roundsDone: 2, durationSec: 32 });
});

const PATTERNS = [
  { name: "Box Breathing", phases: BOX_PHASES },
  { name: "4-7-8 Breathing", phases: FOUR_SEVEN_EIGHT_PHASES },
  { name: "Surge Breathing", phases: SURGE_PHASES },
];

for (const { name, phases } of PATTERNS) {
  test.describe(`${name}: label, count, circle and cue agree`, () => {
    test.beforeEach(async ({ app }) => {
      await app.launch("access=full");
      await app.tapButtons(new RegExp(`^${name}`), "Start");
    });

    test("on both sides of every phase boundary", async ({ app }) => {
      for (const phase of [...phases, ...phases]) {
        await expectBreathingPhase(app, phase);
        await app.runClock(phase.seconds - 0.125);
        await expect(app.getByTestId("phase-label")).toHaveText(phase.label);
        await expect(app.getByTestId("phase-count")).toHaveText("1");
        await app.runClock(0.125);
      }
    });

    test("after a pause in every phase", async ({ app }) => {
      for (const phase of phases) {
        await expectBreathingPhase(app, phase);
        await app.runClock(1);
        await app.tapButtons("Pause");
        await app.fastForwardClock(37.5);
        await app.tapButtons("Resume");
        await expectBreathingPhase(app, phase, 1);
        await app.runClock(phase.seconds - 1);
      }
    });
  });
}

test("the round picker stops at 1", async ({ app }) => {
  await app.launch("access=free");
  await app.tapButtons(/^Box Breathing/);

  await app.tapButtonRepeatedly("Fewer rounds", 5);

  await expect(app.getByText("1 round")).toBeVisible();
  await expect(app.getButton("Fewer rounds")).toBeDisabled();
});

test("the maximum of 30 rounds of 4-7-8 ends at 570 seconds", async ({ app }) => {
  await app.launch("access=full");
  await app.tapButtons(/^4-7-8/);
  await app.getButton("More rounds").click({ clickCount: 24 });
  await expect(app.getButton("More rounds")).toBeDisabled();
  await expect(app.getByText("9 min 30 s")).toBeVisible();
  await app.tapButtons("Start");

  await app.fastForwardClock(569);
  await expect(app.getByText("Round 30 of 30")).toBeVisible();
  await app.runClock(1);

  await expect(app.getByTestId("practice-done")).toBeVisible();
  await expectSinglePracticeLog(app, { refId: "4-7-8", roundsDone: 30, durationSec: 570 });
});

test("End at the moment of completion saves one log", async ({ app }) => {
  await app.launch("access=free", parseLocalTime("2027-03-05T09:00:00"));
  await app.tapButtons(/^Box Breathing/, "Start");
  // Setting the time fires no timer, so the tap precedes the automatic completion.
  await app.page.clock.setSystemTime(parseLocalTime("2027-03-05T09:01:36"));

  await app.tapButtons("End");
  await app.runClock(2);

  await expectSinglePracticeLog(app, { refId: "box", roundsDone: 6, durationSec: 96 });
});

test("going back before Start saves no log", async ({ app }) => {
  await app.launch("access=free");

  await app.tapButtons(/^Box Breathing/, "Back", /^Your practice/);

  await expect(app.getByText("Nothing here yet")).toBeVisible();
});

test.describe("18 seconds into Box Breathing", () => {
  const PARTIAL_LOG = { refId: "box", roundsDone: 1, durationSec: 18 };
  const [INHALE] = BOX_PHASES;

  test.beforeEach(async ({ app }) => {
    await app.launch("access=free");
    await app.tapButtons(/^Box Breathing/, "Start");
    await app.runClock(18);
  });

  test("Pause freezes the count and the circle mid-phase", async ({ app }) => {
    const circle = app.getByTestId("circle-core");

    await app.tapButtons("Pause");
    await app.runClock(5);

    await expect(app.getByTestId("phase-label")).toHaveText("Inhale");
    await expect(app.getByTestId("phase-count")).toHaveText("2");
    await expect.poll(() => readAnimation(circle)).toBeNull();
    await expect(circle).toHaveCSS("transform", "matrix(0.64, 0, 0, 0.64, 0, 0)");
  });

  test("the background pauses the session until Resume", async ({ app }) => {
    await app.setVisibility("hidden");
    await expect(app.getButton("Resume")).toBeVisible();
    await app.fastForwardClock(600);
    await app.setVisibility("visible");
    await app.runClock(5);

    await app.tapButtons("Resume");

    await expectBreathingPhase(app, INHALE, 2);
  });

  test("End shows the completion card and saves one log", async ({ app }) => {
    await app.tapButtons("End");

    await expect(app.getByTestId("practice-done")).toContainText("Well done");
    await expectSinglePracticeLog(app, PARTIAL_LOG);
  });

  test("going back saves the same log as End", async ({ app }) => {
    await app.tapButtons("Back");

    await expectSinglePracticeLog(app, PARTIAL_LOG);
  });

  test("the log excludes paused time", async ({ app }) => {
    await app.tapButtons("Pause");
    await app.fastForwardClock(300);
    await app.tapButtons("Resume");
    await app.runClock(15);

    await app.tapButtons("End", "Done");

    await expectSinglePracticeLog(app, { refId: "box", roundsDone: 2, durationSec: 33 });
  });
});
