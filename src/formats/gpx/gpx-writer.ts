import type { Log } from "@/data/entities/log";
import type { Media } from "@/data/entities/media";

import { getRecordMedia, listSegmentsWithPoints, type ExportSource } from "../export/export-source";
import { formatDecimal } from "../export/format-decimal";
import {
  formatInstant,
  getExpeditionFields,
  getLogFields,
  getTrailFields,
  type RecordFields,
} from "../export/record-fields";
import { writeSegment, type SegmentSyntax } from "../export/segment-writer";
import type { TextSink } from "../export/sinks";
import { escapeXml, formatFieldElements, formatTextElement, XML_DECLARATION } from "../xml/xml-writer";

const ROOT_TAG =
  '<gpx version="1.1" creator="Fieldfare" xmlns="http://www.topografix.com/GPX/1/1" xmlns:ff="urn:fieldfare:gpx:1">\n';

const TRACK_SEGMENT_SYNTAX: SegmentSyntax = {
  opening: "<trkseg>\n",
  point: {
    parts: [
      { prefix: '<trkpt lat="', value: "lat" },
      { prefix: '" lon="', value: "lonBelow180", suffix: '">' },
      { prefix: "<ele>", value: "altitudeM", suffix: "</ele>" },
      { prefix: "<time>", value: "time", suffix: "</time>" },
      { prefix: "<extensions><ff:accuracyM>", value: "accuracyM", suffix: "</ff:accuracyM></extensions>" },
      "</trkpt>",
    ],
    separator: "\n",
  },
  closing: "\n</trkseg>\n",
  isLine: false,
};

function formatExtensions(fields: RecordFields): string {
  return `<extensions>${formatFieldElements(fields, (name, content) => `<ff:${name}>${content}</ff:${name}>`)}</extensions>`;
}

function formatNameAndDescription(name: string, description: string): string {
  return formatTextElement("name", name) + formatTextElement("desc", description);
}

function formatWaypoint(log: Log, media: readonly Media[]): string {
  const fields = getLogFields(log, media);
  return (
    `<wpt lat="${formatDecimal(log.lat)}" lon="${formatDecimal(log.lon === 180 ? -180 : log.lon)}">` +
    `<time>${fields.observedAt}</time>` +
    formatNameAndDescription(log.title, log.notes) +
    fields.media.map((entryName) => `<link href="${escapeXml(entryName)}"/>`).join("") +
    `<type>${log.category}</type>${formatExtensions(fields)}</wpt>\n`
  );
}

export async function writeGpx(source: ExportSource, write: TextSink): Promise<void> {
  const { expedition, capturedAt } = source;
  await write(
    `${XML_DECLARATION}${ROOT_TAG}<metadata>${formatNameAndDescription(expedition.name, expedition.description)}` +
      `<time>${formatInstant(capturedAt)}</time>${formatExtensions(getExpeditionFields(expedition))}</metadata>\n`,
  );
  await source.forEachLog((log) => write(formatWaypoint(log, getRecordMedia(source, log.id))));
  for (const exportTrail of source.trails) {
    const { trail } = exportTrail;
    await write(
      `<trk>${formatNameAndDescription(trail.name, trail.notes)}${formatExtensions(getTrailFields(trail))}\n`,
    );
    for (const segment of listSegmentsWithPoints(exportTrail)) {
      await writeSegment(source, write, segment, TRACK_SEGMENT_SYNTAX);
    }
    await write("</trk>\n");
  }
  await write("</gpx>\n");
}
