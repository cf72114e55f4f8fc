import type { Clock } from "@/lib/device/clock";
import { playHapticPattern } from "@/lib/device/haptics";
import { quietly } from "@/lib/device/quietly";
import { createSoundLoader, type Sound } from "@/lib/device/sound";
import { type Cue, isSwell, type Signal, TOO_LATE_MS } from "@/lib/rules/cues";
import { SECOND } from "@/lib/rules/durations";
import type { Phase } from "@/lib/rules/timeline";

import type { Prefs } from "./storage/format";
import type { Value } from "./value";

/** Decides from the preferences which sounds and haptics play. */
export type Cues = {
  signal(signal: Signal): void;
  /** Plays the cues for `phase`, which began at `beganAt`. Returns a function that stops them. */
  follow(phase: Phase, beganAt: number): () => void;
};

type StopPlayback = () => void;

export function createCues(prefs$: Value<Prefs>, clock: Clock): Cues {
  const loadSound = createSoundLoader();
  let lastHapticAt = -Infinity;
  let stopLastHaptic: StopPlayback | undefined;

  function isOverdue(dueAt: number): boolean {
    return clock.now() - dueAt > TOO_LATE_MS;
  }

  function playHaptic(cue: Cue, dueAt: number): StopPlayback | undefined {
    // A surge's first inhale coincides with "surgeStart", which takes priority.
    const overlapsSignal = isSwell(cue) && Math.abs(clock.now() - lastHapticAt) < TOO_LATE_MS;
    if (!prefs$.get().hapticsOn || isOverdue(dueAt) || overlapsSignal) return undefined;
    stopLastHaptic?.();
    lastHapticAt = clock.now();
    stopLastHaptic = playHapticPattern(cue);
    return stopLastHaptic;
  }

  /** A swell starts at its offset from `dueAt`; any other cue is dropped once overdue. */
  function playSound(cue: Cue, dueAt: number, phaseSeconds?: number): StopPlayback | undefined {
    if (!prefs$.get().soundOn) return undefined;
    let isCancelled = false;
    let playingSound: Sound | undefined;
    void quietly(async () => {
      const sound = await loadSound(cue, phaseSeconds);
      await sound.seekTo(isSwell(cue) ? Math.max(0, clock.now() - dueAt) / SECOND : 0);
      if (isCancelled || (!isSwell(cue) && isOverdue(dueAt))) return;
      playingSound = sound;
      sound.play();
    });
    return () => {
      isCancelled = true;
      void quietly(() => playingSound?.stop());
    };
  }

  return {
    signal(signal) {
      playHaptic(signal, clock.now());
      playSound(signal, clock.now());
    },
    follow({ kind, seconds }, beganAt) {
      const stopHaptic = playHaptic(kind, beganAt);
      let stopSound = playSound(kind, beganAt, seconds);
      let wasSoundOn = prefs$.get().soundOn;
      // `soundOn` takes effect mid-phase. Other preferences must not restart the sound.
      const unsubscribe = prefs$.onChange(({ soundOn }) => {
        if (soundOn === wasSoundOn) return;
        wasSoundOn = soundOn;
        stopSound?.();
        stopSound = playSound(kind, beganAt, seconds);
      });
      return () => {
        unsubscribe();
        stopHaptic?.();
        stopSound?.();
      };
    },
  };
}
