import { strFromU8 } from "fflate";

import type { RangeReader } from "@/data/services/file-store";

import { MAX_ARCHIVE_ENTRY_COUNT } from "../import/limits";
import type { ProgressCheckpoint } from "../import/progress-checkpoint";
import { readView } from "../import/read-view";
import { createRefusal } from "../import/refusal";

// Offsets and signatures are those of PKWARE's APPNOTE.TXT, section 4.3.
export const LOCAL_HEADER_SIGNATURE = 0x04034b50;
const END_SIGNATURE = 0x06054b50;
const END_BYTES = 22;
const ZIP64_LOCATOR_SIGNATURE = 0x07064b50;
const ZIP64_LOCATOR_BYTES = 20;
const ZIP64_END_SIGNATURE = 0x06064b50;
const ZIP64_END_BYTES = 56;
const ZIP64_EXTRA_ID = 1;
const ZIP64_MARKER = 0xffffffff;
const HEADER_SIGNATURE = 0x02014b50;
const HEADER_BYTES = 46;
const ENCRYPTED_FLAG = 1;
const MAX_COMMENT_BYTES = 0xffff;
/** Holds the longest possible header. */
const WINDOW_BYTES = 256 * 1024;

export interface ZipEntry {
  name: string;
  compressionMethod: number;
  crc32: number;
  compressedSize: number;
  byteSize: number;
  localHeaderOffset: number;
}

/** The files of an archive, by name. */
export type ZipDirectory = ReadonlyMap<string, ZipEntry>;

/** True when the file starts with a local header, or with the end record of an empty archive. */
export async function hasZipSignature(reader: RangeReader): Promise<boolean> {
  const view = await readView(reader, 0, 4);
  return view.byteLength === 4 && [LOCAL_HEADER_SIGNATURE, END_SIGNATURE].includes(view.getUint32(0, true));
}

function getUint64(view: DataView, offset: number): number {
  return view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;
}

async function readEndRecord(reader: RangeReader): Promise<{ entryCount: number; directoryOffset: number }> {
  const tailLength = Math.min(reader.byteSize, ZIP64_LOCATOR_BYTES + END_BYTES + MAX_COMMENT_BYTES);
  const tail = await readView(reader, reader.byteSize - tailLength, tailLength);
  let offset = tail.byteLength - END_BYTES;
  while (offset >= 0 && tail.getUint32(offset, true) !== END_SIGNATURE) offset -= 1;
  if (offset < 0) throw createRefusal("damagedArchive");

  const locatorOffset = offset - ZIP64_LOCATOR_BYTES;
  if (locatorOffset < 0 || tail.getUint32(locatorOffset, true) !== ZIP64_LOCATOR_SIGNATURE) {
    return { entryCount: tail.getUint16(offset + 10, true), directoryOffset: tail.getUint32(offset + 16, true) };
  }
  const record = await readView(reader, getUint64(tail, locatorOffset + 8), ZIP64_END_BYTES);
  if (record.byteLength < ZIP64_END_BYTES || record.getUint32(0, true) !== ZIP64_END_SIGNATURE) {
    throw createRefusal("damagedArchive");
  }
  return { entryCount: getUint64(record, 32), directoryOffset: getUint64(record, 48) };
}

/** Returns null when the header at `offset` does not lie wholly in `view`. */
function getHeaderLength(view: DataView, offset: number): number | null {
  if (offset + HEADER_BYTES > view.byteLength) return null;
  const nameLength = view.getUint16(offset + 28, true);
  const length = HEADER_BYTES + nameLength + view.getUint16(offset + 30, true) + view.getUint16(offset + 32, true);
  return offset + length <= view.byteLength ? length : null;
}

/** Replaces the values that overflowed their 32 bits with those in the extra fields from `start` to `end`. */
function applyZip64Values(entry: ZipEntry, view: DataView, start: number, end: number): void {
  let offset = start;
  while (offset + 4 <= end && view.getUint16(offset, true) !== ZIP64_EXTRA_ID) {
    offset += 4 + view.getUint16(offset + 2, true);
  }
  offset += 4;
  for (const key of ["byteSize", "compressedSize", "localHeaderOffset"] as const) {
    if (entry[key] !== ZIP64_MARKER) continue;
    if (offset + 8 > end) throw createRefusal("damagedArchive");
    entry[key] = getUint64(view, offset);
    offset += 8;
  }
}

function parseHeader(view: DataView, offset: number): ZipEntry {
  if (view.getUint32(offset, true) !== HEADER_SIGNATURE) throw createRefusal("damagedArchive");
  if (view.getUint16(offset + 8, true) & ENCRYPTED_FLAG) throw createRefusal("encryptedArchive");
  const nameLength = view.getUint16(offset + 28, true);
  const nameBytes = new Uint8Array(view.buffer, view.byteOffset + offset + HEADER_BYTES, nameLength);
  const entry = {
    name: strFromU8(nameBytes).replace(/\\/g, "/"),
    compressionMethod: view.getUint16(offset + 10, true),
    crc32: view.getUint32(offset + 16, true),
    compressedSize: view.getUint32(offset + 20, true),
    byteSize: view.getUint32(offset + 24, true),
    localHeaderOffset: view.getUint32(offset + 42, true),
  };
  const extraStart = offset + HEADER_BYTES + nameLength;
  applyZip64Values(entry, view, extraStart, extraStart + view.getUint16(offset + 30, true));
  return entry;
}

function isOutsideArchive(name: string): boolean {
  return /^\/.|^[a-z]:\/|(?:^|\/)\.\.(?:\/|$)/i.test(name);
}

/** Reads the central directory. Scanning for local headers instead would cut an entry whose data contains a signature. */
export async function readZipDirectory(reader: RangeReader, checkpoint: ProgressCheckpoint): Promise<ZipDirectory> {
  const { entryCount, directoryOffset } = await readEndRecord(reader);
  if (entryCount > MAX_ARCHIVE_ENTRY_COUNT) throw createRefusal("tooManyEntries", { max: MAX_ARCHIVE_ENTRY_COUNT });

  const entries = new Map<string, ZipEntry>();
  let windowOffset = directoryOffset;
  let window = await readView(reader, windowOffset, WINDOW_BYTES);
  let offset = 0;
  for (let index = 0; index < entryCount; index++) {
    if (getHeaderLength(window, offset) === null) {
      windowOffset += offset;
      window = await readView(reader, windowOffset, WINDOW_BYTES);
      offset = 0;
    }
    const headerLength = getHeaderLength(window, offset);
    if (headerLength === null) throw createRefusal("damagedArchive");
    const entry = parseHeader(window, offset);
    offset += headerLength;
    if (isOutsideArchive(entry.name)) throw createRefusal("unsafePath", { name: entry.name.slice(0, 200) });
    if (entries.has(entry.name)) throw createRefusal("damagedArchive");
    if (!entry.name.endsWith("/")) entries.set(entry.name, entry);
    await checkpoint();
  }
  // A further header means that the entry count is wrong, and files would be left out unnoticed.
  const nextRecord = await readView(reader, windowOffset + offset, 4);
  if (nextRecord.byteLength === 4 && nextRecord.getUint32(0, true) === HEADER_SIGNATURE) {
    throw createRefusal("damagedArchive");
  }
  return entries;
}
