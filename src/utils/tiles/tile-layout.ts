import type { OfflineMap } from "@/data/entities/offline-map";
import type { Position } from "@/data/geo";

import { unwrapLongitude } from "../geo/distance";
import { getWorldSize, projectPosition } from "../geo/web-mercator";
import { getTileCount, type TileAddress, type TileRange } from "./tile-address";

/** Bounds the work below a map's lowest zoom, where each level out needs four times as many tiles. */
export const MAX_VISIBLE_TILE_COUNT = 100;

export interface TileViewport {
  center: Position;
  zoom: number;
  width: number;
  height: number;
}

/** In points, from the top left corner of the viewport. */
export interface Frame {
  left: number;
  top: number;
  width: number;
  height: number;
}

export interface TileLayout {
  /** The part of the viewport that the map covers. */
  frame: Frame;
  /** Null when more than `MAX_VISIBLE_TILE_COUNT` tiles would be needed. */
  range: TileRange | null;
  getTileFrame: (address: TileAddress) => Frame;
}

/** Returns null when no part of the map is in the viewport. */
export function layOutTiles(offlineMap: OfflineMap, viewport: TileViewport): TileLayout | null {
  const { west, south, east, north, minZoom, maxZoom } = offlineMap;
  const worldSize = getWorldSize(viewport.zoom);
  const center = projectPosition({
    lat: viewport.center.lat,
    lon: unwrapLongitude(viewport.center.lon, (west + east) / 2),
  });
  const worldLeft = viewport.width / 2 - center.x * worldSize;
  const worldTop = viewport.height / 2 - center.y * worldSize;

  const northWest = projectPosition({ lat: north, lon: west });
  const southEast = projectPosition({ lat: south, lon: east });
  const isWorldWide = east - west >= 360;
  const left = isWorldWide ? 0 : Math.max(0, worldLeft + northWest.x * worldSize);
  const right = isWorldWide ? viewport.width : Math.min(viewport.width, worldLeft + southEast.x * worldSize);
  const top = Math.max(0, worldTop + northWest.y * worldSize);
  const bottom = Math.min(viewport.height, worldTop + southEast.y * worldSize);
  if (right <= left || bottom <= top) return null;

  const zoom = Math.max(minZoom, Math.min(maxZoom, Math.round(viewport.zoom)));
  const tileSize = worldSize / getTileCount(zoom);
  const range = {
    zoom,
    minX: Math.floor((left - worldLeft) / tileSize),
    maxX: Math.ceil((right - worldLeft) / tileSize) - 1,
    minY: Math.floor((top - worldTop) / tileSize),
    maxY: Math.ceil((bottom - worldTop) / tileSize) - 1,
  };
  const visibleTileCount = (range.maxX - range.minX + 1) * (range.maxY - range.minY + 1);

  return {
    frame: { left, top, width: right - left, height: bottom - top },
    range: visibleTileCount <= MAX_VISIBLE_TILE_COUNT ? range : null,
    getTileFrame: (address) => {
      const size = worldSize / getTileCount(address.zoom);
      return { left: worldLeft + address.x * size, top: worldTop + address.y * size, width: size, height: size };
    },
  };
}

/** The share of the viewport, from 0 to 1, that lies within the map's bounds. */
export function getCoveredShare(offlineMap: OfflineMap, viewport: TileViewport): number {
  const frame = layOutTiles(offlineMap, viewport)?.frame;
  return frame ? (frame.width * frame.height) / (viewport.width * viewport.height) : 0;
}
