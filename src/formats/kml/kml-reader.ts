import { scaleCheckpoint, type ProgressCheckpoint } from "../import/progress-checkpoint";
import type { SourceDocument, SourceFeature, SourceProperty } from "../import/source-feature";
import { readDescription } from "../xml/html-reader";
import { findChild, getAttribute, getChildText, listLeaves, type XmlElement } from "../xml/xml-element";
import { readXml } from "../xml/xml-reader";
import { readKmlGeometries } from "./kml-geometry-reader";

const OVERLAY_ELEMENTS = new Set(["GroundOverlay", "ScreenOverlay", "PhotoOverlay", "NetworkLink", "Tour"]);
const PROPERTY_ELEMENTS = new Set(["name", "address", "phoneNumber", "Snippet", "TimeStamp", "TimeSpan"]);

function readExtendedData(element: XmlElement): SourceProperty[] {
  if (element.name === "Data") return [[getAttribute(element, "name"), getChildText(element, "value")]];
  if (element.name === "SimpleData") return [[getAttribute(element, "name"), element.text]];
  return element.children.length === 0 ? [[element.name, element.text]] : element.children.flatMap(readExtendedData);
}

function readProperties({ children }: XmlElement): SourceProperty[] {
  return children.flatMap((child) => {
    if (child.name === "ExtendedData") return readExtendedData(child);
    return PROPERTY_ELEMENTS.has(child.name)
      ? listLeaves(child).map(({ name, text }): SourceProperty => [name, text])
      : [];
  });
}

async function readFeature(
  element: XmlElement,
  parent: XmlElement,
  checkpoint: ProgressCheckpoint,
): Promise<SourceFeature> {
  const properties = readProperties(element);
  if (OVERLAY_ELEMENTS.has(element.name)) {
    return { geometries: [{ type: "unreadable", reason: "overlay", detail: "" }], properties, links: [] };
  }
  const { text, links } = readDescription(getChildText(element, "description"));
  properties.push(["description", text]);
  if (parent.name === "Folder") properties.push(["folder", getChildText(parent, "name")]);
  return { geometries: await readKmlGeometries(element, checkpoint), properties, links };
}

export async function readKml(text: string, checkpoint: ProgressCheckpoint): Promise<SourceDocument> {
  const items: { element: XmlElement; parent: XmlElement }[] = [];
  const document = await readXml(text, scaleCheckpoint(checkpoint, 0, 0.6), (element, parent) => {
    const isItem = element.name === "Placemark" || OVERLAY_ELEMENTS.has(element.name);
    if (isItem) items.push({ element, parent });
    return isItem;
  });

  const features: SourceFeature[] = [];
  const featureCheckpoint = scaleCheckpoint(checkpoint, 0.6, 1);
  for (const { element, parent } of items) {
    features.push(await readFeature(element, parent, checkpoint));
    await featureCheckpoint(features.length / items.length);
  }
  const root = findChild(document, "kml") ?? document;
  const container = findChild(root, "Document") ?? findChild(root, "Folder");
  return {
    name: getChildText(container, "name"),
    description: readDescription(getChildText(container, "description")).text,
    isUtcByDefault: true,
    features,
  };
}
