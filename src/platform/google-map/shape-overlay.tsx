import { STROKE_WIDTHS } from "@/constants/map-style";
import type { MapRendererProps, MapShape } from "@/data/services/map-renderer";
import { adaptZoneColour } from "@/utils/map-colours";

import { fromLatLng } from "./conversions";
import { CasedLine, FilledRing, ImageMarker } from "./google-shapes";
import { MARKER_IMAGES } from "./marker-images";
import { Z_INDEXES } from "./z-indexes";

export const VERTEX_MARKER_ID = "vertex";

type Props = Pick<MapRendererProps, "isDark" | "onVertexDragEnd"> & { shape: MapShape };

/** Only the end of a drag is reported: a coordinate that React sets during the drag would fight the native one. */
export function ShapeOverlay({
  shape: { geometryType, coordinates, colour, handles },
  isDark,
  onVertexDragEnd,
}: Props) {
  const shapeProps = {
    coordinates,
    colour: adaptZoneColour(colour, isDark),
    width: STROKE_WIDTHS.shape,
    zIndex: Z_INDEXES.shape,
  };
  const isRing = geometryType === "polygon" && coordinates.length > 2;
  return (
    <>
      {isRing && <FilledRing {...shapeProps} />}
      {!isRing && coordinates.length > 1 && <CasedLine {...shapeProps} isDark={isDark} />}
      {handles.map(({ index, position, isLast }) => (
        <ImageMarker
          key={index}
          identifier={VERTEX_MARKER_ID}
          position={position}
          image={isLast ? MARKER_IMAGES.vertexLast : MARKER_IMAGES.vertex}
          zIndex={Z_INDEXES.vertex}
          tappable
          draggable
          onDragEnd={({ nativeEvent }) => onVertexDragEnd?.(index, fromLatLng(nativeEvent.coordinate))}
        />
      ))}
    </>
  );
}
