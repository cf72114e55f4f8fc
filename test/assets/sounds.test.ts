import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

const FOLDER = path.join(__dirname, "../../assets/sounds");
const SAMPLE_RATE = 11_025;
const HEADER_BYTES = 44;

const LENGTHS = [
  { name: "inhale-4", shortest: 4, longest: 4 },
  { name: "exhale-4", shortest: 4, longest: 4 },
  { name: "exhale-6", shortest: 6, longest: 6 },
  { name: "exhale-8", shortest: 8, longest: 8 },
  { name: "hold", shortest: 0.5, longest: 0.95 },
  { name: "squeeze", shortest: 0.3, longest: 0.7 },
  { name: "relax", shortest: 0.3, longest: 0.7 },
  { name: "floor", shortest: 0.2, longest: 0.5 },
  { name: "finish", shortest: 2.3, longest: 2.7 },
  { name: "surge-start", shortest: 0.8, longest: 1.2 },
  { name: "surge-end", shortest: 0.8, longest: 1.2 },
];
const NAMES = LENGTHS.map(({ name }) => name);
const EXHALES = ["exhale-4", "exhale-6", "exhale-8"];

function readBytes(name: string): Buffer {
  return readFileSync(path.join(FOLDER, `${name}.wav`));
}

function readSamples(name: string): number[] {
  const data = readBytes(name).subarray(HEADER_BYTES);
  return Array.from({ length: data.length / 2 }, (_, at) => data.readInt16LE(at * 2) / 32_768);
}

function between(samples: number[], fromSeconds: number, toSeconds: number): number[] {
  return samples.slice(fromSeconds * SAMPLE_RATE, toSeconds * SAMPLE_RATE);
}

function split(samples: number[], parts: number): number[][] {
  const size = samples.length / parts;
  return Array.from({ length: parts }, (_, at) => samples.slice(at * size, (at + 1) * size));
}

function steps(values: number[]): number[] {
  return values.slice(1).map((value, at) => value - (values[at] ?? 0));
}

function peak(samples: number[]): number {
  return samples.reduce((most, sample) => Math.max(most, Math.abs(sample)), 0);
}

function loudness(samples: number[]): number {
  return Math.sqrt(samples.reduce((sum, sample) => sum + sample ** 2, 0) / samples.length);
}

/** The centre of the spectrum in hertz: the higher a wave, the further it moves in one sample. */
function pitch(samples: number[]): number {
  return (Math.asin(loudness(steps(samples)) / loudness(samples) / 2) * SAMPLE_RATE) / Math.PI;
}

function pitchChangeAfterFirstNote(samples: number[]): number {
  return pitch(between(samples, 0.15, Infinity)) - pitch(between(samples, 0, 0.15));
}

/** What is left above `hertz`, through a windowed-sinc filter. */
function highPass(samples: number[], hertz: number): number[] {
  const reach = 12;
  const cutoff = (2 * hertz) / SAMPLE_RATE;
  const taps = Array.from({ length: 2 * reach + 1 }, (_, at) => {
    const angle = Math.PI * (at - reach);
    const taper = (1 + Math.cos(angle / (reach + 1))) / 2;
    return at === reach ? 1 - cutoff : (-taper * Math.sin(angle * cutoff)) / angle;
  });
  return samples.map((_, at) =>
    taps.reduce((sum, tap, offset) => sum + tap * (samples[at + offset - reach] ?? 0), 0),
  );
}

describe("the shipped sounds", () => {
  it("are the only files in their folder", () => {
    expect(readdirSync(FOLDER).sort()).toEqual(NAMES.map((name) => `${name}.wav`).sort());
  });

  it("take under 750 kB together", () => {
    expect(Buffer.concat(NAMES.map(readBytes)).length).toBeLessThan(750_000);
  });
});

describe.each(LENGTHS)("$name", ({ name, shortest, longest }) => {
  const samples = readSamples(name);

  it("is a mono 16-bit PCM WAV file", () => {
    const bytes = readBytes(name);
    expect({
      container: bytes.toString("ascii", 0, 4) + bytes.toString("ascii", 8, 12),
      format: bytes.readUInt16LE(20),
      channels: bytes.readUInt16LE(22),
      sampleRate: bytes.readUInt32LE(24),
      bits: bytes.readUInt16LE(34),
      dataBytes: bytes.readUInt32LE(40),
    }).toEqual({
      container: "RIFFWAVE",
      format: 1,
      channels: 1,
      sampleRate: SAMPLE_RATE,
      bits: 16,
      dataBytes: bytes.length - HEADER_BYTES,
    });
  });

  it("fits the time that it marks", () => {
    expect(samples.length / SAMPLE_RATE).toBeGreaterThanOrEqual(shortest);
    expect(samples.length / SAMPLE_RATE).toBeLessThanOrEqual(longest);
  });

  it("is loud enough to hear and well under clipping", () => {
    const loudest = peak(samples);
    expect(loudest).toBeGreaterThan(0.2);
    expect(loudest).toBeLessThan(0.8);
  });

  it("starts and ends in silence", () => {
    expect([samples.at(0), samples.at(-1)]).toEqual([0, 0]);
    expect(peak([...samples.slice(0, 10), ...samples.slice(-10)])).toBeLessThan(0.01);
  });

  it("has no clicks or harsh highs", () => {
    const highs = highPass(samples, 3000);
    expect(loudness(highs) / loudness(samples)).toBeLessThan(0.03);
    expect(peak(highs)).toBeLessThan(0.03);
  });

  it("lies high enough for a phone's speaker", () => {
    expect(pitch(samples)).toBeGreaterThan(340);
  });
});

describe("with the eyes shut", () => {
  it("the inhale rises in pitch and loudness all the way", () => {
    const quarters = split(readSamples("inhale-4"), 4);
    expect(Math.min(...steps(quarters.map(pitch)))).toBeGreaterThan(25);
    expect(Math.min(...steps(quarters.map(loudness)))).toBeGreaterThan(0);
  });

  it.each(EXHALES)("%s falls in pitch and loudness all the way", (name) => {
    const quarters = split(readSamples(name), 4);
    expect(Math.max(...steps(quarters.map(pitch)))).toBeLessThan(-25);
    expect(Math.max(...steps(quarters.map(loudness)))).toBeLessThan(0);
  });

  it.each(["inhale-4", ...EXHALES])("%s is heard within 150 ms", (name) => {
    expect(loudness(between(readSamples(name), 0.1, 0.15))).toBeGreaterThan(0.1);
  });

  it.each(["squeeze", "surge-start"])("%s rises", (name) => {
    expect(pitchChangeAfterFirstNote(readSamples(name))).toBeGreaterThan(25);
  });

  it.each(["relax", "surge-end"])("%s falls", (name) => {
    expect(pitchChangeAfterFirstNote(readSamples(name))).toBeLessThan(-25);
  });

  it("surge-start stands out over the inhale, and the two together don't clip", () => {
    const cue = between(readSamples("surge-start"), 0, 0.4);
    const inhale = between(readSamples("inhale-4"), 0, 0.4);
    expect(pitch(cue)).toBeGreaterThan(2 * pitch(inhale));
    expect(loudness(cue)).toBeGreaterThan(loudness(inhale));
    expect(peak(cue) + peak(inhale)).toBeLessThan(0.95);
  });
});
