import { StyleSheet } from "react-native";
import { useTheme } from "react-native-paper";

import { SPACING } from "@/constants/layout";
import type { IconName } from "@/constants/record-styles";

import { Icon } from "../display/icon";
import { Text } from "../display/text";
import { Panel } from "../layout/panel";

interface Props {
  icon: IconName;
  label: string;
  isHeading?: boolean;
}

export function MapChip({ icon, label, isHeading }: Props) {
  const { colors } = useTheme();
  return (
    <Panel isFloating style={styles.chip}>
      <Icon name={icon} size={16} colour={isHeading ? colors.primary : colors.onSurfaceVariant} />
      <Text
        variant={isHeading ? "titleSmall" : "labelMedium"}
        tone={isHeading ? "default" : "muted"}
        role={isHeading ? "heading" : undefined}
        numberOfLines={isHeading ? 1 : 3}
        maxFontSizeMultiplier={1.4}
        style={styles.label}
      >
        {label}
      </Text>
    </Panel>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 6,
  },
  label: { flexShrink: 1 },
});
