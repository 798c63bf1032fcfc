import { MEDIA_DIRECTORY } from "@/constants/directories";
import type { Capture } from "@/data/entities/capture";
import type { Attachment } from "@/data/entities/media";
import type { FileStore } from "@/data/services/file-store";
import { updateCrc32 } from "@/utils/crc32";
import { createId } from "@/utils/create-id";
import { createCheckpoint } from "@/utils/time-slicing";

import type { AppRuntime } from "../app-runtime";
import { deleteFiles } from "./delete-files";

// About 3 ms of hashing without a JIT.
const CHUNK_BYTE_SIZE = 64 * 1024;

type StoreContext = Pick<AppRuntime, "fileStore" | "clock" | "photoPicker">;

async function hashFile(fileStore: FileStore, path: string): Promise<Pick<Attachment, "byteSize" | "crc32">> {
  const checkpoint = createCheckpoint();
  const reader = await fileStore.openReader(path);
  try {
    let crc32 = 0;
    for (let offset = 0; offset < reader.byteSize; offset += CHUNK_BYTE_SIZE) {
      crc32 = updateCrc32(crc32, await reader.read(offset, CHUNK_BYTE_SIZE));
      await checkpoint();
    }
    return { byteSize: reader.byteSize, crc32 };
  } finally {
    await reader.close();
  }
}

async function moveToMediaDirectory({ fileStore, clock }: StoreContext, path: string) {
  const id = createId();
  const fileUri = `${MEDIA_DIRECTORY}/${id}${path.slice(path.lastIndexOf("."))}`;
  const fileSummary = await hashFile(fileStore, path);
  await fileStore.move(path, fileUri);
  return { id, fileUri, ...fileSummary, createdAt: clock.now() };
}

/**
 * Moves a memo, or a JPEG copy of a photo, into the media directory. The photo's original stays at `capture.path` for
 * the caller to delete. After a failure, the file at `capture.path` is the only one.
 */
export async function storeAttachment(context: StoreContext, capture: Capture): Promise<Attachment> {
  if (capture.type === "audio") {
    const file = await moveToMediaDirectory(context, capture.path);
    return { ...file, type: "audio", durationS: capture.durationS, width: null, height: null };
  }
  const { path, width, height } = await context.photoPicker.encodeJpeg(capture.path);
  try {
    return { ...(await moveToMediaDirectory(context, path)), type: "photo", durationS: null, width, height };
  } catch (error) {
    await deleteFiles(context.fileStore, [path]);
    throw error;
  }
}
