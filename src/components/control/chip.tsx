import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import { BORDER_RADIUS, MIN_TOUCH_SIZE, SPACING } from "@/constants/layout";
import type { IconName } from "@/constants/record-styles";

import { Icon } from "../display/icon";
import { Text } from "../display/text";
import { Touchable } from "./touchable";

interface Props {
  label: string;
  icon: IconName;
  iconColour?: string;
  isSelected: boolean;
  onPress: () => void;
}

export function Chip({ label, icon, iconColour, isSelected, onPress }: Props) {
  const { colors, dark } = useTheme();
  // The category colours are too dark for a bare icon on the dark surface.
  const unselectedIconColour = dark ? colors.onSurfaceVariant : iconColour;
  return (
    <Touchable role="button" aria-label={label} aria-selected={isSelected} onPress={onPress} style={styles.touchTarget}>
      <View
        style={[
          styles.chip,
          isSelected
            ? { backgroundColor: colors.primaryContainer, borderColor: colors.primary }
            : { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
        ]}
      >
        <Icon
          name={isSelected ? "check" : icon}
          size={17}
          colour={isSelected ? colors.onPrimaryContainer : unselectedIconColour}
        />
        <Text>{label}</Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: MIN_TOUCH_SIZE, justifyContent: "center" },
  chip: {
    minHeight: 36,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingLeft: 10,
    paddingRight: SPACING.md,
    borderWidth: 1,
    borderRadius: BORDER_RADIUS,
  },
});
