import type { AppDriver } from "./support/appDriver";
import { installCueSpy } from "./support/cueSpy";
import { saveDueDate } from "./support/dueDate";
import { expect, test } from "./support/fixtures";

async function saveTextSetting(app: AppDriver, label: string, value: string): Promise<void> {
  await app.tapButtons(new RegExp(`^${label}`));
  await app.getTextbox(label).fill(value);
  await app.tapButtons("Save");
}

/** Leaves Settings and runs `assertEffect` from the Breathe tab, before and after a relaunch. */
async function expectPersistentEffect(
  app: AppDriver,
  assertEffect: () => Promise<void>,
): Promise<void> {
  await app.tapButtons("Back");
  await test.step("at once", assertEffect);
  await app.relaunch();
  await test.step("after a relaunch", assertEffect);
}

async function expectBreathingCues(
  app: AppDriver,
  expectedCues: { haptics: boolean; sound: boolean },
): Promise<void> {
  const playedCues = await installCueSpy(app);
  await app.tapButtons(/^Box Breathing/, "Start");
  await app.runClock(5);
  await expect(app.getByTestId("phase-label")).toHaveText("Hold");
  await expect.poll(() => playedCues.jsonValue()).toEqual(expectedCues);
}

test.beforeEach(async ({ app }) => {
  await app.launch("access=free");
  await app.tapButtons("Settings");
});

test("the name changes the greeting", async ({ app }) => {
  await saveTextSetting(app, "First name", "Amara");

  await expectPersistentEffect(app, async () => {
    await expect(app.getByTestId("greeting")).toHaveText("Hello, Amara");
  });
});

test("the due date sets the week of pregnancy", async ({ app }) => {
  await saveDueDate(app, "2027-04-16");

  await expectPersistentEffect(app, () => expect(app.getByText("Week 34")).toBeVisible());
});

test("the care team's number is kept as typed", async ({ app }) => {
  await saveTextSetting(app, "Care team’s number", "(020) 7946-0123");

  await expectPersistentEffect(app, async () => {
    await app.tapButtons("Settings");
    await expect(app.getButton("Care team’s number, (020) 7946-0123")).toBeVisible();
  });
});

test("the name, due date and care team's number can be cleared", async ({ app }) => {
  await app.relaunch("sample");
  await app.tapButtons("Settings");

  await app.tapButtons("Clear first name", "Clear due date", "Clear care team’s number");

  await expectPersistentEffect(app, async () => {
    await app.tapButtons("Settings");
    await expect(app.getButton(/, Not set$/)).toHaveCount(3);
  });
});

test("haptics are on and sound is off by default", async ({ app }) => {
  await app.tapButtons("Back");

  await expectBreathingCues(app, { haptics: true, sound: false });
});

test("turning Haptics off stops vibration", async ({ app }) => {
  await app.toggleSwitch("Haptics");

  await expectPersistentEffect(app, () =>
    expectBreathingCues(app, { haptics: false, sound: false }),
  );
});

test("turning Sound on plays the cues", async ({ app }) => {
  await app.toggleSwitch("Sound");

  await expectPersistentEffect(app, () => expectBreathingCues(app, { haptics: true, sound: true }));
});

test("the default rounds preset a breathing session", async ({ app }) => {
  await app.tapButtonRepeatedly("More rounds", 2);

  await expectPersistentEffect(app, async () => {
    await app.tapButtons(/^Box Breathing/);
    await expect(app.getByText("8 rounds")).toBeVisible();
  });
});

test("About shows the version, privacy promise, disclaimer and credits", async ({ app }) => {
  await app.tapButtons("About Cradletide");

  await expect(app.getByText(/^Version \d+\.\d+\.\d+$/)).toBeVisible();
  await expect(app.page.getByRole("heading", { level: 2 })).toHaveText([
    "Your privacy",
    "Not medical advice",
    "With thanks",
  ]);
});

test("clearing a detail also discards its unsaved draft", async ({ app }) => {
  await app.relaunch("sample");
  await app.tapButtons("Settings", /^Care team/);
  await app.getTextbox("Care team’s number").fill("020 79");

  await app.tapButtons("Close", "Clear care team’s number", /^Care team/);

  await expect(app.getTextbox("Care team’s number")).toHaveValue("");
});
