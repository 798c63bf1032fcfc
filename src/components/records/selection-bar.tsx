import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import { SPACING } from "@/constants/layout";
import type { RecordType } from "@/data/record-selection";
import type { RecordSelectionState } from "@/hooks/records/use-record-selection";

import { Button } from "../control/button";

interface Props {
  selection: RecordSelectionState;
  recordType: RecordType;
  /** Every match of the current filter, loaded or not. */
  matchingIds: readonly string[];
}

export function SelectionBar({
  selection: { selectedIds, selectedCount, toggleRecords, exportSelection },
  recordType,
  matchingIds,
}: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (!selectedIds) return null;
  const areAllSelected = matchingIds.length > 0 && matchingIds.every((id) => selectedIds[recordType].has(id));
  return (
    <View style={[styles.bar, { backgroundColor: colors.surface, borderColor: colors.outlineVariant }]}>
      <Button
        variant="tonal"
        label={t(areAllSelected ? "records.selection.deselectAll" : "records.selection.selectAll")}
        isDisabled={matchingIds.length === 0}
        onPress={() => toggleRecords(recordType, matchingIds)}
        style={styles.button}
      />
      <Button
        label={t("records.selection.export")}
        isDisabled={selectedCount === 0}
        onPress={exportSelection}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  button: { flex: 1 },
});
