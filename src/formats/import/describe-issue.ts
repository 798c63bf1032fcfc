import { MAX_NOTES_LENGTH, MAX_TITLE_LENGTH } from "@/data/entities/fields";
import { MAX_MEDIA_PER_RECORD } from "@/data/entities/media";
import type { ImportIssue, ImportIssueReason, ImportItem } from "@/data/import-issue";
import { i18n } from "@/i18n";

const LIMITS = {
  maxTitleLength: MAX_TITLE_LENGTH,
  maxNotesLength: MAX_NOTES_LENGTH,
  maxMediaCount: MAX_MEDIA_PER_RECORD,
};

export function describeIssueReason(reason: ImportIssueReason): string {
  return i18n.t(`importing.issues.${reason}`, LIMITS);
}

/** `Row 7 · Spring`, `Spring`, or `Item 3` for an item without a name. */
export function describeItem({ name, location }: ImportItem): string {
  if (!location || (location.type === "item" && name !== "")) return name;
  const label = i18n.t(`importing.location.${location.type}`, { number: location.number });
  return name === "" ? label : `${label} · ${name}`;
}

export function describeIssue({ reason, item, detail }: ImportIssue): string {
  const description = `${describeItem(item)}: ${describeIssueReason(reason)}`;
  return detail === "" ? description : `${description} (${detail})`;
}
