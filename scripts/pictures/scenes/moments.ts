// The app clips these to a circle as small as 96 px, so each has one bold subject and bare corners.
import type { Palette } from "../palette";
import { boat, hills, reflection, waves } from "../shapes/land";
import { leaf, lotus } from "../shapes/plants";
import { glow, moon, paleSun, stars, sun } from "../shapes/sky";
import { backdrop, bothSides, box, disc, line, place, softShape } from "../svg";

/** A boat on still water, before the tide turns. */
export function labourWaiting(palette: Palette): string[] {
  const { clay, sage, starlight } = palette;
  return [
    backdrop(clay.sky),
    paleSun([300, 290], 180, clay.soft),
    stars(starlight, [110, 190], [470, 140]),
    box([0, 372], [600, 228], sage.soft),
    place({ at: [298, 408], scale: 1.1 }, boat(palette)),
    waves(sage.full, { crest: [300, 416], length: 240, depth: 14 }),
    waves(sage.deep, { crest: [180, 490], length: 240, depth: 14 }),
  ];
}

/** A blank notebook and a leaf for a quill. */
export function ownWords({ clay, cream, honey, pine, sage }: Palette): string[] {
  const page = "M0 270C50 236 120 236 176 252V436C120 420 50 422 0 452Z";
  return [
    backdrop(honey.sky),
    disc([300, 300], 250, honey.haze),
    softShape("M110 280H490V452H330L300 464L270 452H110Z", clay.full, 8),
    bothSides(300, softShape(page, cream, 2)),
    line(
      "M300 274V450M156 300Q216 286 270 306M156 340Q216 326 270 346M156 380Q216 366 270 386",
      honey.soft,
      6,
    ),
    place(
      { at: [356, 344], turn: 24, scale: 2.3 },
      leaf(pine),
      line("M0 0V18", pine, 4),
      line("M0 -6V-76M0 -24l-11 -12M0 -36l11 -12M0 -48l-9 -10", sage.haze, 2.2),
    ),
    stars(honey.full, [220, 170], [280, 120], [160, 200]),
  ];
}

/** A lotus in full flower, with the sun behind it. */
export function wellDone(palette: Palette): string[] {
  const { honey, sage } = palette;
  return [
    backdrop(honey.sky),
    sun([300, 240], 124, honey.full),
    waves(sage.soft, { crest: [100, 392], length: 400, depth: 16 }),
    place({ at: [300, 424], scale: 2.1 }, lotus(0.95, palette)),
    waves(sage.full, { crest: [300, 496], length: 400, depth: 20 }),
  ];
}

/** The moon over water that has gone quiet. It says nothing about how the labour ended. */
export function labourClosed({ clay, honey, sage, starlight }: Palette): string[] {
  return [
    backdrop(clay.sky),
    glow([300, 214], 100, honey.full),
    moon([300, 214], 90, honey.full),
    stars(starlight, [96, 230], [496, 190]),
    hills(clay.soft, [30, 316], [300, 384], [580, 326], [700, 340]),
    box([0, 376], [600, 224], sage.deep),
    reflection([300, 414], 190, honey.full),
  ];
}
