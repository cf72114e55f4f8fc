import type { Palette } from "../palette";
import { hills } from "../shapes/land";
import { expectantMother, hand, headAndNeck, NECKLINE } from "../shapes/people";
import { meadowTuft, thicket } from "../shapes/plants";
import { paleSun, stars } from "../shapes/sky";
import { taper } from "../shapes/taper";
import { backdrop, place, shape } from "../svg";

/** Two people standing forehead to forehead. */
export function forYourBirthPartner(palette: Palette): string[] {
  const { clay, hair, halo, honey, pine, sage, skin, starlight } = palette;
  const dress = { cloth: clay.full, shade: clay.deep };
  const asPartner = (...layers: string[]): string =>
    place({ at: [570, 138], scale: 1.14, mirror: true }, ...layers);
  return [
    backdrop(clay.haze),
    paleSun([525, 280], 236, halo),
    stars(starlight, [100, 110], [150, 240], [930, 100], [900, 260]),
    hills(clay.soft, [-40, 490], [120, 470], [560, 540], [1050, 460]),
    asPartner(
      headAndNeck({ skin: skin.brown, hair, hairstyle: "cropped" }, 18),
      shape(
        `${NECKLINE}C26 124 32 160 30 220V420H-104C-102 360 -92 310 -94 260C-98 190 -108 116 -60 70Z`,
        sage.full,
      ),
    ),
    place(
      { at: [470, 160], scale: 1.06, turn: 4 },
      expectantMother({
        skin: skin.tan,
        hair,
        hairstyle: "bun",
        dress,
        skirt: "straight",
        arm: "underBump",
      }),
    ),
    asPartner(
      taper(skin.brown, [0, 256, 15], [30, 262, 10]),
      place({ at: [30, 262], turn: 10, scale: 0.95 }, hand(skin.brown)),
      shape(
        "M-82 140C-80 100 -22 100 -22 140L-26 214Q-26 226 -12 230L22 242L15 279L-46 270C-74 266 -84 250 -84 226Z",
        sage.deep,
      ),
    ),
    place({ at: [130, 604], scale: 1.1 }, meadowTuft(pine, honey.full)),
    place({ at: [930, 620], mirror: true }, thicket(pine, sage.full)),
  ];
}
