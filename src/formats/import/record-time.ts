import { utcOffsetSchema } from "@/data/entities/fields";
import { MINUTE_MS } from "@/utils/local-time";

import type { FieldName } from "./field-names";
import type { RecordContext } from "./import-plan";
import { parseDecimal } from "./parse-decimal";
import { parseTime, type ParsedTime } from "./parse-time";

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

/** When the record was made. Without a readable time in the file, it is the time of the import. */
export function takeRecordTime(record: RecordContext): RecordTime {
  const { clock, importedAt, isUtcByDefault } = record.document;
  const statedOffsetMin = takeUtcOffsetMin(record);
  const time = takeParsedTime(record);
  if (!time) {
    const text = record.fields.peek("dateTime") || record.fields.peek("time");
    record.report(text === "" ? "timeMissing" : "timeUnreadable", text);
    return { instant: importedAt, utcOffsetMin: clock.getUtcOffsetMin(importedAt) };
  }

  const [unreadTimeOfDay] = record.fields.listOpenValues("time");
  if (unreadTimeOfDay !== undefined) record.report("valueInNotes", unreadTimeOfDay);

  const { wallClockMs, zone } = time;
  if (typeof zone === "number")
    return { instant: wallClockMs - zone * MINUTE_MS, utcOffsetMin: statedOffsetMin ?? zone };
  if (zone === "utc" || isUtcByDefault) {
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
