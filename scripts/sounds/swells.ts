// A swell melts from note to note. One long glide would sound like a siren and leave the key.
import { amplify, ease, mix, type Signal } from "./signal";
import { pad } from "./voices";

// The first note comes in quickly, so that the change of phase is heard at once.
const ATTACK_SECONDS = 0.14;
// The share of a note's turn that it spends melting into the next.
const MELT_SHARE = 0.7;
// Passed notes stay under an inhale, so that it fills out into a chord.
const INHALE_LINGER_LEVEL = 0.35;
// The quiet end of a swell must still be heard over music.
const INHALE_START_LEVEL = 0.65;
const EXHALE_END_LEVEL = 0.3;

function melody(notes: readonly number[], totalSeconds: number, lingerLevel: number): Signal {
  const turnSeconds = totalSeconds / notes.length;
  const arrival = (turn: number, seconds: number): number =>
    turn < notes.length ? ease((seconds / turnSeconds - turn) / MELT_SHARE + 0.5) : 0;
  // Notes trade power rather than level, or the swell would dip between them.
  const voices = notes.map((hertz, turn) =>
    amplify(pad(hertz), (seconds) =>
      Math.sqrt(arrival(turn, seconds) - (1 - lingerLevel ** 2) * arrival(turn + 1, seconds)),
    ),
  );
  return amplify(mix(voices), (seconds) => ease(seconds / ATTACK_SECONDS));
}

export function fillingSwell(notes: readonly number[], totalSeconds: number): Signal {
  return amplify(
    melody(notes, totalSeconds, INHALE_LINGER_LEVEL),
    (seconds) => INHALE_START_LEVEL + (1 - INHALE_START_LEVEL) * ease(seconds / totalSeconds),
  );
}

export function ebbingSwell(notes: readonly number[], totalSeconds: number): Signal {
  return amplify(
    melody(notes, totalSeconds, 0),
    (seconds) => 1 - (1 - EXHALE_END_LEVEL) * ease(seconds / totalSeconds),
  );
}
