import type { PointPlaceholder } from "@/data/point-template";

import { getRecordMedia, listSegmentsWithPoints, type ExportSource, type ExportTrail } from "../export/export-source";
import { getExpeditionFields, getLogFields, getTrailFields, getZoneFields } from "../export/record-fields";
import { writeSegment, type SegmentSyntax } from "../export/segment-writer";
import type { TextSink } from "../export/sinks";
import { getZoneGeometry } from "../export/zone-geometry";

const COORDINATES_SYNTAX: SegmentSyntax = {
  opening: "[",
  point: { parts: ["[", { value: "lon" }, ",", { value: "lat" }, "]"], separator: "," },
  closing: "]",
  isLine: true,
  formatCrossing: ({ exitLon, lat }) => `,[${exitLon},${lat}]],[[${-exitLon},${lat}],`,
};

/** An array per line with one value per position, so that it is nested like the coordinates. */
function createValuesSyntax(placeholder: PointPlaceholder): SegmentSyntax {
  return {
    ...COORDINATES_SYNTAX,
    point: { parts: [{ ...placeholder, nullText: "null" }], separator: "," },
    formatCrossing: () => ",null],[null,",
  };
}

const TIMES_SYNTAX = createValuesSyntax({ prefix: '"', value: "time", suffix: '"' });
const ALTITUDES_SYNTAX = createValuesSyntax({ value: "altitudeM" });
const ACCURACIES_SYNTAX = createValuesSyntax({ value: "accuracyM" });

/** The JSON of a non-empty object without its closing brace, so that more members can be streamed after it. */
function formatUnclosedObject(members: object): string {
  return JSON.stringify(members).slice(0, -1);
}

async function writeTrailFeature(source: ExportSource, write: TextSink, exportTrail: ExportTrail): Promise<void> {
  const segments = listSegmentsWithPoints(exportTrail);
  async function writeLines(key: string, syntax: SegmentSyntax) {
    await write(`"${key}":[`);
    for (const [index, segment] of segments.entries()) {
      if (index > 0) await write(",");
      await writeSegment(source, write, segment, syntax);
    }
    await write("]");
  }

  await write('{"type":"Feature","geometry":');
  if (segments.length === 0) {
    await write("null");
  } else {
    await write('{"type":"MultiLineString",');
    await writeLines("coordinates", COORDINATES_SYNTAX);
    await write("}");
  }
  await write(`,"properties":${formatUnclosedObject(getTrailFields(exportTrail.trail))},"coordinateProperties":{`);
  await writeLines("times", TIMES_SYNTAX);
  await write(",");
  await writeLines("altitudesM", ALTITUDES_SYNTAX);
  await write(",");
  await writeLines("accuraciesM", ACCURACIES_SYNTAX);
  await write("}}}");
}

export async function writeGeoJson(source: ExportSource, write: TextSink): Promise<void> {
  let featureCount = 0;
  const beginFeature = () => (featureCount++ === 0 ? "\n" : ",\n");
  const writeFeature = (geometry: object, properties: object) =>
    write(beginFeature() + JSON.stringify({ type: "Feature", geometry, properties }));

  await write(`${formatUnclosedObject({ type: "FeatureCollection", name: source.expedition.name })},"features":[`);
  await source.forEachLog((log) =>
    writeFeature({ type: "Point", coordinates: [log.lon, log.lat] }, getLogFields(log, getRecordMedia(source, log.id))),
  );
  await source.forEachZone((zone) =>
    writeFeature(getZoneGeometry(zone), getZoneFields(zone, getRecordMedia(source, zone.id))),
  );
  for (const trail of source.trails) {
    await write(beginFeature());
    await writeTrailFeature(source, write, trail);
  }
  // After the features, since GDAL recognises the format by the first few kilobytes and a description can be longer.
  await write(`\n],"expedition":${JSON.stringify(getExpeditionFields(source.expedition))}}\n`);
}
