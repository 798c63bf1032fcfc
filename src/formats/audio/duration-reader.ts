import { strFromU8 } from "fflate";

import type { RangeReader } from "@/data/services/file-store";

import { readView } from "../import/read-view";

/** Real files have a handful of boxes or chunks; this bounds the search in a damaged one. */
const MAX_SECTION_COUNT = 100;
/** Holds a section's header and every field that is read from its start. */
const SECTION_START_BYTES = 40;

function getTag(view: DataView, offset: number): string {
  return strFromU8(new Uint8Array(view.buffer, view.byteOffset + offset, 4), true);
}

/** Reads the `mvhd` box in `moov` (ISO/IEC 14496-12). */
async function readMp4DurationS(reader: RangeReader): Promise<number> {
  for (let index = 0, offset = 0; index < MAX_SECTION_COUNT; index++) {
    const box = await readView(reader, offset, SECTION_START_BYTES);
    if (box.byteLength < SECTION_START_BYTES) break;
    const tag = getTag(box, 4);
    // Version 1 of the box has 64-bit times.
    if (tag === "mvhd")
      return box.getUint8(8) === 1 ? box.getUint32(36) / box.getUint32(28) : box.getUint32(24) / box.getUint32(20);
    // A size of 1 means that a 64-bit size follows.
    const boxSize = box.getUint32(0) === 1 ? box.getUint32(12) : box.getUint32(0);
    offset += tag === "moov" ? 8 : boxSize;
  }
  return NaN;
}

async function readWavDurationS(reader: RangeReader): Promise<number> {
  let bytesPerSecond = NaN;
  for (let index = 0, offset = 12; index < MAX_SECTION_COUNT; index++) {
    const chunk = await readView(reader, offset, SECTION_START_BYTES);
    if (chunk.byteLength < SECTION_START_BYTES) break;
    const tag = getTag(chunk, 0);
    const chunkSize = chunk.getUint32(4, true);
    if (tag === "fmt ") bytesPerSecond = chunk.getUint32(16, true);
    if (tag === "data") return Math.min(chunkSize, reader.byteSize - offset - 8) / bytesPerSecond;
    offset += 8 + chunkSize + (chunkSize % 2);
  }
  return NaN;
}

/** The duration that an M4A or WAV file states in its header. Null for other formats and for a damaged header. */
export async function readAudioDurationS(reader: RangeReader, extension: string): Promise<number | null> {
  if (extension !== "m4a" && extension !== "wav") return null;
  const durationS = await (extension === "m4a" ? readMp4DurationS(reader) : readWavDurationS(reader));
  return durationS > 0 && durationS < Infinity ? durationS : null;
}
