import type { Units } from "@/data/entities/settings";
import type { Zone } from "@/data/entities/zone";

export const METRES_PER_FOOT = 0.3048;
export const METRES_PER_MILE = 1609.344;
const HECTARES_PER_ACRE = 0.40468564224;

/** A number and its unit, apart so that a figure can set them in different sizes. */
export interface Quantity {
  value: string;
  unit: string;
}

export function formatQuantity({ value, unit }: Quantity): string {
  return `${value} ${unit}`;
}

/** A trail or expedition distance: always km or mi, with two decimals. */
export function getTrailDistance(distanceM: number, units: Units): Quantity {
  return units === "metric"
    ? { value: (distanceM / 1000).toFixed(2), unit: "km" }
    : { value: (distanceM / METRES_PER_MILE).toFixed(2), unit: "mi" };
}

/** A height or accuracy: always whole m or ft. */
export function getShortLength(lengthM: number, units: Units): Quantity {
  return units === "metric"
    ? { value: String(Math.round(lengthM)), unit: "m" }
    : { value: String(Math.round(lengthM / METRES_PER_FOOT)), unit: "ft" };
}

/** Any other length: m or ft below 1,000 of them, then km or mi. */
export function getLength(lengthM: number, units: Units): Quantity {
  const shortLength = getShortLength(lengthM, units);
  if (Number(shortLength.value) < 1000) return shortLength;
  const { value, unit } = getTrailDistance(lengthM, units);
  return { value: Number(value).toFixed(Number(value) < 100 ? 1 : 0), unit };
}

/** Hectares or acres, with enough decimals that a small plot does not read as zero. */
export function getArea(areaHa: number, units: Units): Quantity {
  const area = units === "metric" ? areaHa : areaHa / HECTARES_PER_ACRE;
  const decimalCount = area > 0 && area < 0.1 ? 4 : area < 100 ? 2 : 0;
  return { value: area.toFixed(decimalCount), unit: units === "metric" ? "ha" : "ac" };
}

/** The area of a polygon or the length of a line. */
export function getZoneSize({ areaHa, lengthM }: Pick<Zone, "areaHa" | "lengthM">, units: Units): Quantity {
  return areaHa === null ? getLength(lengthM ?? 0, units) : getArea(areaHa, units);
}

export function formatByteSize(byteCount: number): string {
  if (byteCount >= 999_500_000) return `${(byteCount / 1e9).toFixed(1)} GB`;
  if (byteCount >= 9_950_000) return `${Math.round(byteCount / 1e6)} MB`;
  if (byteCount > 999_000) return `${(byteCount / 1e6).toFixed(1)} MB`;
  return `${Math.ceil(byteCount / 1000)} kB`;
}
