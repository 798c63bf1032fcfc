import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Calendar } from "react-native-paper-dates";

import { dateToDay, dayToDate, formatDay } from "@/utils/format/dates";

import { IconButton } from "../control/icon-button";
import { Sheet } from "../dialog/sheet";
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
        <Sheet title={label} onDismiss={() => setIsPickerOpen(false)} hasOwnScrolling>
          <View style={styles.calendar}>
            <Calendar
              mode="single"
              locale={DATE_PICKER_LOCALE}
              startWeekOnMonday
              date={value === null ? undefined : dayToDate(value)}
              onChange={({ date }) => {
                setIsPickerOpen(false);
                if (date) onChange(dateToDay(date));
              }}
            />
          </View>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The month header and six weeks.
  calendar: { height: 420, flexShrink: 1 },
});
