const NAMED_CHARACTERS = new Map([
  ["amp", "&"],
  ["lt", "<"],
  ["gt", ">"],
  ["quot", '"'],
  ["apos", "'"],
  ["nbsp", " "],
  ["copy", "©"],
  ["reg", "®"],
  ["ndash", "–"],
  ["mdash", "—"],
]);

const MAX_CODE_POINT = 0x10ffff;

function decodeReference(reference: string, name: string): string {
  if (!name.startsWith("#")) return NAMED_CHARACTERS.get(name) ?? reference;
  // "#169" and "#xA9" become the number literals "0169" and "0xA9".
  const codePoint = Number(name.replace("#", "0"));
  return codePoint <= MAX_CODE_POINT ? String.fromCodePoint(codePoint) : reference;
}

/** One line of text from a short HTML fragment, such as a map's attribution. The result is never rendered as HTML. */
export function convertHtmlToPlainText(html: string): string {
  return html
    .replace(/<br\s*\/?>/gi, " ")
    .replace(/<\/?[a-z][^<>]*>/gi, "")
    .replace(/&(#?\w+);/g, decodeReference)
    .replace(/\s+/g, " ")
    .trim();
}
