// Offsets and values are from section 1.3 of the SQLite file format.

import { strFromU8 } from "fflate";

import { createMapRefusal } from "./map-refusal";

export const HEADER_LENGTH = 100;

const MAGIC_STRING = "SQLite format 3\0";
const PAGE_SIZE_OFFSET = 16;
const WRITE_VERSION_OFFSET = 18;
const READ_VERSION_OFFSET = 19;
const CHANGE_COUNTER_OFFSET = 24;
const PAGE_COUNT_OFFSET = 28;
const VERSION_VALID_FOR_OFFSET = 92;
const ROLLBACK_JOURNAL_VERSION = 1;
const MAX_PAGE_SIZE = 65_536;

/** Refuses a file that is not SQLite or was cut short, before any time is spent on copying it. */
export function assertCompleteSqliteFile(header: Uint8Array, fileByteSize: number): void {
  if (header.length < HEADER_LENGTH || !strFromU8(header, true).startsWith(MAGIC_STRING)) {
    throw createMapRefusal("notMbtiles");
  }
  const view = new DataView(header.buffer, header.byteOffset, HEADER_LENGTH);
  const storedPageSize = view.getUint16(PAGE_SIZE_OFFSET);
  const pageSize = storedPageSize === 1 ? MAX_PAGE_SIZE : storedPageSize;
  const isPageCountValid = view.getUint32(CHANGE_COUNTER_OFFSET) === view.getUint32(VERSION_VALID_FOR_OFFSET);
  if (isPageCountValid && fileByteSize < pageSize * view.getUint32(PAGE_COUNT_OFFSET)) {
    throw createMapRefusal("incomplete");
  }
}

/** Changes `header` in place. Even reading a file in WAL mode creates two more files beside it. */
export function disableWriteAheadLog(header: Uint8Array): void {
  header[WRITE_VERSION_OFFSET] = ROLLBACK_JOURNAL_VERSION;
  header[READ_VERSION_OFFSET] = ROLLBACK_JOURNAL_VERSION;
}
