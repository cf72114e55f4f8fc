import { test as baseTest, expect } from "@playwright/test";

import { AppDriver } from "./appDriver";
import { serveDevBuild } from "./serve";

export const test = baseTest.extend<{ app: AppDriver }, { serverOrigin: string }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured first parameter.
  serverOrigin: [async ({}, provide) => provide(await serveDevBuild()), { scope: "worker" }],

  baseURL: ({ serverOrigin }, provide) => provide(serverOrigin),

  /** Fails the test on any console error or warning, uncaught exception or cross-origin request. */
  app: async ({ page, serverOrigin }, provide) => {
    const errors: string[] = [];
    page.on("pageerror", (error) => errors.push(`Uncaught exception: ${error.message}`));
    page.on("console", (message) => {
      if (["error", "warning"].includes(message.type())) errors.push(message.text());
    });
    page.on("request", (request) => {
      const { origin, protocol } = new URL(request.url());
      if (protocol !== "data:" && origin !== serverOrigin) {
        errors.push(`Cross-origin request: ${request.url()}`);
      }
    });
    await provide(new AppDriver(page));
    expect(errors).toEqual([]);
  },
});

export { expect };
