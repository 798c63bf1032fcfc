import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import { BORDER_RADIUS, MIN_TOUCH_SIZE, SPACING } from "@/constants/layout";
import { useGpsStatus } from "@/hooks/log/use-gps-status";
import type { LogLocationField } from "@/hooks/log/use-log-location";

import { Button } from "../control/button";
import { Icon } from "../display/icon";
import { Text } from "../display/text";

interface Props {
  field: LogLocationField;
}

/** The live fix. Its height is the same with and without the button, so that the form does not move. */
export function GpsRow({ field }: Props) {
  const { colors } = useTheme();
  const { icon, text, action } = useGpsStatus(field);
  return (
    <View style={[styles.row, { backgroundColor: colors.background }]}>
      <Icon name={icon} size={18} colour={colors.onSurfaceVariant} />
      <Text variant="bodySmall" tone="muted" isTabular style={styles.text}>
        {text}
      </Text>
      {action && <Button variant="text" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    borderRadius: BORDER_RADIUS,
  },
  text: { flex: 1, paddingVertical: SPACING.xs },
});
