import { type BrowserContextOptions, chromium } from "@playwright/test";
import { setTimeout as sleep } from "node:timers/promises";

import { freezeScreen } from "@/test/browser/support/animations";
import {
  AppDriver,
  DEFAULT_VIEWPORT,
  SMALL_VIEWPORT,
  TIME_ZONE,
} from "@/test/browser/support/appDriver";
import { LAUNCH_OPTIONS } from "@/test/browser/support/chromium";
import { enlargeText } from "@/test/browser/support/largeText";
import { SCREEN_FLOWS } from "@/test/browser/support/screenFlows";
import { serveDevBuild } from "@/test/browser/support/serve";

const OUTPUT_DIRECTORY = "dist/screenshots";
const SCROLL_DURATION_MS = 500;

const VARIANTS: Record<string, BrowserContextOptions> = {
  day: { viewport: DEFAULT_VIEWPORT, colorScheme: "light" },
  night: { viewport: DEFAULT_VIEWPORT, colorScheme: "dark" },
  "small-day": { viewport: SMALL_VIEWPORT, colorScheme: "light" },
  "small-night": { viewport: SMALL_VIEWPORT, colorScheme: "dark" },
  "large-text": { viewport: SMALL_VIEWPORT, colorScheme: "light" },
  wide: { viewport: { width: 1100, height: 800 }, colorScheme: "light" },
};

/** Captures every screen in each of `variantNames`. */
async function captureScreenshots(variantNames: string[]): Promise<void> {
  const baseURL = await serveDevBuild();
  const browser = await chromium.launch(LAUNCH_OPTIONS);
  for (const variantName of variantNames) {
    const directory = `${OUTPUT_DIRECTORY}/${variantName}`;
    const captures = Object.entries(SCREEN_FLOWS).map(async ([flowName, runFlow]) => {
      const page = await browser.newPage({
        ...VARIANTS[variantName],
        baseURL,
        deviceScaleFactor: 2,
        timezoneId: TIME_ZONE,
      });
      if (variantName === "large-text") await enlargeText(page);
      let screenCount = 0;
      await runFlow(new AppDriver(page), async (screenName) => {
        await sleep(SCROLL_DURATION_MS);
        await freezeScreen(page);
        screenCount += 1;
        const sequenceNumber = String(screenCount).padStart(2, "0");
        await page.screenshot({
          path: `${directory}/${flowName}-${sequenceNumber}-${screenName}.png`,
        });
      });
      await page.close();
    });
    await Promise.all(captures);
    console.log(directory);
  }
  await browser.close();
}

const requestedVariants = process.argv.slice(2);
void captureScreenshots(requestedVariants.length > 0 ? requestedVariants : Object.keys(VARIANTS));
