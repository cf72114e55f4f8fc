import type { Palette } from "../palette";
import { box, line, place, type Point, repeat, shape, softShape } from "../svg";

/** Further than the edge of the largest canvas, so that land and water need not know its size. */
const BEYOND = 1300;

function contour(turningPoints: Point[]): string {
  const segments = turningPoints.map(([x, y], index) => {
    const previous = turningPoints[index - 1];
    if (!previous) return `M${x} ${y}`;
    const handle = (x - previous[0]) * 0.42;
    return `C${previous[0] + handle} ${previous[1]} ${x - handle} ${y} ${x} ${y}`;
  });
  return segments.join("");
}

/** Everything below a skyline that levels out at each of the given crests and hollows. */
export function hills(colour: string, ...turningPoints: Point[]): string {
  return shape(`${contour(turningPoints)}V${BEYOND}H${-BEYOND}Z`, colour);
}

type Swell = { crest: Point; length: number; depth: number };

export function waves(colour: string, { crest: [x, y], length, depth }: Swell): string {
  const eachSide = Math.ceil(BEYOND / length);
  const turningPoints = Array.from({ length: eachSide * 4 + 1 }, (_, index): Point => [
    x + (index / 2 - eachSide) * length,
    y + (index % 2) * depth,
  ]);
  return hills(colour, ...turningPoints);
}

/** Light on still water, narrowing downwards from `top`. */
export function reflection([x, y]: Point, width: number, colour: string): string {
  return repeat(4, (row) => {
    const half = (width / 2) * (1 - row * 0.26);
    const drift = row === 0 ? 0 : (row % 2 ? 1 : -1) * width * 0.05;
    return line(`M${x + drift - half} ${y + row * 28}h${half * 2}`, colour, 11);
  });
}

/** A sailing boat, 250 high, with the middle of its waterline at the origin. */
export function boat({ clay, cream, honey, pine }: Palette): string {
  return [
    line("M4 -30V-250", pine, 6),
    softShape("M-12 -232C-30 -170 -66 -110 -104 -66H-12Z", cream, 4),
    softShape("M20 -206C66 -170 94 -120 100 -68H20C30 -110 30 -160 20 -206Z", honey.full, 4),
    softShape("M-126 -46Q0 -26 132 -52C112 0 70 26 0 26S-108 0 -126 -46Z", clay.full, 4),
  ].join("");
}

export function cottage(at: Point, { clay, cream, honey }: Palette): string {
  return place(
    { at },
    box([18, -104], [14, 36], clay.deep, 3),
    box([-42, -58], [84, 70], cream),
    softShape("M-52 -58L0 -102L52 -58Z", clay.full, 4),
    shape("M-13 12V-26a13 13 0 0 1 26 0V12Z", honey.full),
  );
}
