import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";

import { i18n } from "@/i18n";

import { DAY_MS, getDayStart, getLocalDay, MINUTE_MS } from "../local-time";

/** Local midnight of `day` (`YYYY-MM-DD`), as date pickers expect it. */
export function dayToDate(day: string): Date {
  return parseISO(day);
}

export function dateToDay(date: Date): string {
  return format(date, "yyyy-MM-dd");
}

/** `11 Jan 2027` */
export function formatDay(day: string): string {
  return format(dayToDate(day), "d MMM yyyy");
}

/** `Today`, `Yesterday`, `Mon 11 Jan`, or `Mon 11 Jan 2027` outside the year of `today`. */
export function formatRelativeDay(day: string, today: string): string {
  if (day === today) return i18n.t("common.today");
  if (getDayStart(today, 0) - getDayStart(day, 0) === DAY_MS) return i18n.t("common.yesterday");
  return format(dayToDate(day), day.slice(0, 4) === today.slice(0, 4) ? "EEE d MMM" : "EEE d MMM yyyy");
}

/** `4 – 13 Jan 2027`. The month and year are written once when both ends share them. */
export function formatDayRange(startDay: string, endDay: string): string {
  if (startDay === endDay) return formatDay(startDay);
  const isSameYear = startDay.slice(0, 4) === endDay.slice(0, 4);
  const isSameMonth = startDay.slice(0, 7) === endDay.slice(0, 7);
  const startPattern = isSameMonth ? "d" : isSameYear ? "d MMM" : "d MMM yyyy";
  return `${format(dayToDate(startDay), startPattern)} – ${formatDay(endDay)}`;
}

/** `07:30`, on the clock at capture. */
export function formatTime(instant: number, utcOffsetMin: number): string {
  return new Date(instant + utcOffsetMin * MINUTE_MS).toISOString().slice(11, 16);
}

/** `11 Jan 2027, 07:30`, on the clock at capture. */
export function formatDateTime(instant: number, utcOffsetMin: number): string {
  return `${formatDay(getLocalDay(instant, utcOffsetMin))}, ${formatTime(instant, utcOffsetMin)}`;
}
