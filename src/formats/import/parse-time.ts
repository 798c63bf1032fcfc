import { MINUTE_MS } from "@/utils/local-time";

/** How to read `03/04/2027`. */
export type DateOrder = "dayFirst" | "monthFirst";

export interface ParsedTime {
  /** The written date and time of day, as epoch milliseconds in UTC. */
  wallClockMs: number;
  /** Minutes east of UTC. `utc` fixes the instant but says nothing of the local time; null when no zone is written. */
  zone: number | "utc" | null;
}

type DateParts = [year: number, month: number, day: number];

const MAX_TIME_TEXT_LENGTH = 60;
const MONTH_NAMES = "january february march april may june july august september october november december".split(" ");
const WEEKDAY_PATTERN = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,?\s+/i;
const TIME_OF_DAY_PATTERN =
  /(?:T|,?\s+(?:at\s+)?)(\d{1,2})[:h](\d\d)(?::(\d\d)(?:[.,](\d+))?)?\s*(?:([ap])\.?m\.?)?\s*(Z|UTC|GMT)?\s*(?:([+-])(\d\d?):?(\d\d)?)?$/i;
const YEAR_FIRST_PATTERN = /^(\d{4})(?:[-/.:](\d{1,2})[-/.:](\d{1,2})|(\d\d)(\d\d))$/;
const YEAR_LAST_PATTERN = /^(\d{1,2})[-/.] ?(\d{1,2})[-/.] ?(\d{4}|\d\d)(?!\d|[-/.]\d)/;
const DAY_AND_MONTH_NAME_PATTERN = /^(\d{1,2})(?:st|nd|rd|th|\.)?[-/ ]?([a-z]{3,})[.,]?[-/ ]?(\d{4}|\d\d)$/i;
const MONTH_NAME_AND_DAY_PATTERN = /^([a-z]{3,})\.? (\d{1,2})(?:st|nd|rd|th)?,? (\d{4})$/i;
/** `20260514T094107` and `202605140941`. */
const COMPACT_TIME_PATTERN = /^((?:19|20)\d{6})[T_ ]?(\d\d)(\d\d)(\d\d)?(?!\d)/;
/** Some devices write ISO 8601 with their locale's time separator, or with none. */
const DOTTED_TIME_PATTERN = /^(\d{4}-\d\d-\d\d)T(\d\d)\.?(\d\d)\.?(\d\d)/;
const SHORT_YEAR_PATTERN = /^\d\d[-/.]\d\d[-/.]\d\d(?!\d)/;
// `2026051409` is more likely an hour of that day than the year 2034.
const EPOCH_PATTERN = /^(?!20\d\d(?:0\d|1[0-2])[0-3]\d[0-2]\d$)(?:(\d{9,10}(?:\.\d+)?)|\d{12,13})$/;

function parseYear(text = ""): number {
  const year = Number(text);
  // The POSIX rule for two digits.
  return text.length === 4 ? year : year + (year < 69 ? 2000 : 1900);
}

function parseMonthName(text = ""): number {
  return MONTH_NAMES.findIndex((name) => name.startsWith(text.toLowerCase())) + 1;
}

/** The order that a numeric date proves, `ambiguous` when the two orders give different days, and otherwise null. */
export function detectDateOrder(text: string): DateOrder | "ambiguous" | null {
  const match = YEAR_LAST_PATTERN.exec(text);
  if (!match) return null;
  const [first, second] = [Number(match[1]), Number(match[2])];
  if (first === second || (first > 12 && second > 12)) return null;
  if (first > 12) return "dayFirst";
  return second > 12 ? "monthFirst" : "ambiguous";
}

/** True for `26-05-14`, which is read with the year last although some countries write it first. */
export function hasShortYear(text: string): boolean {
  return SHORT_YEAR_PATTERN.test(text);
}

function expandCompactTime(text: string): string {
  const [compactTime, date, hours, minutes, seconds = "00"] =
    COMPACT_TIME_PATTERN.exec(text) ?? DOTTED_TIME_PATTERN.exec(text) ?? [];
  if (compactTime === undefined) return text;
  return `${date}T${hours}:${minutes}:${seconds}${text.slice(compactTime.length)}`;
}

function parseDateParts(text: string, order: DateOrder | null): DateParts | null {
  let match = YEAR_FIRST_PATTERN.exec(text);
  if (match) return [Number(match[1]), Number(match[2] ?? match[4]), Number(match[3] ?? match[5])];
  match = YEAR_LAST_PATTERN.exec(text);
  if (match?.[0] === text) {
    if (order === null && detectDateOrder(text) !== null) return null;
    const [day, month] = order === "monthFirst" ? [match[2], match[1]] : [match[1], match[2]];
    return [parseYear(match[3]), Number(month), Number(day)];
  }
  match = DAY_AND_MONTH_NAME_PATTERN.exec(text);
  if (match) return [parseYear(match[3]), parseMonthName(match[2]), Number(match[1])];
  match = MONTH_NAME_AND_DAY_PATTERN.exec(text);
  return match && [parseYear(match[3]), parseMonthName(match[1]), Number(match[2])];
}

function parseDay(text: string, order: DateOrder | null): number | null {
  const parts = parseDateParts(text.replace(WEEKDAY_PATTERN, ""), order);
  if (!parts) return null;
  const [year, month, day] = parts;
  const date = new Date(Date.UTC(year, month - 1, day));
  // Date rolls 30 February over into March.
  return year >= 1000 && year < 9999 && date.getUTCMonth() === month - 1 ? date.getTime() : null;
}

function parseTimeOfDay(match: RegExpExecArray): ParsedTime | null {
  const [, hours, minutes, seconds = "0", fraction = "0", meridiem, utcName, sign, zoneHours, zoneMinutes = "0"] =
    match;
  if (Number(hours) > (meridiem ? 12 : 23) || Number(minutes) > 59 || Number(seconds) > 60) return null;
  const hour = meridiem ? (Number(hours) % 12) + (meridiem.toLowerCase() === "p" ? 12 : 0) : Number(hours);
  const milliseconds = Number(fraction.slice(0, 3).padEnd(3, "0"));
  const wallClockMs = (hour * 60 + Number(minutes)) * MINUTE_MS + Number(seconds) * 1000 + milliseconds;
  if (!sign) return { wallClockMs, zone: utcName ? "utc" : null };
  const offsetMin = Number(zoneHours) * 60 + Number(zoneMinutes);
  if (offsetMin > 18 * 60) return null;
  return { wallClockMs, zone: sign === "-" ? 0 - offsetMin : offsetMin };
}

/** Returns null for text that is no date, and for a numeric date whose reading depends on an `order` of null. */
export function parseTime(sourceText: string, order: DateOrder | null = null): ParsedTime | null {
  if (sourceText.length > MAX_TIME_TEXT_LENGTH) return null;
  const text = expandCompactTime(sourceText);
  const epochMatch = EPOCH_PATTERN.exec(text);
  if (epochMatch) return { wallClockMs: Math.round(Number(text) * (epochMatch[1] ? 1000 : 1)), zone: "utc" };
  const timeMatch = TIME_OF_DAY_PATTERN.exec(text);
  const dayStartMs = parseDay(timeMatch ? text.slice(0, timeMatch.index) : text, order);
  const timeOfDay = timeMatch ? parseTimeOfDay(timeMatch) : { wallClockMs: 0, zone: null };
  if (dayStartMs === null || !timeOfDay) return null;
  return { wallClockMs: dayStartMs + timeOfDay.wallClockMs, zone: timeOfDay.zone };
}

/** Reads `UTC`, `+02:00` or `GMT-5`. Returns null for any other text, such as the name of a region. */
export function parseTimeZone(text: string): ParsedTime["zone"] {
  return parseTime(`2000-01-01 00:00:00 ${text}`)?.zone ?? null;
}

// The pattern checks the ranges, because Date.parse on Hermes rolls month 13 or hour 25 over.
const ISO_UTC_PATTERN =
  /^\d{4}-(?:0[1-9]|1[0-2])-(?:0[1-9]|1\d|2[0-8])T(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:\.\d{3})?Z$/;

/** The instant of a track point, which is in UTC unless it names a zone: null when blank, NaN when unreadable. */
export function parsePointTime(text: string): number | null {
  // The usual form, on a day that every month has, needs no further check.
  if (ISO_UTC_PATTERN.test(text)) return Date.parse(text);
  if (text.trim() === "") return null;
  const time = parseTime(text.trim());
  if (!time) return NaN;
  return time.wallClockMs - (typeof time.zone === "number" ? time.zone * MINUTE_MS : 0);
}
