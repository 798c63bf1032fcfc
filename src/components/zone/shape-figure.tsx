import { useDeferredValue, useMemo } from "react";

import type { ZoneShape } from "@/data/entities/zone";
import { useSettings } from "@/hooks/use-settings";
import { getZoneSize } from "@/utils/format/measurements";
import { measureShape } from "@/utils/geo/zone-shape";

import { Figure } from "../display/figure";

interface Props {
  shape: ZoneShape;
}

/** The area or length of a shape that is being edited. */
export function ShapeFigure({ shape }: Props) {
  const { units } = useSettings();
  // The area of thousands of vertices is slow to compute, so the map draws a change first.
  const deferredShape = useDeferredValue(shape);
  const measurements = useMemo(() => measureShape(deferredShape), [deferredShape]);
  return <Figure quantity={getZoneSize(measurements, units)} />;
}
