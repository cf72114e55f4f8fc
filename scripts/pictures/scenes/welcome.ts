// Small phones keep only y = 250 to 950 of these scenes, and the status bar covers the top of that.
import type { Palette } from "../palette";
import { boat, hills, waves } from "../shapes/land";
import { expectantMother } from "../shapes/people";
import { meadowTuft, sprig, thicket } from "../shapes/plants";
import { birds, cloud, glow, paleSun, stars, sun } from "../shapes/sky";
import { taper } from "../shapes/taper";
import {
  backdrop,
  bothSides,
  box,
  disc,
  faded,
  line,
  oval,
  place,
  shape,
  softShape,
  within,
} from "../svg";

function starrySky(colour: string, { starlight }: Palette): string {
  return (
    backdrop(colour) + stars(starlight, [110, 300], [300, 220], [1110, 330], [980, 170], [620, 150])
  );
}

/** A woman kneeling to breathe, with the sun coming up over the hills beside her. */
export function welcomePractise(palette: Palette): string[] {
  const { clay, hair, honey, pine, sage, skin } = palette;
  const dress = { cloth: clay.full, shade: clay.deep };
  return [
    starrySky(clay.sky, palette),
    glow([714, 640], 300, honey.full, 0.08),
    sun([714, 640], 206, honey.full),
    cloud([150, 500], 0.95, palette),
    birds([1000, 420], 1.2, clay.full),
    hills(clay.haze, [-60, 700], [150, 660], [640, 760], [1060, 670], [1300, 720]),
    hills(sage.soft, [0, 800], [260, 764], [860, 830], [1240, 770]),
    hills(sage.full, [-160, 930], [545, 856], [1330, 930]),
    oval([530, 918], [270, 22], sage.deep),
    place(
      { at: [496, 424], scale: 1.04 },
      taper(skin.tan, [-90, 450, 22], [-134, 452, 24], [-160, 466, 10], [-192, 470, 6]),
      expectantMother({
        skin: skin.tan,
        hair,
        hairstyle: "bun",
        dress,
        skirt: "kneeling",
        arm: "underBump",
      }),
    ),
    hills(sage.deep, [-40, 1040], [160, 1020], [760, 1110], [1240, 1030]),
    place({ at: [140, 1204], scale: 1.1 }, meadowTuft(pine, honey.full)),
    place({ at: [1060, 1250], scale: 1, mirror: true }, thicket(pine, sage.soft)),
  ];
}

/** A lighthouse keeping a small boat company through the swell. */
export function welcomeCompanion(palette: Palette): string[] {
  const { clay, cream, halo, honey, pine, sage } = palette;
  const tower = "M-44 50H44L72 380H-72Z";
  return [
    starrySky(clay.haze, palette),
    paleSun([830, 450], 150, halo),
    faded(0.8, shape("M830 436L0 350V960L830 464Z", halo)),
    waves(sage.soft, { crest: [130, 750], length: 560, depth: 50 }),
    place(
      { at: [830, 450] },
      within(
        tower,
        shape(tower, cream),
        shape("M-80 130L80 90V150L-80 190ZM-80 256L80 216V280L-80 320Z", clay.full),
      ),
      box([-34, -36], [68, 76], honey.full),
      disc([0, 0], 18, cream),
      box([-62, 34], [124, 18], pine, 9),
      softShape("M-46 -38C-40 -70 -16 -82 0 -84C16 -82 40 -70 46 -38Z", clay.full, 4),
      disc([0, -94], 9, clay.full),
    ),
    hills(clay.soft, [480, 940], [850, 770], [1300, 860]),
    place({ at: [380, 826], scale: 1.4, turn: -5 }, boat(palette)),
    waves(sage.full, { crest: [420, 832], length: 700, depth: 80 }),
    waves(sage.haze, { crest: [800, 960], length: 700, depth: 60 }),
    waves(sage.deep, { crest: [300, 1030], length: 700, depth: 76 }),
  ];
}

/** A locked phone, nested in leaves. */
export function welcomePrivate(palette: Palette): string[] {
  const { clay, cream, halo, honey, pine, sage } = palette;
  const screen = "M488 376H682q40 0 40 40V864q0 40 -40 40H488q-40 0 -40 -40V416q0 -40 40 -40Z";
  return [
    starrySky(sage.sky, palette),
    paleSun([585, 640], 330, halo),
    hills(sage.soft, [-60, 830], [110, 800], [600, 900], [1170, 780]),
    box([432, 360], [306, 560], pine, 54),
    within(
      screen,
      backdrop(honey.sky),
      glow([585, 620], 92, honey.full),
      hills(sage.soft, [430, 790], [670, 756], [800, 780]),
      hills(sage.deep, [400, 830], [500, 812], [740, 850]),
    ),
    box([547, 394], [76, 20], pine, 10),
    line("M545 596V560a40 40 0 0 1 80 0V596", clay.full, 20),
    box([511, 586], [148, 118], honey.full, 30),
    disc([585, 634], 16, cream),
    line("M585 640V668", cream, 13),
    bothSides(
      585,
      place({ at: [230, 960], turn: 66, scale: 1.05, mirror: true }, sprig(clay.soft)),
      place({ at: [200, 960], turn: 26, scale: 1.55, mirror: true }, sprig(pine)),
    ),
    hills(sage.full, [-160, 1000], [585, 906], [1330, 1000]),
    hills(sage.deep, [-60, 1040], [400, 1110], [1000, 1030], [1300, 1070]),
  ];
}
