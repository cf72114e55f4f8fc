import type { Palette } from "../palette";
import { thicket } from "../shapes/plants";
import { glow } from "../shapes/sky";
import { taper } from "../shapes/taper";
import { backdrop, box, disc, faded, line, place, repeat, softShape } from "../svg";

/** Low light, a warm drink and a quiet corner: the things that help oxytocin along. */
export function calmAndHormones({ clay, cream, honey, pine, sage }: Palette): string[] {
  const pleats = repeat(5, (pleat) => `M${(pleat - 2) * 27} 122L${(pleat - 2) * 52} 272`);
  const steam = (x: number): string =>
    taper(cream, [x, 412, 1], [x - 20, 384, 5], [x + 18, 354, 5], [x, 322, 1]);
  return [
    backdrop(clay.haze),
    glow([490, 240], 180, honey.soft, 0.36),
    disc([490, 240], 184, honey.soft),
    place(
      { at: [490, 0] },
      disc([0, 286], 34, honey.full),
      box([-10, 310], [20, 40], pine),
      line("M70 280V340", pine, 4),
      disc([70, 346], 8, pine),
      softShape("M-72 118H72L140 276H-140Z", cream, 10),
      faded(0.45, line(pleats, honey.full, 4)),
      softShape(
        "M-22 346H22C24 376 84 388 84 444C84 478 62 502 44 512H-44C-62 502 -84 478 -84 444C-84 388 -24 376 -22 346Z",
        pine,
        3,
      ),
    ),
    line("M730 448C778 438 776 492 720 490", clay.full, 12),
    softShape("M628 434H736C736 486 716 512 682 512S628 486 628 434Z", clay.full, 4),
    steam(664),
    steam(702),
    box([84, 482], [200, 32], sage.full, 8),
    box([104, 454], [160, 28], honey.full, 8),
    line("M116 498H280M132 468H260", cream, 9),
    place({ at: [920, 430], mirror: true, scale: 0.92 }, thicket(pine, sage.full)),
    softShape("M864 420H960L948 510H876Z", honey.full, 6),
    box([0, 514], [1050, 86], clay.soft),
  ];
}
