import { mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";

import { render } from "./render";
import { SOUNDS } from "./score";
import { encodeWav } from "./wav";

const FOLDER = path.join(__dirname, "../../assets/sounds");

mkdirSync(FOLDER, { recursive: true });
for (const [name, sound] of Object.entries(SOUNDS)) {
  writeFileSync(path.join(FOLDER, `${name}.wav`), encodeWav(render(sound)));
}
