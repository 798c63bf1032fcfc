import { Controller, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { SPACING } from "@/constants/layout";
import { useForeignUtcOffset } from "@/hooks/log/use-foreign-utc-offset";
import type { LogFormApi } from "@/hooks/log/use-log-location";

import { Text } from "../display/text";
import { DayField } from "../form/day-field";
import { FormTextField } from "../form/form-text-field";

const MIN_FIELD_WIDTH = 124;

export function ObservedAtFields({ control }: Pick<LogFormApi, "control">) {
  const { t } = useTranslation();
  const [initialObservedAt, utcOffsetMin] = useWatch({ control, name: ["initialObservedAt", "utcOffsetMin"] });
  const foreignOffset = useForeignUtcOffset(initialObservedAt, utcOffsetMin);
  const fieldStyle = { flexGrow: 1, flexBasis: MIN_FIELD_WIDTH * useWindowDimensions().fontScale };
  return (
    <View style={styles.fields}>
      <View style={fieldStyle}>
        <Controller
          control={control}
          name="day"
          render={({ field }) => <DayField label={t("log.date")} value={field.value} onChange={field.onChange} />}
        />
      </View>
      <View style={fieldStyle}>
        <FormTextField
          control={control}
          name="time"
          label={t("log.time")}
          keyboardType="decimal-pad"
          selectTextOnFocus
        />
      </View>
      {foreignOffset !== null && (
        <Text variant="bodySmall" tone="muted" style={styles.hint}>
          {t("log.timeZoneHint", { offset: foreignOffset })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  hint: { width: "100%", paddingHorizontal: SPACING.xs },
});
