import type { Palette } from "../palette";
import { waves } from "../shapes/land";
import { fan } from "../shapes/plants";
import { cloud, glow, stars } from "../shapes/sky";
import { backdrop, box, disc, line, place, shape, softShape } from "../svg";

/** A stopwatch in the sea: stray ripples come before it and a steady swell after. */
export function practiceSurges(palette: Palette): string[] {
  const { clay, cream, honey, sage, starlight } = palette;
  const curl =
    "M-150 0C-80 -20 -80 -160 8 -160C44 -160 66 -136 66 -112C40 -128 10 -112 10 -78C10 -36 50 -8 110 0Z";
  const breaker = (x: number, scale: number, colour: string): string =>
    place({ at: [x, 500], scale }, softShape(curl, colour, 2));
  return [
    backdrop(honey.sky),
    glow([525, 310], 190, honey.soft, 0.3),
    stars(starlight, [90, 90], [960, 110], [850, 60]),
    cloud([130, 170], 0.75, palette),
    breaker(70, 0.44, sage.soft),
    breaker(240, 0.62, sage.soft),
    ...[760, 900, 1040].map((x) => breaker(x, 0.92, sage.soft)),
    place(
      { at: [525, 310] },
      fan(2, 84, box([-16, -208], [32, 40], honey.full, 8)),
      box([-14, -216], [28, 44], clay.deep),
      box([-40, -240], [80, 32], clay.full, 14),
      disc([0, 0], 182, clay.full),
      disc([0, 0], 154, cream),
      shape("M0 0V-116A116 116 0 0 1 100 58Z", honey.full),
      place({ at: [0, 0], turn: 15 }, fan(12, 30, line("M0 -128v-10", sage.deep, 6))),
      line("M0 0L100 58", sage.deep, 11),
      disc([0, 0], 16, sage.deep),
    ),
    waves(sage.full, { crest: [525, 466], length: 330, depth: 26 }),
    waves(sage.deep, { crest: [360, 528], length: 330, depth: 32 }),
  ];
}
