import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Expedition } from "@/data/entities/expedition";
import type { PreparedImport } from "@/services/import/prepared-import";

import { Button } from "../control/button";
import { ChoiceRow } from "../control/choice-row";
import { Panel } from "../layout/panel";
import { ScreenBody } from "../layout/screen";
import { Notice } from "../status/notice";
import { ImportFooter } from "./import-footer";
import { ImportSummaryPanel } from "./import-summary-panel";
import { IssuePanels } from "./issue-panels";

interface Props {
  prepared: PreparedImport;
  activeExpedition: Expedition | null;
  isIntoActive: boolean;
  onChangeTarget: (isIntoActive: boolean) => void;
  errorMessage: string | null;
  onStore: () => void;
}

export function ImportPreview({
  prepared,
  activeExpedition,
  isIntoActive,
  onChangeTarget,
  errorMessage,
  onStore,
}: Props) {
  const { t } = useTranslation();
  const { content, preview } = prepared;
  const action = content.type === "records" ? "import" : content.isCopy ? "restoreCopy" : "restore";
  return (
    <>
      <ScreenBody>
        {action === "restoreCopy" && (
          <Notice tone="info" title={t("importing.preview.copyTitle")} message={t("importing.preview.copyMessage")} />
        )}
        <ImportSummaryPanel prepared={prepared} />
        {action === "import" && activeExpedition && (
          <Panel title={t("importing.preview.target")}>
            <View role="radiogroup">
              <ChoiceRow
                type="radio"
                title={t("importing.preview.newExpedition")}
                description={preview.expedition.name}
                isChecked={!isIntoActive}
                onPress={() => onChangeTarget(false)}
              />
              <ChoiceRow
                type="radio"
                title={t("importing.preview.activeExpedition")}
                description={activeExpedition.name}
                isChecked={isIntoActive}
                onPress={() => onChangeTarget(true)}
              />
            </View>
          </Panel>
        )}
        {preview.issues.length === 0 && <Notice tone="success" message={t("importing.preview.noIssues")} />}
        <IssuePanels issues={preview.issues} />
      </ScreenBody>
      <ImportFooter>
        {errorMessage !== null && <Notice tone="error" message={errorMessage} />}
        <Button label={t(`importing.preview.${action}`)} onPress={onStore} />
      </ImportFooter>
    </>
  );
}
