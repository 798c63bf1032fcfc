import { EXPORT_DIRECTORY } from "@/constants/directories";
import { UserFacingError } from "@/data/user-facing-error";
import { getExpedition, updateExpedition } from "@/database/repositories/expedition-repository";
import { i18n } from "@/i18n";
import { getLocalDay } from "@/utils/local-time";
import { logError } from "@/utils/log-error";
import { createCheckpoint } from "@/utils/time-slicing";

import { assertFreeSpace } from "../free-space";
import type { StorageContext } from "../storage-context";
import { captureSnapshot, type ExportTarget } from "./capture-snapshot";
import { checkMediaFiles, type SkippedMedia } from "./check-media-files";
import { UnreadableFileError } from "./copy-file-content";
import { estimateExportByteSize } from "./estimate-export-size";
import { createExportFileName } from "./export-file-name";
import { getExportLayout, MIME_TYPES } from "./export-layout";
import { StaleSnapshotError } from "./stale-snapshot-error";
import { writeExportContent, type MediaStep } from "./write-export-content";
import { writeFileAtomically } from "./write-file-atomically";

const MAX_STALE_SNAPSHOT_COUNT = 5;

export interface ExportProgress {
  writtenBytes: number;
  /** An estimate of the file's size; never below `writtenBytes`. */
  expectedBytes: number;
  /** Null while the records are being written. */
  mediaStep: MediaStep | null;
}

export interface ExportRequest extends ExportTarget {
  signal?: AbortSignal;
  /** Called for each chunk, so many times a second. */
  onProgress?: (progress: ExportProgress) => void;
}

export interface ExportResult {
  /** A `FileStore` path. The file exists until the next export. */
  path: string;
  fileName: string;
  mimeType: string;
  byteSize: number;
  skippedMedia: SkippedMedia[];
}

async function attemptExport(
  context: StorageContext,
  request: ExportRequest,
  unreadablePaths: ReadonlySet<string>,
): Promise<ExportResult> {
  const { database, fileStore, clock } = context;
  const { expeditionId, selection, format, signal, onProgress } = request;
  const isBackup = format === "zip" && selection === null;
  const checkpoint = createCheckpoint(signal);

  const capturedSnapshot = await captureSnapshot(context, request, checkpoint);
  const { snapshot, skippedMedia } =
    format === "zip"
      ? await checkMediaFiles(context, capturedSnapshot, unreadablePaths, checkpoint)
      : { snapshot: capturedSnapshot, skippedMedia: [] };
  const { expedition, capturedAt } = snapshot;
  const layout = getExportLayout(snapshot, format, isBackup);
  const day = getLocalDay(capturedAt, clock.getUtcOffsetMin(capturedAt));
  const nameSuffixes = [day, ...(selection ? ["selection"] : []), ...layout.nameSuffixes];
  const fileName = createExportFileName(expedition.name, nameSuffixes, layout.extension);
  const path = `${EXPORT_DIRECTORY}/${expeditionId}/${fileName}`;

  await fileStore.delete(EXPORT_DIRECTORY);
  const estimatedBytes = estimateExportByteSize(snapshot, format);
  await assertFreeSpace(fileStore, estimatedBytes);

  let writtenBytes = 0;
  let mediaStep: MediaStep | null = null;
  const byteSize = await writeFileAtomically(fileStore, path, (write) => {
    async function writeWithProgress(bytes: Uint8Array) {
      await write(bytes);
      writtenBytes += bytes.length;
      onProgress?.({ writtenBytes, expectedBytes: Math.max(estimatedBytes, writtenBytes), mediaStep });
      await checkpoint();
    }
    const onMediaStep = (step: MediaStep) => (mediaStep = step);
    return writeExportContent(writeWithProgress, { fileStore, source: snapshot, layout, onMediaStep });
  });

  // A delete that began meanwhile has already removed the expedition's export files.
  if (!(await getExpedition(database, expeditionId))) {
    await fileStore.delete(EXPORT_DIRECTORY);
    throw new UserFacingError(i18n.t("exporting.expeditionDeleted"));
  }
  if (isBackup) {
    // The backup is complete, and must reach the user also when its date cannot be stored.
    await updateExpedition(database, expeditionId, { lastBackupAt: capturedAt }).catch((error: unknown) =>
      logError("Update of lastBackupAt", error),
    );
  }
  return { path, fileName, mimeType: MIME_TYPES[layout.extension], byteSize, skippedMedia };
}

/**
 * Writes one export file and deletes the previous one. Rejects with `UserFacingError` for an empty scope or too little
 * free space, and with `CancelledError` once `signal` is aborted. No partial file remains after any failure.
 */
export async function exportExpedition(context: StorageContext, request: ExportRequest): Promise<ExportResult> {
  const unreadablePaths = new Set<string>();
  let staleSnapshotCount = 0;
  while (true) {
    try {
      return await attemptExport(context, request, unreadablePaths);
    } catch (error) {
      if (error instanceof UnreadableFileError) unreadablePaths.add(error.path);
      else if (error instanceof StaleSnapshotError && staleSnapshotCount < MAX_STALE_SNAPSHOT_COUNT)
        staleSnapshotCount += 1;
      else throw error;
      logError("Export attempt", error);
    }
  }
}
