import type { AppDriver } from "./support/appDriver";
import { expect, test } from "./support/fixtures";

const DAY_BACKGROUND = "rgb(253, 251, 247)";
const NIGHT_BACKGROUND = "rgb(23, 18, 16)";

/** Asserts the nearest non-transparent background colour behind the first heading. */
async function expectBackground(app: AppDriver, expectedColour: string): Promise<void> {
  const heading = app.page.getByRole("heading").first();
  const readBackground = () =>
    heading.evaluate((start) => {
      for (let element: Element | null = start; element; element = element.parentElement) {
        const { backgroundColor } = getComputedStyle(element);
        if (backgroundColor !== "rgba(0, 0, 0, 0)") return backgroundColor;
      }
      return null;
    });
  await expect.poll(readBackground).toBe(expectedColour);
}

test("the default appearance follows the system colour scheme", async ({ app }) => {
  await app.launch("access=free");
  await expectBackground(app, DAY_BACKGROUND);

  await app.page.emulateMedia({ colorScheme: "dark" });

  await expectBackground(app, NIGHT_BACKGROUND);
});

test("the Labour menu switches night colours on and off", async ({ app }) => {
  await app.launch("access=free&surges=1");
  await app.tapButtons("Labour menu");

  await app.toggleSwitch("Night colours");
  await expectBackground(app, NIGHT_BACKGROUND);

  await app.toggleSwitch("Night colours");
  await expectBackground(app, DAY_BACKGROUND);
});

const OVERRIDES = [
  { option: "Night", colorScheme: "light", background: NIGHT_BACKGROUND },
  { option: "Day", colorScheme: "dark", background: DAY_BACKGROUND },
] as const;

for (const { option, colorScheme, background } of OVERRIDES) {
  test(`${option} overrides a ${colorScheme} system, also after a relaunch`, async ({ app }) => {
    await app.page.emulateMedia({ colorScheme });
    await app.launch("access=free");
    await app.tapButtons("Settings");

    await app.getRadio(option).click();
    await expectBackground(app, background);

    await app.relaunch();
    await expectBackground(app, background);
  });
}
