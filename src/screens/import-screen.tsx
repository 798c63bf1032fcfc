import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/control/icon-button";
import { ImportStepContent } from "@/components/import/import-step-content";
import { Screen } from "@/components/layout/screen";
import { useImport } from "@/hooks/import/use-import";
import { useStopImportGuard } from "@/hooks/import/use-stop-import-guard";

export function ImportScreen() {
  const { t } = useTranslation();
  const flow = useImport();
  useStopImportGuard(flow.step.type === "storing");
  const canReplaceFile = flow.step.type === "preview" || flow.step.type === "dateOrder";
  return (
    <Screen
      title={t("importing.title")}
      subtitle={flow.fileName}
      exit="back"
      actions={
        canReplaceFile && (
          <IconButton
            icon="folder-open-outline"
            label={t("importing.preview.chooseAnother")}
            onPress={flow.chooseFile}
          />
        )
      }
    >
      <ImportStepContent flow={flow} />
    </Screen>
  );
}
