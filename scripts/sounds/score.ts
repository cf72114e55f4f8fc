import type { Sound } from "./render";
import { type Signal, stagger } from "./signal";
import { ebbingSwell, fillingSwell } from "./swells";
import { chime, slide } from "./voices";

// F major, in hertz. It starts at F4 because a phone's speaker gives little under 300 Hz.
// The intervals are pure, because a piano's tuning makes a held chord flutter.
const F4 = 349.23;
const G4 = F4 * (9 / 8);
const A4 = F4 * (5 / 4);
const B_FLAT_4 = F4 * (4 / 3);
const C5 = F4 * (3 / 2);
const D5 = F4 * (5 / 3);
const F5 = F4 * 2;
const G5 = G4 * 2;
const A5 = A4 * 2;
const C6 = C5 * 2;

function inhale(seconds: number): Sound {
  const signal = fillingSwell([F4, A4, C5, F5], seconds);
  return { signal, seconds, fadeOutSeconds: 0.3, peak: 0.7 };
}

/** Opens on a note that the inhale never plays, so its first moment tells the two apart. */
function exhale(seconds: number): Sound {
  const signal = ebbingSwell([D5, B_FLAT_4, G4, F4], seconds);
  return { signal, seconds, fadeOutSeconds: 0.5, peak: 0.55 };
}

/** Squeeze and relax are the only sounds that bend, so they can't be taken for a chime. */
function bend(fromHertz: number, toHertz: number): Sound {
  return { signal: slide(fromHertz, toHertz), seconds: 0.6, fadeOutSeconds: 0.3, peak: 0.36 };
}

function peal(
  notes: readonly number[],
  { gapSeconds, ringSeconds }: { gapSeconds: number; ringSeconds: number },
): Signal {
  const chimes = notes.map((hertz) => chime(hertz, ringSeconds));
  return stagger(chimes, gapSeconds);
}

export const SOUNDS: Readonly<Record<string, Sound>> = {
  "inhale-4": inhale(4),
  "exhale-4": exhale(4),
  "exhale-6": exhale(6),
  "exhale-8": exhale(8),
  hold: { signal: chime(C5, 0.4), seconds: 0.8, fadeOutSeconds: 0.4, peak: 0.28 },
  squeeze: bend(F4, C5),
  relax: bend(C5, F4),
  floor: { signal: chime(G5, 0.07), seconds: 0.36, fadeOutSeconds: 0.1, peak: 0.5 },
  finish: {
    signal: peal([F4, A4, C5, A5, F5], { gapSeconds: 0.24, ringSeconds: 0.8 }),
    seconds: 2.5,
    fadeOutSeconds: 0.9,
    peak: 0.6,
  },
  // It sounds over the inhale's opening F: the rest of that chord, more than an octave above it.
  "surge-start": {
    signal: peal([A5, C6], { gapSeconds: 0.16, ringSeconds: 0.3 }),
    seconds: 1,
    fadeOutSeconds: 0.4,
    peak: 0.58,
  },
  "surge-end": {
    signal: peal([F5, C5, F4], { gapSeconds: 0.19, ringSeconds: 0.3 }),
    seconds: 1.2,
    fadeOutSeconds: 0.4,
    peak: 0.58,
  },
};
