import { StyleSheet, View, type ViewProps } from "react-native";

import { MARKER_COLOURS, MARKER_SHADOW } from "@/constants/map-style";
import type { Point } from "@/utils/geo/web-mercator";

interface Props extends ViewProps {
  center: Point;
  diameter: number;
}

export function Disc({ center, diameter, style, ...viewProps }: Props) {
  const radius = diameter / 2;
  const frame = { left: center.x - radius, top: center.y - radius, width: diameter, height: diameter };
  return <View {...viewProps} style={[styles.disc, frame, { borderRadius: radius }, style]} />;
}

/** A disc with the border and shadow that every marker has. */
export function MarkerDisc({ label, style, ...discProps }: Props & { label: string }) {
  return <Disc {...discProps} accessible role="img" aria-label={label} style={[styles.marker, style]} />;
}

const styles = StyleSheet.create({
  disc: { position: "absolute", alignItems: "center", justifyContent: "center" },
  marker: { borderWidth: 2, borderColor: MARKER_COLOURS.border, boxShadow: MARKER_SHADOW },
});
