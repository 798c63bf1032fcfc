import { useTranslation } from "react-i18next";

import { MAX_TITLE_LENGTH } from "@/data/entities/fields";
import type { Trail } from "@/data/entities/trail";
import { useRenameTrailForm } from "@/hooks/trail/use-rename-trail-form";

import { Button } from "../control/button";
import { Sheet, sheetStyles } from "../dialog/sheet";
import { FormTextField } from "../form/form-text-field";
import { Notice } from "../status/notice";

interface Props {
  trail: Trail;
  onDismiss: () => void;
}

export function RenameTrailSheet({ trail, onDismiss }: Props) {
  const { t } = useTranslation();
  const { control, submit, isEdited, isSaving, errorMessage } = useRenameTrailForm(trail, onDismiss);

  // A stray tap outside the sheet must not drop a typed name; only Cancel does.
  function dismissUnlessEdited() {
    if (!isEdited) onDismiss();
  }

  return (
    <Sheet
      title={t("trail.rename.action")}
      onDismiss={dismissUnlessEdited}
      actions={
        <>
          <Button variant="tonal" label={t("common.cancel")} onPress={onDismiss} style={sheetStyles.action} />
          <Button label={t("common.save")} onPress={submit} isLoading={isSaving} style={sheetStyles.action} />
        </>
      }
    >
      <FormTextField
        control={control}
        name="name"
        label={t("trail.rename.name")}
        characterLimit={MAX_TITLE_LENGTH}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={() => void submit()}
      />
      {errorMessage !== null && <Notice tone="error" message={errorMessage} />}
    </Sheet>
  );
}
