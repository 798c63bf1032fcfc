import { listMapLogs, listMapTrailSegments, listMapZones } from "@/database/repositories/map-repository";
import type { Database } from "@/database/schema";

import { indexLogs } from "./cluster-logs";
import { indexPaths } from "./path-index";
import type { MapContent } from "./select-overlays";

// Each type of record is loaded on its own, so that saving a log does not project the trails again.

export async function loadMapLogs(database: Database, expeditionId: string): Promise<MapContent["logs"]> {
  return indexLogs(await listMapLogs(database, expeditionId));
}

export async function loadMapZones(database: Database, expeditionId: string): Promise<MapContent["zones"]> {
  return indexPaths(await listMapZones(database, expeditionId));
}

export async function loadMapTrails(database: Database, expeditionId: string): Promise<MapContent["trails"]> {
  return indexPaths(await listMapTrailSegments(database, expeditionId));
}
