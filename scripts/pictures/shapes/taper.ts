import { disc, shape } from "../svg";

type Joint = readonly [x: number, y: number, radius: number];

function between(from: Joint, to: Joint, share: number): Joint {
  const mix = (axis: 0 | 1 | 2): number => from[axis] + (to[axis] - from[axis]) * share;
  return [mix(0), mix(1), mix(2)];
}

/** Chaikin's corner cutting, which keeps both ends where they are. */
function smooth(joints: Joint[], passes: number): Joint[] {
  if (passes === 0) return joints;
  const cut = joints.flatMap((joint, index) => {
    const [before, after] = [joints[index - 1], joints[index + 1]];
    return before && after ? [between(joint, before, 0.25), between(joint, after, 0.25)] : [joint];
  });
  return smooth(cut, passes - 1);
}

/** A curve that swells and narrows like a brush stroke, which an SVG stroke cannot do. */
export function taper(colour: string, ...joints: Joint[]): string {
  const spine = smooth(joints, 4);
  const edge = (side: 1 | -1): string[] =>
    spine.map((joint, index) => {
      const [x, y, radius] = joint;
      const [before, after] = [spine[index - 1] ?? joint, spine[index + 1] ?? joint];
      const heading = Math.atan2(after[1] - before[1], after[0] - before[0]);
      return `${x - side * radius * Math.sin(heading)} ${y + side * radius * Math.cos(heading)}`;
    });
  const ends = [...joints.slice(0, 1), ...joints.slice(-1)];
  const caps = ends.map(([x, y, radius]) => disc([x, y], radius, colour));
  return shape(`M${[...edge(1), ...edge(-1).reverse()].join("L")}Z`, colour) + caps.join("");
}
