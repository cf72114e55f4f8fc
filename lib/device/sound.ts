import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from "expo-audio";

import exhale4 from "@/assets/sounds/exhale-4.wav";
import exhale6 from "@/assets/sounds/exhale-6.wav";
import exhale8 from "@/assets/sounds/exhale-8.wav";
import finish from "@/assets/sounds/finish.wav";
import floor from "@/assets/sounds/floor.wav";
import hold from "@/assets/sounds/hold.wav";
import inhale from "@/assets/sounds/inhale-4.wav";
import relax from "@/assets/sounds/relax.wav";
import squeeze from "@/assets/sounds/squeeze.wav";
import surgeEnd from "@/assets/sounds/surge-end.wav";
import surgeStart from "@/assets/sounds/surge-start.wav";
import type { Cue } from "@/lib/rules/cues";

/** Gives the player for a cue. `seconds` picks the exhale that is as long as its phase. */
export type SoundPlayers = (cue: Cue, seconds?: number) => Promise<AudioPlayer>;

const SOUNDS: Record<Cue, number> = {
  inhale,
  hold,
  exhale: exhale4,
  squeeze,
  relax,
  lift: floor,
  lower: floor,
  finish,
  surgeStart,
  surgeEnd,
};

const LONGER_EXHALES: Partial<Record<number, number>> = { 6: exhale6, 8: exhale8 };

export function createSoundPlayers(): SoundPlayers {
  const players = new Map<number, AudioPlayer>();
  return async (cue, seconds = 0) => {
    // Without this, a cue would stop her own music and the silent switch would mute it.
    if (players.size === 0) {
      await setAudioModeAsync({ interruptionMode: "mixWithOthers", playsInSilentMode: true });
    }
    const source = (cue === "exhale" && LONGER_EXHALES[seconds]) || SOUNDS[cue];
    // iOS would otherwise close the audio session as one cue ends, just as the next begins.
    const player =
      players.get(source) ?? createAudioPlayer(source, { keepAudioSessionActive: true });
    players.set(source, player);
    return player;
  };
}
