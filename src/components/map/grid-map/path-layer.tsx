import { memo } from "react";

import { getMapColours, STROKE_WIDTHS } from "@/constants/map-style";
import type { MapOverlays } from "@/data/services/map-renderer";
import type { ScreenProjection } from "@/services/map/screen-projection";
import { placeZoneLabels } from "@/services/map/zone-labels";
import { adaptZoneColour } from "@/utils/map-colours";

import { CroppedSvg } from "./cropped-svg";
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
  const otherTrails = overlays.trails.filter(({ trailId }) => trailId !== selectedId).map(toPoints);
  const selectedTrail = overlays.trails.filter(({ trailId }) => trailId === selectedId).map(toPoints);
  const markerPoints = overlays.markers.map(({ position }) => toPoint(position));
  const trailProps = { colour: getMapColours(isDark).trail, isDark, testID: "map-trails" };
  return (
    <>
      <CroppedSvg paths={[...zones.map(({ points }) => points), ...otherTrails, ...selectedTrail]} sceneSize={size}>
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
        <CasedLines {...trailProps} paths={otherTrails} width={STROKE_WIDTHS.trail} />
        <CasedLines {...trailProps} paths={selectedTrail} width={STROKE_WIDTHS.trail + STROKE_WIDTHS.selection} />
      </CroppedSvg>
      {hasLabels && <ZoneLabels labels={placeZoneLabels(zones, markerPoints)} isDark={isDark} />}
    </>
  );
});
