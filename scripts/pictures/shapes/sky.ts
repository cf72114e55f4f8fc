import type { Palette } from "../palette";
import { disc, faded, place, type Point, repeat, shape } from "../svg";

/** Flat rings stand in for a gradient, which would band in the night palette. */
export function glow(centre: Point, radius: number, colour: string, strength = 0.18): string {
  const ringWidth = 16 + radius * 0.15;
  return repeat(2, (ring) =>
    faded(strength, disc(centre, radius + (ring + 1) * ringWidth, colour)),
  );
}

/** A pale sun to stand a subject against. Its rings need more strength than a bright sun's. */
export function paleSun(centre: Point, radius: number, colour: string): string {
  return glow(centre, radius, colour, 0.34) + disc(centre, radius, colour);
}

export function sun(centre: Point, radius: number, colour: string): string {
  return glow(centre, radius, colour) + disc(centre, radius, colour);
}

export function moon(at: Point, radius: number, colour: string): string {
  const crescent = shape("M10 -99.5A100 100 0 1 0 96 28A78 78 0 0 1 10 -99.5Z", colour);
  return place({ at, scale: radius / 100 }, crescent);
}

export function cloud(at: Point, scale: number, { mist }: Palette): string {
  const bank = shape(
    "M-130 0C-100 -6 -90 -24 -62 -24C-44 -58 10 -60 34 -30C74 -36 90 -8 136 0Z",
    mist,
  );
  return place({ at, scale }, bank, place({ at: [70, 42], scale: 0.5, mirror: true }, bank));
}

export function stars(colour: string, ...positions: Point[]): string {
  const star = shape("M0 -12Q2 -2 12 0Q2 2 0 12Q-2 2 -12 0Q-2 -2 0 -12Z", colour);
  return positions
    .map((at, index) => place({ at, scale: 1.1 - (index % 3) * 0.25 }, star))
    .join("");
}

export function birds(at: Point, scale: number, colour: string): string {
  const bird = shape("M-30 -8Q-12 -16 0 0Q12 -18 32 -14Q12 -9 1 9Q-12 -7 -30 -8Z", colour);
  return place({ at, scale }, bird, place({ at: [62, 30], scale: 0.7, turn: 8 }, bird));
}
