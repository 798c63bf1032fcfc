import { Gesture } from "react-native-gesture-handler";
import { cancelAnimation, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { MIN_TOUCH_SIZE } from "@/constants/layout";
import { CAMERA_ANIMATION_DURATION_MS } from "@/constants/map-style";
import type { MapRendererProps } from "@/data/services/map-renderer";
import { projectPosition, unprojectPoint, type Point } from "@/utils/geo/web-mercator";

import type { GridCamera } from "./use-grid-camera";
import { findNearestPoint, panCamera, toWorldPoint, zoomCamera } from "./world-camera";

// In points: a touch that moves farther is a pan or a drag.
const TOUCH_SLOP = 8;
const LONG_PRESS_DURATION_MS = 450;
const DOUBLE_TAP_DELAY_MS = 220;
const DOUBLE_TAP_SLOP = 32;

const MIN_FLING_SPEED = 150;
const FLING_DURATION_MS = 750;
// A cubic ease-out starts at three times its mean speed, so this travel time continues the finger's speed.
const FLING_TRAVEL_S = FLING_DURATION_MS / 1000 / 3;

const WHEEL_DELTA_PER_ZOOM = 250;
const WHEEL_DURATION_MS = 0;

interface WheelEvent {
  nativeEvent: { deltaY: number; offsetX: number; offsetY: number };
}

/** Gesture callbacks are worklets; they reach React only through `scheduleOnRN`. */
export function useGridGestures({ liveCamera, requestRedraw, animateTo }: GridCamera, props: MapRendererProps) {
  const { size, shape } = props;
  const handles = shape?.handles ?? [];
  const handlePoints = handles.map(({ position }) => projectPosition(position));
  const vertexIndexes = handles.map(({ index }) => index);
  const draggedIndex = useSharedValue<number | null>(null);
  const hasPinched = useSharedValue(false);

  const reportGestureStart = () => props.onGestureStart?.();
  const reportPress = (point: Point) => props.onPress?.(unprojectPoint(point));
  const reportLongPress = (point: Point) => props.onLongPress?.(unprojectPoint(point));
  const reportDrag = (index: number, point: Point) => props.onVertexDrag?.(index, unprojectPoint(point));
  const reportDragEnd = (index: number, point: Point) => props.onVertexDragEnd?.(index, unprojectPoint(point));

  const pan = Gesture.Pan()
    .withTestId("map-pan")
    .minDistance(TOUCH_SLOP)
    .averageTouches(true)
    .onBegin((event) => {
      cancelAnimation(liveCamera);
      const camera = liveCamera.get();
      const touch = toWorldPoint(camera, event, size);
      draggedIndex.set(vertexIndexes[findNearestPoint(handlePoints, touch, MIN_TOUCH_SIZE / 2, camera.zoom)] ?? null);
      hasPinched.set(false);
    })
    .onStart((event) => {
      if (event.numberOfPointers > 1) draggedIndex.set(null);
      scheduleOnRN(reportGestureStart);
    })
    .onChange((event) => {
      const index = draggedIndex.get();
      if (index === null) liveCamera.set(panCamera(liveCamera.get(), event.changeX, event.changeY));
      else scheduleOnRN(reportDrag, index, toWorldPoint(liveCamera.get(), event, size));
    })
    .onEnd((event) => {
      const camera = liveCamera.get();
      const index = draggedIndex.get();
      const { velocityX, velocityY } = event;
      if (index !== null) {
        scheduleOnRN(reportDragEnd, index, toWorldPoint(camera, event, size));
      } else if (!hasPinched.get() && Math.hypot(velocityX, velocityY) >= MIN_FLING_SPEED) {
        animateTo(panCamera(camera, velocityX * FLING_TRAVEL_S, velocityY * FLING_TRAVEL_S), FLING_DURATION_MS);
      }
    })
    // This also follows a touch that only stopped a fling.
    .onFinalize(() => requestRedraw(liveCamera.get()));

  const pinch = Gesture.Pinch()
    .withTestId("map-pinch")
    .onStart(() => {
      hasPinched.set(true);
      scheduleOnRN(reportGestureStart);
    })
    .onChange(({ scaleChange, focalX, focalY }) => {
      if (scaleChange > 0) {
        liveCamera.set(zoomCamera(liveCamera.get(), Math.log2(scaleChange), { x: focalX, y: focalY }, size));
      }
    })
    .onEnd(() => requestRedraw(liveCamera.get()));

  const longPress = Gesture.LongPress()
    .withTestId("map-long-press")
    .enabled(props.onLongPress !== undefined)
    .minDuration(LONG_PRESS_DURATION_MS)
    .maxDistance(TOUCH_SLOP)
    .onStart((event) => scheduleOnRN(reportLongPress, toWorldPoint(liveCamera.get(), event, size)));

  const tap = Gesture.Tap()
    .withTestId("map-tap")
    .maxDistance(TOUCH_SLOP)
    .onStart((event) => scheduleOnRN(reportPress, toWorldPoint(liveCamera.get(), event, size)));

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDelay(DOUBLE_TAP_DELAY_MS)
    .maxDistance(DOUBLE_TAP_SLOP)
    .onStart((event) => {
      scheduleOnRN(reportGestureStart);
      animateTo(zoomCamera(liveCamera.get(), 1, event, size), CAMERA_ANIMATION_DURATION_MS);
    });

  function onWheel({ nativeEvent: { deltaY, offsetX, offsetY } }: WheelEvent) {
    reportGestureStart();
    const focus = { x: offsetX, y: offsetY };
    animateTo(zoomCamera(liveCamera.get(), -deltaY / WHEEL_DELTA_PER_ZOOM, focus, size), WHEEL_DURATION_MS);
  }

  // In draw mode, two quick taps are two vertices.
  const taps = shape ? tap : Gesture.Exclusive(doubleTap, tap);
  return { gesture: Gesture.Race(Gesture.Simultaneous(pan, pinch), longPress, taps), wheelProps: { onWheel } };
}
