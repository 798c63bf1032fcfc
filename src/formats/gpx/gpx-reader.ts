import { parseDecimal } from "../import/parse-decimal";
import { parsePointTime } from "../import/parse-time";
import type { ProgressCheckpoint } from "../import/progress-checkpoint";
import {
  createSourcePoint,
  type SourceDocument,
  type SourceFeature,
  type SourceGeometry,
  type SourcePoint,
} from "../import/source-feature";
import { readDescription } from "../xml/html-reader";
import { findChild, getAttribute, getChildText, listLeaves, type XmlElement } from "../xml/xml-element";
import { readXml } from "../xml/xml-reader";

const USUAL_POSITION_PATTERN = /^\s+lat="([^"&]*)"\s+lon="([^"&]*)"/;

function readPosition(element: XmlElement): SourcePoint {
  // One match instead of two attribute scans, since most of a file is track points in this form.
  const match = USUAL_POSITION_PATTERN.exec(element.attributeText);
  return createSourcePoint(
    parseDecimal(match?.[2] ?? getAttribute(element, "lon")),
    parseDecimal(match?.[1] ?? getAttribute(element, "lat")),
  );
}

function readTrackPoint(element: XmlElement): SourcePoint {
  const point = readPosition(element);
  element.children.forEach((child) => {
    if (child.name === "time") {
      point.recordedAt = parsePointTime(child.text);
    } else if (child.name === "ele") {
      const altitudeM = parseDecimal(child.text);
      if (Number.isFinite(altitudeM)) point.altitudeM = altitudeM;
    } else if (child.name === "extensions") {
      const accuracyM = parseDecimal(getChildText(child, "accuracyM"));
      if (accuracyM >= 0 && accuracyM < Infinity) point.accuracyM = accuracyM;
    }
  });
  return point;
}

/** Locus Map writes a whole marker image where the name of a symbol belongs. */
function isEmbeddedIcon({ name, text }: XmlElement): boolean {
  return name === "sym" && text.includes(";base64,");
}

function readFeature(element: XmlElement, geometry: SourceGeometry): SourceFeature {
  const feature: SourceFeature = { geometries: [geometry], properties: [], links: [] };
  for (const child of element.children) {
    if (child.name === "link" || child.name === "url") {
      feature.links.push(getAttribute(child, "href") || child.text.trim());
    } else if (child.name === "desc") {
      const { text, links } = readDescription(child.text);
      feature.properties.push(["description", text]);
      feature.links.push(...links);
    } else if (!isEmbeddedIcon(child)) {
      for (const { name, text } of listLeaves(child)) feature.properties.push([name, text]);
    }
  }
  return feature;
}

/** Reads GPX 1.0 and 1.1, with their elements in any order. */
export async function readGpx(text: string, checkpoint: ProgressCheckpoint): Promise<SourceDocument> {
  const features: SourceFeature[] = [];
  const routePointNames: string[] = [];
  let points: SourcePoint[] = [];
  let segments: SourcePoint[][] = [];

  function takePoints(): SourcePoint[] {
    const takenPoints = points;
    points = [];
    return takenPoints;
  }

  // Each element becomes plain values as it ends, so the tree never holds more than one item.
  function consumeElement(element: XmlElement): boolean {
    switch (element.name) {
      case "trkpt":
        points.push(readTrackPoint(element));
        return true;
      case "rtept":
        points.push(readPosition(element));
        routePointNames.push(getChildText(element, "name"));
        return true;
      case "trkseg":
        segments.push(takePoints());
        return true;
      case "trk":
        // Some tools leave out <trkseg>.
        features.push(readFeature(element, { type: "track", segments: [...segments, takePoints()] }));
        segments = [];
        return true;
      case "rte": {
        const route = readFeature(element, { type: "line", points: takePoints() });
        const names = routePointNames.splice(0).filter((name) => name !== "");
        route.properties.push(["via", names.join("; ")]);
        features.push(route);
        return true;
      }
      case "wpt":
        features.push(readFeature(element, { type: "point", point: readPosition(element) }));
        return true;
      default:
        return false;
    }
  }

  const root = findChild(await readXml(text, checkpoint, consumeElement), "gpx");
  // Some tools leave out <trk> as well.
  if (segments.length > 0 || points.length > 0) {
    features.push({ geometries: [{ type: "track", segments: [...segments, points] }], properties: [], links: [] });
  }
  // GPX 1.0 has no <metadata>.
  const metadata = findChild(root, "metadata") ?? root;
  return {
    name: getChildText(metadata, "name"),
    description: getChildText(metadata, "desc"),
    isUtcByDefault: true,
    features,
  };
}
