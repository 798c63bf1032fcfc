import { useMemo } from "react";
import { StyleSheet, View } from "react-native";

import { DIMMED_OPACITY } from "@/constants/map-style";
import type { OfflineMap } from "@/data/entities/offline-map";
import type { MapRendererProps } from "@/data/services/map-renderer";
import { createScreenProjection } from "@/services/map/screen-projection";
import { getCoveredShare } from "@/utils/tiles/tile-layout";

import { OfflineTileLayer } from "../../offline-map/offline-tile-layer";
import { GridLines } from "./grid-lines";
import { LiveLayer } from "./live-layer";
import { MarkerLayer } from "./marker-layer";
import { PathLayer } from "./path-layer";
import { AccuracyCircle, PositionDot } from "./position-marker";
import { VertexHandles } from "./vertex-handles";

export interface GridMapProps extends MapRendererProps {
  offlineMap: OfflineMap | null;
}

/** An offline map stays light in the dark theme, so the overlays take the colours for whichever fills more of the view. */
function isGroundDark({ isDark, offlineMap, camera, size }: GridMapProps): boolean {
  return isDark && (!offlineMap || getCoveredShare(offlineMap, { ...camera, ...size }) < 0.5);
}

/** Everything on the map for one camera, from the bottom up, extended by `overscan` points on each side. */
export function GridScene({ overscan, ...props }: GridMapProps & { overscan: number }) {
  const hasDarkGround = isGroundDark(props);
  const { camera, offlineMap, overlays, selectedId, shape, position, liveLine, guideLine } = props;
  const width = props.size.width + 2 * overscan;
  const height = props.size.height + 2 * overscan;
  const projection = useMemo(() => createScreenProjection(camera, { width, height }), [camera, width, height]);
  const tiles = useMemo(
    () => offlineMap && <OfflineTileLayer offlineMap={offlineMap} {...camera} width={width} height={height} />,
    [offlineMap, camera, width, height],
  );
  const layerProps = { projection, isDark: hasDarkGround };
  const overlayStyle = [StyleSheet.absoluteFill, shape && styles.dimmed];

  return (
    <View style={[styles.scene, { left: -overscan, top: -overscan, width, height }]}>
      <GridLines projection={projection} isDark={props.isDark} />
      {tiles}
      <View style={overlayStyle}>
        <PathLayer {...layerProps} overlays={overlays} selectedId={selectedId} hasLabels={props.isInteractive} />
      </View>
      {position && <AccuracyCircle projection={projection} position={position} />}
      <LiveLayer {...layerProps} liveLine={liveLine} guideLine={guideLine} shape={shape} />
      <View style={overlayStyle}>
        <MarkerLayer projection={projection} markers={overlays.markers} selectedId={selectedId} />
      </View>
      {shape && <VertexHandles {...layerProps} shape={shape} />}
      {position && <PositionDot projection={projection} position={position} />}
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { position: "absolute", pointerEvents: "none" },
  dimmed: { opacity: DIMMED_OPACITY },
});
