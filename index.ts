import { registerRootComponent } from "expo";
import { createElement } from "react";

import { PHONE_SERVICES } from "@/app/phoneServices";
import { Root } from "@/app/Root";
import { holdSplash } from "@/lib/device/window";

holdSplash();
// A publisher's store adapter joins these services as `billing`: see docs/billing.md.
registerRootComponent(() => createElement(Root, PHONE_SERVICES));
