import type { Palette } from "../palette";
import { hills } from "../shapes/land";
import { meadowTuft, sprig } from "../shapes/plants";
import { birds, paleSun, stars } from "../shapes/sky";
import { backdrop, line, oval, place, softShape } from "../svg";

/** Two voices: a tangle behind, and in front a word that something can grow in. */
export function theWordsYouUse(palette: Palette): string[] {
  const { clay, cream, honey, pine, sage, starlight } = palette;
  const bubble = (colour: string): string =>
    oval([0, 0], [190, 152], colour) +
    softShape("M40 140Q100 196 160 192Q122 156 128 100Z", colour, 4);
  const tangle = `M-126 30C-90 70 30 40 20 -30S-100 -70 -80 -6S70 60 76 -16S-30 -90 -36 -24
    S90 40 104 -20S40 -70 50 -30S110 10 132 -4`;
  return [
    backdrop(honey.sky),
    paleSun([540, 290], 220, honey.haze),
    stars(starlight, [110, 90], [860, 70], [980, 250]),
    birds([890, 160], 0.9, sage.full),
    hills(honey.soft, [-40, 480], [130, 462], [560, 548], [1050, 450]),
    place({ at: [392, 170], scale: 0.74, mirror: true }, bubble(sage.full), line(tangle, cream, 8)),
    place({ at: [600, 316] }, bubble(clay.full)),
    place({ at: [462, 384], turn: 52, scale: 1.04 }, sprig(cream)),
    place({ at: [130, 570] }, meadowTuft(pine, honey.full)),
    hills(sage.full, [0, 540], [330, 578], [860, 540], [1100, 560]),
  ];
}
