import { type ReactElement, useState } from "react";

import { AboutYou } from "./AboutYou";
import { WelcomeCards } from "./WelcomeCards";

export function OnboardingScreen(): ReactElement {
  const [welcomed, setWelcomed] = useState(false);
  return welcomed ? <AboutYou /> : <WelcomeCards onDone={() => setWelcomed(true)} />;
}
