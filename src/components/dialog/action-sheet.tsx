import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import { MIN_TOUCH_SIZE, SPACING } from "@/constants/layout";
import type { IconName } from "@/constants/record-styles";

import { Touchable } from "../control/touchable";
import { Icon } from "../display/icon";
import { Text } from "../display/text";
import { Sheet } from "./sheet";

export interface SheetAction {
  icon: IconName;
  label: string;
  onPress: () => void;
  isDestructive?: boolean;
}

interface Props {
  title: string;
  actions: readonly SheetAction[];
  /** Also called when an action is chosen. */
  onDismiss: () => void;
}

export function ActionSheet({ title, actions, onDismiss }: Props) {
  const { colors } = useTheme();
  return (
    <Sheet title={title} onDismiss={onDismiss}>
      <View>
        {actions.map(({ icon, label, onPress, isDestructive }) => (
          <Touchable
            key={label}
            role="button"
            aria-label={label}
            onPress={() => {
              onDismiss();
              onPress();
            }}
            style={styles.action}
          >
            <Icon name={icon} colour={isDestructive ? colors.error : colors.onSurfaceVariant} />
            <Text variant="bodyLarge" tone={isDestructive ? "error" : "default"}>
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  action: { minHeight: MIN_TOUCH_SIZE + SPACING.xs, flexDirection: "row", alignItems: "center", gap: SPACING.lg },
});
