import { ease, SAMPLE_RATE, type Signal } from "./signal";

export interface Sound {
  signal: Signal;
  seconds: number;
  fadeOutSeconds: number;
  /** The loudest sample, as a share of full scale. */
  peak: number;
}

export function render({ signal, seconds, fadeOutSeconds, peak }: Sound): Float64Array {
  const length = Math.round(seconds * SAMPLE_RATE);
  const samples = Float64Array.from({ length }, (_, index) => {
    const secondsLeft = (length - 1 - index) / SAMPLE_RATE;
    return signal(index / SAMPLE_RATE) * ease(secondsLeft / fadeOutSeconds);
  });
  const loudest = samples.reduce((most, sample) => Math.max(most, Math.abs(sample)), 0);
  return samples.map((sample) => (sample * peak) / loudest);
}
