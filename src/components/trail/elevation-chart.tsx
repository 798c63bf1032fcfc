import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import Svg, { Line, Path } from "react-native-svg";

import { SPACING } from "@/constants/layout";
import { useSettings } from "@/hooks/use-settings";
import { formatQuantity, getShortLength, getTrailDistance } from "@/utils/format/measurements";
import type { ElevationProfile } from "@/utils/geo/elevation-profile";

import { Text } from "../display/text";

export const CHART_HEIGHT = 120;
/** The drawing stretches to the panel's width. */
const VIEW_BOX_WIDTH = 300;
/** Half a label's line, so that the labels are centred on their grid lines. */
const VERTICAL_INSET = 9;
/** Keeps GPS noise on flat ground from looking like mountains. */
const MIN_AXIS_SPAN_M = 40;
const GRID_FRACTIONS = [1, 0.5, 0];

function getChartY(fraction: number): number {
  return CHART_HEIGHT - VERTICAL_INSET - fraction * (CHART_HEIGHT - 2 * VERTICAL_INSET);
}

function AxisLabel({ text }: { text: string }) {
  return (
    <Text variant="bodySmall" tone="muted" isTabular maxFontSizeMultiplier={1.3}>
      {text}
    </Text>
  );
}

interface Props {
  profile: ElevationProfile;
}

export function ElevationChart({ profile: { samples, distanceM, lowestM, highestM } }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { units } = useSettings();
  const formatHeight = (heightM: number) => formatQuantity(getShortLength(heightM, units));
  const spanM = Math.max(MIN_AXIS_SPAN_M, highestM - lowestM);
  const baseM = (lowestM + highestM - spanM) / 2;
  const vertices = samples.map((sample) => ({
    x: (sample.distanceM / distanceM) * VIEW_BOX_WIDTH,
    y: getChartY((sample.altitudeM - baseM) / spanM),
  }));
  const linePath = `M${vertices.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join("L")}`;
  const areaPath = `${linePath}V${getChartY(0)}H${(vertices[0]?.x ?? 0).toFixed(1)}Z`;

  return (
    <View
      accessible
      role="img"
      aria-label={t("trail.elevation.description", { lowest: formatHeight(lowestM), highest: formatHeight(highestM) })}
      style={styles.chart}
    >
      <View style={styles.heightAxis}>
        {GRID_FRACTIONS.map((fraction) => (
          <AxisLabel key={fraction} text={formatHeight(baseM + fraction * spanM)} />
        ))}
      </View>
      <View style={styles.plot}>
        <Svg
          width="100%"
          height={CHART_HEIGHT}
          viewBox={`0 0 ${VIEW_BOX_WIDTH} ${CHART_HEIGHT}`}
          preserveAspectRatio="none"
        >
          {GRID_FRACTIONS.map(getChartY).map((y) => (
            <Line key={y} x1={0} x2={VIEW_BOX_WIDTH} y1={y} y2={y} stroke={colors.outlineVariant} />
          ))}
          <Path d={areaPath} fill={colors.tertiary} fillOpacity={0.16} />
          <Path d={linePath} fill="none" stroke={colors.tertiary} strokeWidth={2} strokeLinejoin="round" />
        </Svg>
        <View style={styles.distanceAxis}>
          <AxisLabel text="0" />
          <AxisLabel text={formatQuantity(getTrailDistance(distanceM, units))} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: "row", gap: SPACING.sm },
  heightAxis: { height: CHART_HEIGHT, alignItems: "flex-end", justifyContent: "space-between" },
  plot: { flex: 1 },
  distanceAxis: { flexDirection: "row", justifyContent: "space-between" },
});
