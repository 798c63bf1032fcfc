import { Circle } from "react-native-maps";

import { ACCURACY_COLOURS, getMapColours, STROKE_WIDTHS } from "@/constants/map-style";
import type { MapRendererProps } from "@/data/services/map-renderer";

import { toLatLng } from "./conversions";
import { CasedLine, ImageMarker } from "./google-shapes";
import { MARKER_IMAGES } from "./marker-images";
import { Z_INDEXES } from "./z-indexes";

type Props = Pick<MapRendererProps, "liveLine" | "guideLine" | "position" | "isDark">;

/** What changes with each fix. */
export function LiveOverlays({ liveLine, guideLine, position, isDark }: Props) {
  const { trail, guide } = getMapColours(isDark);
  const accuracyM = position?.accuracyM ?? 0;
  return (
    <>
      {liveLine && (
        <CasedLine
          coordinates={liveLine}
          colour={trail}
          width={STROKE_WIDTHS.liveTrail}
          zIndex={Z_INDEXES.liveLine}
          isDark={isDark}
        />
      )}
      {guideLine && (
        <CasedLine
          coordinates={guideLine}
          colour={guide}
          width={STROKE_WIDTHS.guide}
          zIndex={Z_INDEXES.guideLine}
          isDark={isDark}
        />
      )}
      {position && accuracyM > 0 && (
        <Circle
          center={toLatLng(position)}
          radius={accuracyM}
          fillColor={ACCURACY_COLOURS.fill}
          strokeColor={ACCURACY_COLOURS.stroke}
          strokeWidth={1}
          zIndex={Z_INDEXES.accuracy}
        />
      )}
      {position && <ImageMarker position={position} image={MARKER_IMAGES.position} zIndex={Z_INDEXES.position} />}
    </>
  );
}
