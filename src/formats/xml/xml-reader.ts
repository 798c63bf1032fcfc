import { MAX_NESTING_DEPTH } from "../import/limits";
import { CHECKPOINT_INTERVAL, type ProgressCheckpoint } from "../import/progress-checkpoint";
import { createRefusal } from "../import/refusal";
import { getLineNumber } from "../import/text-reader";
import { decodeEntities, type XmlElement } from "./xml-element";

/** Called when an element ends. Returns true if it consumed the element, which then stays out of the tree. */
export type ElementConsumer = (element: XmlElement, parent: XmlElement) => boolean;

// Groups: qualified name, attributes, and the text when a plain end tag follows it.
const START_TAG_PATTERN =
  /<([^\s/<>"'=\d][^\s/<>]*)([\s/][^<>"']*(?:(?:"[^"]*"|'[^']*')[^<>"']*)*)?>(?:([^<]*)<\/\1>)?/y;

const CDATA_MARKER_PATTERN = /<!\[CDATA\[|\]\]>/g;

/** Free text, in which tools leave HTML and stray angle brackets unescaped. */
const FREE_TEXT_ELEMENTS = new Set(["name", "desc", "cmt", "description", "value"]);

/** A resumable parser: the DOM libraries parse a whole document in one task, which takes seconds on a phone. */
class XmlParser {
  readonly document: XmlElement = { name: "", attributeText: "", text: "", children: [] };
  index = 0;
  private current = this.document;
  private readonly ancestors: XmlElement[] = [];

  constructor(
    private readonly source: string,
    private readonly consumeElement: ElementConsumer,
  ) {}

  /** Reads up to `tagCount` tags. Returns false at the end of the document. */
  readTags(tagCount: number): boolean {
    const { source } = this;
    for (let tagIndex = 0; tagIndex < tagCount; tagIndex++) {
      const tagStart = source.indexOf("<", this.index);
      if (tagStart === -1) {
        if (this.ancestors.length > 0) throw createRefusal("truncated");
        return false;
      }
      if (tagStart > this.index && this.current.children.length === 0) {
        this.current.text += decodeEntities(source.slice(this.index, tagStart));
      }
      this.index = tagStart;
      const marker = source[tagStart + 1];
      if (marker === "/") this.readEndTag();
      else if (marker === "!") this.readDeclaration();
      else if (marker === "?") this.readUntil(">");
      else this.readStartTag();
    }
    return true;
  }

  /** Returns the source up to `terminator`, and moves past both. */
  private readUntil(terminator: string): string {
    const end = this.source.indexOf(terminator, this.index);
    if (end === -1) throw createRefusal("truncated");
    const content = this.source.slice(this.index, end);
    this.index = end + terminator.length;
    return content;
  }

  private createSyntaxRefusal(): Error {
    if (!this.source.includes(">", this.index) && this.source.includes("<", this.index)) {
      return createRefusal("truncated");
    }
    return createRefusal("malformedXml", { line: getLineNumber(this.source, this.index) });
  }

  private readDeclaration(): void {
    if (this.source.startsWith("<![CDATA[", this.index)) {
      this.current.text += this.readUntil("]]>").slice("<![CDATA[".length);
    } else if (this.source.startsWith("<!--", this.index)) {
      this.readUntil("-->");
    } else if (this.readUntil(">").includes("<!ENTITY")) {
      throw createRefusal("xmlEntities");
    }
  }

  private readStartTag(): void {
    START_TAG_PATTERN.lastIndex = this.index;
    const match = START_TAG_PATTERN.exec(this.source);
    if (!match) throw this.createSyntaxRefusal();
    if (this.ancestors.length >= MAX_NESTING_DEPTH) throw createRefusal("nestedTooDeeply", { max: MAX_NESTING_DEPTH });
    this.index = START_TAG_PATTERN.lastIndex;
    // Indexing avoids the iterator that destructuring allocates, which is slow without a JIT.
    const qualifiedName = match[1] ?? "";
    const attributeText = match[2] ?? "";
    const text = match[3];
    const name = qualifiedName.slice(qualifiedName.indexOf(":") + 1);
    const element = { name, attributeText, text: text ? decodeEntities(text) : "", children: [] };
    if (text !== undefined || attributeText.endsWith("/")) return this.appendElement(element);
    this.ancestors.push(this.current);
    this.current = element;
    if (FREE_TEXT_ELEMENTS.has(name)) this.readUnescapedMarkup(qualifiedName);
  }

  private readUnescapedMarkup(qualifiedName: string): void {
    if (this.source[this.source.indexOf("<", this.index) + 1] === "!") return;
    const end = this.source.indexOf(`</${qualifiedName}`, this.index);
    if (end === -1) throw createRefusal("truncated");
    const markup = this.source.slice(this.index, end);
    // The end tag that was found belongs to a later element.
    if (markup.includes(`<${qualifiedName}>`)) throw this.createSyntaxRefusal();
    this.current.text = decodeEntities(markup.replace(CDATA_MARKER_PATTERN, ""));
    this.index = end;
  }

  private readEndTag(): void {
    const tag = this.readUntil(">");
    const element = this.current;
    const parent = this.ancestors.pop();
    const name = tag.slice(Math.max(2, tag.indexOf(":") + 1)).trimEnd();
    if (!parent || name !== element.name) throw this.createSyntaxRefusal();
    this.current = parent;
    this.appendElement(element);
  }

  private appendElement(element: XmlElement): void {
    if (!this.consumeElement(element, this.current)) this.current.children.push(element);
  }
}

/** Returns a nameless element whose children are the root elements. It never expands a declared entity. */
export async function readXml(
  source: string,
  checkpoint: ProgressCheckpoint,
  consumeElement: ElementConsumer = () => false,
): Promise<XmlElement> {
  const parser = new XmlParser(source, consumeElement);
  while (parser.readTags(CHECKPOINT_INTERVAL)) await checkpoint(parser.index / source.length);
  return parser.document;
}
