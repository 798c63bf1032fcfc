import { StyleSheet } from "react-native";
import Svg from "react-native-svg";

import { getMapColours, STROKE_WIDTHS } from "@/constants/map-style";
import type { MapRendererProps } from "@/data/services/map-renderer";
import type { ScreenProjection } from "@/services/map/screen-projection";
import { adaptZoneColour } from "@/utils/map-colours";

import { CasedLines, FilledRings } from "./svg-paths";

interface Props extends Pick<MapRendererProps, "liveLine" | "guideLine" | "shape" | "isDark"> {
  projection: ScreenProjection;
}

/** The lines that change with each fix or tap. They have their own SVG, so that the stored ones are not repainted. */
export function LiveLayer({ projection: { size, toPoints }, liveLine, guideLine, shape, isDark }: Props) {
  if (!liveLine && !guideLine && !shape) return null;
  const colours = getMapColours(isDark);
  const ShapePath = shape?.geometryType === "polygon" ? FilledRings : CasedLines;
  return (
    <Svg {...size} style={StyleSheet.absoluteFill}>
      {liveLine && (
        <CasedLines
          testID="map-live-line"
          paths={[toPoints({ coordinates: liveLine })]}
          colour={colours.trail}
          width={STROKE_WIDTHS.trail}
          isDark={isDark}
        />
      )}
      {guideLine && (
        <CasedLines
          testID="map-guide-line"
          paths={[toPoints({ coordinates: guideLine })]}
          colour={colours.guide}
          width={STROKE_WIDTHS.guide}
          isDark={isDark}
        />
      )}
      {shape && shape.coordinates.length > 1 && (
        <ShapePath
          testID="map-shape"
          paths={[toPoints(shape)]}
          colour={adaptZoneColour(shape.colour, isDark)}
          width={STROKE_WIDTHS.shape}
          isDark={isDark}
        />
      )}
    </Svg>
  );
}
