import { useImperativeHandle, useRef, useState } from "react";
import type MapView from "react-native-maps";
import type { Details, Region } from "react-native-maps";

import { CAMERA_ANIMATION_DURATION_MS } from "@/constants/map-style";
import type { MapCamera, MapRendererProps } from "@/data/services/map-renderer";
import { logError } from "@/utils/log-error";

import { fromLatLng, toGoogleCamera } from "./conversions";

const MAX_PADDING_SHARE = 0.45;

/** Returns the props of `MapView` that set and report its camera. */
export function useGoogleCamera(props: MapRendererProps) {
  const { ref, camera, size, bottomInset = 0, isInteractive, onCameraChange, onGestureStart } = props;
  const mapViewRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  const [initialCamera] = useState(() => toGoogleCamera(camera));
  // The native map drops a move before it is ready, and Android cancels one when the padding changes.
  const unconfirmedTarget = useRef<MapCamera | null>(null);

  useImperativeHandle(ref, () => ({
    animateCamera(target) {
      unconfirmedTarget.current = target;
      if (isReady)
        mapViewRef.current?.animateCamera(toGoogleCamera(target), { duration: CAMERA_ANIMATION_DURATION_MS });
      // The map may never become ready, and the grid that replaces it starts at the reported camera.
      else onCameraChange?.(target);
    },
  }));

  function confirmTarget() {
    if (unconfirmedTarget.current) mapViewRef.current?.setCamera(toGoogleCamera(unconfirmedTarget.current));
    unconfirmedTarget.current = null;
  }

  function onMapReady() {
    setIsReady(true);
    confirmTarget();
  }

  function onRegionChangeStart(_region: Region, { isGesture }: Details) {
    if (!isGesture) return;
    unconfirmedTarget.current = null;
    onGestureStart?.();
  }

  function onRegionChangeComplete() {
    if (!isReady) return;
    if (unconfirmedTarget.current) {
      onCameraChange?.(unconfirmedTarget.current);
      confirmTarget();
      return;
    }
    // The event's region has no zoom, and its latitude is not the centre of the projected view.
    mapViewRef.current
      ?.getCamera()
      .then(({ center, zoom = camera.zoom }) => onCameraChange?.({ center: fromLatLng(center), zoom }))
      .catch((error: unknown) => logError("MapView.getCamera", error));
  }

  if (!isInteractive) return { camera: toGoogleCamera(camera) };
  // Padding lifts Google's logo above the panels; the same at the top keeps the camera at the view's centre.
  // Android throws a NullPointerException when it changes between layout and onMapReady.
  const padding = isReady ? Math.round(Math.min(bottomInset, size.height * MAX_PADDING_SHARE)) : 0;
  const mapPadding = { top: padding, bottom: padding, left: 0, right: 0 };
  return { ref: mapViewRef, initialCamera, mapPadding, onMapReady, onRegionChangeStart, onRegionChangeComplete };
}
