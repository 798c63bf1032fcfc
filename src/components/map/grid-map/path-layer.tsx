import { memo } from "react";
import { StyleSheet } from "react-native";
import Svg from "react-native-svg";

import { getMapColours, STROKE_WIDTHS } from "@/constants/map-style";
import type { MapOverlays } from "@/data/services/map-renderer";
import type { ScreenProjection } from "@/services/map/screen-projection";
import { placeZoneLabels } from "@/services/map/zone-labels";
import { adaptZoneColour } from "@/utils/map-colours";

import { CasedLines, Casing, FilledRings } from "./svg-paths";
import { ZoneLabels } from "./zone-labels";

interface Props {
  projection: ScreenProjection;
  overlays: MapOverlays;
  selectedId?: string | null;
  isDark: boolean;
  hasLabels: boolean;
}

/** The stored zones and trails. */
export const PathLayer = memo(function PathLayer({ projection, overlays, selectedId, isDark, hasLabels }: Props) {
  const { toPoint, toPoints, size } = projection;
  const zones = overlays.zones.map((zone) => ({ zone, points: toPoints(zone) }));
  const rings = zones.filter(({ zone }) => zone.geometryType === "polygon").map(({ points }) => points);
  const markerPoints = overlays.markers.map(({ position }) => toPoint(position));
  const trailProps = { colour: getMapColours(isDark).trail, isDark, testID: "map-trails" };
  return (
    <>
      <Svg {...size} style={StyleSheet.absoluteFill}>
        <Casing paths={rings} width={STROKE_WIDTHS.outline} isDark={isDark} />
        {zones.map(({ zone, points }) => {
          const extraWidth = zone.id === selectedId ? STROKE_WIDTHS.selection : 0;
          const zoneProps = { paths: [points], colour: adaptZoneColour(zone.colour, isDark), testID: "map-zone" };
          return zone.geometryType === "polygon" ? (
            <FilledRings key={zone.id} {...zoneProps} width={STROKE_WIDTHS.outline + extraWidth} />
          ) : (
            <CasedLines key={zone.id} {...zoneProps} width={STROKE_WIDTHS.corridor + extraWidth} isDark={isDark} />
          );
        })}
        <CasedLines
          {...trailProps}
          paths={overlays.trails.filter(({ trailId }) => trailId !== selectedId).map(toPoints)}
          width={STROKE_WIDTHS.trail}
        />
        <CasedLines
          {...trailProps}
          paths={overlays.trails.filter(({ trailId }) => trailId === selectedId).map(toPoints)}
          width={STROKE_WIDTHS.trail + STROKE_WIDTHS.selection}
        />
      </Svg>
      {hasLabels && <ZoneLabels labels={placeZoneLabels(zones, markerPoints)} isDark={isDark} />}
    </>
  );
});
