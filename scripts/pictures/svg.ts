import { createHash } from "node:crypto";

export type Point = readonly [x: number, y: number];

export type Size = { width: number; height: number };

/** Where a shape drawn around its own origin goes. `turn` is clockwise, in degrees. */
type Placement = { at: Point; turn?: number; scale?: number; mirror?: boolean };

export const ORIGIN: Point = [0, 0];

export function svgDocument({ width, height }: Size, layers: string[]): Buffer {
  const open = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">`;
  return Buffer.from(`${open}${layers.join("")}</svg>`);
}

export function backdrop(colour: string): string {
  return `<rect width="100%" height="100%" fill="${colour}"/>`;
}

export function shape(path: string, colour: string): string {
  return `<path d="${path}" fill="${colour}"/>`;
}

export function line(path: string, colour: string, width: number): string {
  const pen = `stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"`;
  return `<path d="${path}" fill="none" stroke="${colour}" ${pen}/>`;
}

/** A shape whose corners are rounded off, as nothing in these pictures should look sharp. */
export function softShape(path: string, colour: string, radius: number): string {
  return shape(path, colour) + line(path, colour, radius * 2);
}

export function oval([x, y]: Point, [radiusX, radiusY]: Point, colour: string): string {
  return `<ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}" fill="${colour}"/>`;
}

export function disc(centre: Point, radius: number, colour: string): string {
  return oval(centre, [radius, radius], colour);
}

export function box([x, y]: Point, [width, height]: Point, colour: string, radius = 0): string {
  const bounds = `x="${x}" y="${y}" width="${width}" height="${height}"`;
  return `<rect ${bounds} rx="${radius}" fill="${colour}"/>`;
}

export function place({ at, turn = 0, scale = 1, mirror }: Placement, ...layers: string[]): string {
  const scaling = `scale(${mirror ? -scale : scale} ${scale})`;
  return `<g transform="translate(${at}) rotate(${turn}) ${scaling}">${layers.join("")}</g>`;
}

/** The layers, drawn around x = 0, and their reflection, on either side of `axis`. */
export function bothSides(axis: number, ...layers: string[]): string {
  return place({ at: [axis, 0] }, ...layers) + place({ at: [axis, 0], mirror: true }, ...layers);
}

export function faded(opacity: number, ...layers: string[]): string {
  return `<g opacity="${opacity}">${layers.join("")}</g>`;
}

export function within(outline: string, ...layers: string[]): string {
  // Naming a clip after its outline keeps ids apart without a counter.
  const id = `clip-${createHash("sha1").update(outline).digest("hex")}`;
  const clip = `<clipPath id="${id}"><path d="${outline}"/></clipPath>`;
  return `${clip}<g clip-path="url(#${id})">${layers.join("")}</g>`;
}

export function repeat(count: number, draw: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => draw(index)).join("");
}
