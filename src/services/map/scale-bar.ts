import type { Units } from "@/data/entities/settings";
import type { MapCamera } from "@/data/services/map-renderer";
import { formatQuantity, METRES_PER_FOOT, METRES_PER_MILE } from "@/utils/format/measurements";
import { getMetresPerPoint } from "@/utils/geo/web-mercator";

const MAX_WIDTH = 120;

const SCALE_UNITS = {
  metric: { short: { unit: "m", lengthM: 1 }, long: { unit: "km", lengthM: 1000 } },
  imperial: { short: { unit: "ft", lengthM: METRES_PER_FOOT }, long: { unit: "mi", lengthM: METRES_PER_MILE } },
};

/** Returns the longest bar of 1, 2 or 5 × 10^n units that fits `MAX_WIDTH`, with its width in points. */
export function getScaleBar({ center, zoom }: MapCamera, units: Units): { label: string; width: number } {
  const metresPerPoint = getMetresPerPoint(center.lat, zoom);
  const maxLengthM = MAX_WIDTH * metresPerPoint;
  const { short, long } = SCALE_UNITS[units];
  const { unit, lengthM } = maxLengthM >= long.lengthM ? long : short;
  const maxValue = maxLengthM / lengthM;
  const magnitude = 10 ** Math.floor(Math.log10(maxValue));
  const value = magnitude * ([5, 2].find((factor) => factor * magnitude <= maxValue) ?? 1);
  return { label: formatQuantity({ value: String(value), unit }), width: (value * lengthM) / metresPerPoint };
}
