import type { Palette } from "../palette";
import { cottage, hills } from "../shapes/land";
import { meadowTuft } from "../shapes/plants";
import { cloud, paleSun, stars } from "../shapes/sky";
import { backdrop, bothSides, box, line, place, repeat, softShape } from "../svg";

/** A telephone receiver whose cord runs over the hills to a house with its light on. */
export function whenToCall(palette: Palette): string[] {
  const { clay, halo, honey, pine, sage, starlight } = palette;
  const receiver = bothSides(
    0,
    softShape("M0 -50C90 -50 172 -34 178 30H104C102 -2 70 -12 0 -12Z", pine, 8),
    softShape("M104 22H178C194 36 200 52 200 66H82C82 52 88 36 104 22Z", pine, 6),
    box([80, 78], [122, 16], honey.full, 8),
  );
  const coils = repeat(4, () => "c40 8 66 -40 44 -44s-18 40 8 30");
  return [
    backdrop(clay.sky),
    paleSun([510, 270], 205, halo),
    stars(starlight, [100, 90], [850, 80], [980, 170]),
    cloud([140, 220], 0.8, palette),
    cottage([920, 390], palette),
    hills(clay.soft, [0, 430], [400, 500], [920, 390], [1200, 430]),
    hills(sage.soft, [-60, 530], [180, 500], [700, 560], [1100, 500]),
    line(`M560 430C570 490 610 506 650 502${coils}Q916 432 920 396`, pine, 6),
    place({ at: [474, 296], turn: -130 }, receiver),
    line("M540 196A62 62 0 0 1 596 258M546 146A112 112 0 0 1 646 254", clay.full, 15),
    place({ at: [120, 580], scale: 0.9 }, meadowTuft(pine, honey.full)),
    hills(sage.full, [0, 556], [460, 584], [1050, 556]),
  ];
}
