import { render, screen } from "@testing-library/react-native";
import { createRef } from "react";

import type { Coordinate } from "@/data/geo";
import type { MapOverlays, MapRendererHandle, MapRendererProps, MapShape } from "@/data/services/map-renderer";
import { GoogleMap } from "@/platform/google-map/google-map";

import { ORIGIN } from "./builders";

const NO_OVERLAYS: MapOverlays = { trails: [], zones: [], markers: [] };
export const LINE: Coordinate[] = [
  [14, 46],
  [15, 47],
];
export const TRIANGLE: Coordinate[] = [...LINE, [16, 46]];
export const SHAPE: MapShape = {
  geometryType: "polygon",
  colour: "#1F6FB2",
  coordinates: TRIANGLE,
  handles: [{ index: 2, position: { lat: 46, lon: 16 }, isLast: true }],
};
export const TARGET = { center: { lat: 1, lon: 2 }, zoom: 12 };

export function renderMap(overrides: Partial<MapRendererProps> = {}, overlays: Partial<MapOverlays> = {}) {
  const ref = createRef<MapRendererHandle>();
  const handlers = {
    onLoad: jest.fn(),
    onPress: jest.fn(),
    onLongPress: jest.fn(),
    onCameraChange: jest.fn(),
    onGestureStart: jest.fn(),
    onVertexDragEnd: jest.fn(),
  };
  const props: MapRendererProps = {
    ref,
    camera: { center: ORIGIN, zoom: 15 },
    size: { width: 390, height: 800 },
    layer: "standard",
    isDark: false,
    isInteractive: true,
    overlays: { ...NO_OVERLAYS, ...overlays },
    ...handlers,
    ...overrides,
  };
  render(<GoogleMap {...props} />);
  return {
    ...handlers,
    animateCamera: () => ref.current?.animateCamera(TARGET),
    update: (changes: Partial<MapRendererProps>) => screen.rerender(<GoogleMap {...props} {...changes} />),
  };
}

export function listProps(type: React.ElementType): Record<string, unknown>[] {
  return screen.UNSAFE_queryAllByType(type as React.ComponentType).map(({ props }) => props);
}
