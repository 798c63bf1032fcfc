import type { ImportIssue } from "@/data/import-issue";
import type { RangeReader } from "@/data/services/file-store";
import type { WorkCheckpoint } from "@/formats/import/progress-checkpoint";
import type { ZipEntry } from "@/formats/zip/zip-directory-reader";
import { DamagedEntryError, streamZipEntry } from "@/formats/zip/zip-entry-reader";

import type { StorageContext } from "../storage-context";
import { MEDIA_BYTES_PER_WORK_UNIT } from "./import-progress";

/** One attempt at writing a file's content into a hidden expedition. */
export interface ImportSession extends StorageContext {
  expeditionId: string;
  reader: RangeReader;
  checkpoint: WorkCheckpoint;
  /** Every file that the attempt created, so that a failure can delete them. */
  createdPaths: string[];
  damagedMedia: ImportIssue[];
}

async function extractEntry(
  { fileStore, reader, checkpoint }: ImportSession,
  entry: ZipEntry,
  path: string,
): Promise<void> {
  const writer = await fileStore.openWriter(path);
  try {
    await streamZipEntry(
      reader,
      entry,
    )(async (bytes) => {
      await writer.write(bytes);
      await checkpoint(bytes.length / MEDIA_BYTES_PER_WORK_UNIT);
    });
  } finally {
    await writer.close();
  }
}

/** Copies `entry` to `path`, which must not exist. Returns false for a damaged entry, which it lists and leaves out. */
export async function extractMedia(
  session: ImportSession,
  entry: ZipEntry,
  path: string,
  ownerName: string,
): Promise<boolean> {
  await session.checkpoint();
  session.createdPaths.push(path);
  try {
    await extractEntry(session, entry, path);
    return true;
  } catch (error) {
    if (!(error instanceof DamagedEntryError)) throw error;
    await session.fileStore.delete(path);
    session.damagedMedia.push({ reason: "mediaDamaged", item: { name: ownerName }, detail: entry.name });
    return false;
  }
}
