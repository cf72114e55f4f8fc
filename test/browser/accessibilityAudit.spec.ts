import { AxeBuilder } from "@axe-core/playwright";
import type { Page } from "@playwright/test";

import { freezeScreen } from "./support/animations";
import { SMALL_VIEWPORT } from "./support/appDriver";
import { expect, test } from "./support/fixtures";
import { enlargeText } from "./support/largeText";
import { SCREEN_FLOWS } from "./support/screenFlows";

// The themes differ only in colour, so the other rules run once. `undefined` selects every rule.
const AXE_RULES = { light: undefined, dark: ["color-contrast"] };
const MIN_TARGET_SIZE = 48;
const CONTROL_SELECTOR = [
  "button",
  "input",
  "textarea",
  ...["button", "tab", "switch", "radio", "slider"].map((role) => `[role=${role}]`),
].join();

async function findAxeViolations(page: Page, runOnly?: string[]): Promise<string[]> {
  let isRunning = true;
  const analysis = new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ["violations"], runOnly })
    .analyze()
    .finally(() => (isRunning = false));
  // axe yields through zero-delay timers, which the paused clock fires only on request.
  while (isRunning) await page.clock.runFor(1);
  const { violations } = await analysis;
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

function findUndersizedControls(page: Page): Promise<string[]> {
  return page.locator(CONTROL_SELECTOR).evaluateAll(
    (controls: HTMLElement[], minSize) =>
      controls
        .filter((control) => !control.closest("[aria-hidden=true]"))
        .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < minSize)
        .map((control) => control.outerHTML),
    MIN_TARGET_SIZE,
  );
}

/** Returns text that overflows the viewport's width, or its height with no scroll view around it. */
function findClippedText(page: Page): Promise<string[]> {
  return page.locator("[dir=auto]").evaluateAll((elements) => {
    const isScrollable = (element: Element | null): boolean =>
      element !== null &&
      (getComputedStyle(element).overflowY === "auto" || isScrollable(element.parentElement));
    return elements
      .filter((element) => !element.closest("[aria-hidden=true]"))
      .filter((element) => {
        const { left, right, top, bottom } = element.getBoundingClientRect();
        const overflowsVertically = top < 0 || bottom > innerHeight;
        return left < 0 || right > innerWidth || (overflowsVertically && !isScrollable(element));
      })
      .map((element) => element.textContent);
  });
}

for (const [flowName, runFlow] of Object.entries(SCREEN_FLOWS)) {
  for (const colorScheme of ["light", "dark"] as const) {
    test(`${flowName} screens pass axe and have 48×48 targets (${colorScheme})`, async ({
      app,
      page,
    }) => {
      await page.emulateMedia({ colorScheme });

      await runFlow(app, async (screenName) => {
        await freezeScreen(page);
        expect.soft(await findAxeViolations(page, AXE_RULES[colorScheme]), screenName).toEqual([]);
        expect.soft(await findUndersizedControls(page), screenName).toEqual([]);
      });
    });
  }

  test(`${flowName} screens clip no text at 200% on a small viewport`, async ({ app, page }) => {
    await page.setViewportSize(SMALL_VIEWPORT);
    await enlargeText(page);

    await runFlow(app, async (screenName) => {
      await freezeScreen(page);
      await expect.poll(() => findClippedText(page), screenName).toEqual([]);
    });
  });
}
