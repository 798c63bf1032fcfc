import { utcOffsetSchema } from "@/data/entities/fields";
import { MINUTE_MS } from "@/utils/local-time";

import type { FieldName } from "./field-names";
import type { RecordContext } from "./import-plan";
import { parseDecimal } from "./parse-decimal";
import { hasShortYear, parseTime, parseTimeZone, type ParsedTime } from "./parse-time";

export interface RecordTime {
  instant: number;
  utcOffsetMin: number;
}

function takeParsedTime({ fields, document: { dateOrder } }: RecordContext): ParsedTime | null {
  const dateText = fields.peek("dateTime");
  // Spreadsheets often keep the time of day in a column of its own.
  const combinedTime =
    dateText === "" ? null : fields.take("time", (text) => parseTime(`${dateText} ${text}`, dateOrder));
  if (combinedTime) return fields.take("dateTime", () => combinedTime);
  const parse = (text: string) => parseTime(text, dateOrder);
  return fields.take("time", parse) ?? fields.take("dateTime", parse);
}

export function takeUtcOffsetMin({ fields }: RecordContext): number | null {
  return fields.take("utcOffsetMin", (text) => utcOffsetSchema.safeParse(parseDecimal(text)).data ?? null);
}

/** The zone of a time that names none itself: from a column of its own, the column's name, or the format. */
function takeDefaultZone({ fields, document }: RecordContext): ParsedTime["zone"] {
  const isUtc = document.isUtcByDefault || fields.isNamedUtc("time") || fields.isNamedUtc("dateTime");
  return isUtc ? "utc" : fields.take("timeZone", parseTimeZone);
}

/** Lists what makes a time that was read doubtful. */
function reportTimeDoubts({ fields, report, document }: RecordContext): void {
  const dateText = fields.peek("dateTime");
  // A less preferred date, such as that of the upload, has taken its place.
  const isDateUnread = fields.listOpenValues("dateTime")[0] === dateText && !parseTime(dateText, document.dateOrder);
  if (isDateUnread) report("valueInNotes", dateText);
  if (hasShortYear(dateText)) report("yearAssumed", dateText);
  const [unreadTimeOfDay] = fields.listOpenValues("time");
  if (unreadTimeOfDay !== undefined) report("valueInNotes", unreadTimeOfDay);
}

/** When the record was made. Without a readable time in the file, it is the time of the import. */
export function takeRecordTime(record: RecordContext): RecordTime {
  const { clock, importedAt } = record.document;
  const statedOffsetMin = takeUtcOffsetMin(record);
  const time = takeParsedTime(record);
  if (!time) {
    const text = record.fields.peek("dateTime") || record.fields.peek("time");
    record.report(text === "" ? "timeMissing" : "timeUnreadable", text);
    return { instant: importedAt, utcOffsetMin: clock.getUtcOffsetMin(importedAt) };
  }

  reportTimeDoubts(record);
  const { wallClockMs } = time;
  const zone = time.zone ?? takeDefaultZone(record);
  if (typeof zone === "number")
    return { instant: wallClockMs - zone * MINUTE_MS, utcOffsetMin: statedOffsetMin ?? zone };
  if (zone === "utc") {
    return { instant: wallClockMs, utcOffsetMin: statedOffsetMin ?? clock.getUtcOffsetMin(wallClockMs) };
  }
  if (statedOffsetMin === null) record.report("timeZoneAssumed");
  // The offset is looked up twice, since the first lookup can fall on the other side of a clock change.
  const utcOffsetMin =
    statedOffsetMin ?? clock.getUtcOffsetMin(wallClockMs - clock.getUtcOffsetMin(wallClockMs) * MINUTE_MS);
  return { instant: wallClockMs - utcOffsetMin * MINUTE_MS, utcOffsetMin };
}

/** An instant in UTC, as the app's own exports write it. */
export function takeInstant({ fields }: RecordContext, field: FieldName): number | null {
  return fields.take(field, (text) => {
    const time = parseTime(text);
    return time?.zone === "utc" ? time.wallClockMs : null;
  });
}
