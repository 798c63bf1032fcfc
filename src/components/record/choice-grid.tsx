import { useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useTheme } from "react-native-paper";

import { BORDER_RADIUS, MIN_TOUCH_SIZE, SPACING } from "@/constants/layout";
import type { RecordStyle } from "@/constants/record-styles";
import { playHaptic } from "@/hooks/haptics";

import { Touchable } from "../control/touchable";
import { RecordIcon } from "../display/record-icon";
import { Text } from "../display/text";

const MAX_COLUMN_COUNT = 3;

interface Props<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string; recordStyle: RecordStyle }[];
  value: Value;
  onChange: (value: Value) => void;
  /** The width that the longest option needs at the default text size. */
  minOptionWidth?: number;
  /** The same with the icon above the label. When given, a narrow grid stacks its options before it drops a column. */
  minStackedWidth?: number;
}

/** A choice of one log category or zone kind, in as many columns as the width and the text size allow. */
export function ChoiceGrid<Value>({
  label,
  options,
  value,
  onChange,
  minOptionWidth = 112,
  minStackedWidth = Infinity,
}: Props<Value>) {
  const { colors } = useTheme();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const [measuredWidth, setMeasuredWidth] = useState<number | null>(null);
  const gridWidth = measuredWidth ?? windowWidth - 4 * SPACING.md + 2 * SPACING.xs;
  const countColumns = (optionWidth: number) =>
    Math.max(1, Math.min(MAX_COLUMN_COUNT, Math.floor(gridWidth / (optionWidth * fontScale))));
  const isStacked = countColumns(minStackedWidth) > countColumns(minOptionWidth);
  const columnCount = countColumns(isStacked ? minStackedWidth : minOptionWidth);
  return (
    <View
      role="radiogroup"
      aria-label={label}
      onLayout={({ nativeEvent }) => setMeasuredWidth(nativeEvent.layout.width)}
      style={styles.grid}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => {
              playHaptic("selection");
              onChange(option.value);
            }}
            style={[
              styles.option,
              isStacked && styles.stackedOption,
              // Rounded down, or rounding to pixels could wrap the last column.
              { width: `${Math.floor(1000 / columnCount) / 10}%` },
              isSelected && { backgroundColor: colors.primaryContainer, borderColor: colors.primary },
            ]}
          >
            <RecordIcon recordStyle={option.recordStyle} size={28} />
            <Text variant={isSelected ? "labelLarge" : "bodySmall"} style={styles.label}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", rowGap: 2, margin: -SPACING.xs },
  option: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: 5,
    paddingLeft: SPACING.xs,
    borderWidth: 2,
    borderColor: "transparent",
    borderRadius: BORDER_RADIUS,
  },
  stackedOption: { flexDirection: "column", gap: 2, paddingLeft: 0, paddingVertical: SPACING.xs },
  label: { flexShrink: 1, fontSize: 13, lineHeight: 18 },
});
