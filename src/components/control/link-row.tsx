import { StyleSheet } from "react-native";
import { useTheme } from "react-native-paper";

import { BORDER_RADIUS, MIN_TOUCH_SIZE, SPACING } from "@/constants/layout";
import type { IconName } from "@/constants/record-styles";

import { Icon } from "../display/icon";
import { Text } from "../display/text";
import { Touchable } from "./touchable";

interface Props {
  icon: IconName;
  label: string;
  value?: string;
  onPress: () => void;
}

/** A one-line panel that opens another screen. */
export function LinkRow({ icon, label, value, onPress }: Props) {
  const { colors } = useTheme();
  return (
    <Touchable role="button" onPress={onPress} style={[styles.row, { backgroundColor: colors.surface }]}>
      <Icon name={icon} size={22} colour={colors.onSurfaceVariant} />
      <Text variant="bodyLarge" style={styles.label}>
        {label}
      </Text>
      {value !== undefined && <Text tone="muted">{value}</Text>}
      <Icon name="chevron-right" size={22} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE + SPACING.xs,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: BORDER_RADIUS,
  },
  label: { flex: 1 },
});
