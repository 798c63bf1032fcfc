import { projectPosition, unprojectPoint } from "@/utils/geo/web-mercator";
import { getTileCount, type TileAddress } from "@/utils/tiles/tile-address";

import { localPointToPosition, positionToLocalPoint, type LocalPoint } from "../../demo/demo-center";

/** Twice the usual size, so that the map is sharp on a phone. */
export const TILE_PIXEL_COUNT = 512;

/** Converts between the pixels of one tile and metres from the demo centre. */
export interface TileArea {
  zoom: number;
  metresPerPixel: number;
  toLocalPoint: (pixelX: number, pixelY: number) => LocalPoint;
  toPixel: (point: LocalPoint) => [pixelX: number, pixelY: number];
}

export function createTileArea({ zoom, x, y }: TileAddress): TileArea {
  const tileCount = getTileCount(zoom);
  const toLocalPoint: TileArea["toLocalPoint"] = (pixelX, pixelY) =>
    positionToLocalPoint(
      unprojectPoint({
        x: (x + pixelX / TILE_PIXEL_COUNT) / tileCount,
        y: (y + pixelY / TILE_PIXEL_COUNT) / tileCount,
      }),
    );
  const toPixel: TileArea["toPixel"] = (point) => {
    const projected = projectPosition(localPointToPosition(point));
    return [(projected.x * tileCount - x) * TILE_PIXEL_COUNT, (projected.y * tileCount - y) * TILE_PIXEL_COUNT];
  };
  return { zoom, metresPerPixel: toLocalPoint(1, 0)[0] - toLocalPoint(0, 0)[0], toLocalPoint, toPixel };
}
