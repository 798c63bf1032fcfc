import type { Coordinate } from "@/data/geo";
import { listSegmentPositions } from "@/database/repositories/track-point-repository";
import type { Database } from "@/database/schema";
import { toCoordinate, toPosition } from "@/utils/geo/distance";
import { simplifyPath } from "@/utils/geo/simplify-path";

import type { RecorderStatus } from "./recorder";

/** The map resends the whole line on each change. */
export const MAX_LIVE_VERTEX_COUNT = 800;

/** The open segment, for drawing. */
export interface LiveLine {
  trailId: string;
  expeditionId: string;
  coordinates: Coordinate[];
  /** How many stored points `coordinates` stands for. */
  pointCount: number;
  revision: number;
}

/** Simplifies to half the limit, so that the cost is shared by the many points that follow. */
function limitVertices(coordinates: Coordinate[]): Coordinate[] {
  if (coordinates.length <= MAX_LIVE_VERTEX_COUNT) return coordinates;
  let line = coordinates;
  for (let toleranceM = 1; line.length > MAX_LIVE_VERTEX_COUNT / 2; toleranceM *= 2) {
    line = simplifyPath(line.map(toPosition), toleranceM);
  }
  return line;
}

/** Reads only the points that `previousLine` lacks, and returns `previousLine` itself when there are none. */
export async function updateLiveLine(
  database: Database,
  { storedTrail, revision }: RecorderStatus,
  previousLine: LiveLine | null,
): Promise<LiveLine | null> {
  if (!storedTrail?.openSegment) return null;
  const { trailId, expeditionId, openSegment } = storedTrail;
  // A single point may still be replaced as a wrong first point.
  const baseLine = previousLine?.revision === revision && previousLine.pointCount > 1 ? previousLine : null;
  if (baseLine && baseLine.pointCount >= openSegment.pointCount) return baseLine;
  const firstPointIndex = baseLine?.pointCount ?? 0;
  const positions = await listSegmentPositions(database, trailId, openSegment.segment, firstPointIndex);
  const coordinates = limitVertices((baseLine?.coordinates ?? []).concat(positions.map(toCoordinate)));
  return { trailId, expeditionId, coordinates, pointCount: firstPointIndex + positions.length, revision };
}
