import { createAudioPlayer, setAudioModeAsync } from "expo-audio";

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

import { isForeground, onForegroundChange } from "./foreground";
import { quietly } from "./quietly";

export type Sound = { seekTo(seconds: number): Promise<void>; play(): void; stop(): void };

/** Returns the cached sound for `cue`. `phaseSeconds` selects the exhale of that duration. */
type SoundLoader = (cue: Cue, phaseSeconds?: number) => Promise<Sound>;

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

// The default on iOS is unlimited, which lets a seek end at any position.
const SEEK_TOLERANCE_MS = 0;

/** The player and its AppState listener last for the lifetime of the app. */
function createSound(source: number): Sound {
  // By default iOS deactivates the audio session when one cue ends, just as the next begins.
  const player = createAudioPlayer(source, { keepAudioSessionActive: true });
  const sound: Sound = {
    seekTo: (seconds) => player.seekTo(seconds, SEEK_TOLERANCE_MS, SEEK_TOLERANCE_MS),
    play() {
      player.muted = false;
      player.play();
    },
    stop() {
      // On foregrounding, expo-audio resumes any player that it suspended, even after `pause()`.
      player.muted = true;
      player.pause();
    },
  };
  onForegroundChange(() => {
    if (!isForeground()) void quietly(sound.stop);
  });
  return sound;
}

export function createSoundLoader(): SoundLoader {
  const soundsBySource = new Map<number, Sound>();
  return async (cue, phaseSeconds = 0) => {
    // The default mode interrupts other apps' audio and is muted by the silent switch.
    if (soundsBySource.size === 0) {
      await setAudioModeAsync({ interruptionMode: "mixWithOthers", playsInSilentMode: true });
    }
    const source = (cue === "exhale" && LONGER_EXHALES[phaseSeconds]) || SOUNDS[cue];
    const sound = soundsBySource.get(source) ?? createSound(source);
    soundsBySource.set(source, sound);
    return sound;
  };
}
