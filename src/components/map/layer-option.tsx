import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import Svg, { Path, Rect } from "react-native-svg";

import { BORDER_RADIUS, SPACING } from "@/constants/layout";
import type { MapLayer } from "@/data/entities/settings";

import { Touchable } from "../control/touchable";
import { Icon } from "../display/icon";
import { Text } from "../display/text";

const RIVER = "M-4 50C14 40 22 58 38 48S58 34 68 40";
const FOREST = "M30-2C26 12 38 26 50 22S62 20 66 24V-2Z";
const ROADS = "M-2 16L24 24L30 66M24 24L18-2";
const CONTOURS =
  "M14 22C14 14 28 12 32 18S26 30 20 28S14 26 14 22M6 24C4 6 36 2 42 16S32 38 20 36S7 32 6 24M-2 6C14-6 48-6 52 14S44 40 34 42";
const GRID = "M16 0V64M32 0V64M48 0V64M0 16H64M0 32H64M0 48H64";

/** A drawing of each layer, on a 64 × 64 canvas. */
const THUMBNAILS: Record<
  MapLayer,
  { ground: string; forest?: string; river?: string; lines: [path: string, colour: string, width: number] }
> = {
  standard: { ground: "#EFEBE1", forest: "#C3E2BE", river: "#9CCBF0", lines: [ROADS, "#FFFFFF", 4] },
  terrain: { ground: "#DCE5C6", river: "#8FBFE3", lines: [CONTOURS, "#A39468", 1] },
  satellite: { ground: "#66744A", forest: "#2F4A2C", river: "#27485A", lines: [ROADS, "#BDB394", 2] },
  grid: { ground: "#E4E7E2", lines: [GRID, "#B9C0B8", 1] },
};

interface Props {
  layer: MapLayer;
  isChecked: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function LayerOption({ layer, isChecked, isDisabled, onPress }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { ground, forest, river, lines } = THUMBNAILS[layer];
  const [linePath, lineColour, lineWidth] = lines;
  const label = t(`map.layers.${layer}`);
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.option}
    >
      <View style={[styles.frame, { borderColor: isChecked ? colors.primary : "transparent" }]}>
        <View style={styles.thumbnail}>
          <Svg width="100%" height="100%" viewBox="0 0 64 64">
            <Rect width={64} height={64} fill={ground} />
            {forest && <Path d={FOREST} fill={forest} />}
            {river && <Path d={RIVER} fill="none" stroke={river} strokeWidth={7} />}
            <Path d={linePath} fill="none" stroke={lineColour} strokeWidth={lineWidth} />
          </Svg>
        </View>
        {isChecked && (
          <View style={[styles.check, { backgroundColor: colors.primary }]}>
            <Icon name="check" size={14} colour={colors.onPrimary} />
          </View>
        )}
      </View>
      <Text
        variant="labelMedium"
        tone={isChecked ? "primary" : "default"}
        maxFontSizeMultiplier={1.2}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: { flex: 1, gap: SPACING.xs },
  frame: { aspectRatio: 1, padding: 2, borderWidth: 2, borderRadius: BORDER_RADIUS + SPACING.xs },
  thumbnail: { flex: 1, overflow: "hidden", borderRadius: BORDER_RADIUS },
  check: { position: "absolute", right: 6, bottom: 6, padding: 3, borderRadius: 10 },
  label: { textAlign: "center" },
});
