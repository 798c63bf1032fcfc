import { MEDIA_DIRECTORY } from "@/constants/directories";
import type { Media } from "@/data/entities/media";
import type { TrailSegment } from "@/data/entities/trail";
import { endTrailAtLastPoint, insertEmptySegments } from "@/database/repositories/import-repository";
import { insertLogs } from "@/database/repositories/log-repository";
import { insertMedia } from "@/database/repositories/media-repository";
import { insertTrail } from "@/database/repositories/trail-repository";
import { insertZones } from "@/database/repositories/zone-repository";
import { BackupTableReader, findMediaEntry, formatSegmentKey, type Backup } from "@/formats/backup/backup-reader";
import { getFileExtension } from "@/formats/import/record-media";
import { createRefusal } from "@/formats/import/refusal";
import { createId } from "@/utils/create-id";

import { extractMedia, type ImportSession } from "./import-session";
import { SegmentWriter } from "./segment-writer";

class BackupRestorer {
  private readonly tables: BackupTableReader;
  /** The stored ID and the name of each restored record, by its ID in the backup. */
  private readonly records = new Map<string, { id: string; name: string }>();

  constructor(
    private readonly session: ImportSession,
    private readonly backup: Backup,
    private readonly hasNewIds: boolean,
  ) {
    this.tables = new BackupTableReader(session.reader, backup, session.checkpoint);
  }

  async restoreTrails(): Promise<void> {
    const { database, checkpoint } = this.session;
    const openTrailIds: string[] = [];
    await this.tables.read("trail", async (rows) => {
      for (const row of rows) {
        const trail = this.adoptRecord(row, row.name);
        if (trail.state !== "stopped") openTrailIds.push(trail.id);
        // Only the recorder may own an open trail, also while this one is hidden.
        await insertTrail(database, { ...trail, state: "stopped", endedAt: trail.endedAt ?? trail.startedAt });
        await checkpoint();
      }
    });
    await this.restorePoints(await this.restoreSegments());
    for (const trailId of openTrailIds) await endTrailAtLastPoint(database, trailId);
  }

  async restoreLogsAndZones(): Promise<void> {
    const { database } = this.session;
    await this.tables.read("log", (rows) =>
      insertLogs(
        database,
        rows.map((log) => this.adoptRecord(log, log.title)),
      ),
    );
    await this.tables.read("zone", (rows) =>
      insertZones(
        database,
        rows.map((zone) => this.adoptRecord(zone, zone.name)),
      ),
    );
  }

  restoreMedia(): Promise<void> {
    return this.tables.read("media", async (rows) => {
      for (const media of rows) {
        const entry = findMediaEntry(this.backup, media);
        // The preview has listed it.
        if (typeof entry === "string") continue;
        const owner = this.getRecord(media.ownerId);
        const storedMedia = { ...(await this.adoptMedia(media)), ownerId: owner.id };
        if (await extractMedia(this.session, entry, storedMedia.fileUri, owner.name)) {
          await insertMedia(this.session.database, [storedMedia]);
        }
      }
    });
  }

  /** Returns the stored segments by their key in the backup. */
  private async restoreSegments(): Promise<Map<string, TrailSegment>> {
    const segmentsByKey = new Map<string, TrailSegment>();
    await this.tables.read("trailSegment", (rows) => {
      const segments = rows.map((row) => {
        const segment = { ...row, trailId: this.getRecord(row.trailId).id };
        segmentsByKey.set(formatSegmentKey(row), segment);
        return segment;
      });
      return insertEmptySegments(this.session.database, segments);
    });
    return segmentsByKey;
  }

  private async restorePoints(unwrittenSegments: Map<string, TrailSegment>): Promise<void> {
    let writer: SegmentWriter | undefined;
    let writerKey = "";
    await this.tables.readPoints(async (segmentKey, points) => {
      if (!writer || segmentKey !== writerKey) {
        await writer?.finish();
        const segment = unwrittenSegments.get(segmentKey);
        if (!segment) throw createRefusal("inconsistentBackup");
        unwrittenSegments.delete(segmentKey);
        writer = new SegmentWriter(this.session.database, segment);
        writerKey = segmentKey;
      }
      for (const point of points) point.trailId = writer.segment.trailId;
      await writer.append(points);
    });
    await writer?.finish();
  }

  private adoptRecord<Row extends { id: string; expeditionId: string }>(row: Row, name: string): Row {
    if (this.records.has(row.id)) throw createRefusal("inconsistentBackup");
    const id = this.hasNewIds ? createId() : row.id;
    this.records.set(row.id, { id, name });
    return { ...row, id, expeditionId: this.session.expeditionId };
  }

  /** Keeps the ID and the path, unless that would overwrite a file. */
  private async adoptMedia(media: Media): Promise<Media> {
    if (!this.hasNewIds && !(await this.session.fileStore.getInfo(media.fileUri))) return media;
    const id = createId();
    return { ...media, id, fileUri: `${MEDIA_DIRECTORY}/${id}.${getFileExtension(media.fileUri)}` };
  }

  private getRecord(backupId: string): { id: string; name: string } {
    const record = this.records.get(backupId);
    if (!record) throw createRefusal("inconsistentBackup");
    return record;
  }
}

/** Writes the backup's records. They keep their IDs unless `hasNewIds`. */
export async function writeBackup(session: ImportSession, backup: Backup, hasNewIds: boolean): Promise<void> {
  const restorer = new BackupRestorer(session, backup, hasNewIds);
  try {
    await restorer.restoreTrails();
    await restorer.restoreLogsAndZones();
    await restorer.restoreMedia();
  } catch (error) {
    // Rows that are valid one by one can still break the schema's rules together. That is no full disk.
    throw /constraint failed/i.test(String(error)) ? createRefusal("inconsistentBackup") : error;
  }
}
