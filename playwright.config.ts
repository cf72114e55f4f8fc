import { defineConfig } from "@playwright/test";

import { DEFAULT_VIEWPORT, TIME_ZONE } from "./test/browser/support/appDriver";
import { LAUNCH_OPTIONS } from "./test/browser/support/chromium";

export default defineConfig({
  testDir: "test/browser",
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 10_000 },
  reporter: "list",
  use: {
    launchOptions: LAUNCH_OPTIONS,
    viewport: DEFAULT_VIEWPORT,
    timezoneId: TIME_ZONE,
    actionTimeout: 15_000,
  },
});
