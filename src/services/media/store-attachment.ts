import { MEDIA_DIRECTORY } from "@/constants/directories";
import type { Attachment } from "@/data/entities/media";
import type { FileStore } from "@/data/services/file-store";
import type { RecordedMemo } from "@/data/services/memo-recorder";
import type { PickedPhoto } from "@/data/services/photo-picker";
import { updateCrc32 } from "@/utils/crc32";
import { createId } from "@/utils/create-id";
import { createCheckpoint } from "@/utils/time-slicing";

import type { StorageContext } from "../storage-context";

// About 3 ms of hashing without a JIT.
const CHUNK_BYTE_SIZE = 64 * 1024;

/** A photo or memo that is still in the temporary directory. */
export type Capture = ({ type: "photo" } & PickedPhoto) | ({ type: "audio" } & RecordedMemo);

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

/** Moves `capture` into the media directory. After a failure the file is still at `capture.path`. */
export async function storeAttachment(
  { fileStore, clock }: Pick<StorageContext, "fileStore" | "clock">,
  capture: Capture,
): Promise<Attachment> {
  const id = createId();
  const fileUri = `${MEDIA_DIRECTORY}/${id}${capture.path.slice(capture.path.lastIndexOf("."))}`;
  const fileSummary = await hashFile(fileStore, capture.path);
  await fileStore.move(capture.path, fileUri);
  const dimensions =
    capture.type === "photo"
      ? { durationS: null, width: capture.width, height: capture.height }
      : { durationS: capture.durationS, width: null, height: null };
  return { id, type: capture.type, fileUri, ...fileSummary, ...dimensions, createdAt: clock.now() };
}
