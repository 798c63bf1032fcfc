import type { Units } from "@/data/entities/settings";
import { i18n } from "@/i18n";
import { formatQuantity, getShortLength } from "@/utils/format/measurements";

/** `± 4 m`, or a phrase for a position without an accuracy. */
export function formatAccuracy(accuracyM: number | null, units: Units): string {
  if (accuracyM === null) return i18n.t("log.position.notMeasured");
  return i18n.t("log.accuracyValue", { length: formatQuantity(getShortLength(accuracyM, units)) });
}
