import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, type SharedValue } from "react-native-reanimated";

import { getCameraDistance, getCameraTransform, type WorldCamera } from "./world-camera";

// Native transforms are single-precision, and Android ignores a scale near 0.
const MAX_ANCHOR_DISTANCE = 100_000;
const MAX_ANCHOR_ZOOM_DELTA = 5;

interface Props {
  liveCamera: SharedValue<WorldCamera>;
  drawnCamera: WorldCamera;
  children: ReactNode;
}

function AnchoredTransform({ anchor, liveCamera, drawnCamera, children }: Props & { anchor: WorldCamera }) {
  const liveStyle = useAnimatedStyle(() => ({ transform: getCameraTransform(anchor, liveCamera.get()) }));
  return (
    <Animated.View style={[styles.layer, liveStyle]}>
      <View style={[styles.layer, { transform: getCameraTransform(drawnCamera, anchor) }]}>{children}</View>
    </Animated.View>
  );
}

/**
 * Shows `children`, drawn for `drawnCamera`, through `liveCamera`. The transform goes through a fixed anchor: React
 * commits its half together with the children, and the UI thread's half does not depend on them, so no frame mixes
 * new content with an old transform.
 */
export function CameraTransform(props: Props) {
  const { drawnCamera } = props;
  const [anchor, setAnchor] = useState(drawnCamera);
  if (
    getCameraDistance(anchor, drawnCamera) > MAX_ANCHOR_DISTANCE ||
    Math.abs(anchor.zoom - drawnCamera.zoom) > MAX_ANCHOR_ZOOM_DELTA
  ) {
    setAnchor(drawnCamera);
  }
  return <AnchoredTransform key={`${anchor.x},${anchor.y},${anchor.zoom}`} anchor={anchor} {...props} />;
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: "none" },
});
