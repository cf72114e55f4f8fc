import type { Page } from "@playwright/test";

/** Finishes what is fading in, and holds what moves slowly a little way into its movement. */
export async function holdAnimations(page: Page): Promise<void> {
  await page.evaluate(() => {
    for (const animation of document.getAnimations()) {
      const duration = Number(animation.effect?.getTiming().duration);
      if (duration < 400) {
        animation.finish();
      } else {
        animation.pause();
        animation.currentTime = 1500;
      }
    }
  });
}
