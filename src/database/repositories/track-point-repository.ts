import { trackPointSchema, type TrackPoint } from "@/data/entities/trail";

import { insertRows } from "../insert-rows";
import type { Database } from "../schema";

export const TRACK_POINT_COLUMNS = trackPointSchema.keyof().options;

export function insertTrackPoints(database: Database, points: readonly TrackPoint[]): Promise<void> {
  return insertRows(database, "trackPoint", TRACK_POINT_COLUMNS, points);
}
