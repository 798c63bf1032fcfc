import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { RecordFilter } from "@/data/record-list";
import { useToday } from "@/hooks/use-today";
import { i18n } from "@/i18n";
import { formatDay, formatDayRange } from "@/utils/format/dates";
import { DAY_MS, getDayStart, getLocalDay } from "@/utils/local-time";

import { Button } from "../control/button";
import { Chip } from "../control/chip";
import { ChoiceRow } from "../control/choice-row";
import { Sheet, sheetStyles } from "../dialog/sheet";
import { DayField } from "../form/day-field";

type DayRange = Pick<RecordFilter, "fromDay" | "toDay">;

function describeDayRange({ fromDay, toDay }: DayRange): string {
  if (fromDay !== null && toDay !== null) return formatDayRange(fromDay, toDay);
  if (fromDay !== null) return i18n.t("records.dates.fromDay", { day: formatDay(fromDay) });
  if (toDay !== null) return i18n.t("records.dates.toDay", { day: formatDay(toDay) });
  return i18n.t("records.dates.any");
}

interface Props {
  range: DayRange;
  onChange: (range: DayRange) => void;
}

export function DayRangeChip({ range: { fromDay, toDay }, onChange }: Props) {
  const { t } = useTranslation();
  const today = useToday();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);
  const presets = [
    { title: t("records.dates.any"), range: { fromDay: null, toDay: null } },
    { title: t("records.dates.today"), range: { fromDay: today, toDay: today } },
    {
      title: t("records.dates.lastWeek"),
      range: { fromDay: getLocalDay(getDayStart(today, 0) - 6 * DAY_MS, 0), toDay: today },
    },
  ];

  return (
    <>
      <Chip
        icon="calendar"
        label={describeDayRange({ fromDay, toDay })}
        isSelected={fromDay !== null || toDay !== null}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet
          title={t("records.dates.title")}
          onDismiss={closeSheet}
          actions={<Button label={t("common.done")} onPress={closeSheet} style={sheetStyles.action} />}
        >
          <View>
            {presets.map(({ title, range }) => (
              <ChoiceRow
                key={title}
                type="radio"
                title={title}
                isChecked={range.fromDay === fromDay && range.toDay === toDay}
                onPress={() => onChange(range)}
              />
            ))}
          </View>
          {/* Each end moves the other along when it would pass it. */}
          <DayField
            label={t("records.dates.from")}
            value={fromDay}
            onChange={(day) => onChange({ fromDay: day, toDay: toDay !== null && toDay < day ? day : toDay })}
            onClear={() => onChange({ fromDay: null, toDay })}
          />
          <DayField
            label={t("records.dates.to")}
            value={toDay}
            onChange={(day) => onChange({ fromDay: fromDay !== null && fromDay > day ? day : fromDay, toDay: day })}
            onClear={() => onChange({ fromDay, toDay: null })}
          />
        </Sheet>
      )}
    </>
  );
}
