import { StyleSheet, Text, View } from "react-native";

import { BORDER_RADIUS } from "@/constants/layout";
import { darkTheme, FONT_FAMILIES, lightTheme } from "@/constants/theme";
import type { ZoneLabel } from "@/services/map/zone-labels";
import { applyOpacity } from "@/utils/map-colours";

const LABEL_HEIGHT = 20;
const BACKGROUND_OPACITY = 0.85;

interface Props {
  labels: ZoneLabel[];
  isDark: boolean;
}

export function ZoneLabels({ labels, isDark }: Props) {
  const { colors } = isDark ? darkTheme : lightTheme;
  const backgroundColor = applyOpacity(colors.surface, BACKGROUND_OPACITY);
  return labels.map(({ zone, x, y, width }) => (
    <View key={zone.id} style={[styles.frame, { left: x - width / 2, top: y - LABEL_HEIGHT / 2, width }]}>
      <Text
        numberOfLines={1}
        allowFontScaling={false}
        style={[styles.label, { backgroundColor, color: colors.onSurface }]}
      >
        {zone.name}
      </Text>
    </View>
  ));
}

const styles = StyleSheet.create({
  frame: { position: "absolute", alignItems: "center" },
  label: {
    maxWidth: "100%",
    overflow: "hidden",
    paddingHorizontal: 6,
    borderRadius: BORDER_RADIUS,
    fontFamily: FONT_FAMILIES.semiBold,
    fontSize: 11,
    lineHeight: LABEL_HEIGHT,
  },
});
