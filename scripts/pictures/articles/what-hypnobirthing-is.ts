import type { Palette } from "../palette";
import { boat } from "../shapes/land";
import { fan, thicket } from "../shapes/plants";
import { birds, paleSun, stars } from "../shapes/sky";
import { backdrop, disc, line, oval, place, shape } from "../svg";

/** A resting woman whose hair runs out into a calm sea. */
export function whatHypnobirthingIs(palette: Palette): string[] {
  const { clay, cream, hair, halo, honey, pine, sage, skin, starlight } = palette;
  const profile = `M540 130C590 96 664 116 682 176C688 196 686 210 688 222C690 242 704 256 707 268
    C708 278 698 281 691 284C689 292 696 298 694 303Q692 308 687 310Q693 316 689 322C686 327 681 329 681 336
    C681 356 670 368 650 367C636 366 620 360 610 368C590 400 596 456 636 491V520H440C490 440 510 380 500 300Z`;
  return [
    backdrop(honey.sky),
    paleSun([600, 270], 205, halo),
    stars(starlight, [70, 80], [300, 70], [940, 110], [870, 220]),
    shape(profile, skin.tan),
    line("M630 230Q646 246 666 234", hair, 5),
    shape("M480 420C520 484 590 504 636 491C676 526 706 556 716 600H400Z", clay.full),
    place({ at: [150, 384], scale: 0.52, turn: 3 }, boat(palette)),
    shape(
      `M682 170C672 84 560 52 484 104C396 164 420 320 310 372C210 416 120 356 0 384V600H470
      C560 540 500 440 540 340C562 280 570 250 590 220C612 190 650 190 682 170Z`,
      pine,
    ),
    shape(
      `M646 128C560 104 498 160 478 250C458 350 410 430 310 444C200 458 120 416 0 448V600H380
      C490 530 476 430 510 330C540 230 552 150 646 128Z`,
      sage.full,
    ),
    shape(
      `M500 310C470 420 410 496 310 508C200 520 120 482 0 512V600H300C440 560 470 430 500 310Z`,
      sage.soft,
    ),
    shape(
      "M420 500C380 548 330 562 260 562S100 546 0 570V600H220C320 596 386 556 420 500Z",
      sage.haze,
    ),
    place(
      { at: [566, 226] },
      fan(6, 60, oval([0, -20], [11, 17], cream)),
      disc([0, 0], 10, honey.full),
    ),
    birds([130, 160], 0.9, clay.full),
    place({ at: [950, 620], mirror: true }, thicket(sage.full, clay.soft)),
  ];
}
