import type { Page } from "@playwright/test";

/**
 * Simulates a 200% system font scale, which React Native for Web does not support. It drops
 * `maxFontSizeMultiplier` and `allowFontScaling` too, so they are read from the owning fibers.
 */
export async function enlargeText(page: Page): Promise<void> {
  await page.addInitScript(`{
    const getFontScale = (element) => {
      const fiberKey = Object.keys(element).find((key) => key.startsWith("__reactFiber"));
      for (let fiber = element[fiberKey].return; typeof fiber.type !== "string"; fiber = fiber.return) {
        const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
        if (allowFontScaling === false) return 1;
        if (maxFontSizeMultiplier) return Math.min(2, maxFontSizeMultiplier);
      }
      return 2;
    };
    const scaledElements = new WeakSet();
    new MutationObserver(() => {
      for (const element of document.querySelectorAll("[dir=auto], span")) {
        if (scaledElements.has(element)) continue;
        scaledElements.add(element);
        const { fontSize, lineHeight } = getComputedStyle(element);
        element.style.fontSize = parseFloat(fontSize) * getFontScale(element) + "px";
        element.style.lineHeight = parseFloat(lineHeight) * getFontScale(element) + "px";
      }
    }).observe(document, { childList: true, subtree: true });
  }`);
}
