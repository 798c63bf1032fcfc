import { useTheme } from "react-native-paper";

import type { MapRendererProps } from "@/data/services/map-renderer";
import { useBaseMap } from "@/hooks/map/use-base-map";
import { useMapLoadTimeout } from "@/hooks/map/use-map-load-timeout";
import { useRuntime } from "@/hooks/use-runtime";
import { useSettings } from "@/hooks/use-settings";

import { GridMap } from "./grid-map/grid-map";

export type MapCanvasProps = Omit<MapRendererProps, "layer" | "isDark" | "onLoad">;

/** Mounts the renderer for the chosen layer. The camera and the overlays live above it, so a switch keeps them. */
export function MapCanvas(props: MapCanvasProps) {
  const { MapRenderer } = useRuntime();
  const baseMap = useBaseMap();
  const onLoad = useMapLoadTimeout(baseMap.type === "online");
  const rendererProps = { ...props, layer: useSettings().mapLayer, isDark: useTheme().dark };
  if (MapRenderer && baseMap.type === "online") return <MapRenderer {...rendererProps} onLoad={onLoad} />;
  return <GridMap {...rendererProps} offlineMap={baseMap.type === "offline" ? baseMap.offlineMap : null} />;
}
