import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import { MIN_TOUCH_SIZE, SPACING } from "@/constants/layout";

import { Icon } from "../display/icon";
import { Text } from "../display/text";
import { Touchable } from "./touchable";

const CHOICE_ICONS = {
  radio: { checked: "radiobox-marked", unchecked: "radiobox-blank" },
  checkbox: { checked: "checkbox-marked", unchecked: "checkbox-blank-outline" },
} as const;

interface MarkProps {
  type: keyof typeof CHOICE_ICONS;
  isChecked: boolean;
}

export function ChoiceMark({ type, isChecked }: MarkProps) {
  const { colors } = useTheme();
  return (
    <Icon
      name={CHOICE_ICONS[type][isChecked ? "checked" : "unchecked"]}
      colour={isChecked ? colors.primary : colors.onSurfaceVariant}
    />
  );
}

interface Props extends MarkProps {
  title: string;
  description?: string;
  onPress: () => void;
  isDisabled?: boolean;
}

export function ChoiceRow({ type, isChecked, title, description, onPress, isDisabled }: Props) {
  return (
    <Touchable
      role={type}
      aria-checked={isChecked}
      aria-label={title}
      accessibilityHint={description}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.row}
    >
      <ChoiceMark type={type} isChecked={isChecked} />
      <View style={styles.texts}>
        <Text variant="titleSmall">{title}</Text>
        {description !== undefined && (
          <Text variant="bodySmall" tone="muted">
            {description}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  texts: { flex: 1 },
});
