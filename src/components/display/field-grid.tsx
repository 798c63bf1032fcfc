import { StyleSheet, useWindowDimensions, View } from "react-native";

import { SPACING } from "@/constants/layout";

import { Text } from "./text";

const MAX_TWO_COLUMN_FONT_SCALE = 1.4;

export interface DisplayedField {
  label: string;
  /** A field with a null or empty value is left out. */
  value: string | null;
  isItalic?: boolean;
  isFullWidth?: boolean;
}

interface Props {
  fields: readonly DisplayedField[];
}

/** Read-only values under small labels, two to a row unless the text is large. */
export function FieldGrid({ fields }: Props) {
  const isSingleColumn = useWindowDimensions().fontScale > MAX_TWO_COLUMN_FONT_SCALE;
  return (
    <View style={styles.grid}>
      {fields
        .filter(({ value }) => value)
        .map(({ label, value, isItalic, isFullWidth }) => (
          <View key={label} style={isFullWidth || isSingleColumn ? styles.fullWidthField : styles.halfWidthField}>
            <Text variant="labelSmall" tone="muted">
              {label}
            </Text>
            <Text variant="bodyLarge" isItalic={isItalic} selectable>
              {value}
            </Text>
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", rowGap: SPACING.md },
  halfWidthField: { width: "50%", paddingRight: SPACING.sm, gap: 2 },
  fullWidthField: { width: "100%", gap: 2 },
});
