import { zoneSchema, type Zone } from "@/data/entities/zone";
import type { Coordinate } from "@/data/geo";
import { foldSearchText } from "@/utils/fold-search-text";
import { getMeanPosition } from "@/utils/geo/mean-position";

import { insertRows } from "../insert-rows";
import type { Database } from "../schema";

export const ZONE_COLUMNS = zoneSchema.keyof().options;

function toZoneRow(zone: Zone) {
  return {
    ...zone,
    ...getMeanPosition(zone.coordinates),
    coordinates: JSON.stringify(zone.coordinates),
    searchText: foldSearchText(`${zone.name}\n${zone.notes}`),
  };
}

export function parseZoneRow(row: Omit<Zone, "coordinates"> & { coordinates: string }): Zone {
  // Only toZoneRow writes this column.
  return { ...row, coordinates: JSON.parse(row.coordinates) as Coordinate[] };
}

export function insertZones(database: Database, zones: readonly Zone[]): Promise<void> {
  return insertRows(database, "zone", [...ZONE_COLUMNS, "lat", "lon", "searchText"], zones.map(toZoneRow));
}

export async function upsertZone(database: Database, zone: Zone): Promise<void> {
  const row = toZoneRow(zone);
  await database
    .insertInto("zone")
    .values(row)
    .onConflict((conflict) => conflict.column("id").doUpdateSet(row))
    .execute();
}

export async function getZone(database: Database, zoneId: string): Promise<Zone | null> {
  const row = await database.selectFrom("zone").select(ZONE_COLUMNS).where("id", "=", zoneId).executeTakeFirst();
  return row ? parseZoneRow(row) : null;
}

/** The names of the expedition's zones, except the zone `excludedZoneId`. */
export async function listZoneNames(
  database: Database,
  expeditionId: string,
  excludedZoneId: string,
): Promise<string[]> {
  const rows = await database
    .selectFrom("zone")
    .select("name")
    .where("expeditionId", "=", expeditionId)
    .where("id", "!=", excludedZoneId)
    .execute();
  return rows.map(({ name }) => name);
}
