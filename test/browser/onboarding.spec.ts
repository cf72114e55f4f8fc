import { type AppDriver, parseLocalTime, SMALL_VIEWPORT } from "./support/appDriver";
import { saveDueDate } from "./support/dueDate";
import { expect, test } from "./support/fixtures";

const CARD_TITLES = [
  "Meet your birth one breath at a time",
  "A steady companion through each surge",
  "Everything stays on your phone",
] as const;

async function launchProfileForm(app: AppDriver): Promise<void> {
  await app.launch("", parseLocalTime("2027-01-28T14:00:00"));
  await app.tapButtonRepeatedly("Continue", CARD_TITLES.length);
}

/** Playwright's touchscreen can only tap, so this uses the Chrome DevTools Protocol. */
async function swipeLeft({ page }: AppDriver): Promise<void> {
  const cdpSession = await page.context().newCDPSession(page);
  // Explicit timestamps fix the velocity. Otherwise machine load can turn the drag into a fling.
  let timestamp = Date.now() / 1000;
  for (const [index, x] of [350, 300, 200, 100, 50].entries()) {
    const type = index === 0 ? "touchStart" : "touchMove";
    const touchPoints = [{ x, y: 300 }];
    await cdpSession.send("Input.dispatchTouchEvent", { type, touchPoints, timestamp });
    timestamp += 0.2;
  }
  await cdpSession.send("Input.dispatchTouchEvent", {
    type: "touchEnd",
    touchPoints: [],
    timestamp,
  });
}

test("Continue steps through the three cards to the profile form", async ({ app }) => {
  await app.launch();

  for (const title of CARD_TITLES) {
    await expect(app.getHeading(title)).toBeInViewport({ ratio: 1 });
    await app.tapButtons("Continue");
  }

  await expect(app.getTextbox("First name")).toBeVisible();
});

test.describe("on a touch screen", () => {
  test.use({ hasTouch: true });

  test("a swipe moves to the next card", async ({ app }) => {
    await app.launch();
    // React Native for Web reports the end of a scroll from a timer.
    await app.page.clock.resume();

    await swipeLeft(app);

    await expect(app.getHeading(CARD_TITLES[1])).toBeInViewport({ ratio: 1 });
  });
});

test("two taps lead from first launch to a running surge", async ({ app }) => {
  await app.launch();

  await app.tapButtons("I’m in labour now");
  await app.runClock(1);
  await app.tapButtons("Surge Starts");
  await app.runClock(3);

  await expect(app.page.getByRole("timer")).toHaveText("0:03");
});

test("the name and due date reach the greeting, and onboarding shows once", async ({ app }) => {
  await launchProfileForm(app);
  await app.getTextbox("First name").fill(" Amara ");
  await saveDueDate(app, "2027-03-10");
  await app.tapButtons("Continue");

  await app.relaunch();

  await expect(app.getByTestId("greeting")).toHaveText("Good afternoon, Amara");
  await expect(app.getByText("Week 34")).toBeVisible();
});

test("a 41-character name is rejected", async ({ app }) => {
  await launchProfileForm(app);

  await app.getTextbox("First name").fill("a".repeat(41));
  await app.tapButtons("Continue");

  await expect(app.getAlert()).toContainText("A name can hold 40 characters.");
});

for (const timezoneId of ["Pacific/Auckland", "Asia/Kolkata", "America/Los_Angeles"]) {
  test.describe(`in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test("a due date of 10 March stays 10 March", async ({ app }) => {
      await launchProfileForm(app);
      await saveDueDate(app, "2027-03-10");
      await app.tapButtons("Continue");

      await app.relaunch();
      await app.tapButtons("Settings", "Due date, 10 March 2027");

      await expect(app.getTextbox("Due date")).toHaveValue("2027-03-10");
    });
  });
}

test.describe("on a small screen", () => {
  test.use({ viewport: SMALL_VIEWPORT });

  const NAMES = { "a 40-character name": "Wilhelmina".repeat(4), "an Arabic name": "نور الهدى" };

  for (const [description, name] of Object.entries(NAMES)) {
    test(`${description} fits in the greeting`, async ({ app }) => {
      await launchProfileForm(app);
      await app.getTextbox("First name").fill(name);
      await app.tapButtons("Continue");

      const greeting = app.getByTestId("greeting");
      await expect(greeting).toContainText(name);
      await expect(greeting).toBeInViewport({ ratio: 1 });
      const overflowWidth = await greeting.evaluate((text) => text.scrollWidth - text.clientWidth);
      expect(overflowWidth).toBe(0);
    });
  }
});
