import type { Palette } from "../palette";
import { waves } from "../shapes/land";
import { lotus } from "../shapes/plants";
import { cloud, paleSun, stars } from "../shapes/sky";
import { backdrop, line, place, type Point, shape } from "../svg";

/** One flower three times over: in bud, opening and open. */
export function stagesOfLabour(palette: Palette): string[] {
  const { clay, halo, pine, sage, starlight } = palette;
  const flower = ([x, y]: Point, scale: number, openness: number): string =>
    line(`M${x} ${y}Q${x - 14} ${y + 120} ${x + 4} 560`, pine, 9) +
    place({ at: [x, y], scale }, lotus(openness, palette));
  const lilyPad = shape("M0 0L70 14A90 22 0 1 1 89 3Z", pine);
  return [
    backdrop(clay.sky),
    stars(starlight, [90, 80], [330, 90], [970, 90], [950, 300]),
    paleSun([646, 220], 160, halo),
    cloud([170, 190], 0.85, palette),
    waves(sage.soft, { crest: [160, 456], length: 700, depth: 20 }),
    flower([284, 432], 0.95, 0.26),
    flower([420, 384], 1.22, 0.58),
    flower([650, 282], 1.6, 1),
    waves(sage.full, { crest: [520, 520], length: 700, depth: 22 }),
    place({ at: [130, 504] }, lilyPad),
    place({ at: [890, 500], mirror: true, scale: 1.1 }, lilyPad),
  ];
}
