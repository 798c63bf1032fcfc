import { MAX_EXPEDITION_NAME_LENGTH } from "@/data/entities/expedition";
import type { ImportIssue } from "@/data/import-issue";
import type { RangeReader } from "@/data/services/file-store";
import { getExpedition } from "@/database/repositories/expedition-repository";
import { BACKUP_ENTRY_NAMES } from "@/formats/backup/backup-format";
import {
  BackupTableReader,
  countBackupRows,
  findBackupEntry,
  findMediaEntry,
  type Backup,
} from "@/formats/backup/backup-reader";
import { createWorkCheckpoint, type ProgressCheckpoint } from "@/formats/import/progress-checkpoint";
import { truncateText } from "@/formats/import/truncate-text";
import { i18n } from "@/i18n";

import { assertFreeSpace } from "../free-space";
import type { StorageContext } from "../storage-context";
import { MEDIA_BYTES_PER_WORK_UNIT } from "./import-progress";
import { OverlaySampler } from "./overlay-sampler";
import type { PreparedImport } from "./prepared-import";

/** Rows take more room in the database than in the backup: indexes, search text and the journal. */
const DATABASE_BYTES_PER_BACKUP_BYTE = 2;
/** The database stores the trail's ID with each point, and the backup once per page. */
const EXTRA_BYTES_PER_POINT = 50;

function getCopyName(name: string): string {
  const suffixLength = i18n.t("importing.copyName", { name: "" }).length;
  return i18n.t("importing.copyName", { name: truncateText(name, MAX_EXPEDITION_NAME_LENGTH - suffixLength) });
}

function estimateDatabaseBytes(backup: Backup): number {
  const entrySizes = Object.values(BACKUP_ENTRY_NAMES).map((name) => findBackupEntry(backup, name)?.byteSize ?? 0);
  const backupBytes = entrySizes.reduce((sum, byteSize) => sum + byteSize, 0);
  return backupBytes * DATABASE_BYTES_PER_BACKUP_BYTE + backup.manifest.rowCounts.trackPoint * EXTRA_BYTES_PER_POINT;
}

/** Checks the CRC-32 of every table. Media bytes are checked during the restore, which saves reading them twice. */
export async function previewBackup(
  { database, fileStore }: StorageContext,
  reader: RangeReader,
  backup: Backup,
  checkpoint: ProgressCheckpoint,
): Promise<Omit<PreparedImport, "file">> {
  const databaseBytes = estimateDatabaseBytes(backup);
  await assertFreeSpace(fileStore, databaseBytes);
  const { rowCounts } = backup.manifest;
  const tables = new BackupTableReader(reader, backup, createWorkCheckpoint(checkpoint, countBackupRows(backup)));
  const sampler = new OverlaySampler(rowCounts);
  const ownerNames = new Map<string, string>();
  const issues: ImportIssue[] = [];
  const counts = { log: rowCounts.log, zone: rowCounts.zone, trail: rowCounts.trail, media: 0 };
  let distanceM = 0;
  let mediaBytes = 0;

  const expedition = await tables.readExpedition();
  await tables.read("trail", (trails) => {
    for (const trail of trails) {
      distanceM += trail.distanceM;
      if (trail.state !== "stopped") issues.push({ reason: "trailStopped", item: { name: trail.name }, detail: "" });
    }
  });
  await tables.read("trailSegment", () => undefined);
  await tables.readPoints(
    (segmentKey, points) => points.forEach((point) => sampler.addPoint(segmentKey, point)),
    sampler.pointStride,
  );
  await tables.read("log", (logs) => {
    for (const log of logs) {
      sampler.addLog(log);
      ownerNames.set(log.id, log.title);
    }
  });
  await tables.read("zone", (zones) => {
    for (const zone of zones) {
      sampler.addZone(zone);
      ownerNames.set(zone.id, zone.name);
    }
  });
  await tables.read("media", (rows) => {
    for (const media of rows) {
      const entry = findMediaEntry(backup, media);
      if (typeof entry === "string") {
        issues.push({ reason: entry, item: { name: ownerNames.get(media.ownerId) ?? "" }, detail: media.fileUri });
      } else {
        counts.media += 1;
        mediaBytes += entry.byteSize;
      }
    }
  });

  const isCopy = (await getExpedition(database, expedition.id)) !== null;
  return {
    content: { type: "backup", backup, isCopy },
    preview: {
      expedition: isCopy ? { ...expedition, name: getCopyName(expedition.name) } : expedition,
      counts,
      distanceM,
      overlays: sampler.overlays,
      issues,
      requiredBytes: databaseBytes + mediaBytes,
      totalWork: countBackupRows(backup) + mediaBytes / MEDIA_BYTES_PER_WORK_UNIT,
    },
  };
}
