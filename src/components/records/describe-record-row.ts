import { LOG_CATEGORY_STYLES, TRAIL_STYLE, ZONE_KIND_STYLES, type RecordStyle } from "@/constants/record-styles";
import type { Units } from "@/data/entities/settings";
import type { RecordRow } from "@/data/record-list";
import { i18n } from "@/i18n";
import { formatQuantity, getTrailDistance, getZoneSize } from "@/utils/format/measurements";

interface RowDescription {
  recordStyle: RecordStyle;
  /** Set in italics, before `detail`. */
  speciesName?: string;
  detail: string;
}

function describeLog(row: Extract<RecordRow, { recordType: "log" }>): RowDescription {
  const recordStyle = LOG_CATEGORY_STYLES[row.category];
  const categoryName = i18n.t(`common.logCategory.${row.category}`);
  const countText = row.count === null ? "" : row.count === 0 ? ` · ${i18n.t("records.absent")}` : ` × ${row.count}`;
  if (row.speciesName) return { recordStyle, speciesName: row.speciesName, detail: countText };
  if (countText) return { recordStyle, detail: categoryName + countText };
  if (row.severity !== null) return { recordStyle, detail: i18n.t("records.severity", { severity: row.severity }) };
  return { recordStyle, detail: row.notesPreview.replace(/\s+/g, " ").trim() || categoryName };
}

/** The icon of a row, and the line below its title. */
export function describeRecordRow(row: RecordRow, units: Units): RowDescription {
  switch (row.recordType) {
    case "log":
      return describeLog(row);
    case "zone":
      return {
        recordStyle: { icon: ZONE_KIND_STYLES[row.kind].icon, colour: row.colour },
        detail: `${i18n.t(`common.zoneKind.${row.kind}`)} · ${formatQuantity(getZoneSize(row, units))}`,
      };
    case "trail":
      // An open trail's distance changes with each fix, which this list does not follow; the recording bar shows it.
      return {
        recordStyle: TRAIL_STYLE,
        detail:
          row.state === "stopped"
            ? formatQuantity(getTrailDistance(row.distanceM, units))
            : i18n.t(`records.trailState.${row.state}`),
      };
  }
}
