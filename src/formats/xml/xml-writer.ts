import { formatField, type RecordFields } from "../export/record-fields";

export const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>\n';

// A parser turns a literal carriage return into a line feed, and an XML 1.1 parser does so with the other three too.
const CHARACTER_REFERENCES: Record<string, string> = {
  "&": "&amp;",
  "<": "&lt;",
  ">": "&gt;",
  '"': "&quot;",
  "\r": "&#13;",
  "\u0085": "&#133;",
  "\u2028": "&#8232;",
  "\u2029": "&#8233;",
};

// The keys above, and what XML 1.0 forbids even when escaped. With the u flag, only a lone surrogate matches.
const SPECIAL_CHARACTER_PATTERN = /[&<>"\u0085\u2028\u2029\0-\x08\v-\x1f\ud800-\udfff\ufffe\uffff]/gu;

function replaceSpecialCharacter(character: string): string {
  return CHARACTER_REFERENCES[character] ?? "";
}

/** Escapes text for an element or an attribute, and drops the characters that XML cannot hold. */
export function escapeXml(text: string): string {
  return text.search(SPECIAL_CHARACTER_PATTERN) === -1
    ? text
    : text.replace(SPECIAL_CHARACTER_PATTERN, replaceSpecialCharacter);
}

/** An element with text content, or nothing when `text` is empty. */
export function formatTextElement(tagName: string, text: string): string {
  return text === "" ? "" : `<${tagName}>${escapeXml(text)}</${tagName}>`;
}

/** Concatenates one element per field that has a value. `formatElement` receives the escaped value. */
export function formatFieldElements(
  fields: RecordFields,
  formatElement: (name: string, content: string) => string,
): string {
  let elements = "";
  for (const name in fields) {
    const content = formatField(fields[name], escapeXml);
    if (content !== null) elements += formatElement(name, content);
  }
  return elements;
}
