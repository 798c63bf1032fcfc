import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { useTheme } from "react-native-paper";

import { BORDER_RADIUS, MIN_TOUCH_SIZE } from "@/constants/layout";
import type { IconName } from "@/constants/record-styles";

import { Icon } from "../display/icon";
import { getButtonColours, type ButtonVariant } from "./button-colours";
import { Touchable } from "./touchable";

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** Without a variant the button is a bare icon, as in a header. */
  variant?: ButtonVariant;
  iconColour?: string;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({ icon, label, onPress, variant, iconColour, isDisabled, style }: Props) {
  const theme = useTheme();
  const colours = variant && getButtonColours(theme, variant);
  return (
    <Touchable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, { backgroundColor: colours?.background }, style]}
    >
      <Icon name={icon} colour={iconColour ?? colours?.foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: BORDER_RADIUS,
  },
});
