import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { MAX_TITLE_LENGTH } from "@/data/entities/fields";
import type { LogFormApi } from "@/hooks/log/use-log-location";
import { proposeTitle } from "@/services/log/log-fields";

import { TextField } from "../form/text-field";

/** Shows the proposed title until the user types one. */
export function TitleField({ control }: Pick<LogFormApi, "control">) {
  const { t } = useTranslation();
  const [category, species] = useWatch({ control, name: ["category", "species"] });
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: "title" });
  const proposedTitle = proposeTitle({ category, species });
  return (
    <TextField
      ref={ref}
      label={t("log.title")}
      value={value ?? proposedTitle}
      placeholder={proposedTitle}
      selectTextOnFocus={value === null}
      onChangeText={onChange}
      errorMessage={fieldState.error?.message}
      characterLimit={MAX_TITLE_LENGTH}
    />
  );
}
