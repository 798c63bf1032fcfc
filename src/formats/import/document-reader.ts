import { formatByteSize } from "@/utils/format/measurements";

import { readCsv } from "../csv/csv-reader";
import { readGeoJson } from "../geojson/geojson-reader";
import { readGpx } from "../gpx/gpx-reader";
import { readKml } from "../kml/kml-reader";
import { MAX_TEXT_FILE_BYTES } from "./limits";
import { scaleCheckpoint, type ProgressCheckpoint } from "./progress-checkpoint";
import { createRefusal } from "./refusal";
import type { SourceDocument } from "./source-feature";
import { readText, type ByteStream } from "./text-reader";

const SIGNATURE_SEARCH_LENGTH = 64 * 1024;
const XML_ROOT_PATTERN = /<(?:\w+:)?(gpx|kml|Document|Folder|Placemark)[\s/>]/;
const JSON_PATTERN = /^\{\s*["}]|^\[\s*[[{\]]|\{\s*"type"\s*:\s*"FeatureCollection"/;

/** Goes by content, because mail and chat apps change file extensions. */
function selectReader(text: string): typeof readGpx {
  const leadingText = text.slice(0, SIGNATURE_SEARCH_LENGTH).trimStart();
  if (leadingText === "") throw createRefusal("emptyFile");
  if (!leadingText.startsWith("<")) return JSON_PATTERN.test(leadingText) ? readGeoJson : readCsv;
  const rootName = XML_ROOT_PATTERN.exec(leadingText)?.[1];
  if (rootName === undefined) throw createRefusal("unsupportedFormat");
  return rootName === "gpx" ? readGpx : readKml;
}

export function assertTextSize(byteSize: number): void {
  if (byteSize > MAX_TEXT_FILE_BYTES) throw createRefusal("tooLarge", { max: formatByteSize(MAX_TEXT_FILE_BYTES) });
}

/** Reads a GPX, KML, GeoJSON or CSV file. */
export async function readDocument(
  stream: ByteStream,
  byteSize: number,
  checkpoint: ProgressCheckpoint,
): Promise<SourceDocument> {
  assertTextSize(byteSize);
  const text = await readText(stream, byteSize, scaleCheckpoint(checkpoint, 0, 0.15));
  return selectReader(text)(text, scaleCheckpoint(checkpoint, 0.15, 1));
}
