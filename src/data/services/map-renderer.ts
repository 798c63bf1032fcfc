import type { Ref } from "react";

import type { Log, LogCategory } from "../entities/log";
import type { MapLayer } from "../entities/settings";
import type { Zone, ZoneShape } from "../entities/zone";
import type { Coordinate, Position } from "../geo";

/** North is up. At `zoom`, the Web Mercator world is 256 × 2^zoom points wide. */
export interface MapCamera {
  center: Position;
  zoom: number;
}

/** In points. */
export interface MapSize {
  width: number;
  height: number;
}

/** The heights, in points, of the panels that cover the map. */
export interface MapInsets {
  top: number;
  bottom: number;
}

export type MapLog = Pick<Log, "id" | "category" | "lat" | "lon">;
export type MapZone = Pick<Zone, "id" | "name" | "colour" | "geometryType" | "coordinates">;

export interface MapTrailSegment {
  id: string;
  trailId: string;
  coordinates: Coordinate[];
}

export interface LogMarker {
  type: "log";
  id: string;
  position: Position;
  category: LogCategory;
}

export interface ClusterMarker {
  type: "cluster";
  id: string;
  position: Position;
  logs: MapLog[];
}

export type MapMarker = LogMarker | ClusterMarker;

/** Stored records, already culled, simplified and clustered. The object is not replaced on a GPS fix. */
export interface MapOverlays {
  trails: MapTrailSegment[];
  zones: MapZone[];
  markers: MapMarker[];
}

export interface VertexHandle {
  /** The index of the vertex in the unsimplified shape. */
  index: number;
  position: Position;
  isLast: boolean;
}

/** The shape of draw mode. */
export interface MapShape extends ZoneShape {
  colour: string;
  handles: VertexHandle[];
}

export interface MapRendererHandle {
  animateCamera: (camera: MapCamera) => void;
}

export interface MapRendererProps {
  ref?: Ref<MapRendererHandle>;
  /** An interactive map only starts here, and is then moved by gestures and `animateCamera`. */
  camera: MapCamera;
  size: MapSize;
  /** Keeps the provider's logo visible. It does not move the camera's centre. */
  bottomInset?: number;
  layer: MapLayer;
  isDark: boolean;
  isInteractive: boolean;
  overlays: MapOverlays;
  /** The ID of the log, zone or trail to emphasise. */
  selectedId?: string | null;
  /** The segment that is being recorded. */
  liveLine?: Coordinate[] | null;
  /** From the user to the target of "Go to". */
  guideLine?: Coordinate[] | null;
  position?: (Position & { accuracyM: number | null }) | null;
  /** While it is set, `overlays` are dimmed. */
  shape?: MapShape | null;
  /** The base map has drawn its tiles. */
  onLoad?: () => void;
  onCameraChange?: (camera: MapCamera) => void;
  /** The user has begun to pan or zoom. */
  onGestureStart?: () => void;
  /** Every tap, also on an overlay: the caller finds what was hit. */
  onPress?: (position: Position) => void;
  onLongPress?: (position: Position) => void;
  /** A vertex is being dragged. A renderer may report only the end. */
  onVertexDrag?: (index: number, position: Position) => void;
  onVertexDragEnd?: (index: number, position: Position) => void;
}
