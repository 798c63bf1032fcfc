import { useState } from "react";
import { useTranslation } from "react-i18next";
import { DatePickerModal } from "react-native-paper-dates";

import { dateToDay, dayToDate, formatDay } from "@/utils/format/dates";

import { IconButton } from "../control/icon-button";
import { DATE_PICKER_LOCALE } from "./date-picker-locale";
import { PickerField } from "./picker-field";

interface Props {
  label: string;
  /** `YYYY-MM-DD` */
  value: string | null;
  onChange: (day: string) => void;
  /** Makes the field optional. */
  onClear?: () => void;
  errorMessage?: string;
}

export function DayField({ label, value, onChange, onClear, errorMessage }: Props) {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <PickerField
        label={label}
        valueText={value === null ? t("common.notSet") : formatDay(value)}
        isEmpty={value === null}
        errorMessage={errorMessage}
        onPress={() => setIsPickerOpen(true)}
        trailing={
          onClear &&
          value !== null && <IconButton icon="close" label={t("common.clearField", { label })} onPress={onClear} />
        }
      />
      {isPickerOpen && (
        <DatePickerModal
          visible
          mode="single"
          locale={DATE_PICKER_LOCALE}
          label={label}
          saveLabel={t("common.done")}
          startWeekOnMonday
          date={value === null ? undefined : dayToDate(value)}
          onDismiss={() => setIsPickerOpen(false)}
          onConfirm={({ date }) => {
            setIsPickerOpen(false);
            if (date) onChange(dateToDay(date));
          }}
        />
      )}
    </>
  );
}
