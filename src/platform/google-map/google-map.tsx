import { StyleSheet } from "react-native";
import MapView, {
  PROVIDER_GOOGLE,
  type MapPressEvent,
  type MapStyleElement,
  type MapType,
  type MarkerPressEvent,
} from "react-native-maps";

import { MAX_ZOOM, MIN_ZOOM } from "@/constants/map-style";
import type { MapLayer } from "@/data/entities/settings";
import type { MapRendererProps } from "@/data/services/map-renderer";

import { fromLatLng } from "./conversions";
import { DARK_MAP_STYLE } from "./dark-map-style";
import { LiveOverlays } from "./live-overlays";
import { ShapeOverlay, VERTEX_MARKER_ID } from "./shape-overlay";
import { StoredOverlays } from "./stored-overlays";
import { useGoogleCamera } from "./use-google-camera";

const MAP_TYPES: Record<MapLayer, MapType> = {
  standard: "standard",
  terrain: "terrain",
  satellite: "hybrid",
  grid: "none",
};

// Android keeps the previous style when the prop is removed, so the light theme passes an empty one.
const LIGHT_MAP_STYLE: MapStyleElement[] = [];

/** Mounting this without an API key crashes the app, so the entry point then passes no `MapRenderer`. */
export function GoogleMap(props: MapRendererProps) {
  const { layer, isDark, isInteractive, overlays, selectedId, shape } = props;
  const { liveLine, guideLine, position, onLoad, onPress, onLongPress, onVertexDragEnd } = props;
  const cameraProps = useGoogleCamera(props);
  const isGroundDark = isDark || layer === "satellite";

  function handlePress({ nativeEvent }: MapPressEvent) {
    // A marker's press can also bubble up to the map.
    if (nativeEvent.action !== "marker-press") onPress?.(fromLatLng(nativeEvent.coordinate));
  }

  function handleMarkerPress({ nativeEvent }: MarkerPressEvent) {
    if (nativeEvent.id !== VERTEX_MARKER_ID) onPress?.(fromLatLng(nativeEvent.coordinate));
  }

  return (
    <MapView
      {...cameraProps}
      style={StyleSheet.absoluteFill}
      provider={PROVIDER_GOOGLE}
      mapType={MAP_TYPES[layer]}
      // The app's theme can differ from the system's, so only the style makes the map dark.
      userInterfaceStyle="light"
      customMapStyle={isDark ? DARK_MAP_STYLE : LIGHT_MAP_STYLE}
      paddingAdjustmentBehavior="never"
      // eslint-disable-next-line @typescript-eslint/no-deprecated -- deprecated only for Apple Maps
      minZoomLevel={MIN_ZOOM}
      // eslint-disable-next-line @typescript-eslint/no-deprecated -- deprecated only for Apple Maps
      maxZoomLevel={MAX_ZOOM}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      showsIndoors={false}
      showsMyLocationButton={false}
      moveOnMarkerPress={false}
      poiClickEnabled={false}
      onMapLoaded={() => onLoad?.()}
      onPress={handlePress}
      onMarkerPress={handleMarkerPress}
      // iOS ignores poiClickEnabled, and reports a tap on a place only through this event.
      onPoiClick={({ nativeEvent }) => onPress?.(fromLatLng(nativeEvent.coordinate))}
      onLongPress={({ nativeEvent }) => onLongPress?.(fromLatLng(nativeEvent.coordinate))}
    >
      <StoredOverlays overlays={overlays} selectedId={selectedId} isDark={isGroundDark} isDimmed={Boolean(shape)} />
      <LiveOverlays liveLine={liveLine} guideLine={guideLine} position={position} isDark={isGroundDark} />
      {shape && <ShapeOverlay shape={shape} isDark={isGroundDark} onVertexDragEnd={onVertexDragEnd} />}
    </MapView>
  );
}
