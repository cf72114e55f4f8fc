import type { Page } from "@playwright/test";

/** Flushes pending layout, finishes fade-ins, and pauses longer animations 1.5 s in. */
export async function freezeScreen(page: Page): Promise<void> {
  // A ResizeObserver callback marks a real frame, which the paused clock does not control.
  await page.evaluate(
    "new Promise((resolve) => new ResizeObserver(() => resolve()).observe(document.body))",
  );
  // React Native for Web delivers `onLayout` through a zero-delay timer.
  await page.clock.runFor(1);
  await page.evaluate(() => {
    for (const animation of document.getAnimations()) {
      const durationMs = Number(animation.effect?.getTiming().duration);
      if (durationMs < 400) {
        animation.finish();
      } else {
        animation.pause();
        animation.currentTime = 1500;
      }
    }
  });
}
