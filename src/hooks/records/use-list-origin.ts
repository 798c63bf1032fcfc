import { useState } from "react";

import type { Position } from "@/data/geo";
import { getDistanceM } from "@/utils/geo/distance";

import { usePositionSnapshot } from "../location/use-position-snapshot";

const MIN_MOVE_M = 10;

/**
 * The position from which Records measures its distances. It ignores GPS noise, because a new origin restarts a list
 * that is sorted by distance at its first page, which would lose the scroll position on each return from a Detail.
 */
export function useListOrigin(): Position | null {
  const fix = usePositionSnapshot();
  const [origin, setOrigin] = useState<Position | null>(null);
  if (fix && (!origin || getDistanceM(origin, fix) >= MIN_MOVE_M)) setOrigin({ lat: fix.lat, lon: fix.lon });
  return origin;
}
