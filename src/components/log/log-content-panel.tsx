import { Controller, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { SPACING } from "@/constants/layout";
import { MAX_NOTES_LENGTH } from "@/data/entities/fields";
import type { LogFormApi } from "@/hooks/log/use-log-location";
import { hasCategoryField } from "@/services/log/log-fields";

import { FormTextField } from "../form/form-text-field";
import { Panel } from "../layout/panel";
import { SpeciesField } from "../species/species-field";
import { CountField } from "./count-field";
import { SeverityField } from "./severity-field";
import { TitleField } from "./title-field";

const MIN_TITLE_WIDTH = 136;
// Fits five digits beside the two buttons.
const MIN_COUNT_WIDTH = 180;

/** The fields of the chosen category, the title and the notes. */
export function LogContentPanel({ control }: Pick<LogFormApi, "control">) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const category = useWatch({ control, name: "category" });
  return (
    <Panel style={styles.panel}>
      {hasCategoryField(category, "species") && (
        <Controller
          control={control}
          name="species"
          render={({ field, formState: { errors } }) => (
            <SpeciesField
              value={field.value}
              onChange={field.onChange}
              errorMessage={errors.species?.speciesName?.message}
            />
          )}
        />
      )}
      {hasCategoryField(category, "severity") && (
        <Controller
          control={control}
          name="severity"
          render={({ field }) => <SeverityField value={field.value} onChange={field.onChange} />}
        />
      )}
      <View style={styles.row}>
        <View style={[styles.rowField, { flexBasis: MIN_TITLE_WIDTH * fontScale }]}>
          <TitleField control={control} />
        </View>
        {hasCategoryField(category, "count") && (
          <View style={[styles.rowField, { flexBasis: MIN_COUNT_WIDTH * fontScale }]}>
            <Controller
              control={control}
              name="count"
              render={({ field, fieldState }) => (
                <CountField value={field.value} onChange={field.onChange} errorMessage={fieldState.error?.message} />
              )}
            />
          </View>
        )}
      </View>
      <FormTextField
        control={control}
        name="notes"
        label={t("log.notes")}
        placeholder={t("log.notesPlaceholder")}
        characterLimit={MAX_NOTES_LENGTH}
        multiline
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.sm },
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  rowField: { flexGrow: 1, flexShrink: 1 },
});
