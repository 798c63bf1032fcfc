import { useTranslation } from "react-i18next";

import { ActiveExpeditionGate } from "@/components/expedition/active-expedition-gate";
import { RecordsBrowser } from "@/components/records/records-browser";

export function RecordsScreen() {
  const { t } = useTranslation();
  return (
    <ActiveExpeditionGate title={t("common.tabs.records")}>
      {(expedition) => <RecordsBrowser expedition={expedition} />}
    </ActiveExpeditionGate>
  );
}
