import type { Capture } from "./capture";
import type { Attachment, MediaOwner } from "./media";

/** The record that a form edits. A new record has its ID before it is saved. */
export interface RecordTarget {
  recordId: string;
  expeditionId: string;
}

/** The content of an unsaved log or zone form. */
export interface Draft extends RecordTarget {
  recordType: MediaOwner["ownerType"];
  /** The form's values; each form has its own schema for them. */
  fields: unknown;
  /** Every attachment in the form, including those that the stored record already has. */
  attachments: readonly Attachment[];
  /** The photos and memos that are not attachments yet. */
  captures: readonly Capture[];
  updatedAt: number;
}

export function listDraftPaths({ attachments, captures }: Draft): string[] {
  return [...attachments.map(({ fileUri }) => fileUri), ...captures.map(({ path }) => path)];
}
