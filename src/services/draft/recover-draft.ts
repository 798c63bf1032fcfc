import type { Draft } from "@/data/entities/draft";
import { listDrafts, upsertDraft } from "@/database/repositories/draft-repository";
import { getExpedition } from "@/database/repositories/expedition-repository";
import type { Database } from "@/database/schema";

import { AttachmentEditor, type AttachmentContext } from "../media/attachment-editor";
import type { StorageContext } from "../storage-context";

/** Returns the newest readable draft whose expedition is not being deleted. */
export async function findDraftToReopen(database: Database): Promise<Draft | null> {
  for (const draft of await listDrafts(database)) {
    if (draft && (await getExpedition(database, draft.expeditionId))) return draft;
  }
  return null;
}

/**
 * Adds to `draft` the photos that the picker returned after Android had killed the app. Returns false when the picker
 * failed. Without such photos it leaves the draft's captures alone: if encoding one ran the app out of memory, an
 * automatic retry would do so at every start.
 */
export async function attachPendingPhotos(context: StorageContext & AttachmentContext, draft: Draft): Promise<boolean> {
  const editor: AttachmentEditor = new AttachmentEditor(context, {
    attachments: draft.attachments,
    captures: draft.captures,
    storedIds: [],
    isEditable: () => true,
    waitForDraft: () => {
      const { attachments, captures } = editor.state.get();
      return upsertDraft(context.database, { ...draft, attachments, captures });
    },
  });
  await editor.addPendingPhotos();
  return editor.state.get().problem !== "photoFailed";
}
