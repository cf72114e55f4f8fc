// People are drawn in profile, looking right, with the head at the origin.
import { disc, place, shape } from "../svg";
import { taper } from "./taper";

const FACE = `M-30 -30C-15 -52 25 -50 36 -24C39 -16 39 -9 39 -5C41 2 45 8 46 12C46 16 42 17 39 18
  C39 28 37 40 31 45C20 52 -10 42 -28 24Z`;

const NECK = "M-30 10C-32 40 -42 56 -60 70L-30 110L6 92C-4 76 -3 60 6 40Z";

/** Every garment starts with this curve, so that it meets the neck without a step. */
export const NECKLINE = "M-60 70C-44 90 -18 100 6 92";

const HAIRSTYLES = {
  bun: `M39 -22C34 -58 -20 -66 -42 -34C-56 -12 -48 20 -27 36C-18 28 -12 18 -10 6C8 2 28 -6 39 -22Z
    M-34 -42a25 25 0 1 0 -12 32Z`,
  curls: `M38 -22a19 19 0 0 0 -4 -32a24 24 0 0 0 -36 -14a25 25 0 0 0 -40 10a25 25 0 0 0 -20 38
    a23 23 0 0 0 8 40a20 20 0 0 0 32 14L-10 6C8 0 16 -20 38 -22Z`,
  cropped: `M37 -24C50 -44 22 -62 -8 -56C-52 -50 -56 -4 -28 30C-18 24 -12 14 -10 6L4 6
    C4 -8 14 -10 14 -24Q26 -21 37 -24Z`,
};

type Looks = { skin: string; hair: string; hairstyle: keyof typeof HAIRSTYLES };

/** A faceless head, about 100 high. */
function head({ skin, hair, hairstyle }: Looks): string {
  return shape(FACE, skin) + shape(HAIRSTYLES[hairstyle], hair) + disc([-8, 8], 8, skin);
}

/** `bow` is how far the head tips forward, in degrees. */
export function headAndNeck(looks: Looks, bow: number): string {
  return shape(NECK, looks.skin) + place({ at: [0, 8], turn: bow, scale: 1.04 }, head(looks));
}

/** A cupped hand that points right from a wrist at the origin. */
export function hand(skin: string): string {
  const outline = `M-4 -10C8 -11 16 -18 30 -24C37 -26 39 -21 34 -17L27 -11C40 -10 52 -13 62 -16
    C70 -17 72 -11 67 -6C54 7 40 15 26 15C14 15 6 11 -4 10Z`;
  return shape(outline, skin);
}

const BUMP =
  "C20 116 50 132 56 160C58 172 57 180 56 188C108 208 140 254 134 298C131 322 122 338 108 350";
const BACK = "S-84 296 -84 246C-84 190 -104 114 -60 70Z";
const SLEEVE = "M-78 136C-76 96 -24 94 -18 136L-17 204Q-46 214 -75 204Z";
const FOLD_UNDER_BUMP = "M108 350Q60 384 -10 356Q60 398 109 362Z";

const SKIRTS = {
  kneeling: "C158 362 232 384 248 426C258 456 238 476 204 476H-78C-130 476 -146 426 -130 371",
  straight: "C112 396 118 436 122 496H-124C-124 446 -126 406 -118 368",
};

const ARMS = {
  underBump: (skin: string): string =>
    taper(skin, [-46, 180, 24], [-46, 230, 22], [-42, 278, 19], [4, 300, 18], [54, 320, 10]) +
    place({ at: [54, 320], turn: 6 }, hand(skin)),
  onBump: (skin: string): string =>
    taper(skin, [-46, 180, 24], [-42, 256, 18]) +
    taper(skin, [-42, 256, 18], [0, 256, 17], [46, 248, 10]) +
    place({ at: [46, 248], turn: 4 }, hand(skin)),
};

type Mother = Looks & {
  dress: { cloth: string; shade: string };
  skirt: keyof typeof SKIRTS;
  arm: keyof typeof ARMS;
};

/** A woman holding her bump. Kneeling, she meets the ground at y = 476. */
export function expectantMother({ dress, skirt, arm, ...looks }: Mother): string {
  return [
    headAndNeck(looks, 14),
    shape(NECKLINE + BUMP + SKIRTS[skirt] + BACK, dress.cloth),
    ARMS[arm](looks.skin),
    shape(SLEEVE + FOLD_UNDER_BUMP, dress.shade),
  ].join("");
}
