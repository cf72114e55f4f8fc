import type { Palette } from "../palette";
import { hills } from "../shapes/land";
import { cypress } from "../shapes/plants";
import { cloud, stars, sun } from "../shapes/sky";
import { backdrop, line, oval, place, shape, softShape } from "../svg";

/** A signpost at a fork, where the longer way round still leads towards the sun. */
export function whenPlansChange(palette: Palette): string[] {
  const { clay, cream, honey, pine, sage, starlight } = palette;
  const paths = `M430 600C440 520 250 490 0 486V462C220 460 420 480 540 520C640 500 770 476 750 446
    C730 420 620 416 630 378C638 352 700 348 694 326H708C726 354 672 362 676 378C684 400 820 398 830 450
    C838 510 660 530 660 600Z`;
  const arrow = (colour: string): string => softShape("M-56 -26H104L138 0L104 26H-56Z", colour, 7);
  return [
    backdrop(clay.sky),
    stars(starlight, [90, 70], [310, 60], [960, 80]),
    sun([702, 284], 92, honey.full),
    cloud([150, 170], 0.8, palette),
    hills(clay.haze, [-40, 320], [140, 290], [560, 360], [960, 270], [1150, 300]),
    hills(sage.soft, [-120, 380], [180, 400], [700, 324], [1170, 380]),
    hills(sage.full, [-60, 440], [330, 416], [900, 470], [1150, 440]),
    shape(paths, cream),
    oval([480, 462], [44, 9], sage.deep),
    line("M480 456V112", pine, 18),
    place({ at: [470, 164], turn: -6 }, arrow(clay.full)),
    place({ at: [474, 250], turn: -4, mirror: true }, arrow(honey.full)),
    hills(sage.deep, [-40, 530], [420, 620], [680, 620], [1090, 510]),
    cypress([130, 424], 1.15, pine),
    cypress([190, 420], 0.8, pine),
    cypress([940, 450], 1.25, pine),
  ];
}
