import type { Palette } from "../palette";
import { box, disc, line, ORIGIN, place, type Point, repeat, shape } from "../svg";

/** A leaf or petal, 100 long, that points up from the origin. */
export function leaf(colour: string): string {
  return shape("M0 0C-30 -22 -28 -68 0 -100C28 -68 30 -22 0 0Z", colour);
}

/** A leafy stem, 300 high, that rises from the origin and bows to the right. */
export function sprig(colour: string): string {
  const [bow, height, sideLeaves] = [50, 240, 8];
  const leafAt = (along: number, spread: number): string => {
    const heading = (Math.atan2(2 * bow * along, height) * 180) / Math.PI;
    const at: Point = [bow * along ** 2, -height * along];
    return place({ at, turn: heading + spread, scale: 0.9 - along * 0.26 }, leaf(colour));
  };
  return [
    line(`M0 0Q0 ${-height / 2} ${bow} ${-height}`, colour, 5),
    repeat(sideLeaves, (index) => leafAt(0.2 + index * 0.098, index % 2 ? -50 : 50)),
    leafAt(0.98, 4),
  ].join("");
}

/** Two sprigs from one root, for the corners of a scene. */
export function thicket(front: string, back: string): string {
  return (
    place({ at: [30, 0], turn: 28, scale: 0.72 }, sprig(back)) +
    place({ at: ORIGIN, turn: -8 }, sprig(front))
  );
}

/** A tuft of grass with round seed heads, 220 high. */
export function meadowTuft(stems: string, heads: string): string {
  const tips: Point[] = [
    [-52, -150],
    [6, -208],
    [62, -136],
  ];
  return [
    ...tips.map(
      ([x, y]) => line(`M0 0Q${x * 0.1} ${y * 0.6} ${x} ${y}`, stems, 4) + disc([x, y], 17, heads),
    ),
    shape("M-8 0Q-30 -70 -92 -92Q-44 -54 -28 0ZM8 0Q36 -62 104 -74Q50 -44 30 0Z", stems),
  ].join("");
}

export function cypress(at: Point, scale: number, colour: string): string {
  const crown = shape("M0 -12C-34 -12 -26 -76 0 -116C26 -76 34 -12 0 -12Z", colour);
  return place({ at, scale }, box([-3, -16], [6, 26], colour, 3), crown);
}

/** Copies of a shape turned about the origin, `step` degrees apart and centred on the vertical. */
export function fan(count: number, step: number, blade: string): string {
  return repeat(count, (index) =>
    place({ at: ORIGIN, turn: (index - (count - 1) / 2) * step }, blade),
  );
}

/** A lotus seen from the side, a bud when `openness` is low and in full flower at 1. */
export function lotus(openness: number, { clay, petal, pine }: Palette): string {
  const sepal = place({ at: ORIGIN, scale: 0.5 }, leaf(pine));
  return [
    fan(2, 148 * openness, leaf(petal.outer)),
    fan(4, 30 * openness, place({ at: ORIGIN, scale: 0.9 + openness * 0.14 }, leaf(clay.full))),
    fan(2, 62 * openness, place({ at: ORIGIN, scale: 0.94 }, leaf(petal.outer))),
    leaf(petal.inner),
    fan(2, 76 + 124 * openness, sepal),
  ].join("");
}
