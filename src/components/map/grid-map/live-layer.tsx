import { getMapColours, STROKE_WIDTHS } from "@/constants/map-style";
import type { MapRendererProps, MapShape } from "@/data/services/map-renderer";
import type { ScreenProjection } from "@/services/map/screen-projection";
import type { Point } from "@/utils/geo/web-mercator";
import { adaptZoneColour } from "@/utils/map-colours";

import { CroppedSvg } from "./cropped-svg";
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
  const { trail, guide } = getMapColours(isDark);
  const livePaths = liveLine ? [toPoints({ coordinates: liveLine })] : [];
  const guidePaths = guideLine ? [toPoints({ coordinates: guideLine })] : [];
  const shapePaths = shape && shape.coordinates.length > 1 ? [toPoints(shape)] : [];
  return (
    <CroppedSvg paths={[...livePaths, ...guidePaths, ...shapePaths]} sceneSize={size}>
      <CasedLines
        testID="map-live-line"
        paths={livePaths}
        colour={trail}
        width={STROKE_WIDTHS.liveTrail}
        isDark={isDark}
      />
      <CasedLines
        testID="map-guide-line"
        paths={guidePaths}
        colour={guide}
        width={STROKE_WIDTHS.guide}
        isDark={isDark}
      />
      {shape && shapePaths.length > 0 && <ShapePath shape={shape} paths={shapePaths} isDark={isDark} />}
    </CroppedSvg>
  );
}
