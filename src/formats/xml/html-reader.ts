import { decodeEntities } from "./xml-element";

/** Far more than the notes can hold, so the cut is reported there. */
const MAX_HTML_LENGTH = 200_000;

const HTML_TAG_PATTERN =
  /<\/?(?:a|b|br|div|em|font|h\d|hr|html|i|img|li|p|pre|span|strong|table|td|u)(?:\s[^<>]*)?\/?>/i;
const HIDDEN_CONTENT_PATTERN = /<!--[\s\S]*?(?:-->|$)|<(script|style|head)\b[\s\S]*?(?:<\/\1>|$)/gi;
const LINK_PATTERN = /\s(?:href|src)\s*=\s*(?:"([^"]*)"|'([^']*)')/gi;
const CELL_BOUNDARY_PATTERN = /<\/t[dh]>\s*<t[dh]\b[^<>]*>/gi;
const LINE_BREAK_PATTERN = /<\/?(?:br|p|div|tr|li|dt|dd|h\d|hr|table|blockquote)\b[^<>]*>/gi;
const TAG_PATTERN = /<\/?[a-z!?][^<>]*>/gi;

export interface Description {
  text: string;
  links: string[];
}

/** Converts a description in HTML to plain text and its links. A description without HTML tags stays as it is. */
export function readDescription(description: string): Description {
  const source = description.slice(0, MAX_HTML_LENGTH);
  if (!HTML_TAG_PATTERN.test(source)) return { text: source, links: [] };
  const html = source.replace(HIDDEN_CONTENT_PATTERN, "");
  const links = Array.from(html.matchAll(LINK_PATTERN), (match) => decodeEntities(match[1] ?? match[2] ?? ""));
  const lines = html
    .replace(/\s+/g, " ")
    .replace(CELL_BOUNDARY_PATTERN, ": ")
    .replace(LINE_BREAK_PATTERN, "\n")
    .replace(TAG_PATTERN, "")
    .split("\n")
    .map((line) => decodeEntities(line).trim());
  return { text: lines.filter((line) => line !== "").join("\n"), links };
}
