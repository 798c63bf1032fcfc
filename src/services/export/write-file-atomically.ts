import { TEMPORARY_DIRECTORY } from "@/constants/directories";
import type { ChunkWriter, FileStore } from "@/data/services/file-store";
import type { ByteSink } from "@/formats/export/sinks";
import { createId } from "@/utils/create-id";

const BUFFER_BYTES = 512 * 1024;

type ContentWriter = (write: ByteSink) => Promise<void>;

/** Joins small chunks, since each write to the file is a blocking native call. Returns the number of bytes written. */
async function writeBuffered(writer: ChunkWriter, writeContent: ContentWriter): Promise<number> {
  const buffer = new Uint8Array(BUFFER_BYTES);
  let bufferedCount = 0;
  let byteSize = 0;
  await writeContent(async (bytes) => {
    byteSize += bytes.length;
    for (let offset = 0; offset < bytes.length;) {
      const part = bytes.subarray(offset, offset + BUFFER_BYTES - bufferedCount);
      buffer.set(part, bufferedCount);
      offset += part.length;
      bufferedCount = (bufferedCount + part.length) % BUFFER_BYTES;
      if (bufferedCount === 0) await writer.write(buffer);
    }
  });
  if (bufferedCount > 0) await writer.write(buffer.slice(0, bufferedCount));
  return byteSize;
}

/**
 * Writes to a temporary file and moves it to `path` once it is complete, so that neither a failure nor a process kill
 * leaves a partial file there. Returns the file's size in bytes.
 */
export async function writeFileAtomically(
  fileStore: FileStore,
  path: string,
  writeContent: ContentWriter,
): Promise<number> {
  const temporaryPath = `${TEMPORARY_DIRECTORY}/${createId()}.partial`;
  try {
    const writer = await fileStore.openWriter(temporaryPath);
    const byteSize = await writeBuffered(writer, writeContent).finally(() => writer.close());
    await fileStore.move(temporaryPath, path);
    return byteSize;
  } catch (error) {
    await fileStore.delete(temporaryPath);
    throw error;
  }
}
