import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import { BORDER_RADIUS, SPACING } from "@/constants/layout";
import type { IconName } from "@/constants/record-styles";

import { Button } from "../control/button";
import { Icon } from "../display/icon";
import { Text } from "../display/text";

const TONES = {
  info: { icon: "information-outline", background: "secondaryContainer", foreground: "onSecondaryContainer" },
  success: { icon: "check-circle-outline", background: "primaryContainer", foreground: "onPrimaryContainer" },
  warning: { icon: "alert-outline", background: "tertiaryContainer", foreground: "onTertiaryContainer" },
  error: { icon: "alert-circle-outline", background: "errorContainer", foreground: "onErrorContainer" },
} as const;

interface Props {
  tone: keyof typeof TONES;
  message: string;
  title?: string;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

/** An inline message, with an optional next action. */
export function Notice({ tone, message, title, icon, action }: Props) {
  const { colors } = useTheme();
  const color = colors[TONES[tone].foreground];
  return (
    <View role="alert" style={[styles.notice, { backgroundColor: colors[TONES[tone].background] }]}>
      <View style={styles.content}>
        <Icon name={icon ?? TONES[tone].icon} size={20} colour={color} />
        <View style={styles.texts}>
          {title !== undefined && (
            <Text variant="titleSmall" style={{ color }}>
              {title}
            </Text>
          )}
          <Text style={{ color }}>{message}</Text>
        </View>
      </View>
      {action && <Button variant="text" label={action.label} onPress={action.onPress} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    borderRadius: BORDER_RADIUS,
  },
  content: { flexGrow: 1, flexShrink: 1, flexBasis: 210, flexDirection: "row", gap: SPACING.sm, padding: SPACING.md },
  texts: { flex: 1 },
});
