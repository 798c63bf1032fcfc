import { memo } from "react";
import { Platform } from "react-native";
import { Marker, Polygon, Polyline, type MapMarkerProps } from "react-native-maps";

import { FILL_OPACITY, getMapColours, STROKE_WIDTHS } from "@/constants/map-style";
import type { Coordinate, Position } from "@/data/geo";
import { applyOpacity } from "@/utils/map-colours";

import { toLatLng, toLatLngs } from "./conversions";

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

// No shape is tappable, so that every tap reaches the map with its own coordinate.

interface ShapeProps {
  coordinates: Coordinate[];
  colour: string;
  width: number;
  zIndex: number;
  opacity?: number;
}

export const CasedLine = memo(function CasedLine(props: ShapeProps & { isDark: boolean }) {
  const { coordinates, colour, width, zIndex, opacity = 1, isDark } = props;
  const lineProps = {
    coordinates: toLatLngs(coordinates),
    lineCap: "round",
    lineJoin: "round",
    tappable: false,
  } as const;
  return (
    <>
      <Polyline
        {...lineProps}
        strokeColor={applyOpacity(getMapColours(isDark).casing, opacity)}
        strokeWidth={width + STROKE_WIDTHS.casing}
        zIndex={zIndex - 1}
      />
      <Polyline {...lineProps} strokeColor={applyOpacity(colour, opacity)} strokeWidth={width} zIndex={zIndex} />
    </>
  );
});

export const FilledRing = memo(function FilledRing({ coordinates, colour, width, zIndex, opacity = 1 }: ShapeProps) {
  return (
    <Polygon
      coordinates={toLatLngs(coordinates)}
      fillColor={applyOpacity(colour, FILL_OPACITY * opacity)}
      strokeColor={applyOpacity(colour, opacity)}
      strokeWidth={width}
      tappable={false}
      zIndex={zIndex}
    />
  );
});

type ImageMarkerProps = Omit<MapMarkerProps, "coordinate"> & { position: Position; image: number };

/** On iOS, a tappable marker would take the tap and recentre the map. Android ignores `tappable`. */
export function ImageMarker({ position, image, ...markerProps }: ImageMarkerProps) {
  // On iOS, `image` is drawn again in every frame, and crashes when its marker unmounts while it loads.
  const imageProps = Platform.OS === "ios" ? { icon: image } : { image };
  return (
    <Marker
      coordinate={toLatLng(position)}
      anchor={CENTER_ANCHOR}
      tappable={false}
      tracksViewChanges={false}
      {...imageProps}
      {...markerProps}
    />
  );
}
