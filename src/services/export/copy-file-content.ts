import type { FileInfo, FileStore } from "@/data/services/file-store";
import type { ByteSink } from "@/formats/export/sinks";

const READ_CHUNK_BYTES = 256 * 1024;

export class UnreadableFileError extends Error {
  override readonly name = "UnreadableFileError";

  constructor(
    readonly path: string,
    cause: unknown,
  ) {
    super(`Reading ${path} failed`, { cause });
  }
}

/** Passes `byteSize` bytes of a file to `write`. A failure to read, unlike one to write, is an `UnreadableFileError`. */
export async function copyFileContent(
  fileStore: FileStore,
  { path, byteSize }: Pick<FileInfo, "path" | "byteSize">,
  write: ByteSink,
): Promise<void> {
  function throwUnreadable(cause: unknown): never {
    throw new UnreadableFileError(path, cause);
  }

  const reader = await fileStore.openReader(path).catch(throwUnreadable);
  try {
    for (let offset = 0; offset < byteSize; offset += READ_CHUNK_BYTES) {
      const length = Math.min(READ_CHUNK_BYTES, byteSize - offset);
      const bytes = await reader.read(offset, length).catch(throwUnreadable);
      if (bytes.length < length) throwUnreadable(new RangeError(`Expected ${length} bytes, received ${bytes.length}`));
      await write(bytes);
    }
  } finally {
    await reader.close();
  }
}
