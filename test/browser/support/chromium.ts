import type { LaunchOptions } from "@playwright/test";
import { existsSync } from "node:fs";
import path from "node:path";

// The headless shell comes first, because it opens a page with much less work.
const EXECUTABLE_NAMES = ["chromium-headless-shell", "chromium", "chromium-browser"];

function findChromium(): string {
  const directories: string[] = (process.env.PATH ?? "").split(path.delimiter);
  const executablePath = EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  ).find((file) => existsSync(file));
  if (!executablePath) throw new Error("No chromium on PATH. Install it, or set CHROMIUM_PATH.");
  return executablePath;
}

export const LAUNCH_OPTIONS: LaunchOptions = {
  executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
  // Blocks Chromium's own background requests.
  args: [
    "--disable-gpu",
    "--disable-quic",
    "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1",
  ],
};
