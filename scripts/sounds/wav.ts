import { SAMPLE_RATE } from "./signal";

const PCM_FORMAT = 1;
const CHANNELS = 1;
const BYTES_PER_SAMPLE = 2;
const FULL_SCALE = 32_767;

function chunk(id: string, ...parts: Buffer[]): Buffer {
  const body = Buffer.concat(parts);
  const size = Buffer.alloc(4);
  size.writeUInt32LE(body.length);
  return Buffer.concat([Buffer.from(id), size, body]);
}

/** Uncompressed, because an encoder pads a sound with silence and shifts it off the breath. */
export function encodeWav(samples: Float64Array): Buffer {
  const format = Buffer.alloc(16);
  format.writeUInt16LE(PCM_FORMAT, 0);
  format.writeUInt16LE(CHANNELS, 2);
  format.writeUInt32LE(SAMPLE_RATE, 4);
  format.writeUInt32LE(SAMPLE_RATE * CHANNELS * BYTES_PER_SAMPLE, 8);
  format.writeUInt16LE(CHANNELS * BYTES_PER_SAMPLE, 12);
  format.writeUInt16LE(BYTES_PER_SAMPLE * 8, 14);

  const data = Buffer.alloc(samples.length * BYTES_PER_SAMPLE);
  samples.forEach((sample, index) => {
    data.writeInt16LE(Math.round(sample * FULL_SCALE), index * BYTES_PER_SAMPLE);
  });

  return chunk("RIFF", Buffer.from("WAVE"), chunk("fmt ", format), chunk("data", data));
}
