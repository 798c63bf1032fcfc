import { StyleSheet } from "react-native";
import Svg from "react-native-svg";

import { getMapColours, STROKE_WIDTHS } from "@/constants/map-style";
import type { MapRendererProps, MapShape } from "@/data/services/map-renderer";
import type { ScreenProjection } from "@/services/map/screen-projection";
import type { Point } from "@/utils/geo/web-mercator";
import { adaptZoneColour } from "@/utils/map-colours";

import { CasedLines, Casing, FilledRings } from "./svg-paths";

interface Props extends Pick<MapRendererProps, "liveLine" | "guideLine" | "shape" | "isDark"> {
  projection: ScreenProjection;
}

function ShapePath({ shape, paths, isDark }: { shape: MapShape; paths: Point[][]; isDark: boolean }) {
  const strokeProps = { paths, width: STROKE_WIDTHS.shape };
  const pathProps = { ...strokeProps, colour: adaptZoneColour(shape.colour, isDark), testID: "map-shape" };
  if (shape.geometryType === "line") return <CasedLines {...pathProps} isDark={isDark} />;
  return (
    <>
      <Casing {...strokeProps} isDark={isDark} />
      <FilledRings {...pathProps} />
    </>
  );
}

/** The lines that change with each fix or tap. They have their own SVG, so that the stored ones are not repainted. */
export function LiveLayer({ projection: { size, toPoints }, liveLine, guideLine, shape, isDark }: Props) {
  if (!liveLine && !guideLine && !shape) return null;
  const colours = getMapColours(isDark);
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
      {shape && shape.coordinates.length > 1 && <ShapePath shape={shape} paths={[toPoints(shape)]} isDark={isDark} />}
    </Svg>
  );
}
