import type { Log } from "@/data/entities/log";
import type { RecordSelection } from "@/data/record-selection";
import { formatPointRange } from "@/database/repositories/export-point-repository";
import { listLogsByIds, listZoneRowsByIds } from "@/database/repositories/export-repository";
import { parseZoneRow } from "@/database/repositories/zone-repository";
import type { Database } from "@/database/schema";
import type { ExportSource } from "@/formats/export/export-source";
import { chunkArray } from "@/utils/chunk-array";

import { assertUnchanged } from "./stale-snapshot-error";

export const RECORD_PAGE_LENGTH = 250;
// A zone can have 5,000 vertices.
const ZONE_PAGE_LENGTH = 25;

const MAX_LOG_CACHE_BYTES = 24_000_000;
const LOG_BYTES_WITHOUT_NOTES = 1000;

function estimateMemoryBytes(logs: readonly Log[]): number {
  return logs.reduce((sum, { notes }) => sum + LOG_BYTES_WITHOUT_NOTES + 2 * notes.length, 0);
}

/** A ZIP has the logs in five entries. With `hasLogCache`, the pages that fit the cache are read only once. */
export function createPageReaders(
  database: Database,
  ids: RecordSelection,
  hasLogCache: boolean,
): Pick<ExportSource, "forEachLog" | "forEachZone" | "formatPoints"> {
  const checksumsByPageKey = new Map<string, number>();
  const cachedLogPages = new Map<number, Log[]>();
  let freeCacheBytes = hasLogCache ? MAX_LOG_CACHE_BYTES : 0;

  /** Every file of a ZIP must hold the same version of a record, so a page must be complete and as it was first read. */
  function assertPageUnchanged(pageKey: string, records: readonly { updatedAt: number }[], expectedCount: number) {
    assertUnchanged(`record count of ${pageKey}`, records.length, expectedCount);
    const checksum = records.reduce((sum, { updatedAt }) => sum + updatedAt, 0);
    assertUnchanged(`checksum of ${pageKey}`, checksum, checksumsByPageKey.get(pageKey) ?? checksum);
    checksumsByPageKey.set(pageKey, checksum);
  }

  async function readLogPage(pageIndex: number, pageIds: readonly string[]): Promise<Log[]> {
    const logs = await listLogsByIds(database, pageIds);
    assertPageUnchanged(`log page ${pageIndex}`, logs, pageIds.length);
    freeCacheBytes -= estimateMemoryBytes(logs);
    if (freeCacheBytes >= 0) cachedLogPages.set(pageIndex, logs);
    return logs;
  }

  return {
    async forEachLog(visit) {
      for (const [pageIndex, pageIds] of chunkArray(ids.log, RECORD_PAGE_LENGTH).entries()) {
        const logs = cachedLogPages.get(pageIndex) ?? (await readLogPage(pageIndex, pageIds));
        for (const log of logs) await visit(log);
      }
    },
    async forEachZone(visit) {
      for (const [pageIndex, pageIds] of chunkArray(ids.zone, ZONE_PAGE_LENGTH).entries()) {
        const rows = await listZoneRowsByIds(database, pageIds);
        assertPageUnchanged(`zone page ${pageIndex}`, rows, pageIds.length);
        for (const row of rows) await visit(parseZoneRow(row));
      }
    },
    async formatPoints(page, template) {
      const points = await formatPointRange(database, page, template);
      assertUnchanged("page checksum", points?.checksum, page.checksum);
      return points?.text ?? "";
    },
  };
}
