import { useTranslation } from "react-i18next";

import { useExpedition } from "@/hooks/expedition/use-expedition";
import type { ImportResult, PreparedImport } from "@/services/import/prepared-import";

import { Button } from "../control/button";
import { Panel } from "../layout/panel";
import { ScreenBody } from "../layout/screen";
import { MiniMap } from "../map/mini-map";
import { ImportCountRow } from "./import-count-row";
import { ImportFooter } from "./import-footer";
import { ImportHeading } from "./import-heading";
import { IssuePanels } from "./issue-panels";

interface Props {
  prepared: PreparedImport;
  result: ImportResult;
  onOpenSummary: () => void;
  onChooseFile: () => void;
}

export function ImportDone({ prepared: { content, preview }, result, onOpenSummary, onChooseFile }: Props) {
  const { t } = useTranslation();
  const expedition = useExpedition(result.expeditionId).data;
  return (
    <>
      <ScreenBody>
        <ImportHeading
          icon="check"
          title={t(content.type === "backup" ? "importing.done.restoreTitle" : "importing.done.importTitle")}
          message={expedition?.name ?? ""}
        />
        <IssuePanels issues={result.damagedMedia} />
        <Panel>
          <ImportCountRow counts={result.counts} />
          <MiniMap {...preview.overlays} height={140} />
        </Panel>
      </ScreenBody>
      <ImportFooter>
        <Button variant="text" label={t("importing.done.importAnother")} onPress={onChooseFile} />
        <Button label={t("importing.done.openSummary")} onPress={onOpenSummary} />
      </ImportFooter>
    </>
  );
}
