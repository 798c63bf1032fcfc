import { StyleSheet } from "react-native";
import { useTheme } from "react-native-paper";

import { BORDER_RADIUS, SPACING } from "@/constants/layout";
import type { IconName } from "@/constants/record-styles";

import { Touchable } from "../control/touchable";
import { Icon } from "../display/icon";
import { Text } from "../display/text";

interface Props {
  icon: IconName;
  label: string;
  accessibilityLabel?: string;
  isDisabled: boolean;
  onPress: () => void;
}

export function AddAttachmentButton({ icon, label, accessibilityLabel, isDisabled, onPress }: Props) {
  const { colors } = useTheme();
  return (
    <Touchable
      role="button"
      aria-label={accessibilityLabel ?? label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors.background }]}
    >
      <Icon name={icon} colour={colors.primary} />
      <Text variant="bodySmall" maxFontSizeMultiplier={1.6}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    minHeight: 56,
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    paddingVertical: SPACING.xs,
    borderRadius: BORDER_RADIUS,
  },
});
