import { MAX_NOTES_LENGTH } from "@/data/entities/fields";

import { assertItemCount } from "../import/limits";
import { scaleCheckpoint, type ProgressCheckpoint } from "../import/progress-checkpoint";
import { createRefusal } from "../import/refusal";
import type { SourceDocument, SourceFeature, SourceProperty } from "../import/source-feature";
import { readGeoJsonGeometries } from "./geojson-geometry-reader";
import { readJson } from "./json-reader";
import { isJsonObject, toJsonArray, toJsonObject, toJsonText, type JsonObject } from "./json-values";

// WGS 84, and the systems that differ from it by less than a phone's accuracy: ETRS89, NAD83, GDA, NZGD2000, SIRGAS, JGD.
const GEOGRAPHIC_CRS_PATTERN = /(?:CRS:?8[34]|\b(?:4326|4979|4258|4269|4617|6318|4283|7844|4167|4674|4612|6668))$/i;
const STANDARD_MEMBERS = new Set(["type", "geometry", "properties", "bbox", "crs", "coordinates", "geometries"]);

/** Files from before RFC 7946 may name another coordinate system. */
function assertGeographicCrs({ crs }: JsonObject): void {
  const { name, code, href } = toJsonObject(toJsonObject(crs).properties);
  const crsName = toJsonText(name ?? code ?? href ?? crs);
  if (crsName !== "" && !GEOGRAPHIC_CRS_PATTERN.test(crsName)) {
    throw createRefusal("otherCoordinateSystem", { name: crsName.slice(0, 100) });
  }
}

function formatValue(value: unknown): string {
  if (!Array.isArray(value)) return isJsonObject(value) ? JSON.stringify(value) : toJsonText(value);
  return value.slice(0, MAX_NOTES_LENGTH).map(formatValue).join("; ");
}

async function readFeature(value: unknown, checkpoint: ProgressCheckpoint): Promise<SourceFeature> {
  const feature = toJsonObject(value);
  const isBareGeometry = "coordinates" in feature || "geometries" in feature;
  const sourceProperties = toJsonObject(feature.properties);
  assertGeographicCrs(feature);
  assertGeographicCrs(toJsonObject(feature.geometry));
  const properties = Object.keys(sourceProperties)
    .filter((name) => name !== "coordinateProperties" && name !== "coordTimes")
    .map((name): SourceProperty => [name, formatValue(sourceProperties[name])]);
  // The ID, and values that a tool wrote beside `properties` instead of inside.
  for (const name of Object.keys(feature)) {
    if (!STANDARD_MEMBERS.has(name) && !(name in sourceProperties)) properties.push([name, formatValue(feature[name])]);
  }
  const geometries = await readGeoJsonGeometries(
    isBareGeometry ? feature : feature.geometry,
    sourceProperties,
    checkpoint,
  );
  return { geometries, properties, links: [] };
}

/** Reads a feature collection, an array of features, one feature or one geometry. */
export async function readGeoJson(text: string, checkpoint: ProgressCheckpoint): Promise<SourceDocument> {
  const json = await readJson(text, scaleCheckpoint(checkpoint, 0, 0.7));
  const root = toJsonObject(json);
  assertGeographicCrs(root);
  const members = "features" in root ? toJsonArray(root.features) : Array.isArray(json) ? toJsonArray(json) : [root];
  if (members.length > 0 && !members.some((member) => isJsonObject(member) && "type" in member)) {
    throw createRefusal("unsupportedFormat");
  }

  assertItemCount(members.length);

  const features: SourceFeature[] = [];
  const featureCheckpoint = scaleCheckpoint(checkpoint, 0.7, 1);
  for (const member of members) {
    features.push(await readFeature(member, checkpoint));
    await featureCheckpoint(features.length / members.length);
  }
  const description = toJsonText(toJsonObject(root.expedition).description ?? root.description);
  return { name: toJsonText(root.name), description, isUtcByDefault: false, features };
}
