import { useTranslation } from "react-i18next";

import { getMapColours, MARKER_SIZES, STROKE_WIDTHS } from "@/constants/map-style";
import type { MapShape } from "@/data/services/map-renderer";
import type { ScreenProjection } from "@/services/map/screen-projection";
import { adaptZoneColour } from "@/utils/map-colours";

import { MarkerDisc } from "./disc";

interface Props {
  projection: ScreenProjection;
  shape: MapShape;
  isDark: boolean;
}

/** The last vertex is filled: it is the one that Undo removes and that the next tap joins. */
export function VertexHandles({ projection, shape, isDark }: Props) {
  const { t } = useTranslation();
  const colour = adaptZoneColour(shape.colour, isDark);
  const { casing } = getMapColours(isDark);
  return shape.handles.map(({ index, position, isLast }) => (
    <MarkerDisc
      key={index}
      label={t("map.vertex", { number: index + 1 })}
      center={projection.toPoint(position)}
      diameter={MARKER_SIZES.vertex}
      style={{ backgroundColor: isLast ? colour : casing, borderColor: colour, borderWidth: STROKE_WIDTHS.shape }}
    />
  ));
}
