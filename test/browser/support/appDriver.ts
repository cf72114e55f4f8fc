import type { Locator, Page } from "@playwright/test";

type AccessibleName = string | RegExp;

export const DEFAULT_VIEWPORT = { width: 390, height: 844 };
export const SMALL_VIEWPORT = { width: 320, height: 568 };

/** The half-hour offset exposes any duration that is formatted as a date. */
export const TIME_ZONE = "Asia/Kolkata";

/** Parses an ISO 8601 `localTime` without an offset as a time in `TIME_ZONE`. */
export function parseLocalTime(localTime: string): Date {
  return new Date(`${localTime}+05:30`);
}

/** Page object for the dev build. The page's clock is paused and advances only on request. */
export class AppDriver {
  constructor(readonly page: Page) {}

  /** `query` holds dev options, such as "access=full&surges=8". */
  async launch(query = "", now = parseLocalTime("2027-03-05T02:44:00")): Promise<void> {
    await this.page.clock.install({ time: now.getTime() - 60_000 });
    await this.page.clock.pauseAt(now);
    await this.relaunch(query);
  }

  /** Simulates a force-quit: only persisted state survives. */
  async relaunch(query = ""): Promise<void> {
    await this.page.goto(`/?${query}`);
    await this.page.getByRole("button").first().waitFor();
  }

  /** Relaunches with the device clock set to `now`. */
  async relaunchAt(now: Date, query = ""): Promise<void> {
    await this.page.clock.setSystemTime(now);
    await this.relaunch(query);
  }

  /** Launches at the default time, with an Entitlement that expires 60 seconds later. */
  async launchMinuteBeforeExpiry(query = ""): Promise<void> {
    await this.launch("access=full", parseLocalTime("2026-03-05T02:45:00"));
    await this.relaunchAt(parseLocalTime("2027-03-05T02:44:00"), query);
  }

  getButton(name: AccessibleName): Locator {
    return this.page.getByRole("button", { name, exact: true });
  }

  getTextbox(name: string): Locator {
    return this.page.getByRole("textbox", { name });
  }

  getSwitch(name: string): Locator {
    return this.page.getByRole("switch", { name, exact: true });
  }

  getRadio(name: string): Locator {
    return this.page.getByRole("radio", { name, exact: true });
  }

  getHeading(name: AccessibleName): Locator {
    return this.page.getByRole("heading", { name, exact: true });
  }

  /** Matches any open sheet when `name` is omitted. */
  getDialog(name?: AccessibleName): Locator {
    return this.page.getByRole("dialog", { name, exact: true });
  }

  getConfirmation(): Locator {
    return this.page.getByRole("alertdialog");
  }

  getAlert(): Locator {
    return this.page.getByRole("alert");
  }

  getPaywall(): Locator {
    return this.getHeading("Everything, for 12 months");
  }

  getByTestId(testId: string): Locator {
    return this.page.getByTestId(testId).filter({ visible: true });
  }

  getByText(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  /** Taps the buttons in `names`, in order. */
  async tapButtons(...names: AccessibleName[]): Promise<void> {
    for (const name of names) await this.getButton(name).click();
  }

  async tapButtonRepeatedly(name: AccessibleName, tapCount: number): Promise<void> {
    for (let tapIndex = 0; tapIndex < tapCount; tapIndex++) await this.getButton(name).click();
  }

  /** Passes the three cards and leaves the profile form empty. */
  async completeOnboarding(): Promise<void> {
    await this.tapButtonRepeatedly("Continue", 4);
  }

  async selectTab(name: string): Promise<void> {
    await this.page.getByRole("tab", { name }).click();
  }

  async toggleSwitch(name: string): Promise<void> {
    await this.getSwitch(name).click();
  }

  async selectMenuItem(name: AccessibleName): Promise<void> {
    await this.tapButtons("Labour menu", name);
  }

  /** Returns the text in the share sheet stand-in, and closes the sheet. */
  async readSharedText(): Promise<string> {
    const sharedText = await this.getByTestId("shared-text").innerText();
    await this.getDialog("Ready to share").getByRole("button", { name: "Close" }).click();
    return sharedText;
  }

  /** Advances the clock and fires every timer at its due time. */
  async runClock(seconds: number): Promise<void> {
    await this.page.clock.runFor(seconds * 1000);
  }

  /** Advances the clock and fires each due timer once, as on a suspended device. */
  async fastForwardClock(seconds: number): Promise<void> {
    await this.page.clock.fastForward(seconds * 1000);
  }

  /** Records one surge, then advances the clock to `gapSeconds` after its start. */
  async recordSurge(durationSeconds: number, gapSeconds = durationSeconds): Promise<void> {
    await this.getByTestId("surge-start").click();
    await this.fastForwardClock(durationSeconds);
    await this.getByTestId("surge-end").click();
    await this.fastForwardClock(gapSeconds - durationSeconds);
  }

  /** React Native for Web maps `visibilityState` to `AppState`. */
  async setVisibility(visibilityState: "hidden" | "visible"): Promise<void> {
    await this.page.evaluate((value) => {
      Object.defineProperty(document, "visibilityState", { value, configurable: true });
      document.dispatchEvent(new Event("visibilitychange"));
    }, visibilityState);
  }

  /** Returns the `data` field of every stored document of `kind`. */
  readDocuments<Data>(kind: string): Promise<Data[]> {
    return this.page.evaluate(
      (prefix) =>
        Object.entries<string>({ ...localStorage })
          .filter(([key]) => key.startsWith(prefix) && key.endsWith("/b"))
          .map(([, text]) => JSON.parse(text).data),
      `cradletide/${kind}/`,
    );
  }
}
