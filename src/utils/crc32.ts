import { buf } from "crc-32";

/** Returns the unsigned CRC-32 of the data so far. Pass 0 as `previousCrc32` for the first chunk. */
export function updateCrc32(previousCrc32: number, bytes: Uint8Array): number {
  return buf(bytes, previousCrc32 | 0) >>> 0;
}
