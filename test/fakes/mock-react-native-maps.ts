// Replaces react-native-maps, which needs its native views, with host components that record their props.
import { createElement, useImperativeHandle, type Ref } from "react";

export const mockCommands = { animateCamera: jest.fn(), setCamera: jest.fn(), getCamera: jest.fn() };

export default function MockMapView({ ref, ...props }: { ref: Ref<unknown> }) {
  useImperativeHandle(ref, () => mockCommands);
  return createElement("MapView", props);
}

export const PROVIDER_GOOGLE = "google";
export const Marker = "Marker";
export const Polyline = "Polyline";
export const Polygon = "Polygon";
export const Circle = "Circle";
