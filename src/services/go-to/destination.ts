import type { ZoneShape } from "@/data/entities/zone";
import type { Position } from "@/data/geo";
import { getLog } from "@/database/repositories/log-repository";
import { getZone } from "@/database/repositories/zone-repository";
import { toPosition } from "@/utils/geo/distance";

import type { StorageContext } from "../storage-context";

export interface DestinationReference {
  recordType: "log" | "zone";
  recordId: string;
}

/** What guidance needs to know of a log or a zone. */
export interface Destination {
  name: string;
  expeditionId: string;
  /** The position of a log, or the shape of a zone. */
  geometry: Position | ZoneShape;
}

export function isShape(geometry: Destination["geometry"]): geometry is ZoneShape {
  return "coordinates" in geometry;
}

export function listPositions({ geometry }: Destination): Position[] {
  return isShape(geometry) ? geometry.coordinates.map(toPosition) : [geometry];
}

/** Returns null when the record was deleted. */
export async function getDestination(
  { database }: Pick<StorageContext, "database">,
  { recordType, recordId }: DestinationReference,
): Promise<Destination | null> {
  if (recordType === "log") {
    const log = await getLog(database, recordId);
    if (!log) return null;
    return { name: log.title, expeditionId: log.expeditionId, geometry: { lat: log.lat, lon: log.lon } };
  }
  const zone = await getZone(database, recordId);
  if (!zone) return null;
  const { name, expeditionId, geometryType, coordinates } = zone;
  return { name, expeditionId, geometry: { geometryType, coordinates } };
}
