import { Controller } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { MAX_EXPEDITION_NAME_LENGTH, type Expedition } from "@/data/entities/expedition";
import { MAX_NOTES_LENGTH } from "@/data/entities/fields";
import { useExpeditionForm } from "@/hooks/expedition/use-expedition-form";

import { DayField } from "../form/day-field";
import { FormScreen } from "../form/form-screen";
import { FormTextField } from "../form/form-text-field";
import { Panel } from "../layout/panel";

interface Props {
  expedition: Expedition | null;
}

export function ExpeditionForm({ expedition }: Props) {
  const { t } = useTranslation();
  const { control, submit, isSaving, errorMessage } = useExpeditionForm(expedition);
  return (
    <FormScreen
      title={t(expedition ? "expedition.form.editTitle" : "expedition.form.newTitle")}
      onSave={submit}
      isSaving={isSaving}
      errorMessage={errorMessage}
    >
      <Panel>
        <FormTextField
          control={control}
          name="name"
          label={t("expedition.form.name")}
          characterLimit={MAX_EXPEDITION_NAME_LENGTH}
          autoCapitalize="words"
        />
        <FormTextField
          control={control}
          name="description"
          label={t("expedition.form.description")}
          placeholder={t("expedition.form.descriptionPlaceholder")}
          characterLimit={MAX_NOTES_LENGTH}
          multiline
        />
      </Panel>
      <Panel>
        <Controller
          control={control}
          name="startDate"
          rules={{ deps: "endDate" }}
          render={({ field }) => (
            <DayField label={t("expedition.form.startDate")} value={field.value} onChange={field.onChange} />
          )}
        />
        <Controller
          control={control}
          name="endDate"
          render={({ field, fieldState }) => (
            <DayField
              label={t("expedition.form.endDate")}
              value={field.value}
              onChange={field.onChange}
              onClear={() => field.onChange(null)}
              errorMessage={fieldState.error?.message}
            />
          )}
        />
      </Panel>
    </FormScreen>
  );
}
