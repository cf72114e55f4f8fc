import type { Page } from "@playwright/test";

/**
 * A browser has no text-size setting that reaches React Native, so this does what a phone does at
 * 200%: it enlarges each text by as much as its own `maxFontSizeMultiplier` allows.
 */
export async function enlargeText(page: Page): Promise<void> {
  await page.addInitScript(`{
    const done = new WeakSet();
    new MutationObserver(() => {
      for (const text of document.querySelectorAll("div[dir=auto], h1, h2, input, textarea")) {
        if (done.has(text)) continue;
        done.add(text);
        let fiber = text[Object.keys(text).find((key) => key.startsWith("__reactFiber"))];
        let scale = 2;
        for (let up = 0; fiber && up < 3; up++, fiber = fiber.return) {
          const props = fiber.memoizedProps;
          scale = props?.allowFontScaling === false ? 1 : Math.min(scale, props?.maxFontSizeMultiplier ?? 2);
        }
        const { fontSize, lineHeight } = getComputedStyle(text);
        text.style.fontSize = parseFloat(fontSize) * scale + "px";
        text.style.lineHeight = parseFloat(lineHeight) * scale + "px";
      }
    }).observe(document, { childList: true, subtree: true });
  }`);
}
