import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { MIN_TOUCH_SIZE, SPACING } from "@/constants/layout";
import type { RecordPreview } from "@/services/map/record-preview";

import { Touchable } from "../control/touchable";
import { Icon } from "../display/icon";
import { RecordIcon } from "../display/record-icon";
import { Text } from "../display/text";

interface Props {
  preview: RecordPreview;
  onPress: () => void;
}

export function PreviewRow({ preview: { recordStyle, title, subtitle }, onPress }: Props) {
  const { t } = useTranslation();
  return (
    <Touchable
      role="button"
      aria-label={t("map.openRecord", { title })}
      accessibilityHint={subtitle}
      onPress={onPress}
      style={styles.row}
    >
      <RecordIcon recordStyle={recordStyle} />
      <View style={styles.texts}>
        <Text variant="titleMedium" numberOfLines={1} maxFontSizeMultiplier={1.5}>
          {title}
        </Text>
        <Text variant="bodySmall" tone="muted" numberOfLines={1} maxFontSizeMultiplier={1.5}>
          {subtitle}
        </Text>
      </View>
      <Icon name="chevron-right" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, flexDirection: "row", alignItems: "center", gap: SPACING.md },
  texts: { flex: 1 },
});
