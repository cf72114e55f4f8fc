// Joins five captures from `npm run screenshots` into the README's image.
import sharp from "sharp";

const INPUT_FILES = [
  "day/settings-01-breathe",
  "day/practice-03-breathing",
  "day/surge-01-tracker",
  "night/surge-02-overlay",
  "night/menu-01-for-the-call",
].map((name) => `dist/screenshots/${name}.png`);

void sharp(INPUT_FILES, { join: { across: INPUT_FILES.length, shim: 32, background: "#E6E2D8" } })
  .resize({ width: 2000 })
  .webp({ quality: 90 })
  .toFile("docs/screenshots.webp");
