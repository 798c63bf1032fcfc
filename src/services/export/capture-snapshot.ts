import type { Media } from "@/data/entities/media";
import type { ExportFormat } from "@/data/export-format";
import type { RecordSelection } from "@/data/record-selection";
import { UserFacingError } from "@/data/user-facing-error";
import { getExpedition } from "@/database/repositories/expedition-repository";
import { listSegmentExtents } from "@/database/repositories/export-point-repository";
import {
  getLongTextByteSize,
  listExpeditionRecordIds,
  listMediaByOwnerIds,
  listTrailsByIds,
  listZoneColours,
} from "@/database/repositories/export-repository";
import type { Database } from "@/database/schema";
import type { ExportSegment, ExportSource } from "@/formats/export/export-source";
import { i18n } from "@/i18n";
import { chunkArray } from "@/utils/chunk-array";

import type { StorageContext } from "../storage-context";
import { createPageReaders, RECORD_PAGE_LENGTH } from "./create-page-readers";
import { findScopeProblem, limitScopeToFormat, resolveScope } from "./export-scope";
import { planPointPages } from "./plan-point-pages";

export interface ExportTarget {
  expeditionId: string;
  /** Null for the whole expedition. */
  selection: RecordSelection | null;
  format: ExportFormat;
}

export interface ExportSnapshot extends ExportSource {
  /** The stored size of all notes and zone vertices. */
  longTextByteSize: number;
}

/** One short transaction, so that a recording trail's distance and its last point are from the same moment. */
function captureScope(database: Database, { expeditionId, selection, format }: ExportTarget) {
  return database.transaction().execute(async (transaction) => {
    const expedition = await getExpedition(transaction, expeditionId);
    if (!expedition) throw new UserFacingError(i18n.t("exporting.expeditionDeleted"));
    const scope = resolveScope(await listExpeditionRecordIds(transaction, expeditionId), selection);
    const problem = findScopeProblem(scope, format);
    if (problem !== null) throw new UserFacingError(problem);
    const ids = limitScopeToFormat(scope, format);
    return {
      expedition,
      ids,
      trails: await listTrailsByIds(transaction, ids.trail),
      segmentExtents: await listSegmentExtents(transaction, ids.trail),
      zoneColours: await listZoneColours(transaction, ids.zone),
    };
  });
}

function appendToGroup<Item>(groups: Map<string, Item[]>, key: string, item: Item): void {
  const group = groups.get(key);
  if (group) group.push(item);
  else groups.set(key, [item]);
}

/**
 * Fixes which records, points and media an export holds, so that all its files agree while recording continues. Rows
 * that are added later are left out. A read throws `StaleSnapshotError` when a captured record is gone or edited, or a
 * late fix has rewritten points.
 */
export async function captureSnapshot(
  { database, clock }: StorageContext,
  target: ExportTarget,
  checkpoint: () => Promise<void>,
): Promise<ExportSnapshot> {
  const capturedAt = clock.now();
  const { expedition, ids, trails, segmentExtents, zoneColours } = await captureScope(database, target);

  const segmentsByTrailId = new Map<string, ExportSegment[]>();
  for (const extent of segmentExtents) {
    await checkpoint();
    appendToGroup(segmentsByTrailId, extent.trailId, await planPointPages(database, extent, checkpoint));
  }

  const mediaByOwnerId = new Map<string, Media[]>();
  let longTextByteSize = await getLongTextByteSize(database, "trail", ids.trail);
  for (const ownerType of ["log", "zone"] as const) {
    for (const pageIds of chunkArray(ids[ownerType], RECORD_PAGE_LENGTH)) {
      await checkpoint();
      longTextByteSize += await getLongTextByteSize(database, ownerType, pageIds);
      for (const media of await listMediaByOwnerIds(database, ownerType, pageIds)) {
        appendToGroup(mediaByOwnerId, media.ownerId, media);
      }
    }
  }

  return {
    expedition,
    capturedAt,
    logCount: ids.log.length,
    zoneCount: ids.zone.length,
    zoneColours,
    trails: trails.map((trail) => ({ trail, segments: segmentsByTrailId.get(trail.id) ?? [] })),
    mediaByOwnerId,
    hasMediaFiles: false,
    longTextByteSize,
    ...createPageReaders(database, ids, target.format === "zip"),
  };
}
