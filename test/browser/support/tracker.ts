import { expect, type Locator } from "@playwright/test";

import type { AppDriver } from "./appDriver";
import { readRowTexts } from "./lists";

export function getSurgeRow(app: AppDriver, surgeNumber: number): Locator {
  return app.getButton(new RegExp(`^Surge ${surgeNumber} began`));
}

/** Asserts the top rows of the surge list, each as "number | began | lasted | gap". */
export async function expectNewestSurges(app: AppDriver, expectedRows: string[]): Promise<void> {
  await expect
    .poll(async () => {
      const rows = await readRowTexts(app.getButton(/^Surge \d+ began/));
      return rows.slice(0, expectedRows.length);
    })
    .toEqual(expectedRows);
}

export async function expectAverages(
  app: AppDriver,
  expected: { duration: string; gap: string },
): Promise<void> {
  await expect(app.getByTestId("surge-averages")).toHaveText(
    new RegExp(`^${expected.duration}Average duration${expected.gap}Average gap`),
  );
}

/** Asserts every fact in "For the call" or on an ended session, each as "label | value". */
export async function expectFacts(app: AppDriver, expectedFacts: string[]): Promise<void> {
  await expect.poll(() => readRowTexts(app.page.getByRole("listitem"))).toEqual(expectedFacts);
}
