import { Root } from "@/app/Root";
import { DeferredMount } from "@/components/DeferredMount";
import { type Clock, phoneClock } from "@/lib/device/clock";
import { createValue } from "@/lib/state/value";
import { registerRootComponent } from "expo";
import type { ReactElement } from "react";

import { createBrowserBilling } from "./billing";
import { BrowserDatePicker } from "./BrowserDatePicker";
import { PicturePreloader } from "./PicturePreloader";
import { browserSecureStorage } from "./secureStorage";
import { applyDataOptions } from "./seed";
import { SharedText } from "./SharedText";
import { suppressVibrationUntilUserGesture } from "./vibration";

const DATA_OPTIONS = ["access", "surges", "sample", "large"];

export async function startInBrowser(): Promise<void> {
  const address = new URL(location.href);
  const options = address.searchParams;
  const billing = createBrowserBilling(options);
  // expo-localization reports no 24-hour preference in a browser.
  const clock: Clock = { ...phoneClock, uses24Hours: () => options.get("hours") === "24" };
  const shared$ = createValue<string | undefined>(undefined);

  if (DATA_OPTIONS.some((name) => options.has(name))) {
    await applyDataOptions(options, billing);
    // Taken out of the address, so that a reload is a plain relaunch.
    for (const name of DATA_OPTIONS) options.delete(name);
    history.replaceState(null, "", address);
  }

  suppressVibrationUntilUserGesture();
  registerRootComponent((): ReactElement => (
    <Root
      billing={billing}
      clock={clock}
      secureStorage={browserSecureStorage}
      share={async (text) => shared$.set(text)}
      DatePicker={BrowserDatePicker}
    >
      <DeferredMount>
        <PicturePreloader />
      </DeferredMount>
      <SharedText text$={shared$} />
    </Root>
  ));
}
