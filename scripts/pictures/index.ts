// Redraws assets/pictures and assets/identity: npx tsx scripts/pictures/index.ts
import { mkdir } from "node:fs/promises";
import path from "node:path";
import sharp, { type Sharp } from "sharp";

import { CATALOGUE } from "./catalogue";
import { drawMark, IDENTITY } from "./identity";
import { PALETTES } from "./palette";
import { svgDocument } from "./svg";

const ASSETS = path.join(__dirname, "../../assets");

// Lossless is twice the size. Smart subsampling keeps terracotta from fringing against sage.
const WEBP = { quality: 84, smartSubsample: true, effort: 6 };

async function save(file: string, image: Sharp): Promise<void> {
  const target = path.join(ASSETS, file);
  await mkdir(path.dirname(target), { recursive: true });
  await image.toFile(target);
}

async function renderPictures(): Promise<void> {
  for (const { size, scenes } of CATALOGUE) {
    for (const [name, draw] of Object.entries(scenes)) {
      for (const [time, palette] of Object.entries(PALETTES)) {
        const image = sharp(svgDocument(size, draw(palette))).removeAlpha();
        await save(`pictures/${name}-${time}.webp`, image.webp(WEBP));
      }
    }
  }
}

async function renderIdentity(): Promise<void> {
  for (const [name, spec] of Object.entries(IDENTITY)) {
    const image = sharp(svgDocument({ width: spec.side, height: spec.side }, drawMark(spec)));
    // The App Store refuses an icon with an alpha channel, even a fully opaque one.
    if (spec.ground) image.removeAlpha();
    await save(`identity/${name}.png`, image.png({ compressionLevel: 9 }));
  }
}

void Promise.all([renderPictures(), renderIdentity()]);
