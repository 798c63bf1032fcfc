import type { ZoneShape } from "@/data/entities/zone";
import type { Coordinate } from "@/data/geo";
import type { MapOverlays, MapShape, MapTrailSegment, MapZone } from "@/data/services/map-renderer";
import { toPosition } from "@/utils/geo/distance";
import { unwrapX, type Bounds } from "@/utils/geo/web-mercator";

import { getBoundsCenter, getWrappedBounds, mergeBounds } from "./bounds";
import { clusterLogs, type IndexedLog } from "./cluster-logs";
import { indexPaths, projectPath, type IndexedPath } from "./path-index";
import { selectPaths } from "./select-paths";
import type { Viewport } from "./viewport";

// With the position and the guide line, a renderer receives at most 300 markers and 5,000 vertices.
const MAX_LOG_MARKER_COUNT = 200;
const MAX_HANDLE_COUNT = 96;
const MAX_STORED_VERTEX_COUNT = 4000;
const MAX_ZONE_VERTEX_COUNT = 2200;
const MAX_CHANGING_PATH_VERTEX_COUNT = 490;

/** Everything that a map can show, projected once. */
export interface MapContent {
  logs: IndexedLog[];
  zones: IndexedPath<MapZone>[];
  trails: IndexedPath<MapTrailSegment>[];
}

/** Null when there is no content. */
export function getContentBounds({ logs, zones, trails }: MapContent): Bounds | null {
  return mergeBounds([getWrappedBounds(logs), ...[...zones, ...trails].map(({ bounds }) => bounds)]);
}

export function selectOverlays(content: MapContent, viewport: Viewport): MapOverlays {
  const zones = selectPaths(content.zones, viewport, MAX_ZONE_VERTEX_COUNT);
  const zoneVertexCount = zones.reduce((sum, { coordinates }) => sum + coordinates.length, 0);
  return {
    zones,
    trails: selectPaths(content.trails, viewport, MAX_STORED_VERTEX_COUNT - zoneVertexCount),
    markers: clusterLogs(content.logs, viewport, MAX_LOG_MARKER_COUNT),
  };
}

/** Null when no part of the line is visible. */
export function selectLiveLine(coordinates: Coordinate[], viewport: Viewport): Coordinate[] | null {
  return selectPaths(indexPaths([{ coordinates }]), viewport, MAX_CHANGING_PATH_VERTEX_COUNT)[0]?.coordinates ?? null;
}

/** A shape with more visible vertices than handles gets evenly spaced ones; zooming in reveals the others. */
export function selectShape(shape: ZoneShape, colour: string, viewport: Viewport): MapShape {
  const centerX = getBoundsCenter(viewport).x;
  const visibleHandles = projectPath({ coordinates: shape.coordinates }).flatMap((vertex, index, vertices) => {
    const x = unwrapX(vertex.x, centerX);
    if (x < viewport.minX || x > viewport.maxX || vertex.y < viewport.minY || vertex.y > viewport.maxY) return [];
    return { index, position: toPosition(vertex.coordinate), isLast: index === vertices.length - 1 };
  });
  const stride = Math.ceil(visibleHandles.length / MAX_HANDLE_COUNT);
  const [outline] =
    shape.coordinates.length > MAX_CHANGING_PATH_VERTEX_COUNT
      ? selectPaths(indexPaths([shape]), viewport, MAX_CHANGING_PATH_VERTEX_COUNT)
      : [shape];
  return {
    geometryType: shape.geometryType,
    coordinates: outline?.coordinates ?? [],
    colour,
    handles: visibleHandles.filter(({ isLast }, visibleIndex) => isLast || visibleIndex % stride === 0),
  };
}
