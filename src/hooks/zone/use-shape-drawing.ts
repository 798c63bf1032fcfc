import { useMemo, useState } from "react";

import { MAX_ZONE_VERTEX_COUNT, type ZoneGeometryType, type ZoneShape } from "@/data/entities/zone";
import type { Coordinate, Position } from "@/data/geo";
import { toCoordinate } from "@/utils/geo/distance";
import { findShapeProblem, isSameCoordinate, type ShapeProblem } from "@/utils/geo/zone-shape";

import { playHaptic } from "../haptics";

export type FixRefusal = "noLocationAccess" | "noFreshFix" | "weakFix";

/** Why the last action in draw mode had no effect. */
export type DrawingRefusal = ShapeProblem | FixRefusal | "repeatedVertex";

export type ShapeDrawing = ReturnType<typeof useShapeDrawing>;

interface Options {
  shape: ZoneShape;
  onChange: (shape: ZoneShape) => void;
  /** Called only with a valid shape. */
  onFinish: (shape: ZoneShape) => void;
}

export function useShapeDrawing({ shape, onChange, onFinish }: Options) {
  const [refusal, setRefusal] = useState<DrawingRefusal | null>(null);
  const problem = useMemo(() => findShapeProblem(shape), [shape]);
  const { coordinates } = shape;

  function refuseAction(reason: DrawingRefusal) {
    playHaptic("error");
    setRefusal(reason);
  }

  function changeShape(changes: Partial<ZoneShape>) {
    playHaptic("selection");
    setRefusal(null);
    onChange({ ...shape, ...changes });
  }

  function addVertex(position: Position) {
    const vertex = toCoordinate(position);
    if (coordinates.length >= MAX_ZONE_VERTEX_COUNT) return refuseAction("tooManyVertices");
    if (isSameCoordinate(vertex, coordinates.at(-1))) return refuseAction("repeatedVertex");
    changeShape({ coordinates: [...coordinates, vertex] });
  }

  function moveVertex(vertexIndex: number, position: Position) {
    const replaceVertex = (vertex: Coordinate, index: number) =>
      index === vertexIndex ? toCoordinate(position) : vertex;
    changeShape({ coordinates: coordinates.map(replaceVertex) });
  }

  return {
    problem,
    refusal,
    refuseAction,
    addVertex,
    moveVertex,
    removeLastVertex: () => changeShape({ coordinates: coordinates.slice(0, -1) }),
    setGeometryType: (geometryType: ZoneGeometryType) => changeShape({ geometryType }),
    finishShape: () => (problem ? refuseAction(problem) : onFinish(shape)),
  };
}
