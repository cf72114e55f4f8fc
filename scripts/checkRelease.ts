// Checks the export in the directory given as the first argument for dev or test sources, and
// against the size budgets.
import { existsSync, readFileSync, statSync } from "node:fs";
import { join } from "node:path";

type PlatformExport = { bundle: string; assets: { path: string }[] };
type ExportMetadata = { fileMetadata: Partial<Record<string, PlatformExport>> };
type SourceMap = { sources: string[] };

const [, , OUTPUT_DIRECTORY = "dist/release"] = process.argv;
const PLATFORMS = ["ios", "android"];

// Source map paths start at the project root.
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|test)\//;
// Without these, an empty source map or a new path format would pass unnoticed.
const REQUIRED_SOURCES = ["/index.ts", "/app/Root.tsx", "/app/labour/LabourScreen.tsx"];

const MEGABYTE = 1_000_000;
const MAX_BYTECODE_BYTES = 3.6 * MEGABYTE;
const MAX_ASSET_BYTES = 2.5 * MEGABYTE;

function resolveOutputFile(relativePath: string): string {
  const filePath = join(OUTPUT_DIRECTORY, relativePath);
  if (!existsSync(filePath)) throw new Error(`${filePath} does not exist. Run "npm run build".`);
  return filePath;
}

function readJson<Content>(relativePath: string): Content {
  return JSON.parse(readFileSync(resolveOutputFile(relativePath), "utf8")) as Content;
}

function getFileSize(relativePath: string): number {
  return statSync(resolveOutputFile(relativePath)).size;
}

function formatSize(byteCount: number): string {
  return `${(byteCount / MEGABYTE).toFixed(2)} MB`;
}

/** Prints the source count and returns an error for each forbidden or missing source. */
function checkSources(platform: string, { sources }: SourceMap): string[] {
  console.log(`${platform} sources: ${sources.length}`);
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  const missingSources = REQUIRED_SOURCES.filter((source) => !sources.includes(source));
  return [
    ...forbiddenSources.map((source) => `${platform} bundle contains forbidden source ${source}`),
    ...missingSources.map((source) => `${platform} bundle lacks required source ${source}`),
  ];
}

/** Prints `byteCount` and returns an error if it exceeds `maxBytes`. */
function checkSize(label: string, byteCount: number, maxBytes: number): string[] {
  console.log(`${label}: ${formatSize(byteCount)} (budget ${formatSize(maxBytes)})`);
  return byteCount > maxBytes ? [`${label}: ${byteCount} bytes exceeds ${maxBytes}`] : [];
}

function checkPlatform(platform: string, platformExport: PlatformExport | undefined): string[] {
  if (!platformExport) return [`${platform} has no bundle`];
  const { bundle, assets } = platformExport;
  const assetBytes = assets.reduce((total, { path }) => total + getFileSize(path), 0);
  return [
    ...checkSources(platform, readJson<SourceMap>(`${bundle}.map`)),
    ...(bundle.endsWith(".hbc")
      ? checkSize(`${platform} Hermes bytecode`, getFileSize(bundle), MAX_BYTECODE_BYTES)
      : []),
    ...checkSize(`${platform} assets`, assetBytes, MAX_ASSET_BYTES),
  ];
}

const { fileMetadata } = readJson<ExportMetadata>("metadata.json");
const errors = PLATFORMS.flatMap((platform) => checkPlatform(platform, fileMetadata[platform]));
for (const error of errors) console.error(`Error: ${error}`);
if (errors.length > 0) process.exitCode = 1;
