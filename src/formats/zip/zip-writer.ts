import { Zip, type ZipInputFile } from "fflate";

import { updateCrc32 } from "@/utils/crc32";

import type { ByteSink } from "../export/sinks";

const DEFLATE_METHOD = 8;
const MAX_STORED_BLOCK_BYTES = 0xffff;

// A ZIP date holds the years 1980 to 2099, and a phone whose battery was empty can report 1970.
const MIN_MODIFIED_AT = Date.parse("1980-01-03T00:00:00Z");
const MAX_MODIFIED_AT = Date.parse("2099-12-29T00:00:00Z");

/** The header of an uncompressed deflate block (RFC 1951, 3.2.4): the final flag, the length and its complement. */
function createStoredBlockHeader(byteCount: number, isFinal: boolean) {
  return Uint8Array.of(isFinal ? 1 : 0, byteCount, byteCount >> 8, ~byteCount, ~byteCount >> 8);
}

export interface ZipEntry {
  name: string;
  /** Epoch milliseconds. */
  modifiedAt: number;
  /** When it is known, the content is copied without being hashed. */
  crc32?: number;
}

/**
 * Streams an archive, one entry at a time. Entries are deflate streams of stored blocks: that costs no more than a
 * copy, and unlike the stored method it is accepted by streaming readers when the sizes follow the data.
 */
export class ZipWriter {
  private readonly pendingChunks: Uint8Array[] = [];
  private readonly zip = new Zip((error, chunk) => {
    if (error) throw error;
    this.pendingChunks.push(chunk);
  });

  constructor(private readonly writeBytes: ByteSink) {}

  async addEntry(
    { name, modifiedAt, crc32 }: ZipEntry,
    writeContent: (write: ByteSink) => Promise<void>,
  ): Promise<void> {
    const file: ZipInputFile = {
      filename: name,
      mtime: Math.min(Math.max(modifiedAt, MIN_MODIFIED_AT), MAX_MODIFIED_AT),
      compression: DEFLATE_METHOD,
      size: 0,
      crc: crc32 ?? 0,
    };
    this.zip.add(file);
    await writeContent(async (bytes) => {
      file.size += bytes.length;
      if (crc32 === undefined) file.crc = updateCrc32(file.crc, bytes);
      for (let offset = 0; offset < bytes.length; offset += MAX_STORED_BLOCK_BYTES) {
        // fflate's types ask for an ArrayBuffer, but it only passes the view on.
        const block = bytes.subarray(offset, offset + MAX_STORED_BLOCK_BYTES) as Uint8Array<ArrayBuffer>;
        file.ondata?.(null, createStoredBlockHeader(block.length, false), false);
        file.ondata?.(null, block, false);
      }
      await this.writePendingChunks();
    });
    file.ondata?.(null, createStoredBlockHeader(0, true), true);
    await this.writePendingChunks();
  }

  /** Writes the central directory. */
  async finish(): Promise<void> {
    this.zip.end();
    await this.writePendingChunks();
  }

  private async writePendingChunks(): Promise<void> {
    for (const chunk of this.pendingChunks.splice(0)) await this.writeBytes(chunk);
  }
}
