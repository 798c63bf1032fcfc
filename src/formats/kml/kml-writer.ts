import type { Log } from "@/data/entities/log";
import type { Media } from "@/data/entities/media";
import type { Zone, ZoneShape } from "@/data/entities/zone";
import type { Coordinate } from "@/data/geo";
import type { PointTemplate } from "@/data/point-template";
import { i18n } from "@/i18n";
import { toCounterclockwiseRing } from "@/utils/geo/antimeridian";

import { getRecordMedia, listSegmentsWithPoints, type ExportSource, type ExportTrail } from "../export/export-source";
import { formatDecimal } from "../export/format-decimal";
import {
  getExpeditionFields,
  getLogFields,
  getTrailFields,
  getZoneFields,
  type RecordFields,
} from "../export/record-fields";
import { writeSegment, type SegmentSyntax } from "../export/segment-writer";
import type { TextSink } from "../export/sinks";
import { formatFieldElements, formatTextElement, XML_DECLARATION } from "../xml/xml-writer";
import { formatDescription } from "./kml-description-writer";
import { formatStyles, getZoneStyleId } from "./kml-style-writer";

const LINE_OPENING = "<LineString><tessellate>1</tessellate><coordinates>";
const LINE_CLOSING = "</coordinates></LineString>";

function createLineSyntax(parts: PointTemplate["parts"]): SegmentSyntax {
  return { opening: LINE_OPENING, point: { parts, separator: " " }, closing: LINE_CLOSING, isLine: true };
}

const LINE_2D_SYNTAX = createLineSyntax([{ value: "lon" }, ",", { value: "lat" }]);
const LINE_3D_SYNTAX = createLineSyntax([...LINE_2D_SYNTAX.point.parts, ",", { value: "altitudeM" }]);

function formatDataElement(name: string, content: string): string {
  return `<Data name="${name}"><value>${content}</value></Data>`;
}

function formatExtendedData(fields: RecordFields): string {
  return `<ExtendedData>${formatFieldElements(fields, formatDataElement)}</ExtendedData>`;
}

function formatTuple(coordinate: Coordinate): string {
  return `${formatDecimal(coordinate[0])},${formatDecimal(coordinate[1])}`;
}

function formatZoneGeometry({ geometryType, coordinates }: ZoneShape): string {
  if (geometryType === "line") return LINE_OPENING + coordinates.map(formatTuple).join(" ") + LINE_CLOSING;
  const tuples = toCounterclockwiseRing(coordinates).map(formatTuple).join(" ");
  return (
    "<Polygon><tessellate>1</tessellate><outerBoundaryIs><LinearRing>" +
    `<coordinates>${tuples}</coordinates></LinearRing></outerBoundaryIs></Polygon>`
  );
}

/** The media that a balloon can show: none, unless the files are exported too. */
function getShownMedia(source: ExportSource, recordId: string): readonly Media[] {
  return source.hasMediaFiles ? getRecordMedia(source, recordId) : [];
}

function formatLogPlacemark(source: ExportSource, log: Log, categoryLabel: string): string {
  const fields = getLogFields(log, getRecordMedia(source, log.id));
  const species = log.speciesName && log.count !== null ? `${log.speciesName} × ${log.count}` : log.speciesName;
  return (
    `<Placemark>${formatTextElement("name", log.title)}` +
    formatDescription([log.title, categoryLabel, species, log.notes], getShownMedia(source, log.id)) +
    `<TimeStamp><when>${fields.observedAt}</when></TimeStamp><styleUrl>#log-${log.category}</styleUrl>` +
    formatExtendedData(fields) +
    `<Point><coordinates>${formatTuple([log.lon, log.lat])}</coordinates></Point></Placemark>\n`
  );
}

function formatZonePlacemark(source: ExportSource, zone: Zone, kindLabel: string): string {
  return (
    `<Placemark>${formatTextElement("name", zone.name)}` +
    formatDescription([zone.name, kindLabel, zone.notes], getShownMedia(source, zone.id)) +
    `<styleUrl>#${getZoneStyleId(zone.colour)}</styleUrl>` +
    formatExtendedData(getZoneFields(zone, getRecordMedia(source, zone.id))) +
    `${formatZoneGeometry(zone)}</Placemark>\n`
  );
}

async function writeTrailPlacemark(source: ExportSource, write: TextSink, exportTrail: ExportTrail): Promise<void> {
  const fields = getTrailFields(exportTrail.trail);
  await write(
    `<Placemark>${formatTextElement("name", fields.name)}${formatDescription([fields.name, fields.notes])}` +
      `<TimeSpan><begin>${fields.startedAt}</begin>${formatTextElement("end", fields.endedAt ?? "")}</TimeSpan>` +
      `<styleUrl>#trail</styleUrl>${formatExtendedData(fields)}`,
  );
  const segments = listSegmentsWithPoints(exportTrail);
  if (segments.length > 0) {
    await write("<MultiGeometry>");
    for (const segment of segments) {
      // A reader takes a missing altitude among others for 0 m.
      await writeSegment(source, write, segment, segment.hasAltitudes ? LINE_3D_SYNTAX : LINE_2D_SYNTAX);
    }
    await write("</MultiGeometry>");
  }
  await write("</Placemark>\n");
}

export async function writeKml(source: ExportSource, write: TextSink): Promise<void> {
  async function writeFolder(name: string, placemarkCount: number, writePlacemarks: () => Promise<void>) {
    if (placemarkCount === 0) return;
    await write(`<Folder><name>${name}</name>\n`);
    await writePlacemarks();
    await write("</Folder>\n");
  }

  const { expedition, trails } = source;
  const categoryLabels = i18n.t("common.logCategory", { returnObjects: true });
  const kindLabels = i18n.t("common.zoneKind", { returnObjects: true });
  await write(
    `${XML_DECLARATION}<kml xmlns="http://www.opengis.net/kml/2.2">\n<Document>` +
      `${formatTextElement("name", expedition.name)}${formatDescription([expedition.description])}\n` +
      `${formatStyles(source.zoneColours)}${formatExtendedData(getExpeditionFields(expedition))}\n`,
  );
  await writeFolder("Logs", source.logCount, () =>
    source.forEachLog((log) => write(formatLogPlacemark(source, log, categoryLabels[log.category]))),
  );
  await writeFolder("Zones", source.zoneCount, () =>
    source.forEachZone((zone) => write(formatZonePlacemark(source, zone, kindLabels[zone.kind]))),
  );
  await writeFolder("Trails", trails.length, async () => {
    for (const trail of trails) await writeTrailPlacemark(source, write, trail);
  });
  await write("</Document>\n</kml>\n");
}
