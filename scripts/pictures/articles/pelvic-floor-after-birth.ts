import type { Palette } from "../palette";
import { hills } from "../shapes/land";
import { hand, headAndNeck, NECKLINE } from "../shapes/people";
import { meadowTuft, thicket } from "../shapes/plants";
import { cloud, paleSun, stars } from "../shapes/sky";
import { taper } from "../shapes/taper";
import { backdrop, disc, line, place, shape, within } from "../svg";

/** The hammock of the first pelvic floor picture again, now as a sling with a baby in it. */
export function pelvicFloorAfterBirth(palette: Palette): string[] {
  const { clay, hair, halo, honey, petal, pine, sage, skin, starlight } = palette;
  const sling =
    "M-71 83L-58 70C-24 130 44 176 102 130C134 190 110 256 44 254C-30 250 -62 160 -71 83Z";
  return [
    backdrop(honey.sky),
    paleSun([525, 280], 226, halo),
    stars(starlight, [110, 100], [170, 240], [950, 240]),
    cloud([900, 150], 0.75, palette),
    hills(sage.soft, [0, 490], [420, 550], [940, 480], [1100, 496]),
    place(
      { at: [506, 160], scale: 1.3 },
      headAndNeck({ skin: skin.brown, hair, hairstyle: "curls" }, 26),
      shape(
        `${NECKLINE}C30 126 56 150 52 220C50 270 66 300 70 350H-108C-102 300 -80 270 -82 230C-84 180 -102 114 -60 70Z`,
        pine,
      ),
      disc([62, 126], 35, skin.brown),
      shape("M44 95C76 76 112 108 95 144C82 136 78 126 78 116C64 114 50 108 44 95Z", hair),
      disc([76, 128], 7, skin.brown),
      line("M40 122q7 7 15 3", hair, 2.5),
      within(
        sling,
        shape(sling, clay.full),
        line("M-70 104C-30 170 50 210 130 160M-70 140C-30 216 60 246 130 196", petal.outer, 11),
      ),
      taper(
        skin.brown,
        [-60, 150, 23],
        [-64, 200, 21],
        [-60, 252, 18],
        [-10, 260, 17],
        [44, 256, 10],
      ),
      place({ at: [44, 256], turn: -14 }, hand(skin.brown)),
      shape("M-88 140C-84 100 -36 104 -32 142L-35 190Q-62 198 -90 188Z", pine),
    ),
    place({ at: [130, 620] }, thicket(pine, sage.full)),
    place({ at: [920, 604] }, meadowTuft(pine, honey.full)),
  ];
}
