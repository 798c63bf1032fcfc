import { getLocalDay } from "../local-time";
import { formatRelativeDay, formatTime } from "./dates";

/** `Today, 09:41` or `Mon 11 Jan, 09:41`, on the clock at capture. */
export function formatMoment(instant: number, utcOffsetMin: number, today: string): string {
  return `${formatRelativeDay(getLocalDay(instant, utcOffsetMin), today)}, ${formatTime(instant, utcOffsetMin)}`;
}

/** `UTC+11:00` or `UTC−08:00` */
export function formatUtcOffset(utcOffsetMin: number): string {
  return `UTC${utcOffsetMin < 0 ? "−" : "+"}${formatTime(0, Math.abs(utcOffsetMin))}`;
}
