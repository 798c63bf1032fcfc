import { useTranslation } from "react-i18next";

import { RECORD_TYPE_ICONS } from "@/constants/record-styles";
import type { RecordType } from "@/data/record-selection";
import { useOpenTab } from "@/hooks/use-open-tab";

import { Button } from "../control/button";
import { EmptyState } from "../status/empty-state";

interface Props {
  recordType: RecordType;
  /** True when the expedition has records of this type, which the filter hides. */
  isFiltered: boolean;
  onClearFilter: () => void;
}

export function NoRecordsState({ recordType, isFiltered, onClearFilter }: Props) {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  return isFiltered ? (
    <EmptyState icon="magnify" title={t("records.empty.title")} message={t("records.empty.filtered")}>
      <Button variant="tonal" label={t("records.empty.clear")} onPress={onClearFilter} />
    </EmptyState>
  ) : (
    <EmptyState
      icon={RECORD_TYPE_ICONS[recordType]}
      title={t("records.empty.title")}
      message={t(`records.empty.${recordType}`)}
    >
      <Button label={t("records.empty.openMap")} onPress={() => openTab("map")} />
    </EmptyState>
  );
}
