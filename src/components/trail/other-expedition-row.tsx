import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import { SPACING } from "@/constants/layout";
import { useExpedition } from "@/hooks/expedition/use-expedition";
import { useSettings, useUpdateSettings } from "@/hooks/use-settings";

import { Button } from "../control/button";
import { Icon } from "../display/icon";
import { Text } from "../display/text";

interface Props {
  expeditionId: string;
}

/** Names the open trail's expedition when it is not the active one, whose map is on screen. */
export function OtherExpeditionRow({ expeditionId }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { activeExpeditionId } = useSettings();
  const updateSettings = useUpdateSettings();
  const { data: expedition } = useExpedition(expeditionId);
  if (!expedition || expeditionId === activeExpeditionId) return null;
  return (
    <View style={[styles.row, { borderColor: colors.outlineVariant }]}>
      <Icon name="compass-outline" size={18} colour={colors.onSurfaceVariant} />
      <Text tone="muted" numberOfLines={1} style={styles.name}>
        {t("recording.otherExpedition", { name: expedition.name })}
      </Text>
      <Button
        variant="text"
        label={t("recording.switchExpedition")}
        accessibilityLabel={t("recording.switchToExpedition", { name: expedition.name })}
        onPress={() => updateSettings({ activeExpeditionId: expeditionId })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  name: { flex: 1 },
});
