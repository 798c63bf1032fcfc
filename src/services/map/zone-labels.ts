import type { MapZone } from "@/data/services/map-renderer";
import type { Point } from "@/utils/geo/web-mercator";

import { getPointBounds } from "./bounds";
import { getInteriorSpans } from "./planar-geometry";

// In points.
const MIN_LABEL_WIDTH = 72;
const MAX_LABEL_WIDTH = 160;
const MIN_ZONE_HEIGHT = 32;
const VERTICAL_CLEARANCE = 28;

const MAX_LABEL_COUNT = 20;

/** The heights within a zone at which its label is tried, best first. */
const HEIGHT_FRACTIONS = [0.5, 0.65, 0.35, 0.78, 0.22];

export interface ZoneLabel extends Point {
  zone: MapZone;
  width: number;
}

/** Places a label inside each polygon that has room for one, clear of `markerPoints` and of the other labels. */
export function placeZoneLabels(zones: { zone: MapZone; points: Point[] }[], markerPoints: Point[]): ZoneLabel[] {
  const labels: ZoneLabel[] = [];
  const isClear = ({ x, y, width }: ZoneLabel, other: Point, otherWidth: number) =>
    Math.abs(other.y - y) >= VERTICAL_CLEARANCE || Math.abs(other.x - x) >= (width + otherWidth) / 2;

  for (const { zone, points } of zones) {
    if (labels.length === MAX_LABEL_COUNT) break;
    const { minX, minY, maxX, maxY } = getPointBounds(points);
    if (zone.geometryType === "line" || maxX - minX < MIN_LABEL_WIDTH || maxY - minY < MIN_ZONE_HEIGHT) continue;
    const label = HEIGHT_FRACTIONS.map((fraction) => minY + fraction * (maxY - minY))
      .flatMap((y) =>
        getInteriorSpans(points, y).map(({ left, right }) => ({
          zone,
          x: (left + right) / 2,
          y,
          width: Math.min(MAX_LABEL_WIDTH, right - left),
        })),
      )
      .find(
        (candidate) =>
          candidate.width >= MIN_LABEL_WIDTH &&
          markerPoints.every((point) => isClear(candidate, point, 0)) &&
          labels.every((other) => isClear(candidate, other, other.width)),
      );
    if (label) labels.push(label);
  }
  return labels;
}
