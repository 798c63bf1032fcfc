import { StackActions, useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useExpedition } from "@/hooks/expedition/use-expedition";
import type { useImport } from "@/hooks/import/use-import";
import { useSettings } from "@/hooks/use-settings";

import { Button } from "../control/button";
import { EmptyState } from "../status/empty-state";
import { DateOrderQuestion } from "./date-order-question";
import { ImportDone } from "./import-done";
import { ImportFooter } from "./import-footer";
import { ImportPreview } from "./import-preview";
import { ImportProgress } from "./import-progress";
import { ImportStart } from "./import-start";

export function ImportStepContent({ flow }: { flow: ReturnType<typeof useImport> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const activeExpedition = useExpedition(useSettings().activeExpeditionId).data ?? null;
  // A new expedition is the default, because it is undone by one delete.
  const [isIntoActive, setIsIntoActive] = useState(false);
  const { step, fraction, chooseFile, chooseDateOrder, store, cancel } = flow;

  switch (step.type) {
    case "start":
      return <ImportStart onChooseFile={chooseFile} />;
    case "reading":
      return (
        <ImportProgress phase="reading" title={t("importing.reading.title")} fraction={fraction} onCancel={cancel} />
      );
    case "dateOrder":
      return <DateOrderQuestion message={step.message} onChoose={(order) => chooseDateOrder(step.file, order)} />;
    case "refused":
      return (
        <>
          <EmptyState
            icon="file-alert-outline"
            tone="error"
            title={t("importing.refused.title")}
            message={step.message}
          />
          <ImportFooter>
            <Button icon="folder-open-outline" label={t("importing.preview.chooseAnother")} onPress={chooseFile} />
          </ImportFooter>
        </>
      );
    case "preview":
      return (
        <ImportPreview
          prepared={step.prepared}
          activeExpedition={activeExpedition}
          isIntoActive={isIntoActive}
          onChangeTarget={setIsIntoActive}
          errorMessage={step.errorMessage}
          onStore={() => store(step.prepared, isIntoActive ? activeExpedition?.id : undefined)}
        />
      );
    case "storing": {
      const title = t(
        step.prepared.content.type === "backup" ? "importing.storing.restoreTitle" : "importing.storing.importTitle",
      );
      return <ImportProgress phase="storing" title={title} fraction={fraction} onCancel={cancel} />;
    }
    case "done":
      return (
        <ImportDone
          prepared={step.prepared}
          result={step.result}
          onOpenSummary={() =>
            navigation.dispatch(StackActions.replace("ExpeditionSummary", { expeditionId: step.result.expeditionId }))
          }
          onChooseFile={chooseFile}
        />
      );
  }
}
