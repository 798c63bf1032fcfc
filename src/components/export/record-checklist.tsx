import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/layout";
import type { RecordType } from "@/data/record-selection";
import { useBackButton } from "@/hooks/use-back-button";

import { Button } from "../control/button";
import { Screen } from "../layout/screen";
import { RecordList } from "../records/record-list";
import { FooterBar } from "./footer-bar";

interface Props {
  expeditionId: string;
  recordType: RecordType;
  storedIds: readonly string[];
  selectedIds: readonly string[];
  onChange: (selectedIds: readonly string[]) => void;
  onDone: () => void;
}

/** Takes the place of the Export form while the user ticks the records of one type. */
export function RecordChecklist({ expeditionId, recordType, storedIds, selectedIds, onChange, onDone }: Props) {
  const { t } = useTranslation();
  const selectedIdSet = useMemo(() => new Set(selectedIds), [selectedIds]);
  const isAllSelected = selectedIds.length === storedIds.length;
  useBackButton(true, onDone);

  function toggleRecord(recordId: string) {
    onChange(selectedIdSet.has(recordId) ? selectedIds.filter((id) => id !== recordId) : [...selectedIds, recordId]);
  }

  return (
    <Screen
      title={t(`records.types.${recordType}`)}
      subtitle={t("exporting.scope.selectedCount", { selectedCount: selectedIds.length, count: storedIds.length })}
      exit="back"
      onExit={onDone}
    >
      <View style={styles.fill}>
        <RecordList
          expeditionId={expeditionId}
          recordType={recordType}
          selectedIds={selectedIdSet}
          onToggle={toggleRecord}
        />
      </View>
      <FooterBar>
        <View style={styles.actions}>
          <Button
            variant="tonal"
            label={t(isAllSelected ? "records.selection.deselectAll" : "records.selection.selectAll")}
            onPress={() => onChange(isAllSelected ? [] : storedIds)}
            style={styles.fill}
          />
          <Button label={t("common.done")} onPress={onDone} style={styles.fill} />
        </View>
      </FooterBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  actions: { flexDirection: "row", gap: SPACING.sm },
});
