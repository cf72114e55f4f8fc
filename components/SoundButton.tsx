import type { ReactElement } from "react";

import { usePref, useStore } from "@/lib/hooks/useStore";

import { RoundButton } from "./RoundButton";

export function SoundButton(): ReactElement {
  const { setPrefs } = useStore();
  const soundOn = usePref("soundOn");
  return (
    <RoundButton
      role="switch"
      label="Sound"
      aria-checked={soundOn}
      icon={soundOn ? "volume-medium-outline" : "volume-mute-outline"}
      onPress={() => setPrefs({ soundOn: !soundOn })}
    />
  );
}
