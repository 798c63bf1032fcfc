import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import { SPACING } from "@/constants/layout";
import type { IconName } from "@/constants/record-styles";

import { Button } from "../control/button";
import { Icon } from "../display/icon";
import { Text } from "../display/text";
import { Panel } from "../layout/panel";

const TONE_COLOURS = {
  info: { background: "surface", foreground: "onSurface" },
  warning: { background: "tertiaryContainer", foreground: "onTertiaryContainer" },
  error: { background: "errorContainer", foreground: "onErrorContainer" },
} as const;

// The banner floats over the map and cannot scroll.
const MAX_FONT_SCALE = 1.4;

export interface StatusBannerProps {
  tone: keyof typeof TONE_COLOURS;
  icon: IconName;
  title: string;
  message: string;
  action: { label: string; onPress: () => void };
}

/** A problem and its remedy, compact enough to float over the map. */
export function StatusBanner({ tone, icon, title, message, action }: StatusBannerProps) {
  const { colors } = useTheme();
  const color = colors[TONE_COLOURS[tone].foreground];
  return (
    <Panel isFloating style={[styles.banner, { backgroundColor: colors[TONE_COLOURS[tone].background] }]}>
      <Icon name={icon} size={22} colour={color} />
      <View accessible role="alert" style={styles.texts}>
        <Text variant="titleSmall" maxFontSizeMultiplier={MAX_FONT_SCALE} style={{ color }}>
          {title}
        </Text>
        <Text variant="bodySmall" maxFontSizeMultiplier={MAX_FONT_SCALE} style={{ color }}>
          {message}
        </Text>
      </View>
      <Button variant="text" label={action.label} onPress={action.onPress} style={styles.action} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: "row", alignItems: "center", gap: 0, paddingVertical: 0, paddingRight: 0 },
  texts: { flex: 1, paddingLeft: SPACING.md, paddingVertical: SPACING.sm },
  action: { maxWidth: "45%" },
});
