import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import type { MapCamera } from "@/data/services/map-renderer";
import { useSettings } from "@/hooks/use-settings";
import { getScaleBar } from "@/services/map/scale-bar";
import { applyOpacity } from "@/utils/map-colours";

import { Text } from "../display/text";

export const SCALE_BAR_HEIGHT = 20;

export function ScaleBar({ camera }: { camera: MapCamera }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { label, width } = getScaleBar(camera, useSettings().units);
  return (
    <View
      accessible
      role="img"
      aria-label={t("map.scale", { length: label })}
      style={[
        styles.bar,
        { width, borderColor: colors.onSurface, backgroundColor: applyOpacity(colors.surface, 0.85) },
      ]}
    >
      <Text variant="labelMedium" isTabular numberOfLines={1} allowFontScaling={false} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: SCALE_BAR_HEIGHT, justifyContent: "center", borderWidth: 1.5, borderTopWidth: 0 },
  label: { fontSize: 11, textAlign: "center" },
});
