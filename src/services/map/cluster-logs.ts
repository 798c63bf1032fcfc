import Supercluster from "supercluster";

import type { MapLog, MapMarker } from "@/data/services/map-renderer";
import { getWorldSize, projectLatitude, projectLongitude, unwrapX, type Point } from "@/utils/geo/web-mercator";

import type { Viewport } from "./viewport";

/** In points: logs closer than this share a marker. */
export const CLUSTER_RADIUS = 32;

const RADIUS_GROWTH = 1.3;
/** About how many occupied cells a marker takes at `CLUSTER_RADIUS` in a crowded view. */
const CELLS_PER_MARKER = 2;

export interface IndexedLog extends Point {
  log: MapLog;
}

/** The logs of one square of the map, placed at the first of them. */
interface Cell {
  firstLog: MapLog;
  logs: MapLog[];
}

export function indexLogs(logs: readonly MapLog[]): IndexedLog[] {
  return logs.map((log) => ({ x: projectLongitude(log.lon), y: projectLatitude(log.lat), log }));
}

/** One linear pass bounds supercluster's input by the size of the screen instead of the number of logs. */
function groupIntoCells(indexedLogs: readonly IndexedLog[], viewport: Viewport): Cell[] {
  const { minX, minY, maxX, maxY } = viewport;
  const centerX = (minX + maxX) / 2;
  // The diagonal of a cell is the cluster radius.
  const cellsPerWorld = (getWorldSize(viewport.zoom) * Math.SQRT2) / CLUSTER_RADIUS;
  const firstRow = Math.floor(minY * cellsPerWorld);
  const firstColumn = Math.floor(minX * cellsPerWorld);
  const rowCount = Math.floor(maxY * cellsPerWorld) - firstRow + 1;
  const cells = new Map<number, Cell>();
  indexedLogs.forEach(({ x: wrappedX, y, log }) => {
    if (y < minY || y > maxY) return;
    const x = unwrapX(wrappedX, centerX);
    if (x < minX || x > maxX) return;
    const key = (Math.floor(x * cellsPerWorld) - firstColumn) * rowCount + Math.floor(y * cellsPerWorld) - firstRow;
    const cell = cells.get(key);
    if (cell) cell.logs.push(log);
    else cells.set(key, { firstLog: log, logs: [log] });
  });
  return [...cells.values()];
}

function mergeCells(cells: Cell[], zoom: number, radius: number): MapMarker[] {
  // A one-level index over a world of the current size: building all 20 levels takes too long without a JIT.
  const index = new Supercluster<Cell, Cell>({
    minZoom: 0,
    maxZoom: 0,
    extent: getWorldSize(zoom),
    radius,
    nodeSize: 8,
    reduce: (merged, cell) => {
      merged.logs = merged.logs.concat(cell.logs);
    },
  });
  index.load(
    cells.map((cell) => ({
      type: "Feature",
      properties: cell,
      geometry: { type: "Point", coordinates: [cell.firstLog.lon, cell.firstLog.lat] },
    })),
  );
  return index.getClusters([-180, -90, 180, 90], 0).map(({ properties: { firstLog, logs } }) => {
    // Seeds of clusters are at least `radius` apart, which their centroids are not.
    const position = { lat: firstLog.lat, lon: firstLog.lon };
    return logs.length === 1
      ? { type: "log", id: firstLog.id, position, category: firstLog.category }
      : { type: "cluster", id: `cluster:${firstLog.id}`, position, logs };
  });
}

/** Returns at most `maxMarkerCount` markers, which together hold every log in `viewport`. */
export function clusterLogs(logs: readonly IndexedLog[], viewport: Viewport, maxMarkerCount: number): MapMarker[] {
  const cells = groupIntoCells(logs, viewport);
  // A crowded view starts with a wider radius, which saves the passes that would give too many markers.
  const crowding = Math.max(1, Math.sqrt(cells.length / (CELLS_PER_MARKER * maxMarkerCount)));
  for (let radius = CLUSTER_RADIUS * crowding; ; radius *= RADIUS_GROWTH) {
    const markers = mergeCells(cells, viewport.zoom, radius);
    if (markers.length <= maxMarkerCount) return markers;
  }
}
