import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { ACCURACY_COLOURS, MARKER_COLOURS, MARKER_SIZES } from "@/constants/map-style";
import type { MapRendererProps } from "@/data/services/map-renderer";
import type { ScreenProjection } from "@/services/map/screen-projection";
import { getMetresPerPoint } from "@/utils/geo/web-mercator";

import { Disc, MarkerDisc } from "./disc";

// In points. A larger circle has its edge off the screen, and is costly to draw.
const MAX_ACCURACY_DIAMETER = 4000;

interface Props {
  projection: ScreenProjection;
  position: NonNullable<MapRendererProps["position"]>;
}

export function AccuracyCircle({ projection, position }: Props) {
  const diameter = (2 * (position.accuracyM ?? 0)) / getMetresPerPoint(position.lat, projection.camera.zoom);
  if (diameter <= MARKER_SIZES.position || diameter > MAX_ACCURACY_DIAMETER) return null;
  return (
    <Disc testID="map-accuracy" center={projection.toPoint(position)} diameter={diameter} style={styles.accuracy} />
  );
}

export function PositionDot({ projection, position }: Props) {
  const { t } = useTranslation();
  const center = projection.toPoint(position);
  return (
    <MarkerDisc label={t("map.yourPosition")} center={center} diameter={MARKER_SIZES.position} style={styles.dot} />
  );
}

const styles = StyleSheet.create({
  accuracy: { backgroundColor: ACCURACY_COLOURS.fill, borderWidth: 1, borderColor: ACCURACY_COLOURS.stroke },
  dot: { backgroundColor: MARKER_COLOURS.position, borderWidth: 3 },
});
