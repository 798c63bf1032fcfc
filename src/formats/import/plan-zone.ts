import { ZONE_KIND_STYLES } from "@/constants/record-styles";
import {
  MAX_ZONE_VERTEX_COUNT,
  ZONE_KINDS,
  zoneSchema,
  type ZoneGeometryType,
  type ZoneKind,
} from "@/data/entities/zone";
import { i18n } from "@/i18n";
import { toCoordinate } from "@/utils/geo/distance";
import { describeShapeProblem, findShapeProblem, measureShape, removeRepeatedVertices } from "@/utils/geo/zone-shape";

import { createEnumLookup } from "./enum-lookup";
import type { PlannedZone, RecordContext } from "./import-plan";
import { reportInvalidPosition } from "./invalid-position";
import type { ProgressCheckpoint } from "./progress-checkpoint";
import { takeMedia } from "./record-media";
import { getDefaultTitle, takeTitleAndNotes } from "./record-text";
import { takeInstant, takeRecordTime } from "./record-time";
import { isValidPosition, type SourcePoint } from "./source-feature";

/** Above this, a shape is over the limit even if it repeats every vertex, and is not worth inspecting. */
const MAX_SOURCE_POINT_COUNT = 4 * MAX_ZONE_VERTEX_COUNT;

const { parse: parseKind, getLabel: getKindLabel } = createEnumLookup(ZONE_KINDS, (kind) =>
  i18n.t(`common.zoneKind.${kind}`),
);

function takeKind({ fields }: RecordContext, geometryType: ZoneGeometryType): ZoneKind {
  if (geometryType === "polygon") return fields.take("category", parseKind) ?? "research_area";
  return fields.take("category", (text) => (parseKind(text) === "corridor" ? "corridor" : null)) ?? "corridor";
}

function readShape(record: RecordContext, geometryType: ZoneGeometryType, points: readonly SourcePoint[]) {
  if (points.length > MAX_SOURCE_POINT_COUNT) {
    record.report("invalidShape", describeShapeProblem("tooManyVertices"));
    return null;
  }
  // Dropping one vertex would change the shape unnoticed.
  const invalidPoint = points.find((point) => !isValidPosition(point));
  if (invalidPoint) {
    reportInvalidPosition(record, invalidPoint);
    return null;
  }
  const shape = removeRepeatedVertices({ geometryType, coordinates: points.map(toCoordinate) });
  const problem = findShapeProblem(shape);
  if (problem) record.report("invalidShape", describeShapeProblem(problem));
  return problem ? null : shape;
}

/** Returns null, after reporting why, when the points are no valid zone. */
export async function planZone(
  record: RecordContext,
  geometryType: ZoneGeometryType,
  points: readonly SourcePoint[],
  checkpoint: ProgressCheckpoint,
): Promise<PlannedZone | null> {
  const shape = readShape(record, geometryType, points);
  if (!shape) return null;
  // Checking and measuring a shape at the vertex limit each take most of a task's budget.
  await checkpoint();
  const kind = takeKind(record, geometryType);
  const statedColour = record.fields.take("colour", (text) => zoneSchema.shape.colour.safeParse(text).data ?? null);
  const { instant: createdAt, utcOffsetMin } = takeRecordTime(record);
  const updatedAt = takeInstant(record, "updatedAt") ?? record.document.importedAt;
  const media = takeMedia(record);
  const { title: name, notes } = takeTitleAndNotes(record, getDefaultTitle(record, getKindLabel(kind)));
  const colour = statedColour ?? ZONE_KIND_STYLES[kind].colour;
  return { kind, name, notes, colour, ...shape, ...measureShape(shape), createdAt, utcOffsetMin, updatedAt, media };
}
