import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import { BORDER_RADIUS, MIN_TOUCH_SIZE, SPACING } from "@/constants/layout";

import { Text } from "../display/text";
import { Touchable } from "./touchable";

const TRACK_PADDING = 3;

interface Props<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({ label, options, value, onChange }: Props<Value>) {
  const { colors, dark } = useTheme();
  // The segments share one row, so more of them leave each label less room to grow.
  const maxFontScale = options.length > 3 ? 1.2 : 1.5;
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, { backgroundColor: colors.surfaceVariant }]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            hitSlop={{ top: TRACK_PADDING, bottom: TRACK_PADDING }}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && { backgroundColor: dark ? colors.background : colors.surface }]}
          >
            <Text
              variant="labelLarge"
              tone={isSelected ? "default" : "muted"}
              maxFontSizeMultiplier={maxFontScale}
              style={styles.label}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", padding: TRACK_PADDING, borderRadius: BORDER_RADIUS },
  segment: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE - 2 * TRACK_PADDING,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: SPACING.xs,
    borderRadius: BORDER_RADIUS - 2,
  },
  label: { fontSize: 14, textAlign: "center" },
});
