import { useTranslation } from "react-i18next";

import { useExpedition } from "@/hooks/expedition/use-expedition";
import type { ImportResult } from "@/services/import/prepared-import";

import { Button } from "../control/button";
import { Panel } from "../layout/panel";
import { ScreenBody } from "../layout/screen";
import { ImportCountRow } from "./import-count-row";
import { ImportFooter } from "./import-footer";
import { ImportHeading } from "./import-heading";
import { IssuePanels } from "./issue-panels";

interface Props {
  isRestore: boolean;
  result: ImportResult;
  onOpenSummary: () => void;
  onChooseFile: () => void;
}

export function ImportDone({ isRestore, result, onOpenSummary, onChooseFile }: Props) {
  const { t } = useTranslation();
  const expedition = useExpedition(result.expeditionId).data;
  return (
    <>
      <ScreenBody>
        <ImportHeading
          icon="check"
          title={t(isRestore ? "importing.done.restoreTitle" : "importing.done.importTitle")}
          message={expedition?.name ?? ""}
        />
        <Panel>
          <ImportCountRow counts={result.counts} />
        </Panel>
        <IssuePanels issues={result.damagedMedia} />
      </ScreenBody>
      <ImportFooter>
        <Button variant="text" label={t("importing.done.importAnother")} onPress={onChooseFile} />
        <Button label={t("importing.done.openSummary")} onPress={onOpenSummary} />
      </ImportFooter>
    </>
  );
}
