import { toByteArray } from "base64-js";

import { PHOTO_HEIGHT, PHOTO_WIDTH } from "./photo-scenes";
import base64Photos from "./sample-photos.json";

const SAMPLE_RATE_HZ = 8000;
const WAV_HEADER_LENGTH = 44;

/** A drawn landscape as JPEG. The scenes repeat, so any `index` from 0 up is valid. */
export function createSamplePhoto(index: number): { bytes: Uint8Array; width: number; height: number } {
  return {
    bytes: toByteArray(base64Photos[index % base64Photos.length] ?? ""),
    width: PHOTO_WIDTH,
    height: PHOTO_HEIGHT,
  };
}

/** Three falling chirps a second, from -1 to 1. */
function getBirdCallSample(timeS: number): number {
  const chirpTimeS = (timeS % 1) % 0.18;
  if (timeS % 1 >= 0.54 || chirpTimeS >= 0.12) return 0;
  return Math.sin((Math.PI * chirpTimeS) / 0.12) * Math.sin(2 * Math.PI * (3000 - 4500 * chirpTimeS) * chirpTimeS);
}

/** A bird call as an 8-bit mono WAV file. */
export function createSampleMemo(durationS: number): Uint8Array {
  const sampleCount = Math.round(durationS * SAMPLE_RATE_HZ);
  const bytes = new Uint8Array(WAV_HEADER_LENGTH + sampleCount);
  const header = new DataView(bytes.buffer);
  const encoder = new TextEncoder();
  bytes.set(encoder.encode("RIFF"), 0);
  header.setUint32(4, bytes.length - 8, true);
  bytes.set(encoder.encode("WAVEfmt "), 8);
  header.setUint32(16, 16, true); // Length of the format chunk
  header.setUint16(20, 1, true); // PCM
  header.setUint16(22, 1, true); // Channel count
  header.setUint32(24, SAMPLE_RATE_HZ, true);
  header.setUint32(28, SAMPLE_RATE_HZ, true); // Bytes per second
  header.setUint16(32, 1, true); // Bytes per frame
  header.setUint16(34, 8, true); // Bits per sample
  bytes.set(encoder.encode("data"), 36);
  header.setUint32(40, sampleCount, true);
  for (let index = 0; index < sampleCount; index++) {
    bytes[WAV_HEADER_LENGTH + index] = 128 + 40 * getBirdCallSample(index / SAMPLE_RATE_HZ);
  }
  return bytes;
}
