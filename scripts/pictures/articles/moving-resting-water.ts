import type { Palette } from "../palette";
import { waves } from "../shapes/land";
import { expectantMother } from "../shapes/people";
import { sprig } from "../shapes/plants";
import { paleSun, stars } from "../shapes/sky";
import { taper } from "../shapes/taper";
import {
  backdrop,
  box,
  disc,
  faded,
  line,
  oval,
  place,
  repeat,
  shape,
  softShape,
  within,
} from "../svg";

/** A woman lying back in a birth pool, with a birth ball beside it. */
export function movingRestingWater(palette: Palette): string[] {
  const { clay, cream, hair, halo, honey, petal, pine, sage, skin, starlight } = palette;
  const dress = { cloth: honey.full, shade: honey.deep };
  const water = "M275 330H775V392A250 46 0 0 1 275 392Z";
  return [
    backdrop(sage.sky),
    paleSun([500, 290], 225, halo),
    stars(starlight, [120, 90], [880, 100], [970, 220]),
    box([0, 490], [1050, 110], clay.haze),
    disc([922, 446], 94, petal.outer),
    line("M856 428A68 68 0 0 1 906 380", petal.inner, 11),
    shape(
      "M252 392H798C798 450 790 500 756 532C716 568 620 576 525 576S334 568 294 532C260 500 252 450 252 392Z",
      sage.full,
    ),
    faded(
      0.6,
      line(
        repeat(2, (row) => `M425 ${500 + row * 30}q25 -16 50 0t50 0t50 0t50 0`),
        cream,
        6,
      ),
    ),
    oval([525, 392], [282, 66], cream),
    oval([525, 392], [250, 46], sage.soft),
    place({ at: [316, 326], turn: -24 }, box([-30, -70], [80, 180], clay.soft, 30)),
    within(
      "M0 0H1050V414H0Z",
      taper(skin.brown, [580, 420, 46], [664, 318, 27]),
      taper(skin.brown, [664, 318, 27], [692, 366, 26], [716, 430, 17]),
      place(
        { at: [340, 176], turn: -30, scale: 0.98 },
        expectantMother({
          skin: skin.brown,
          hair,
          hairstyle: "bun",
          dress,
          skirt: "straight",
          arm: "onBump",
        }),
      ),
    ),
    within(water, waves(sage.full, { crest: [330, 396], length: 98, depth: 11 })),
    place({ at: [110, 480], turn: -8, scale: 0.95 }, sprig(pine)),
    softShape("M60 462H160L146 542H74Z", clay.full, 6),
  ];
}
