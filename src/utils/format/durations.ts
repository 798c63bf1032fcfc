function padTwoDigits(value: number): string {
  return String(value).padStart(2, "0");
}

/** A stopwatch reading: `0:05`, `12:08` or `1:12:08`. */
export function formatStopwatch(durationMs: number): string {
  const totalSeconds = Math.max(0, Math.floor(durationMs / 1000));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padTwoDigits(totalSeconds % 60);
  return hours > 0 ? `${hours}:${padTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

/** A total, to the nearest minute: `15 min` or `19 h 05 min`. */
export function formatDuration(durationMs: number): string {
  const totalMinutes = Math.round(durationMs / 60_000);
  const hours = Math.floor(totalMinutes / 60);
  return hours > 0 ? `${hours} h ${padTwoDigits(totalMinutes % 60)} min` : `${totalMinutes} min`;
}
