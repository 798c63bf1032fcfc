import type { Expedition } from "@/data/entities/expedition";
import { i18n } from "@/i18n";

import { formatDay, formatDayRange } from "./dates";

export function formatExpeditionDates({ startDate, endDate }: Expedition): string {
  return endDate === null
    ? i18n.t("expedition.list.since", { day: formatDay(startDate) })
    : formatDayRange(startDate, endDate);
}
