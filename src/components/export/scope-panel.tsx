import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/layout";
import { RECORD_TYPE_ICONS } from "@/constants/record-styles";
import type { RecordSelection, RecordType } from "@/data/record-selection";
import { useScopeMediaTotals } from "@/hooks/export/use-export-scope";
import { formatByteSize } from "@/utils/format/measurements";

import { LinkRow } from "../control/link-row";
import { SegmentedControl } from "../control/segmented-control";
import { StatList } from "../display/stat-list";
import { Panel } from "../layout/panel";

const RECORD_TYPES = ["trail", "log", "zone"] as const;

/** Memoised, since its query key holds every ID of the scope and the form renders on each progress update. */
const ScopeStats = memo(function ScopeStats({
  scope,
  hasRecordCounts,
}: {
  scope: RecordSelection;
  hasRecordCounts: boolean;
}) {
  const { t } = useTranslation();
  const mediaTotals = useScopeMediaTotals(scope);
  const recordStats = RECORD_TYPES.map((recordType) => ({
    icon: RECORD_TYPE_ICONS[recordType],
    text: t(`common.${recordType}Count`, { count: scope[recordType].length }),
  }));
  const mediaStats = mediaTotals?.fileCount
    ? [
        {
          icon: "paperclip" as const,
          text: `${t("common.fileCount", { count: mediaTotals.fileCount })} · ${formatByteSize(mediaTotals.byteSize)}`,
        },
      ]
    : [];
  const stats = hasRecordCounts ? [...recordStats, ...mediaStats] : mediaStats;
  return stats.length > 0 && <StatList stats={stats} />;
});

interface Props {
  storedIds: RecordSelection;
  scope: RecordSelection;
  isSelection: boolean;
  onChangeIsSelection: (isSelection: boolean) => void;
  onOpenChecklist: (recordType: RecordType) => void;
}

export function ScopePanel({ storedIds, scope, isSelection, onChangeIsSelection, onOpenChecklist }: Props) {
  const { t } = useTranslation();
  return (
    <Panel title={t("exporting.scope.title")}>
      <SegmentedControl
        label={t("exporting.scope.title")}
        options={[
          { value: false, label: t("exporting.scope.whole") },
          { value: true, label: t("exporting.scope.selection") },
        ]}
        value={isSelection}
        onChange={onChangeIsSelection}
      />
      {isSelection && (
        <View style={styles.checklistLinks}>
          {RECORD_TYPES.filter((recordType) => storedIds[recordType].length > 0).map((recordType) => (
            <LinkRow
              key={recordType}
              icon={RECORD_TYPE_ICONS[recordType]}
              label={t(`records.types.${recordType}`)}
              value={t("exporting.scope.selectedCount", {
                selectedCount: scope[recordType].length,
                count: storedIds[recordType].length,
              })}
              onPress={() => onOpenChecklist(recordType)}
            />
          ))}
        </View>
      )}
      <ScopeStats scope={scope} hasRecordCounts={!isSelection} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  // Each row has the padding of a panel of its own.
  checklistLinks: { marginHorizontal: -SPACING.md, marginVertical: -SPACING.sm },
});
