import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import Svg, { Circle, Polyline } from "react-native-svg";

import { BORDER_RADIUS } from "@/constants/layout";
import { LOG_CATEGORY_STYLES } from "@/constants/record-styles";
import type { ExpeditionSketch } from "@/data/expedition-summary";
import { useExpeditionSketch } from "@/hooks/expedition/use-expedition-sketch";
import { toCoordinate } from "@/utils/geo/distance";
import { createBoxProjection } from "@/utils/geo/fit-to-box";

import { Icon } from "../display/icon";

const PADDING = 9;

interface Size {
  width: number;
  height: number;
}

function SketchDrawing({ sketch: { lines, logs }, width, height }: Size & { sketch: ExpeditionSketch }) {
  const { colors } = useTheme();
  const coordinates = [...lines.flat(), ...logs.map(toCoordinate)];
  if (coordinates.length === 0) return <Icon name="map-marker-path" size={34} colour={colors.secondary} />;

  const project = createBoxProjection(coordinates, { width, height, padding: PADDING });
  return (
    <Svg width={width} height={height}>
      {lines.map((line, index) => (
        <Polyline
          key={index}
          points={line
            .map(project)
            .map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`)
            .join(" ")}
          fill="none"
          stroke={colors.tertiary}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
      {logs.map((log) => {
        const { x, y } = project(toCoordinate(log));
        return (
          <Circle
            key={log.category}
            cx={x}
            cy={y}
            r={4}
            fill={LOG_CATEGORY_STYLES[log.category].colour}
            stroke="#FFFFFF"
            strokeWidth={1.5}
          />
        );
      })}
    </Svg>
  );
}

interface Props extends Size {
  expeditionId: string;
}

/** A drawing of the expedition's trails, with a few of its logs. */
export function ExpeditionThumbnail({ expeditionId, width, height }: Props) {
  const { colors } = useTheme();
  const sketch = useExpeditionSketch(expeditionId);
  return (
    <View aria-hidden style={[styles.frame, { width, height, backgroundColor: colors.secondaryContainer }]}>
      {sketch && <SketchDrawing sketch={sketch} width={width} height={height} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: "center", justifyContent: "center", borderRadius: BORDER_RADIUS },
});
