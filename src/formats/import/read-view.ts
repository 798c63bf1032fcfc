import type { RangeReader } from "@/data/services/file-store";

/** The view is shorter than `length` at the end of the file, and empty past it. */
export async function readView(reader: RangeReader, offset: number, length: number): Promise<DataView> {
  const bytes = offset < reader.byteSize ? await reader.read(offset, length) : new Uint8Array();
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}
