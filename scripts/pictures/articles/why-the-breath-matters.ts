import type { Palette } from "../palette";
import { hills } from "../shapes/land";
import { fan, leaf } from "../shapes/plants";
import { glow } from "../shapes/sky";
import { taper } from "../shapes/taper";
import { backdrop, disc, faded, line, oval, place, type Point } from "../svg";

/** A dandelion clock, its seeds leaving on one long out-breath. */
export function whyTheBreathMatters({ cream, honey, sage }: Palette): string[] {
  const tuft = fan(5, 27, line("M0 0V-26", cream, 3.4));
  const spoke = (length: number): string =>
    line(`M0 0V${-length}`, cream, 3) + place({ at: [0, -length] }, tuft);
  const seed = spoke(46) + oval([0, 4], [5, 11], honey.full);
  const adrift: Point[] = [
    [668, 216],
    [716, 142],
    [748, 266],
    [826, 186],
    [900, 112],
    [940, 214],
  ];
  return [
    backdrop(sage.deep),
    glow([490, 250], 140, cream, 0.1),
    faded(
      0.3,
      taper(cream, [30, 330, 1], [130, 270, 5], [220, 300, 6], [296, 280, 1]),
      taper(cream, [100, 226, 1], [170, 196, 4], [230, 222, 5], [290, 212, 1]),
      taper(cream, [680, 320, 1], [790, 346, 7], [900, 276, 6], [1024, 286, 1]),
    ),
    hills(sage.full, [-60, 500], [170, 462], [620, 540], [1000, 440], [1200, 470]),
    taper(cream, [490, 250, 4], [462, 420, 6], [486, 600, 8]),
    place({ at: [480, 580], turn: -52, scale: 1.5 }, leaf(honey.soft)),
    place({ at: [484, 584], turn: 42, scale: 1.7 }, leaf(honey.full)),
    place({ at: [490, 250], turn: -108 }, fan(16, 20, spoke(138)), fan(11, 31, spoke(82))),
    disc([490, 250], 30, honey.full),
    ...adrift.map((at, index) =>
      place({ at, turn: 44 + (index % 3) * 14, scale: 1.05 - index * 0.06 }, seed),
    ),
    hills(sage.soft, [0, 570], [380, 548], [860, 574], [1100, 546]),
  ];
}
