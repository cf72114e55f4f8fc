import type { Palette } from "../palette";
import { hills, waves } from "../shapes/land";
import { meadowTuft, sprig, thicket } from "../shapes/plants";
import { birds, cloud, paleSun, stars } from "../shapes/sky";
import { backdrop, disc, line, place, shape, softShape, within } from "../svg";

/** A key in leaf, with a whole seascape held in its bow. */
export function fullAccess(palette: Palette): string[] {
  const { clay, halo, honey, pine, sage, starlight } = palette;
  const bow = "M-92 0a92 92 0 1 0 184 0a92 92 0 1 0 -184 0Z";
  return [
    backdrop(clay.sky),
    stars(starlight, [80, 60], [980, 70], [850, 40]),
    paleSun([525, 270], 210, halo),
    cloud([120, 130], 0.65, palette),
    birds([890, 140], 0.9, clay.full),
    hills(clay.haze, [-40, 320], [120, 296], [520, 370], [940, 276], [1150, 310]),
    hills(clay.soft, [0, 376], [300, 352], [760, 376], [1100, 336]),
    place(
      { at: [370, 216], turn: -8 },
      place({ at: [130, 0], turn: 46, scale: 0.66 }, sprig(pine)),
      within(
        bow,
        shape(bow, honey.sky),
        disc([0, 0], 44, honey.full),
        waves(sage.full, { crest: [-50, 12], length: 170, depth: 16 }),
        waves(sage.deep, { crest: [36, 44], length: 170, depth: 14 }),
      ),
      line(`${bow}M96 0H410M122 -16V16`, clay.full, 20),
      softShape("M318 0H388V70H370V48H336V70H318Z", clay.full, 5),
    ),
    hills(sage.full, [-100, 380], [260, 416], [720, 390], [1150, 416]),
    place({ at: [110, 454], scale: 0.9 }, meadowTuft(pine, honey.full)),
    place({ at: [960, 470], scale: 0.8, mirror: true }, thicket(pine, sage.deep)),
  ];
}
