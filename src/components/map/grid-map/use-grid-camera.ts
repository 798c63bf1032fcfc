import { useImperativeHandle, useState } from "react";
import { Easing, useAnimatedReaction, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { CAMERA_ANIMATION_DURATION_MS } from "@/constants/map-style";
import type { MapRendererProps } from "@/data/services/map-renderer";
import { OVERSCAN } from "@/services/map/viewport";
import { unwrapX } from "@/utils/geo/web-mercator";

import { getCameraDistance, toMapCamera, toWorldCamera, type WorldCamera } from "./world-camera";

// A moving map is drawn again before its overscan runs out or its markers are visibly scaled.
const REDRAW_DISTANCE = OVERSCAN / 2;
const REDRAW_ZOOM_DELTA = 0.2;
const MIN_REDRAW_INTERVAL_MS = 80;

// The camera jumps to a target that is farther than this, since the way there would be a blur.
const MAX_ANIMATED_DISTANCE = 2000;
const MAX_ANIMATED_ZOOM_DELTA = 3;

const EASE_OUT = Easing.out(Easing.cubic);

export type GridCamera = ReturnType<typeof useGridCamera>;

/** `liveCamera` changes on the UI thread in every frame of a move. `drawnCamera` is the one that React last drew. */
export function useGridCamera({
  ref,
  camera,
  onCameraChange,
}: Pick<MapRendererProps, "ref" | "camera" | "onCameraChange">) {
  const [drawnCamera, setDrawnCamera] = useState(() => toWorldCamera(camera));
  const liveCamera = useSharedValue(drawnCamera);
  const lastRedraw = useSharedValue({ camera: drawnCamera, time: 0 });

  function drawCamera(nextCamera: WorldCamera) {
    setDrawnCamera(nextCamera);
    onCameraChange?.(toMapCamera(nextCamera));
  }

  function requestRedraw(nextCamera: WorldCamera) {
    "worklet";
    lastRedraw.set({ camera: nextCamera, time: Date.now() });
    scheduleOnRN(drawCamera, nextCamera);
  }

  function animateTo(target: WorldCamera, duration: number) {
    "worklet";
    liveCamera.set(
      withTiming(target, { duration, easing: EASE_OUT }, (isFinished) => {
        if (isFinished) requestRedraw(target);
      }),
    );
  }

  useAnimatedReaction(
    () => liveCamera.get(),
    (current) => {
      const last = lastRedraw.get();
      const isStale =
        getCameraDistance(last.camera, current) > REDRAW_DISTANCE ||
        Math.abs(current.zoom - last.camera.zoom) > REDRAW_ZOOM_DELTA;
      if (isStale && Date.now() - last.time >= MIN_REDRAW_INTERVAL_MS) requestRedraw(current);
    },
  );

  useImperativeHandle(ref, () => ({
    animateCamera(mapCamera) {
      const current = liveCamera.get();
      const target = toWorldCamera(mapCamera);
      target.x = unwrapX(target.x, current.x);
      const isNear =
        getCameraDistance(current, target) <= MAX_ANIMATED_DISTANCE &&
        Math.abs(target.zoom - current.zoom) <= MAX_ANIMATED_ZOOM_DELTA;
      animateTo(target, isNear ? CAMERA_ANIMATION_DURATION_MS : 0);
    },
  }));

  return { liveCamera, drawnCamera, requestRedraw, animateTo };
}
