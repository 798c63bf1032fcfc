export interface XmlElement {
  /** Without its namespace prefix: real files often omit or misspell the declarations. */
  name: string;
  /** The unparsed attributes of the start tag; read them with `getAttribute`. */
  attributeText: string;
  /** The element's own text, with entities decoded. */
  text: string;
  children: XmlElement[];
}

const ENTITY_PATTERN = /&(?:#x([\da-f]{1,6})|#(\d{1,7})|([a-z]{2,6}));/gi;
const ATTRIBUTE_PATTERN = /([^\s=]+)(?:\s*=\s*(?:"([^"]*)"|'([^']*)'|([^\s"']+)))?/g;
const MAX_CODE_POINT = 0x10ffff;
/** Bounds the time that one text takes. No field keeps this much, so what follows is cut or refused anyway. */
const MAX_DECODED_LENGTH = 500_000;

// XML's five, and the HTML ones that descriptions use most.
const NAMED_ENTITIES = new Map(
  Object.entries({
    amp: "&",
    lt: "<",
    gt: ">",
    quot: '"',
    apos: "'",
    nbsp: " ",
    deg: "°",
    ndash: "–",
    mdash: "—",
    lsquo: "‘",
    rsquo: "’",
    ldquo: "“",
    rdquo: "”",
    hellip: "…",
    plusmn: "±",
    micro: "µ",
    euro: "€",
    szlig: "ß",
    aelig: "æ",
    AElig: "Æ",
    oslash: "ø",
    Oslash: "Ø",
  }),
);
/** HTML names an accented letter by the letter and its mark, as in `&eacute;`. */
const COMBINING_MARKS = new Map(
  Object.entries({
    grave: "\u0300",
    acute: "\u0301",
    circ: "\u0302",
    tilde: "\u0303",
    uml: "\u0308",
    ring: "\u030a",
    caron: "\u030c",
    cedil: "\u0327",
  }),
);

function decodeNamedEntity(name: string): string | undefined {
  const mark = COMBINING_MARKS.get(name.slice(1));
  return mark ? `${name.charAt(0)}${mark}`.normalize("NFC") : NAMED_ENTITIES.get(name);
}

/** Leaves an unknown entity and a bare ampersand as they are. */
export function decodeEntities(text: string): string {
  if (!text.includes("&")) return text;
  if (text.length > MAX_DECODED_LENGTH)
    return decodeEntities(text.slice(0, MAX_DECODED_LENGTH)) + text.slice(MAX_DECODED_LENGTH);
  return text.replace(ENTITY_PATTERN, (entity, hexadecimal?: string, decimal?: string, name?: string) => {
    if (name) return decodeNamedEntity(name) ?? entity;
    const codePoint = hexadecimal ? parseInt(hexadecimal, 16) : Number(decimal);
    return codePoint > 0 && codePoint <= MAX_CODE_POINT ? String.fromCodePoint(codePoint) : entity;
  });
}

/** Returns an empty string for a missing attribute. */
export function getAttribute({ attributeText }: XmlElement, name: string): string {
  ATTRIBUTE_PATTERN.lastIndex = 0;
  for (let match; (match = ATTRIBUTE_PATTERN.exec(attributeText));) {
    if (match[1] === name) return decodeEntities(match[2] ?? match[3] ?? match[4] ?? "");
  }
  return "";
}

export function findChild(element: XmlElement | undefined, name: string): XmlElement | undefined {
  return element?.children.find((child) => child.name === name);
}

export function filterChildren(element: XmlElement, name: string): XmlElement[] {
  return element.children.filter((child) => child.name === name);
}

/** Returns an empty string for a missing child. */
export function getChildText(element: XmlElement | undefined, name: string): string {
  return findChild(element, name)?.text.trim() ?? "";
}

/** The elements without children at or below `element`, in document order. */
export function listLeaves(element: XmlElement): XmlElement[] {
  return element.children.length === 0 ? [element] : element.children.flatMap(listLeaves);
}
