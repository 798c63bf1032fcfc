import { i18n } from "@/i18n";

import { describeItem } from "./describe-issue";
import type { RecordContext } from "./import-plan";
import { createRefusal } from "./refusal";
import { isValidPosition, type SourcePoint } from "./source-feature";

const MAX_DEGREES = 360;

/** Refuses the whole file when both values look like metres: its small values would pass as degrees and be wrong. */
export function assertNotProjected({ item }: RecordContext, { lat, lon }: SourcePoint): void {
  if (Math.abs(lat) > MAX_DEGREES && Math.abs(lon) > MAX_DEGREES) {
    throw createRefusal("projectedPosition", { item: describeItem(item), value: `${lon}, ${lat}` });
  }
}

function describePosition(point: SourcePoint): string {
  const { lat, lon } = point;
  if (Number.isNaN(lat + lon)) return "";
  const isValidIfSwapped = isValidPosition({ ...point, lat: lon, lon: lat });
  return isValidIfSwapped ? i18n.t("importing.swappedPosition", { lat, lon }) : `${lat}, ${lon}`;
}

export function reportInvalidPosition(record: RecordContext, point: SourcePoint): void {
  assertNotProjected(record, point);
  record.report("invalidPosition", describePosition(point));
}
