import { useTranslation } from "react-i18next";

import { Button } from "@/components/control/button";
import { ActiveExpeditionGate } from "@/components/expedition/active-expedition-gate";
import { ExportForm } from "@/components/export/export-form";
import { Screen } from "@/components/layout/screen";
import { EmptyState } from "@/components/status/empty-state";
import { QueryContent } from "@/components/status/query-content";
import type { Expedition } from "@/data/entities/expedition";
import { useStoredRecordIds } from "@/hooks/export/use-export-scope";
import { useOpenTab } from "@/hooks/use-open-tab";
import { isSelectionEmpty } from "@/services/export/export-scope";

function ExpeditionExport({ expedition }: { expedition: Expedition }) {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const query = useStoredRecordIds(expedition.id);
  if (query.data && !isSelectionEmpty(query.data)) return <ExportForm expedition={expedition} storedIds={query.data} />;
  return (
    <Screen title={t("exporting.title")} subtitle={expedition.name}>
      <QueryContent query={query}>
        {() => (
          <EmptyState icon="share-variant" title={t("exporting.empty.title")} message={t("exporting.empty.message")}>
            <Button label={t("exporting.empty.action")} onPress={() => openTab("map")} />
          </EmptyState>
        )}
      </QueryContent>
    </Screen>
  );
}

export function ExportScreen() {
  const { t } = useTranslation();
  return (
    <ActiveExpeditionGate title={t("exporting.title")}>
      {(expedition) => <ExpeditionExport expedition={expedition} />}
    </ActiveExpeditionGate>
  );
}
