import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/layout";
import type { InteractiveMapState } from "@/hooks/map/use-interactive-map";
import { useSnackbar } from "@/hooks/use-snackbar";
import { hasCompactControls } from "@/services/map/controls-layout";

import { BaseMapChip } from "./base-map-chip";
import { LayerSheet } from "./layer-sheet";
import { MapAttribution } from "./map-attribution";
import { MapButton } from "./map-button";
import { MapCanvas, type MapCanvasProps } from "./map-canvas";
import { MapChip } from "./map-chip";
import { SCALE_BAR_HEIGHT, ScaleBar } from "./scale-bar";
import { StatusBarScrim } from "./status-bar-scrim";

type CanvasProps = Pick<
  MapCanvasProps,
  "selectedId" | "guideLine" | "shape" | "onPress" | "onLongPress" | "onVertexDrag" | "onVertexDragEnd"
>;

interface Props extends CanvasProps {
  map: InteractiveMapState;
  title?: string;
  /** What to do next on an empty map. */
  hint?: string;
  /** Added after the layer and position buttons. */
  extraButton?: ReactNode;
  /** Opens the list of offline maps. Omit it where leaving the screen would interrupt the user's work. */
  onManageOfflineMaps?: () => void;
}

/** A map that fills its parent, with its floating controls between `map.insets`. */
export function InteractiveMap({ map, title, hint, extraButton, onManageOfflineMaps, ...canvasProps }: Props) {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const [isLayerSheetOpen, setIsLayerSheetOpen] = useState(false);
  const { rendererRef, camera, size, insets, overlays, liveLine, position, mode, setMode } = map;
  const { onLayout, onCameraChange, recentre } = map;
  const isCompact = hasCompactControls(map);
  const isFollowing = mode === "follow" && position !== null;

  return (
    <View testID="map" onLayout={onLayout} style={StyleSheet.absoluteFill}>
      <MapCanvas
        {...canvasProps}
        ref={rendererRef}
        isInteractive
        camera={camera}
        size={size}
        bottomInset={insets.bottom + SPACING.sm + SCALE_BAR_HEIGHT}
        overlays={overlays}
        liveLine={liveLine}
        position={position}
        onCameraChange={onCameraChange}
        onGestureStart={() => setMode("free")}
      />
      <StatusBarScrim />
      <View style={[styles.footer, { bottom: insets.bottom + SPACING.sm }]}>
        <ScaleBar camera={camera} />
        <MapAttribution />
      </View>
      <View style={[styles.header, { top: insets.top + SPACING.sm }]}>
        <View style={styles.chips}>
          {title !== undefined && !isCompact && <MapChip isHeading icon="compass" label={title} />}
          <BaseMapChip camera={camera} size={size} />
          {hint !== undefined && !isCompact && <MapChip icon="gesture-tap-hold" label={hint} />}
        </View>
        <View style={[styles.buttons, isCompact && styles.row]}>
          <MapButton icon="layers-outline" label={t("map.layers.title")} onPress={() => setIsLayerSheetOpen(true)} />
          <MapButton
            icon={isFollowing ? "crosshairs-gps" : "crosshairs"}
            label={t("map.recentre")}
            isActive={isFollowing}
            onPress={position ? recentre : () => showSnackbar({ text: t("map.noPosition") })}
          />
          {extraButton}
        </View>
      </View>
      {isLayerSheetOpen && (
        <LayerSheet onDismiss={() => setIsLayerSheetOpen(false)} onManageOfflineMaps={onManageOfflineMaps} />
      )}
    </View>
  );
}

const strip = {
  position: "absolute",
  left: SPACING.md,
  right: SPACING.md,
  flexDirection: "row",
  gap: SPACING.sm,
} as const;

const styles = StyleSheet.create({
  header: { ...strip, alignItems: "flex-start", pointerEvents: "box-none" },
  footer: { ...strip, alignItems: "flex-end", justifyContent: "space-between", pointerEvents: "none" },
  chips: { flex: 1, alignItems: "flex-start", gap: SPACING.sm, pointerEvents: "none" },
  buttons: { gap: SPACING.sm, pointerEvents: "box-none" },
  row: { flexDirection: "row" },
});
