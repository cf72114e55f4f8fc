import { type AppDriver, DEFAULT_VIEWPORT, SMALL_VIEWPORT } from "./support/appDriver";
import { expect, test } from "./support/fixtures";

type Bounds = { x: number; y: number; width: number; height: number };

const SURGE_BUTTON_NAME = /^Surge (Starts|Ends)$/;

/** Every sheet that can be open between surges, by title. */
const SHEET_OPENERS: Record<string, (app: AppDriver) => Promise<void>> = {
  "Labour menu": (app) => app.tapButtons("Labour menu"),
  "Add Note": (app) => app.selectMenuItem("Add Note"),
  "Add a missed surge": (app) => app.selectMenuItem("Add a missed surge"),
  "End Session": (app) => app.selectMenuItem("End Session"),
  "For the call": (app) => app.tapButtons("For the call"),
  "Care team’s number": (app) => app.tapButtons("For the call", "Call"),
  "Keep this surge?": (app) => app.recordSurge(2),
  "That one lasted 0:45": (app) => app.recordSurge(45),
  "Adjust times": async (app) => {
    await app.recordSurge(45);
    await app.tapButtons("Adjust times");
  },
};

/** Asserts that the button is at `expectedBounds`, and topmost along its whole height. */
async function expectButtonExposed(app: AppDriver, expectedBounds: Bounds): Promise<void> {
  const button = app.getButton(SURGE_BUTTON_NAME);
  expect(await button.boundingBox()).toEqual(expectedBounds);
  const hitResults = await button.evaluate(
    (element, { x, y, width, height }) =>
      [y + 1, y + height / 2, y + height - 1].map((pointY) =>
        element.contains(document.elementFromPoint(x + width / 2, pointY)),
      ),
    expectedBounds,
  );
  expect(hitResults).toEqual([true, true, true]);
}

/** Taps the centre of `bounds` by coordinates, and asserts that the button becomes `expectedName`. */
async function expectTapToggles(
  app: AppDriver,
  bounds: Bounds,
  expectedName: string,
): Promise<void> {
  // Outlasts both the double-tap guard and the under-5-seconds threshold.
  await app.fastForwardClock(10);
  await expectButtonExposed(app, bounds);
  await app.page.mouse.click(bounds.x + bounds.width / 2, bounds.y + bounds.height / 2);
  await expect(app.getButton(expectedName)).toBeVisible();
}

async function launchAndMeasureButton(app: AppDriver): Promise<Bounds> {
  await app.launch("access=full&surges=0");
  return (await app.getButton(SURGE_BUTTON_NAME).boundingBox())!;
}

for (const viewport of [DEFAULT_VIEWPORT, SMALL_VIEWPORT]) {
  test.describe(`the surge button at ${viewport.width}×${viewport.height}`, () => {
    test.use({ viewport });

    test("is at least 96 high and in the lower half of the screen", async ({ app }) => {
      const bounds = await launchAndMeasureButton(app);

      expect(bounds.height).toBeGreaterThanOrEqual(96);
      expect(bounds.y).toBeGreaterThan(viewport.height / 2);
      await expect(app.getButton(SURGE_BUTTON_NAME)).toBeInViewport({ ratio: 1 });
    });

    test("keeps its position over the tracker, overlay and 5-minute question", async ({ app }) => {
      const bounds = await launchAndMeasureButton(app);

      await test.step("raised overlay", async () => {
        await expectTapToggles(app, bounds, "Surge Ends");
        await expectTapToggles(app, bounds, "Surge Starts");
      });
      await test.step("lowered overlay", async () => {
        await app.tapButtons("Close");
        await expectTapToggles(app, bounds, "Surge Ends");
        await app.getByTestId("lower-overlay").click();
        await expectButtonExposed(app, bounds);
      });
      await test.step("menu during a surge", async () => {
        await app.tapButtons("Labour menu");
        await expectTapToggles(app, bounds, "Surge Starts");
      });
      await test.step("5-minute question", async () => {
        await expectTapToggles(app, bounds, "Surge Ends");
        await app.fastForwardClock(300);
        await expect(app.getDialog("Still in this surge?")).toBeVisible();
        await expectTapToggles(app, bounds, "Surge Starts");
      });
    });

    test("keeps its position over every sheet, which closes for the surge", async ({ app }) => {
      const bounds = await launchAndMeasureButton(app);

      for (const [title, openSheet] of Object.entries(SHEET_OPENERS)) {
        await test.step(title, async () => {
          await app.fastForwardClock(120);
          await openSheet(app);
          await expect(app.getDialog(title)).toBeVisible();

          await expectTapToggles(app, bounds, "Surge Ends");
          await expect(app.getDialog()).toHaveCount(0);

          await expectTapToggles(app, bounds, "Surge Starts");
          await app.tapButtons("Close");
        });
      }
    });
  });
}
