import { memo } from "react";

import { DIMMED_OPACITY, getMapColours, STROKE_WIDTHS } from "@/constants/map-style";
import type { MapRendererProps } from "@/data/services/map-renderer";
import { adaptZoneColour } from "@/utils/map-colours";

import { CasedLine, FilledRing, ImageMarker } from "./google-shapes";
import { getMarkerImage, MARKER_IMAGES } from "./marker-images";
import { Z_INDEXES } from "./z-indexes";

type Props = Pick<MapRendererProps, "overlays" | "selectedId" | "isDark"> & { isDimmed: boolean };

/** Memoised, since each render sends every vertex to the native map again. */
export const StoredOverlays = memo(function StoredOverlays({ overlays, selectedId, isDark, isDimmed }: Props) {
  const opacity = isDimmed ? DIMMED_OPACITY : 1;
  const getExtraWidth = (id: string) => (id === selectedId ? STROKE_WIDTHS.selection : 0);
  const selectedMarker = overlays.markers.find(({ id }) => id === selectedId);
  return (
    <>
      {overlays.zones.map(({ id, colour, geometryType, coordinates }) => {
        const zoneProps = { coordinates, colour: adaptZoneColour(colour, isDark), opacity, zIndex: Z_INDEXES.zone };
        // Simplification can reduce a sliver to two vertices, which is not a valid native polygon.
        return geometryType === "polygon" && coordinates.length > 2 ? (
          <FilledRing key={id} {...zoneProps} width={STROKE_WIDTHS.outline + getExtraWidth(id)} />
        ) : (
          <CasedLine key={id} {...zoneProps} width={STROKE_WIDTHS.corridor + getExtraWidth(id)} isDark={isDark} />
        );
      })}
      {overlays.trails.map(({ id, trailId, coordinates }) => (
        <CasedLine
          key={id}
          coordinates={coordinates}
          colour={getMapColours(isDark).trail}
          width={STROKE_WIDTHS.trail + getExtraWidth(trailId)}
          opacity={opacity}
          zIndex={Z_INDEXES.trail}
          isDark={isDark}
        />
      ))}
      {selectedMarker && (
        <ImageMarker position={selectedMarker.position} image={MARKER_IMAGES.selection} zIndex={Z_INDEXES.selection} />
      )}
      {overlays.markers.map((marker) => (
        <ImageMarker
          key={marker.id}
          position={marker.position}
          image={getMarkerImage(marker)}
          opacity={opacity}
          zIndex={Z_INDEXES.marker}
        />
      ))}
    </>
  );
});
