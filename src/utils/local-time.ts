export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

/** The calendar day, as `YYYY-MM-DD`, that a clock at `utcOffsetMin` showed at `instant`. */
export function getLocalDay(instant: number, utcOffsetMin: number): string {
  return new Date(instant + utcOffsetMin * MINUTE_MS).toISOString().slice(0, 10);
}

/** The instant at which `day` (`YYYY-MM-DD`) began at `utcOffsetMin`. */
export function getDayStart(day: string, utcOffsetMin: number): number {
  return Date.parse(`${day}T00:00:00Z`) - utcOffsetMin * MINUTE_MS;
}
