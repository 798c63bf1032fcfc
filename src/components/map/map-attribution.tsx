import { StyleSheet } from "react-native";
import { useTheme } from "react-native-paper";

import { SPACING } from "@/constants/layout";
import { useBaseMap } from "@/hooks/map/use-base-map";
import { applyOpacity } from "@/utils/map-colours";

import { Text } from "../display/text";

/** The credit of the chosen offline map. Google's map draws its own. */
export function MapAttribution() {
  const { colors } = useTheme();
  const baseMap = useBaseMap();
  if (baseMap.type !== "offline" || baseMap.offlineMap.attribution === "") return null;
  return (
    <Text
      numberOfLines={1}
      maxFontSizeMultiplier={1.3}
      style={[styles.text, { backgroundColor: applyOpacity(colors.surface, 0.85) }]}
    >
      {baseMap.offlineMap.attribution}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: {
    flexShrink: 1,
    overflow: "hidden",
    paddingHorizontal: SPACING.xs,
    borderRadius: SPACING.xs,
    fontSize: 10,
    lineHeight: 16,
  },
});
