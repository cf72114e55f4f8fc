import type { Palette } from "../palette";
import { hills } from "../shapes/land";
import { sprig } from "../shapes/plants";
import { stars, sun } from "../shapes/sky";
import { taper } from "../shapes/taper";
import { backdrop, bothSides, disc, line, place, shape } from "../svg";

/** A hammock between two trees, taking the weight of the sun. */
export function meetingYourPelvicFloor({
  clay,
  honey,
  petal,
  pine,
  sage,
  starlight,
}: Palette): string[] {
  const sling = (sag: number, colour: string): string =>
    shape(`M285 250C390 390 660 390 765 250C700 ${sag} 350 ${sag} 285 250Z`, colour);
  return [
    backdrop(sage.sky),
    stars(starlight, [420, 60], [650, 80], [60, 350], [990, 340]),
    sun([525, 284], 108, honey.full),
    hills(sage.haze, [-40, 440], [110, 420], [560, 500], [1050, 410]),
    bothSides(
      525,
      disc([470, 170], 130, sage.haze),
      disc([350, 70], 140, sage.soft),
      place({ at: [276, 340], turn: 42, scale: 0.8 }, sprig(sage.full)),
      taper(pine, [290, 580, 17], [268, 380, 13], [272, 230, 9], [288, 170, 3]),
      place({ at: [284, 186], turn: 16, scale: 0.74 }, sprig(pine)),
      line("M238 252L274 226M264 224l28 6M264 234l26 6", honey.deep, 7),
    ),
    sling(526, clay.full),
    sling(474, petal.outer),
    sling(434, clay.full),
    hills(sage.full, [-40, 540], [200, 520], [525, 556], [860, 514], [1100, 540]),
  ];
}
