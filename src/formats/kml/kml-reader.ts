import { getPropertyRole } from "../import/field-names";
import { assertItemCount } from "../import/limits";
import { scaleCheckpoint, type ProgressCheckpoint } from "../import/progress-checkpoint";
import type { SourceDocument, SourceFeature } from "../import/source-feature";
import { readDescription } from "../xml/html-reader";
import { findChild, getAttribute, getChildText, listLeaves, type XmlElement } from "../xml/xml-element";
import { readXml } from "../xml/xml-reader";
import { readKmlGeometries } from "./kml-geometry-reader";

const OVERLAY_ELEMENTS = new Set(["GroundOverlay", "ScreenOverlay", "PhotoOverlay", "NetworkLink", "Tour"]);
const PROPERTY_ELEMENTS = new Set(["name", "address", "phoneNumber", "Snippet", "TimeStamp", "TimeSpan"]);

type Content = Pick<SourceFeature, "properties" | "links">;

function addExtendedData(content: Content, element: XmlElement): void {
  if (element.name === "Data") {
    const name = getAttribute(element, "name");
    // A name that fills no field is often a code, which the display name spells out.
    const label = getPropertyRole(name).field ? name : getChildText(element, "displayName") || name;
    content.properties.push([label, getChildText(element, "value")]);
  } else if (element.name === "SimpleData") {
    // Avenza Maps links its photos with HTML here.
    const { text, links } = readDescription(element.text);
    content.properties.push([getAttribute(element, "name"), text]);
    content.links.push(...links);
  } else if (element.children.length === 0) {
    content.properties.push([element.name, element.text]);
  } else {
    for (const child of element.children) addExtendedData(content, child);
  }
}

function readContent({ children }: XmlElement): Content {
  const content: Content = { properties: [], links: [] };
  for (const child of children) {
    if (child.name === "ExtendedData") addExtendedData(content, child);
    if (!PROPERTY_ELEMENTS.has(child.name)) continue;
    for (const { name, text } of listLeaves(child)) content.properties.push([name, text]);
  }
  return content;
}

async function readFeature(
  element: XmlElement,
  parent: XmlElement,
  checkpoint: ProgressCheckpoint,
): Promise<SourceFeature> {
  const { properties, links: dataLinks } = readContent(element);
  if (OVERLAY_ELEMENTS.has(element.name)) {
    return { geometries: [{ type: "unreadable", reason: "overlay", detail: "" }], properties, links: [] };
  }
  const { text, links } = readDescription(getChildText(element, "description"));
  properties.push(["description", text]);
  if (parent.name === "Folder") properties.push(["folder", getChildText(parent, "name")]);
  return { geometries: await readKmlGeometries(element, checkpoint), properties, links: [...links, ...dataLinks] };
}

export async function readKml(text: string, checkpoint: ProgressCheckpoint): Promise<SourceDocument> {
  const items: { element: XmlElement; parent: XmlElement }[] = [];
  const document = await readXml(text, scaleCheckpoint(checkpoint, 0, 0.6), (element, parent) => {
    const isItem = element.name === "Placemark" || OVERLAY_ELEMENTS.has(element.name);
    if (isItem) items.push({ element, parent });
    assertItemCount(items.length);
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
