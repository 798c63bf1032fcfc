import { useMemo } from "react";

import type { Position } from "@/data/geo";
import { getGuidance } from "@/services/go-to/guidance";

import { useCurrentPosition } from "../location/use-current-position";
import { useActiveDestination } from "./use-active-destination";

export interface GoToTarget {
  /** The position of a log, or the middle of a zone. */
  position: Position;
  /** Where the guidance line ends. For a zone it moves along the outline as the user does. */
  nearestPosition: Position;
}

/** Re-renders the caller on each fix, as `useCurrentPosition` does. */
export function useGoToTarget(): GoToTarget | null {
  const destination = useActiveDestination();
  const fix = useCurrentPosition();
  return useMemo(() => {
    if (!destination) return null;
    const { position } = destination;
    return { position, nearestPosition: fix ? getGuidance(destination, fix).position : position };
  }, [destination, fix]);
}
