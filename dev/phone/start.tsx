import { PHONE_SERVICES } from "@/app/phoneServices";
import { Root } from "@/app/Root";
import { holdSplash } from "@/lib/device/window";
import { createBillingStub } from "@/test/support/billingStub";
import { registerRootComponent } from "expo";
import type { ReactElement } from "react";

const billing = createBillingStub();

holdSplash();
registerRootComponent((): ReactElement => <Root {...PHONE_SERVICES} billing={billing} />);
