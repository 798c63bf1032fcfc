import { DAY_MS, getDayStart, getLocalDay } from "./local-time";

/** Splits a time span at each local midnight. */
export function splitByDay(
  startedAt: number,
  endedAt: number,
  utcOffsetMin: number,
): { localDay: string; durationMs: number }[] {
  const parts = [];
  for (let partStart = startedAt; partStart < endedAt;) {
    const localDay = getLocalDay(partStart, utcOffsetMin);
    const partEnd = Math.min(endedAt, getDayStart(localDay, utcOffsetMin) + DAY_MS);
    parts.push({ localDay, durationMs: partEnd - partStart });
    partStart = partEnd;
  }
  return parts;
}
