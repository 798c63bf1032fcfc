import { MAX_NOTES_LENGTH, MAX_TITLE_LENGTH } from "@/data/entities/fields";

import type { RecordContext } from "./import-plan";
import { truncateText } from "./truncate-text";

/** Call this after taking every other field: the notes receive the properties that remain. */
export function takeTitleAndNotes(
  { fields, report }: RecordContext,
  defaultTitle: string,
): { title: string; notes: string } {
  const fullTitle = (fields.take("title", (text) => text) ?? defaultTitle).replace(/\s*\n\s*/g, " ");
  const paragraphs = [...fields.takeAll("notes"), fields.listRemainingLines().join("\n")];
  if (fullTitle.length > MAX_TITLE_LENGTH) {
    report("titleShortened");
    paragraphs.unshift(fullTitle);
  }
  const notes = paragraphs.filter((paragraph) => paragraph !== "").join("\n\n");
  if (notes.length > MAX_NOTES_LENGTH) report("notesCut");
  return { title: truncateText(fullTitle, MAX_TITLE_LENGTH), notes: truncateText(notes, MAX_NOTES_LENGTH) };
}
