import { kinks } from "@turf/kinks";

import type { PlanarPoint } from "./planar-ring";

/** True when two edges of the closed ring that are not neighbours cross or touch. */
export function hasSelfIntersection(ring: readonly PlanarPoint[]): boolean {
  const closedRing = [...ring, ...ring.slice(0, 1)].map(({ x, y }) => [x, y]);
  return kinks({ type: "Polygon", coordinates: [closedRing] }).features.length > 0;
}
