import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import { SPACING } from "@/constants/layout";

import { Button } from "../control/button";
import { Sheet, sheetStyles } from "../dialog/sheet";
import { Icon } from "../display/icon";
import { Text } from "../display/text";

const TIPS = [
  { name: "sky", icon: "weather-sunny" },
  { name: "carry", icon: "bag-personal-outline" },
  { name: "wait", icon: "timer-sand" },
  { name: "battery", icon: "battery-alert-variant-outline" },
] as const;

interface Props {
  onDismiss: () => void;
}

export function GpsTipsSheet({ onDismiss }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Sheet
      title={t("recording.gpsTips.title")}
      onDismiss={onDismiss}
      actions={<Button label={t("common.done")} onPress={onDismiss} style={sheetStyles.action} />}
    >
      {TIPS.map(({ name, icon }) => (
        <View key={name} style={styles.tip}>
          <Icon name={icon} colour={colors.primary} />
          <Text variant="bodyLarge" style={styles.text}>
            {t(`recording.gpsTips.${name}`)}
          </Text>
        </View>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  tip: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  text: { flex: 1 },
});
