import type { ReactNode } from "react";
import Svg from "react-native-svg";

import type { MapSize } from "@/data/services/map-renderer";
import { getPointBounds } from "@/services/map/bounds";
import type { Point } from "@/utils/geo/web-mercator";

// In points: more than half of the widest stroke with its casing.
const STROKE_MARGIN = 8;

interface Props {
  /** Every path that `children` draw, in points from the top left corner of the scene. */
  paths: readonly Point[][];
  sceneSize: MapSize;
  children: ReactNode;
}

/** Covers only `paths`. Each repaint of a native SVG allocates a bitmap of its size: 25 MB for a whole scene at 3x. */
export function CroppedSvg({ paths, sceneSize, children }: Props) {
  const points = paths.flat();
  if (points.length === 0) return null;
  const { minX, minY, maxX, maxY } = getPointBounds(points);
  const left = Math.max(0, Math.floor(minX) - STROKE_MARGIN);
  const top = Math.max(0, Math.floor(minY) - STROKE_MARGIN);
  const width = Math.floor(Math.min(sceneSize.width, maxX + STROKE_MARGIN)) - left;
  const height = Math.floor(Math.min(sceneSize.height, maxY + STROKE_MARGIN)) - top;
  if (width <= 0 || height <= 0) return null;
  return (
    <Svg
      width={width}
      height={height}
      viewBox={`${left} ${top} ${width} ${height}`}
      style={{ position: "absolute", left, top }}
    >
      {children}
    </Svg>
  );
}
