import { MAX_TITLE_LENGTH } from "@/data/entities/fields";
import type { ImportIssueReason } from "@/data/import-issue";
import { i18n } from "@/i18n";

import { FeatureFields } from "./feature-fields";
import type { DocumentContext, ImportPlan, RecordContext } from "./import-plan";
import { reportInvalidPosition } from "./invalid-position";
import { assertItemCount } from "./limits";
import { planLog } from "./plan-log";
import { planTrail } from "./plan-trail";
import { planZone } from "./plan-zone";
import type { ProgressCheckpoint } from "./progress-checkpoint";
import { getFeatureLocation, isValidPosition, type SourceFeature, type SourceGeometry } from "./source-feature";
import { truncateText } from "./truncate-text";

const MAX_DETAIL_LENGTH = 120;

async function planGeometry(
  plan: ImportPlan,
  record: RecordContext,
  geometry: SourceGeometry,
  checkpoint: ProgressCheckpoint,
) {
  switch (geometry.type) {
    case "point":
      if (isValidPosition(geometry.point)) plan.logs.push(planLog(record, geometry.point));
      else reportInvalidPosition(record, geometry.point);
      return;
    case "line": {
      const zone = await planZone(record, "line", geometry.points, checkpoint);
      if (zone) plan.zones.push(zone);
      return;
    }
    case "polygon": {
      const zone = await planZone(record, "polygon", geometry.rings[0] ?? [], checkpoint);
      if (zone) plan.zones.push(zone);
      if (zone && geometry.rings.length > 1) record.report("holesRemoved");
      return;
    }
    case "track": {
      const trail = await planTrail(record, geometry, checkpoint);
      if (trail) plan.trails.push(trail);
      return;
    }
    case "unreadable":
      record.report(geometry.reason, geometry.detail);
  }
}

/** The app's KML writes a trail as plain lines, which would otherwise become corridors. */
function getGeometries({ geometries }: SourceFeature, fields: FeatureFields): SourceGeometry[] {
  if (fields.exportedRecordType !== "trail") return geometries;
  const segments = geometries.flatMap((geometry) => (geometry.type === "line" ? [geometry.points] : []));
  return segments.length === geometries.length ? [{ type: "track", segments }] : geometries;
}

/** Adds to `plan` a record for each geometry, and an issue for everything that is skipped or changed. Empties `features`. */
export async function planFeatures(
  plan: ImportPlan,
  features: SourceFeature[],
  document: DocumentContext,
  checkpoint: ProgressCheckpoint,
): Promise<void> {
  let featureIndex = 0;
  let geometryCount = plan.logs.length + plan.zones.length + plan.trails.length;
  const featureCount = features.length;
  // Each feature is released once planned, so that memory never holds both forms of the whole file.
  features.reverse();
  for (let feature; (feature = features.pop());) {
    const fields = new FeatureFields(feature.properties);
    const name = truncateText(fields.peek("title"), MAX_TITLE_LENGTH);
    const item = { name, location: getFeatureLocation(feature, featureIndex++) };
    const report = (reason: ImportIssueReason, detail = "") => {
      plan.issues.push({ reason, item, detail: truncateText(detail, MAX_DETAIL_LENGTH) });
    };

    const geometries = getGeometries(feature, fields);
    geometryCount += geometries.length;
    assertItemCount(geometryCount);
    if (geometries.length === 0) report("noGeometry");
    if (geometries.length > 1) report("splitIntoParts", i18n.t("importing.partCount", { count: geometries.length }));
    for (const geometry of geometries) {
      // Each part takes the properties that suit its own type of record.
      const partFields = geometries.length === 1 ? fields : new FeatureFields(feature.properties);
      await planGeometry(
        plan,
        { document, item, fields: partFields, links: feature.links, report },
        geometry,
        checkpoint,
      );
      await checkpoint(featureIndex / featureCount);
    }
    if (geometries.length === 0) await checkpoint();
  }
}
