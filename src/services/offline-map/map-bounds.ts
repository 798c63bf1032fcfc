import type { OfflineMap } from "@/data/entities/offline-map";
import { unprojectPoint } from "@/utils/geo/web-mercator";
import { getTileCount, type TileRange } from "@/utils/tiles/tile-address";

import { createMapRefusal } from "./map-refusal";

type MapBounds = Pick<OfflineMap, "west" | "south" | "east" | "north">;

function getRangeBounds({ zoom, minX, maxX, minY, maxY }: TileRange): MapBounds {
  const tileCount = getTileCount(zoom);
  const getLon = (x: number) => (x / tileCount) * 360 - 180;
  const getLat = (y: number) => unprojectPoint({ x: 0, y: y / tileCount }).lat;
  return { west: getLon(minX), south: getLat(maxY + 1), east: getLon(maxX + 1), north: getLat(minY) };
}

function hasArea({ west, south, east, north }: MapBounds): boolean {
  return west < east && south < north;
}

function intersectBounds(first: MapBounds, second: MapBounds): MapBounds {
  return {
    west: Math.max(first.west, second.west),
    south: Math.max(first.south, second.south),
    east: Math.min(first.east, second.east),
    north: Math.min(first.north, second.north),
  };
}

/**
 * The area to draw. The stated bounds (`west,south,east,north`) trim the padding of the edge tiles, which is black in
 * a JPEG map. When they are absent or unreadable, the tiles of the lowest zoom decide.
 */
export function resolveMapBounds(statedText: string, minZoomExtent: TileRange, maxZoomExtent: TileRange): MapBounds {
  const [west = NaN, south = NaN, east = NaN, north = NaN] = statedText.split(",").map(Number);
  const statedBounds = { west, south, east, north };
  const tileBounds = getRangeBounds(minZoomExtent);
  if (!hasArea(statedBounds)) return tileBounds;

  const bounds = intersectBounds(statedBounds, tileBounds);
  // Tiles in another grid, or with rows counted from the north, would draw in the wrong place.
  if (!hasArea(intersectBounds(bounds, getRangeBounds(maxZoomExtent)))) throw createMapRefusal("misplaced");
  return bounds;
}
