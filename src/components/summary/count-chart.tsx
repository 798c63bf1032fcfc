import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/layout";
import type { RecordStyle } from "@/constants/record-styles";

import { Bar } from "../display/bar";
import { RecordIcon } from "../display/record-icon";
import { Text } from "../display/text";
import { Panel } from "../layout/panel";

interface Props {
  title: string;
  rows: readonly { label: string; recordStyle: RecordStyle; recordCount: number }[];
}

/** A bar per category or kind. Renders nothing without rows. */
export function CountChart({ title, rows }: Props) {
  if (rows.length === 0) return null;
  const maxCount = Math.max(...rows.map(({ recordCount }) => recordCount));
  return (
    <Panel title={title}>
      {rows.map(({ label, recordStyle, recordCount }) => (
        <View key={label} accessible aria-label={`${label}: ${recordCount}`} style={styles.row}>
          <RecordIcon recordStyle={recordStyle} size={24} />
          <Text style={styles.label}>{label}</Text>
          <Bar value={recordCount} maxValue={maxCount} colour={recordStyle.colour} />
          <Text variant="titleSmall" isTabular style={styles.count}>
            {recordCount}
          </Text>
        </View>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  label: { width: "33%", minWidth: 106 },
  count: { minWidth: 38, textAlign: "right" },
});
