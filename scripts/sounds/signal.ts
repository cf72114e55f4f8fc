/** Nothing here sounds above 3.5 kHz, so a higher rate would only make the app larger. */
export const SAMPLE_RATE = 11_025;

/** A value that changes over time: a waveform, a level or a pitch. */
export type Signal = (seconds: number) => number;

/** Goes from 0 to 1 with no corner at either end, because a corner is heard as a click. */
export function ease(progress: number): number {
  return (1 - Math.cos(Math.PI * Math.min(1, Math.max(0, progress)))) / 2;
}

export function mix(signals: readonly Signal[]): Signal {
  return (seconds) => signals.reduce((sum, signal) => sum + signal(seconds), 0);
}

export function amplify(signal: Signal, level: Signal): Signal {
  return (seconds) => signal(seconds) * level(seconds);
}

/** Starts each signal `gapSeconds` after the one before and lets them overlap. */
export function stagger(signals: readonly Signal[], gapSeconds: number): Signal {
  return mix(
    signals.map((signal, index): Signal => {
      const start = index * gapSeconds;
      return (seconds) => (seconds < start ? 0 : signal(seconds - start));
    }),
  );
}
