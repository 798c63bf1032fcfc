import type { Position } from "@/data/geo";
import type { MapCamera, MapSize } from "@/data/services/map-renderer";
import { getWorldSize, projectPosition, unwrapX, type Point } from "@/utils/geo/web-mercator";

import { getBoundsCenter, getPointBounds } from "./bounds";
import { projectPath, type Path } from "./path-index";

/** Converts to points from the top left corner of a view, using the copy of the world nearest to its centre. */
export interface ScreenProjection {
  camera: MapCamera;
  size: MapSize;
  toPoint: (position: Position) => Point;
  toPoints: (path: Path) => Point[];
}

export function createScreenProjection(camera: MapCamera, size: MapSize): ScreenProjection {
  const center = projectPosition(camera.center);
  const worldSize = getWorldSize(camera.zoom);
  const scalePoint = (x: number, y: number) => ({
    x: (x - center.x) * worldSize + size.width / 2,
    y: (y - center.y) * worldSize + size.height / 2,
  });
  return {
    camera,
    size,
    toPoint(position) {
      const { x, y } = projectPosition(position);
      return scalePoint(unwrapX(x, center.x), y);
    },
    toPoints(path) {
      const vertices = projectPath(path);
      const shift = Math.round(getBoundsCenter(getPointBounds(vertices)).x - center.x);
      return vertices.map(({ x, y }) => scalePoint(x - shift, y));
    },
  };
}
