import { useAtomValue } from "jotai";
import { useMemo, useState } from "react";

import { mapTabCameraAtom } from "@/atoms/map-atoms";
import type { ZoneShape } from "@/data/entities/zone";
import type { Position } from "@/data/geo";
import type { MapInsets } from "@/data/services/map-renderer";
import { useInteractiveMap } from "@/hooks/map/use-interactive-map";
import { useMapContent } from "@/hooks/map/use-map-content";
import { getPositionBounds } from "@/services/map/bounds";
import { selectShape, type MapContent } from "@/services/map/select-overlays";
import { toCoordinate, toPosition } from "@/utils/geo/distance";

import { InteractiveMap } from "./interactive-map";

interface Props {
  expeditionId: string;
  shape: ZoneShape;
  colour: string;
  /** The stored zone that `shape` replaces. */
  hiddenZoneId?: string;
  insets: MapInsets;
  onAddVertex: (position: Position) => void;
  onMoveVertex: (index: number, position: Position) => void;
}

/** The map of draw mode. It fills its parent, and starts at `shape` or else where the Map tab is looking. */
export function DrawingMap({ expeditionId, shape, colour, hiddenZoneId, insets, onAddVertex, onMoveVertex }: Props) {
  // The stored records are only context here, so drawing does not wait for them.
  const storedContent = useMapContent(expeditionId).data;
  const content = useMemo<MapContent>(() => {
    const { logs = [], zones = [], trails = [] } = storedContent ?? {};
    return { logs, trails, zones: zones.filter(({ source }) => source.id !== hiddenZoneId) };
  }, [storedContent, hiddenZoneId]);

  const [bounds] = useState(() => getPositionBounds(shape.coordinates.map(toPosition)));
  const mapTab = useAtomValue(mapTabCameraAtom);
  const initialCamera = !bounds && mapTab?.expeditionId === expeditionId ? mapTab.camera : undefined;
  const initialMode = bounds ? "fit" : initialCamera ? "free" : "follow";
  const map = useInteractiveMap({ expeditionId, content, bounds, insets, initialMode, initialCamera });

  const [drag, setDrag] = useState<{ index: number; position: Position } | null>(null);
  const visibleShape = useMemo(() => {
    const coordinates = shape.coordinates.map((vertex, index) =>
      index === drag?.index ? toCoordinate(drag.position) : vertex,
    );
    return selectShape({ geometryType: shape.geometryType, coordinates }, colour, map.viewport);
  }, [shape, drag, colour, map.viewport]);

  return (
    <InteractiveMap
      map={map}
      shape={visibleShape}
      onPress={(position) => {
        // The map must not move between two taps.
        map.setMode("free");
        onAddVertex(position);
      }}
      onVertexDrag={(index, position) => setDrag({ index, position })}
      onVertexDragEnd={(index, position) => {
        map.setMode("free");
        setDrag(null);
        onMoveVertex(index, position);
      }}
    />
  );
}
