import type { Media, MediaType } from "@/data/entities/media";
import type { FileStore } from "@/data/services/file-store";
import { getRecordName } from "@/database/repositories/export-repository";
import { logError } from "@/utils/log-error";

import type { StorageContext } from "../storage-context";
import type { ExportSnapshot } from "./capture-snapshot";

export interface SkippedMedia {
  fileUri: string;
  type: MediaType;
  /** The title of the log or the name of the zone. */
  ownerName: string;
  problem: "missing" | "damaged";
}

async function findFileProblem(fileStore: FileStore, media: Media): Promise<SkippedMedia["problem"] | null> {
  try {
    const reader = await fileStore.openReader(media.fileUri);
    const { byteSize } = reader;
    await reader.close();
    return byteSize === media.byteSize ? null : "damaged";
  } catch (error) {
    logError(`Opening ${media.fileUri}`, error);
    return (await fileStore.getInfo(media.fileUri)) ? "damaged" : "missing";
  }
}

/**
 * Returns the snapshot with only the media whose files can be copied, so that every name in the archive resolves, and
 * lists the rest. `unreadablePaths` are files that an earlier attempt failed to read.
 */
export async function checkMediaFiles(
  { database, fileStore }: StorageContext,
  snapshot: ExportSnapshot,
  unreadablePaths: ReadonlySet<string>,
  checkpoint: () => Promise<void>,
): Promise<{ snapshot: ExportSnapshot; skippedMedia: SkippedMedia[] }> {
  const mediaByOwnerId = new Map<string, Media[]>();
  const skippedMedia: SkippedMedia[] = [];
  for (const [ownerId, ownerMedia] of snapshot.mediaByOwnerId) {
    const intactMedia: Media[] = [];
    for (const media of ownerMedia) {
      const { fileUri, type } = media;
      const problem = (await findFileProblem(fileStore, media)) ?? (unreadablePaths.has(fileUri) ? "damaged" : null);
      if (problem === null) intactMedia.push(media);
      else skippedMedia.push({ fileUri, type, ownerName: (await getRecordName(database, media)) ?? fileUri, problem });
      await checkpoint();
    }
    mediaByOwnerId.set(ownerId, intactMedia);
  }
  return { snapshot: { ...snapshot, mediaByOwnerId, hasMediaFiles: true }, skippedMedia };
}
