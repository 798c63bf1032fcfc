import { MIN_TOUCH_SIZE } from "@/constants/layout";
import { MAX_ZOOM } from "@/constants/map-style";
import type { Position } from "@/data/geo";
import type { RecordType } from "@/data/record-selection";
import type { ClusterMarker, MapOverlays } from "@/data/services/map-renderer";
import { getWorldSize, type Bounds } from "@/utils/geo/web-mercator";

import { getPointBounds, getPositionBounds } from "./bounds";
import { CLUSTER_RADIUS } from "./cluster-logs";
import { getDistanceToLine, isInsideRing } from "./planar-geometry";
import { createScreenProjection } from "./screen-projection";

// In points.
const MARKER_HIT_RADIUS = MIN_TOUCH_SIZE / 2;
const LINE_HIT_RADIUS = 16;

export interface RecordHit {
  type: RecordType;
  id: string;
}

export type MapHit = RecordHit | ClusterMarker;

function findLowest(candidates: { hit: MapHit; score: number }[], maxScore: number): MapHit | undefined {
  return candidates.filter(({ score }) => score <= maxScore).sort((a, b) => a.score - b.score)[0]?.hit;
}

/** Returns the nearest marker, else the nearest line, else the smallest zone around `position`. */
export function findHit({ markers, trails, zones }: MapOverlays, position: Position, zoom: number): MapHit | null {
  const { toPoint, toPoints } = createScreenProjection({ center: position, zoom }, { width: 0, height: 0 });
  const tap = toPoint(position);

  const markerCandidates = markers.map((marker) => {
    const { x, y } = toPoint(marker.position);
    const hit: MapHit = marker.type === "cluster" ? marker : { type: "log", id: marker.id };
    return { hit, score: Math.hypot(x - tap.x, y - tap.y) };
  });
  const markerHit = findLowest(markerCandidates, MARKER_HIT_RADIUS);
  if (markerHit) return markerHit;

  const paths = [
    ...trails.map((path) => ({
      hit: { type: "trail", id: path.trailId } as const,
      points: toPoints(path),
      isArea: false,
    })),
    ...zones.map((path) => ({
      hit: { type: "zone", id: path.id } as const,
      points: toPoints(path),
      isArea: path.geometryType === "polygon",
    })),
  ];
  const lineCandidates = paths.map(({ hit, points }) => ({ hit, score: getDistanceToLine(tap, points) }));
  const areaCandidates = paths
    .filter(({ isArea, points }) => isArea && isInsideRing(tap, points))
    .map(({ hit, points }) => {
      const { minX, minY, maxX, maxY } = getPointBounds(points);
      return { hit, score: (maxX - minX) * (maxY - minY) };
    });
  return findLowest(lineCandidates, LINE_HIT_RADIUS) ?? findLowest(areaCandidates, Infinity) ?? null;
}

/** Returns the bounds to zoom to, or null when zooming in from `zoom` cannot separate the cluster's logs. */
export function getClusterExpansionBounds(cluster: ClusterMarker, zoom: number): Bounds | null {
  const bounds = getPositionBounds(cluster.logs);
  if (!bounds || zoom >= MAX_ZOOM) return null;
  const extent = Math.max(bounds.maxX - bounds.minX, bounds.maxY - bounds.minY) * getWorldSize(MAX_ZOOM);
  return extent > CLUSTER_RADIUS ? bounds : null;
}
