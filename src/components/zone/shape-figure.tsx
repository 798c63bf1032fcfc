import { useMemo } from "react";

import type { ZoneShape } from "@/data/entities/zone";
import { useSettings } from "@/hooks/use-settings";
import { getArea, getLength } from "@/utils/format/measurements";
import { measureShape } from "@/utils/geo/zone-shape";

import { Figure } from "../display/figure";

interface Props {
  shape: ZoneShape;
  size?: "large" | "medium";
}

/** The area of a polygon or the length of a line. */
export function ShapeFigure({ shape, size }: Props) {
  const { units } = useSettings();
  const { areaHa, lengthM } = useMemo(() => measureShape(shape), [shape]);
  return <Figure size={size} quantity={areaHa === null ? getLength(lengthM ?? 0, units) : getArea(areaHa, units)} />;
}
