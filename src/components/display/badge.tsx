import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import { BORDER_RADIUS, SPACING } from "@/constants/layout";

import { Text } from "./text";

interface Props {
  label: string;
  tone?: "primary" | "warning";
}

export function Badge({ label, tone = "primary" }: Props) {
  const { colors } = useTheme();
  const isPrimary = tone === "primary";
  return (
    <View style={[styles.badge, { backgroundColor: isPrimary ? colors.primaryContainer : colors.tertiaryContainer }]}>
      <Text
        variant="labelMedium"
        isTabular
        style={{ color: isPrimary ? colors.onPrimaryContainer : colors.onTertiaryContainer }}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: BORDER_RADIUS, paddingHorizontal: SPACING.sm, paddingVertical: 3 },
});
