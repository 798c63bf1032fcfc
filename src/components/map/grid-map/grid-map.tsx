import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";

import { getMapColours } from "@/constants/map-style";
import { OVERSCAN } from "@/services/map/viewport";

import { CameraTransform } from "./camera-transform";
import { GridScene, type GridMapProps } from "./grid-scene";
import { useGridCamera } from "./use-grid-camera";
import { useGridGestures } from "./use-grid-gestures";
import { toMapCamera } from "./world-camera";

function MovableScene(props: GridMapProps) {
  const gridCamera = useGridCamera(props);
  const { liveCamera, drawnCamera } = gridCamera;
  const { gesture, wheelProps } = useGridGestures(gridCamera, props);
  const camera = useMemo(() => toMapCamera(drawnCamera), [drawnCamera]);
  return (
    <GestureDetector gesture={gesture}>
      <View testID="grid-map" collapsable={false} style={styles.fill} {...wheelProps}>
        <CameraTransform liveCamera={liveCamera} drawnCamera={drawnCamera}>
          <GridScene {...props} camera={camera} overscan={OVERSCAN} />
        </CameraTransform>
      </View>
    </GestureDetector>
  );
}

/** The map that needs neither a key nor a network: a gray grid or an offline map, under the overlays. */
export function GridMap(props: GridMapProps) {
  return (
    <View style={[styles.fill, { backgroundColor: getMapColours(props.isDark).ground }]}>
      {props.isInteractive ? <MovableScene {...props} /> : <GridScene {...props} overscan={0} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { ...StyleSheet.absoluteFill, overflow: "hidden" },
});
