import type { JSHandle } from "@playwright/test";

import type { AppDriver } from "./appDriver";

type PlayedCues = { haptics: boolean; sound: boolean };

/** Stubs vibration and audio playback until the next relaunch, and records whether each is used. */
export function installCueSpy(app: AppDriver): Promise<JSHandle<PlayedCues>> {
  return app.page.evaluateHandle(() => {
    const playedCues = { haptics: false, sound: false };
    navigator.vibrate = () => {
      playedCues.haptics = true;
      return true;
    };
    HTMLMediaElement.prototype.play = async () => {
      playedCues.sound = true;
    };
    return playedCues;
  });
}
