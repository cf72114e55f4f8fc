import type { Clock } from "@/lib/device/clock";
import { buzz } from "@/lib/device/haptics";
import { quietly } from "@/lib/device/quietly";
import { createSoundPlayers } from "@/lib/device/sound";
import { type Cue, isSwell, type Signal, TOO_LATE_MS } from "@/lib/rules/cues";
import { SECOND } from "@/lib/rules/durations";
import type { Phase } from "@/lib/rules/timeline";

import type { Prefs } from "./storage/format";
import type { Value } from "./value";

/** The one place that decides what she hears and feels. */
export type Cues = {
  signal(signal: Signal): void;
  /** Guides her through a phase, until the function that it returns is called. */
  follow(phase: Phase, beganAt: number): () => void;
};

export function createCues(prefs$: Value<Prefs>, clock: Clock): Cues {
  const playerFor = createSoundPlayers();
  let lastBuzzAt = -Infinity;

  function touch(cue: Cue, dueAt: number): void {
    const now = clock.now();
    // A surge's first inhale falls on its start, and two patterns at once feel like neither.
    const crowded = Math.abs(now - lastBuzzAt) < TOO_LATE_MS && isSwell(cue);
    if (!prefs$.get().hapticsOn || now - dueAt > TOO_LATE_MS || crowded) return;
    lastBuzzAt = now;
    void quietly(() => buzz(cue));
  }

  function sound(cue: Cue, dueAt: number, seconds?: number): () => void {
    let wanted = prefs$.get().soundOn;
    let silence: (() => void) | undefined;
    void quietly(async () => {
      if (!wanted) return;
      const player = await playerFor(cue, seconds);
      await player.seekTo(isSwell(cue) ? Math.max(0, clock.now() - dueAt) / SECOND : 0);
      if (!wanted || (!isSwell(cue) && clock.now() - dueAt > TOO_LATE_MS)) return;
      silence = () => player.pause();
      player.play();
    });
    return () => {
      wanted = false;
      if (silence) void quietly(silence);
    };
  }

  return {
    signal(signal) {
      touch(signal, clock.now());
      sound(signal, clock.now());
    },
    follow({ kind, seconds }, beganAt) {
      touch(kind, beganAt);
      let stopSound = sound(kind, beganAt, seconds);
      // The sound switch takes effect mid-breath.
      const stopWatching = prefs$.onChange(() => {
        stopSound();
        stopSound = sound(kind, beganAt, seconds);
      });
      return () => {
        stopWatching();
        stopSound();
      };
    },
  };
}
