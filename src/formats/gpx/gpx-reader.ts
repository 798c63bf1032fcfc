import { assertItemCount } from "../import/limits";
import type { ProgressCheckpoint } from "../import/progress-checkpoint";
import type {
  SourceDocument,
  SourceFeature,
  SourceGeometry,
  SourcePoint,
  SourceProperty,
} from "../import/source-feature";
import { readDescription } from "../xml/html-reader";
import { findChild, getAttribute, getChildText, listLeaves, type XmlElement } from "../xml/xml-element";
import { readXml } from "../xml/xml-reader";
import { readPosition, TrackReader } from "./gpx-point-reader";

/** `Ford (deep after rain)`; empty for a route point without text. */
function describeRoutePoint(element: XmlElement): string {
  const name = getChildText(element, "name");
  const remark = getChildText(element, "desc") || getChildText(element, "cmt");
  return name === "" || remark === "" || remark === name ? name || remark : `${name} (${remark})`;
}

/** Some extensions are written as `<field name="depth" value="3"/>`. */
function readProperty(leaf: XmlElement): SourceProperty {
  if (leaf.attributeText === "") return [leaf.name, leaf.text];
  return [
    getAttribute(leaf, "name") || getAttribute(leaf, "key") || leaf.name,
    leaf.text || getAttribute(leaf, "value"),
  ];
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
      for (const leaf of listLeaves(child)) feature.properties.push(readProperty(leaf));
    }
  }
  return feature;
}

/** Reads GPX 1.0 and 1.1, with their elements in any order. */
export async function readGpx(text: string, checkpoint: ProgressCheckpoint): Promise<SourceDocument> {
  const features: SourceFeature[] = [];
  const trackReader = new TrackReader();
  const routePoints: SourcePoint[] = [];
  const routePointTexts: string[] = [];

  function addFeature(feature: SourceFeature): void {
    features.push(feature);
    assertItemCount(features.length);
  }

  // Each element becomes plain values as it ends, so the tree never holds more than one item.
  function consumeElement(element: XmlElement): boolean {
    switch (element.name) {
      case "trkpt":
        trackReader.addPoint(element);
        return true;
      case "rtept":
        routePoints.push(readPosition(element));
        routePointTexts.push(describeRoutePoint(element));
        return true;
      case "trkseg":
        trackReader.endSegment();
        return true;
      case "trk":
        addFeature(readFeature(element, trackReader.takeTrack()));
        return true;
      case "rte": {
        const route = readFeature(element, { type: "line", points: routePoints.splice(0) });
        const texts = routePointTexts.splice(0).filter((pointText) => pointText !== "");
        route.properties.push(["via", texts.join("; ")]);
        addFeature(route);
        return true;
      }
      case "wpt":
        addFeature(readFeature(element, { type: "point", point: readPosition(element) }));
        return true;
      default:
        return false;
    }
  }

  const root = findChild(await readXml(text, checkpoint, consumeElement), "gpx");
  // Some tools leave out <trk>.
  const looseTrack = trackReader.takeTrack();
  if (looseTrack.segments.length > 0) addFeature({ geometries: [looseTrack], properties: [], links: [] });
  // GPX 1.0 has no <metadata>.
  const metadata = findChild(root, "metadata") ?? root;
  return {
    name: getChildText(metadata, "name"),
    description: getChildText(metadata, "desc"),
    isUtcByDefault: true,
    features,
  };
}
