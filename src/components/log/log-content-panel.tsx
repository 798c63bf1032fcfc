import { Controller, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { MAX_NOTES_LENGTH } from "@/data/entities/fields";
import type { LogFormApi } from "@/hooks/log/use-log-location";
import { hasCategoryField } from "@/services/log/log-fields";

import { FormTextField } from "../form/form-text-field";
import { Panel } from "../layout/panel";
import { SpeciesField } from "../species/species-field";
import { CountField } from "./count-field";
import { SeverityField } from "./severity-field";
import { TitleField } from "./title-field";

/** The fields of the chosen category, the title and the notes. */
export function LogContentPanel({ control }: Pick<LogFormApi, "control">) {
  const { t } = useTranslation();
  const category = useWatch({ control, name: "category" });
  return (
    <Panel>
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
      {hasCategoryField(category, "count") && (
        <Controller
          control={control}
          name="count"
          render={({ field, fieldState }) => (
            <CountField value={field.value} onChange={field.onChange} errorMessage={fieldState.error?.message} />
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
      <TitleField control={control} />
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
