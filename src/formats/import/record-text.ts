import { MAX_NOTES_LENGTH, MAX_TITLE_LENGTH } from "@/data/entities/fields";

import type { RecordContext } from "./import-plan";
import { truncateText } from "./truncate-text";

/** Longer identifiers are hashes or UUIDs, which mean nothing to a reader. */
const MAX_IDENTIFIER_LENGTH = 20;

/** `Waypoint P12` for an item without a name whose ID is `P12`. */
export function getDefaultTitle({ fields }: RecordContext, label: string): string {
  const identifier = fields.peek("identifier");
  return identifier === "" || identifier.length > MAX_IDENTIFIER_LENGTH ? label : `${label} ${identifier}`;
}

/** Call this after taking every other field: the notes receive the properties that remain. */
export function takeTitleAndNotes(
  { fields, report }: RecordContext,
  defaultTitle: string,
): { title: string; notes: string } {
  const fullTitle = (fields.take("title", (text) => text) ?? defaultTitle).replace(/\n\s*/g, " ");
  const paragraphs = [...fields.takeAll("notes"), fields.listRemainingLines().join("\n")];
  if (fullTitle.length > MAX_TITLE_LENGTH) {
    report("titleShortened");
    paragraphs.unshift(fullTitle);
  }
  const notes = paragraphs.filter((paragraph) => paragraph !== "").join("\n\n");
  if (notes.length > MAX_NOTES_LENGTH) report("notesCut");
  return { title: truncateText(fullTitle, MAX_TITLE_LENGTH), notes: truncateText(notes, MAX_NOTES_LENGTH) };
}
