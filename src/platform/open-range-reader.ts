import { File, FileMode } from "expo-file-system";

import type { RangeReader } from "@/data/services/file-store";

import { runSynchronously } from "./run-synchronously";

/** Reads through a file handle, because `File.slice` loads the whole file into memory. */
export function openRangeReader(uri: string): RangeReader {
  const file = new File(uri);
  const handle = file.open(FileMode.ReadOnly);
  const byteSize = file.size;
  return {
    byteSize,
    read: (offset, length) =>
      runSynchronously(() => {
        // On iOS a negative offset is a native crash, not an exception.
        if (![offset, length].every((value) => Number.isSafeInteger(value) && value >= 0)) {
          throw new RangeError(`offset and length must be non-negative integers, received ${offset} and ${length}`);
        }
        if (offset >= byteSize) return new Uint8Array();
        handle.offset = offset;
        return handle.readBytes(Math.min(length, byteSize - offset));
      }),
    close: () => runSynchronously(() => handle.close()),
  };
}
