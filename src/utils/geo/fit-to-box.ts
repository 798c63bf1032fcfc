import type { Coordinate } from "@/data/geo";

import { RADIANS_PER_DEGREE, unwrapLongitude } from "./distance";

interface Box {
  width: number;
  height: number;
  padding: number;
}

/** Returns a projection that centres `coordinates` in `box`, north up and undistorted at their latitude. */
export function createBoxProjection(coordinates: readonly Coordinate[], { width, height, padding }: Box) {
  const [originLon, originLat] = coordinates[0] ?? [0, 0];
  const lonScale = Math.cos(originLat * RADIANS_PER_DEGREE);
  const getEasting = (lon: number) => unwrapLongitude(lon, originLon) * lonScale;
  const eastings = coordinates.map(([lon]) => getEasting(lon));
  const latitudes = coordinates.map(([, lat]) => lat);
  const [west, east] = [Math.min(...eastings), Math.max(...eastings)];
  const [south, north] = [Math.min(...latitudes), Math.max(...latitudes)];
  const fittingScale = Math.min((width - 2 * padding) / (east - west), (height - 2 * padding) / (north - south));
  // A single position has no extent, and is drawn at the centre.
  const scale = Number.isFinite(fittingScale) ? fittingScale : 0;

  return ([lon, lat]: Coordinate) => ({
    x: width / 2 + (getEasting(lon) - (west + east) / 2) * scale,
    y: height / 2 - (lat - (south + north) / 2) * scale,
  });
}
