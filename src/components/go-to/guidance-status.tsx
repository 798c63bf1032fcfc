import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import { Icon } from "../display/icon";
import { Text } from "../display/text";
import { DIAL_SIZE } from "./compass-dial";
import { GuidanceRow, MAX_PANEL_FONT_SCALE } from "./guidance-row";

const STATUSES = {
  arrived: { icon: "flag-checkered", isArrival: true },
  insideZone: { icon: "flag-checkered", isArrival: true },
  noFix: { icon: "crosshairs-question", isArrival: false },
  noAccess: { icon: "crosshairs-off", isArrival: false },
} as const;

interface Props {
  name: string;
  status: keyof typeof STATUSES;
  detail?: string;
}

/** The guidance panel when there is no direction to show. */
export function GuidanceStatus({ name, status, detail }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { icon, isArrival } = STATUSES[status];
  const indicator = (
    <View style={[styles.disc, { backgroundColor: isArrival ? colors.primary : colors.surfaceVariant }]}>
      <Icon name={icon} size={32} colour={isArrival ? colors.onPrimary : colors.onSurfaceVariant} />
    </View>
  );
  return (
    <GuidanceRow name={name} indicator={indicator}>
      <Text variant={isArrival ? "titleLarge" : "titleMedium"} maxFontSizeMultiplier={MAX_PANEL_FONT_SCALE}>
        {t(`goTo.${status}`)}
      </Text>
      {detail !== undefined && (
        <Text variant="bodySmall" tone="muted" isTabular maxFontSizeMultiplier={MAX_PANEL_FONT_SCALE}>
          {detail}
        </Text>
      )}
    </GuidanceRow>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: DIAL_SIZE,
    height: DIAL_SIZE,
    borderRadius: DIAL_SIZE / 2,
    alignItems: "center",
    justifyContent: "center",
  },
});
