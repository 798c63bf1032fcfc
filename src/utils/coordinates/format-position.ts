import type { CoordinateFormat } from "@/data/entities/settings";
import type { Position } from "@/data/geo";

import { formatAngle, type DegreeFormat } from "./angle";
import { isInGrid } from "./grid-zone";
import { formatMgrs } from "./mgrs-reference";
import { formatUtm } from "./utm-reference";

const AXIS_SEPARATORS = { decimal: ", ", dms: " " };

export function isDegreeFormat(format: CoordinateFormat): format is DegreeFormat {
  return format === "decimal" || format === "dms";
}

/** A polar position has no UTM or MGRS reference, so it is written in decimal degrees. */
export function formatPosition(position: Position, format: CoordinateFormat): string {
  if (isDegreeFormat(format)) {
    return (
      formatAngle(position.lat, "lat", format) + AXIS_SEPARATORS[format] + formatAngle(position.lon, "lon", format)
    );
  }
  if (!isInGrid(position.lat)) return formatPosition(position, "decimal");
  return format === "utm" ? formatUtm(position) : formatMgrs(position);
}
