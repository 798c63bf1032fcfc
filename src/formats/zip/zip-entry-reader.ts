import { Inflate } from "fflate";

import type { RangeReader } from "@/data/services/file-store";
import { UserFacingError } from "@/data/user-facing-error";
import { i18n } from "@/i18n";
import { updateCrc32 } from "@/utils/crc32";

import { readView } from "../import/read-view";
import type { ByteStream } from "../import/text-reader";
import { LOCAL_HEADER_SIGNATURE, type ZipEntry } from "./zip-directory-reader";

const LOCAL_HEADER_BYTES = 30;
const STORED_METHOD = 0;
const DEFLATE_METHOD = 8;
const READ_BYTES = 64 * 1024;
/** Deflate expands its input up to a thousandfold, so small steps bound the time and memory of each. */
const INFLATE_STEP_BYTES = 8 * 1024;

/** One entry is unreadable. The rest of the archive may be intact. */
export class DamagedEntryError extends UserFacingError {
  constructor(entryName: string) {
    super(i18n.t("importing.refusals.damagedEntry", { name: entryName }));
  }
}

async function findDataOffset(reader: RangeReader, entry: ZipEntry): Promise<number> {
  const header = await readView(reader, entry.localHeaderOffset, LOCAL_HEADER_BYTES);
  if (header.byteLength < LOCAL_HEADER_BYTES || header.getUint32(0, true) !== LOCAL_HEADER_SIGNATURE) {
    throw new DamagedEntryError(entry.name);
  }
  const offset = entry.localHeaderOffset + LOCAL_HEADER_BYTES + header.getUint16(26, true) + header.getUint16(28, true);
  if (offset + entry.compressedSize > reader.byteSize) throw new DamagedEntryError(entry.name);
  return offset;
}

function streamCompressedBytes(reader: RangeReader, entry: ZipEntry): ByteStream {
  return async (onChunk) => {
    const start = await findDataOffset(reader, entry);
    const end = start + entry.compressedSize;
    for (let offset = start; offset < end; offset += READ_BYTES) {
      await onChunk(await reader.read(offset, Math.min(READ_BYTES, end - offset)));
    }
  };
}

function inflateStream(stream: ByteStream, entryName: string): ByteStream {
  return (onChunk) => {
    const outputChunks: Uint8Array[] = [];
    const inflater = new Inflate((bytes) => outputChunks.push(bytes));
    return stream(async (input) => {
      for (let inputOffset = 0; inputOffset < input.length; inputOffset += INFLATE_STEP_BYTES) {
        try {
          inflater.push(input.subarray(inputOffset, inputOffset + INFLATE_STEP_BYTES));
        } catch {
          throw new DamagedEntryError(entryName);
        }
        for (const output of outputChunks.splice(0)) {
          for (let offset = 0; offset < output.length; offset += READ_BYTES) {
            await onChunk(output.subarray(offset, offset + READ_BYTES));
          }
        }
      }
    });
  };
}

/** Streams an entry's content, and rejects with `DamagedEntryError` unless its size and CRC-32 match the directory. */
export function streamZipEntry(reader: RangeReader, entry: ZipEntry): ByteStream {
  return async (onChunk) => {
    const isStored = entry.compressionMethod === STORED_METHOD;
    if (!isStored && entry.compressionMethod !== DEFLATE_METHOD) throw new DamagedEntryError(entry.name);
    const compressedStream = streamCompressedBytes(reader, entry);
    const stream = isStored ? compressedStream : inflateStream(compressedStream, entry.name);
    let byteSize = 0;
    let crc32 = 0;
    await stream((bytes) => {
      byteSize += bytes.length;
      // The free-space check trusted the declared size.
      if (byteSize > entry.byteSize) throw new DamagedEntryError(entry.name);
      crc32 = updateCrc32(crc32, bytes);
      return onChunk(bytes);
    });
    if (byteSize !== entry.byteSize || crc32 !== entry.crc32) throw new DamagedEntryError(entry.name);
  };
}
