import { useImperativeHandle, useRef, useState } from "react";
import type MapView from "react-native-maps";
import type { Details, Region } from "react-native-maps";

import { CAMERA_ANIMATION_DURATION_MS } from "@/constants/map-style";
import type { MapCamera, MapRendererProps } from "@/data/services/map-renderer";
import { logError } from "@/utils/log-error";

import { fromLatLng, toGoogleCamera } from "./conversions";

/** Returns the props of `MapView` that set and report its camera. */
export function useGoogleCamera({ ref, camera, isInteractive, onCameraChange, onGestureStart }: MapRendererProps) {
  const mapViewRef = useRef<MapView>(null);
  const isReady = useRef(false);
  const pendingCamera = useRef<MapCamera | null>(null);
  const [initialCamera] = useState(() => toGoogleCamera(camera));

  useImperativeHandle(ref, () => ({
    animateCamera(target) {
      if (isReady.current) {
        mapViewRef.current?.animateCamera(toGoogleCamera(target), { duration: CAMERA_ANIMATION_DURATION_MS });
        return;
      }
      // The native map drops commands until it is ready. The move is reported now, in case it never is.
      pendingCamera.current = target;
      onCameraChange?.(target);
    },
  }));

  function onMapReady() {
    isReady.current = true;
    if (pendingCamera.current) mapViewRef.current?.setCamera(toGoogleCamera(pendingCamera.current));
    pendingCamera.current = null;
  }

  function onRegionChangeStart(_region: Region, { isGesture }: Details) {
    if (isGesture) onGestureStart?.();
  }

  // The event's region has no zoom, and its latitude is not the centre of the projected view.
  function onRegionChangeComplete() {
    if (!isReady.current) return;
    mapViewRef.current
      ?.getCamera()
      .then(({ center, zoom = camera.zoom }) => onCameraChange?.({ center: fromLatLng(center), zoom }))
      .catch((error: unknown) => logError("MapView.getCamera", error));
  }

  return isInteractive
    ? { ref: mapViewRef, initialCamera, onMapReady, onRegionChangeStart, onRegionChangeComplete }
    : { camera: toGoogleCamera(camera) };
}
