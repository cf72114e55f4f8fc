import { PHONE_SERVICES } from "@/app/phoneServices";
import { Root } from "@/app/Root";
import { holdSplash } from "@/lib/device/window";
import { createBillingStub } from "@/test/support/billingStub";
import { registerRootComponent } from "expo";
import type { ReactElement } from "react";
import { Platform } from "react-native";

import { startInBrowser } from "./browser/start";

function startOnPhone(): void {
  const billing = createBillingStub();
  holdSplash();
  registerRootComponent((): ReactElement => <Root {...PHONE_SERVICES} billing={billing} />);
}

if (Platform.OS === "web") void startInBrowser();
else startOnPhone();
