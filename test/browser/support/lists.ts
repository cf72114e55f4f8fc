import type { Locator } from "@playwright/test";

/** Tall enough for FlashList to mount every row of a bundled list without scrolling. */
export const TALL_VIEWPORT = { width: 390, height: 2400 };

/**
 * Returns the text of each element in `rows`, top to bottom, with its lines joined by " | ".
 * FlashList recycles its rows, so DOM order differs from visual order.
 */
export function readRowTexts(rows: Locator): Promise<string[]> {
  return rows.evaluateAll((elements: HTMLElement[]) =>
    elements
      .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
      // Icons are glyphs in Unicode's Private Use Area.
      .map((element) => element.innerText.replace(/\p{Private_Use}/gu, ""))
      .map((text) => text.trim().replace(/\n+/g, " | ").replace(/\s/g, " ")),
  );
}
