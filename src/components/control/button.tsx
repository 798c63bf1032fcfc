import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { useTheme } from "react-native-paper";

import { BORDER_RADIUS, MIN_TOUCH_SIZE, SPACING } from "@/constants/layout";
import type { IconName } from "@/constants/record-styles";

import { Icon } from "../display/icon";
import { Text } from "../display/text";
import { getButtonColours, type ButtonVariant } from "./button-colours";
import { Touchable } from "./touchable";

interface Props {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  /** For screen readers, when `label` is unclear without its surroundings. */
  accessibilityLabel?: string;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Unlike Paper's button, its label wraps at large text sizes instead of being cut. */
export function Button({
  label,
  onPress,
  variant = "filled",
  icon,
  accessibilityLabel,
  isDisabled,
  isLoading,
  style,
}: Props) {
  const { background, foreground } = getButtonColours(useTheme(), variant);
  return (
    <Touchable
      role="button"
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, { backgroundColor: background }, style]}
    >
      {isLoading ? (
        <ActivityIndicator color={foreground} />
      ) : (
        icon && <Icon name={icon} size={20} colour={foreground} />
      )}
      <Text variant="labelLarge" style={[styles.label, { color: foreground }]}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: BORDER_RADIUS,
  },
  label: { flexShrink: 1, textAlign: "center" },
});
