import { useMemo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { BORDER_RADIUS, SPACING } from "@/constants/layout";
import type { Coordinate } from "@/data/geo";
import type { MapLog, MapZone } from "@/data/services/map-renderer";
import { useMapTrails } from "@/hooks/map/use-map-content";
import { useMapSize } from "@/hooks/map/use-map-size";
import { fitCamera, WORLD_CAMERA } from "@/services/map/camera";
import { indexLogs } from "@/services/map/cluster-logs";
import { indexPaths } from "@/services/map/path-index";
import { getContentBounds, selectOverlays } from "@/services/map/select-overlays";
import { getViewport } from "@/services/map/viewport";

import { MapAttribution } from "./map-attribution";
import { MapCanvas } from "./map-canvas";

const DEFAULT_HEIGHT = 180;
const MAX_FIT_ZOOM = 16.5;

interface Props {
  logs?: readonly MapLog[];
  zones?: readonly MapZone[];
  lines?: readonly Coordinate[][];
  /** Adds this expedition's trails as context. The camera ignores them. */
  expeditionId?: string;
  height?: number;
  /** They float over the map. */
  children?: ReactNode;
}

/** A still map that fits `logs`, `zones` and `lines`. */
export function MiniMap({ logs, zones, lines, expeditionId, height = DEFAULT_HEIGHT, children }: Props) {
  const { size, onLayout } = useMapSize(height);
  const contextTrails = useMapTrails(expeditionId).data;
  const { camera, overlays } = useMemo(() => {
    const trails = (lines ?? []).map((coordinates, index) => ({ id: `line:${index}`, trailId: "line", coordinates }));
    const content = { logs: indexLogs(logs ?? []), zones: indexPaths(zones ?? []), trails: indexPaths(trails) };
    const bounds = getContentBounds(content);
    const camera = bounds ? fitCamera(bounds, { size, insets: { top: 0, bottom: 0 } }, MAX_FIT_ZOOM) : WORLD_CAMERA;
    const allContent = { ...content, trails: [...(contextTrails ?? []), ...content.trails] };
    return { camera, overlays: selectOverlays(allContent, getViewport(camera, size)) };
  }, [logs, zones, lines, contextTrails, size]);

  return (
    <View testID="mini-map" onLayout={onLayout} style={[styles.frame, { height }]}>
      <View style={styles.map}>
        <MapCanvas camera={camera} size={size} overlays={overlays} isInteractive={false} />
        <View style={styles.attribution}>
          <MapAttribution />
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: BORDER_RADIUS, overflow: "hidden" },
  map: { ...StyleSheet.absoluteFill, pointerEvents: "none" },
  attribution: { flexDirection: "row", padding: SPACING.xs },
});
