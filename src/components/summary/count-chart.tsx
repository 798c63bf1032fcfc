import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useTheme } from "react-native-paper";

import { SPACING } from "@/constants/layout";
import type { RecordStyle } from "@/constants/record-styles";
import { adaptZoneColour } from "@/utils/map-colours";

import { Bar } from "../display/bar";
import { RecordIcon } from "../display/record-icon";
import { Text } from "../display/text";
import { Panel } from "../layout/panel";

/** Fits the longest label at the default text size. */
const LABEL_WIDTH = 112;

interface Props {
  title: string;
  rows: readonly { label: string; recordStyle: RecordStyle; recordCount: number }[];
}

/** A bar per category or kind. Renders nothing without rows. */
export function CountChart({ title, rows }: Props) {
  const { dark } = useTheme();
  const { fontScale } = useWindowDimensions();
  if (rows.length === 0) return null;
  const maxCount = Math.max(...rows.map(({ recordCount }) => recordCount));
  return (
    <Panel title={title}>
      {rows.map(({ label, recordStyle, recordCount }) => (
        <View key={label} accessible aria-label={`${label}: ${recordCount}`} style={styles.row}>
          <RecordIcon recordStyle={recordStyle} size={24} />
          <Text style={[styles.label, { width: LABEL_WIDTH * fontScale }]}>{label}</Text>
          <Bar value={recordCount} maxValue={maxCount} colour={adaptZoneColour(recordStyle.colour, dark)} />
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
  label: { flexShrink: 1 },
  count: { minWidth: 38, textAlign: "right" },
});
