import { PALETTES } from "./palette";
import { backdrop, disc, place, softShape } from "./svg";

// Both shapes are cut from one circle of radius 100: a wave that curls over like the hood of a
// cradle, and the tide that it rocks on.
const CRADLE = `M22 -97.5A100 100 0 0 0 -93.7 35C-62 20 -34 28 -4 39C42 55 90 40 99.3 -12
  C80 18 46 29 10 22C-26 15 -52 -5 -52 -36C-52 -72 -20 -98 22 -97.5Z`;
const TIDE = "M-84.8 53C-58 40 -34 47 -6 57C26 68 60 66 86 51A100 100 0 0 1 -84.8 53Z";
const ROUNDING = 3;
const DIAMETER = 2 * (100 + ROUNDING);

type Inks = { cradle: string; tide: string; sun: string };

const { day, night } = PALETTES;
const ON_CREAM: Inks = { cradle: day.clay.full, tide: day.sage.full, sun: day.honey.full };
const ON_DARK: Inks = { cradle: night.clay.full, tide: night.pine, sun: night.honey.full };
const ONE_COLOUR: Inks = { cradle: "#000000", tide: "#000000", sun: "#000000" };

type IdentityImage = {
  side: number;
  /** The mark's diameter as a share of the side. */
  coverage: number;
  inks: Inks;
  /** The image is transparent without one. */
  ground?: string;
};

/** Android may mask away whatever lies outside the central 66/108, so the mark keeps well inside. */
const ADAPTIVE_COVERAGE = 50 / 108;

export const IDENTITY: Record<string, IdentityImage> = {
  icon: { side: 1024, coverage: 0.72, inks: ON_CREAM, ground: "#FDFBF7" },
  "adaptive-foreground": { side: 1024, coverage: ADAPTIVE_COVERAGE, inks: ON_CREAM },
  "adaptive-monochrome": { side: 1024, coverage: ADAPTIVE_COVERAGE, inks: ONE_COLOUR },
  favicon: { side: 48, coverage: 0.96, inks: ON_CREAM },
  "splash-day": { side: 512, coverage: 0.9, inks: ON_CREAM },
  "splash-night": { side: 512, coverage: 0.9, inks: ON_DARK },
};

export function drawMark({ side, coverage, inks, ground }: IdentityImage): string[] {
  return [
    backdrop(ground ?? "none"),
    place(
      { at: [side / 2, side / 2], scale: (side * coverage) / DIAMETER },
      softShape(CRADLE, inks.cradle, ROUNDING),
      softShape(TIDE, inks.tide, ROUNDING),
      disc([10, -32], 39, inks.sun),
    ),
  ];
}
