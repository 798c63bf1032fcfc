import { LOG_CATEGORY_STYLES, TRAIL_STYLE, ZONE_KIND_STYLES, type RecordStyle } from "@/constants/record-styles";
import type { Log } from "@/data/entities/log";
import type { Units } from "@/data/entities/settings";
import type { Trail } from "@/data/entities/trail";
import type { Zone } from "@/data/entities/zone";
import { getLog } from "@/database/repositories/log-repository";
import { getTrail } from "@/database/repositories/trail-repository";
import { getZone } from "@/database/repositories/zone-repository";
import type { Database } from "@/database/schema";
import { i18n } from "@/i18n";
import { formatDateTime } from "@/utils/format/dates";
import { formatQuantity, getTrailDistance, getZoneSize } from "@/utils/format/measurements";

import type { RecordHit } from "./hit-test";

export interface RecordPreview extends RecordHit {
  recordStyle: RecordStyle;
  title: string;
  subtitle: string;
}

export function describeLog({ id, category, title, observedAt, utcOffsetMin }: Log): RecordPreview {
  const subtitle = `${i18n.t(`common.logCategory.${category}`)} · ${formatDateTime(observedAt, utcOffsetMin)}`;
  return { type: "log", id, recordStyle: LOG_CATEGORY_STYLES[category], title, subtitle };
}

function describeZone(zone: Zone, units: Units): RecordPreview {
  const { id, kind, name, colour } = zone;
  const subtitle = `${i18n.t(`common.zoneKind.${kind}`)} · ${formatQuantity(getZoneSize(zone, units))}`;
  return { type: "zone", id, recordStyle: { ...ZONE_KIND_STYLES[kind], colour }, title: name, subtitle };
}

function describeTrail({ id, name, distanceM, startedAt, utcOffsetMin }: Trail, units: Units): RecordPreview {
  const subtitle = `${formatQuantity(getTrailDistance(distanceM, units))} · ${formatDateTime(startedAt, utcOffsetMin)}`;
  return { type: "trail", id, recordStyle: TRAIL_STYLE, title: name, subtitle };
}

/** Null when the record no longer exists. */
export async function loadRecordPreview(
  database: Database,
  hit: RecordHit,
  units: Units,
): Promise<RecordPreview | null> {
  switch (hit.type) {
    case "log": {
      const log = await getLog(database, hit.id);
      return log && describeLog(log);
    }
    case "zone": {
      const zone = await getZone(database, hit.id);
      return zone && describeZone(zone, units);
    }
    case "trail": {
      const trail = await getTrail(database, hit.id);
      return trail && describeTrail(trail, units);
    }
  }
}
