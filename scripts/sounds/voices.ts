import { amplify, ease, mix, type Signal } from "./signal";

// Levels of the harmonics, lowest first. The upper ones carry a low note through a small speaker.
const WARM_HARMONICS = [1, 0.3, 0.09, 0.02];
const CHIME_HARMONICS = [1, 0.28, 0.06];

const SHIMMER_RATIO = 1.003;
const SHIMMER_LEVEL = 0.05;
const MALLET_SECONDS = 0.014;
const SLIDE_ATTACK_SECONDS = 0.05;
const SLIDE_MIDDLE_SECONDS = 0.2;
const SLIDE_SPREAD_SECONDS = 0.03;

function sine(cycles: number): number {
  return Math.sin(2 * Math.PI * cycles);
}

function warmWave(cycles: number): number {
  return WARM_HARMONICS.reduce((sum, level, index) => sum + level * sine(cycles * (index + 1)), 0);
}

/** A held note. Two faint, detuned copies keep it from sounding like a monitor's beep. */
export function pad(hertz: number): Signal {
  return (seconds) => {
    const cycles = hertz * seconds;
    const shimmer = warmWave(cycles * SHIMMER_RATIO) + warmWave(cycles / SHIMMER_RATIO);
    return warmWave(cycles) + SHIMMER_LEVEL * shimmer;
  };
}

/** A bar struck with a felt mallet. Its upper harmonics die first, as on a real instrument. */
export function chime(hertz: number, ringSeconds: number): Signal {
  const harmonics = CHIME_HARMONICS.map((level, index): Signal => {
    const harmonic = index + 1;
    return (seconds) =>
      level * sine(hertz * harmonic * seconds) * Math.exp((-seconds * harmonic) / ringSeconds);
  });
  return amplify(mix(harmonics), (seconds) => ease(seconds / MALLET_SECONDS));
}

/** A hum that bends from one note to another and rests there. */
export function slide(fromHertz: number, toHertz: number): Signal {
  return (seconds) => {
    // The pitch follows a logistic curve. The wave needs the cycles so far, which is its integral.
    const bend = (seconds - SLIDE_MIDDLE_SECONDS) / SLIDE_SPREAD_SECONDS;
    const secondsAtTarget = SLIDE_SPREAD_SECONDS * Math.log1p(Math.exp(bend));
    const cycles = fromHertz * seconds + (toHertz - fromHertz) * secondsAtTarget;
    return warmWave(cycles) * ease(seconds / SLIDE_ATTACK_SECONDS);
  };
}
