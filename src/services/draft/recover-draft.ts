import type { Draft } from "@/data/entities/draft";
import { MAX_MEDIA_PER_RECORD } from "@/data/entities/media";
import { listDrafts, upsertDraft } from "@/database/repositories/draft-repository";
import { getExpedition } from "@/database/repositories/expedition-repository";
import type { Database } from "@/database/schema";

import type { AppRuntime } from "../app-runtime";
import { storeAttachment } from "../media/store-attachment";
import type { StorageContext } from "../storage-context";

/** Returns the newest readable draft whose expedition is not being deleted. */
export async function findDraftToReopen(database: Database): Promise<Draft | null> {
  for (const draft of await listDrafts(database)) {
    if (draft && (await getExpedition(database, draft.expeditionId))) return draft;
  }
  return null;
}

/** Adds to `draft` the photos that the picker returned after Android had killed the app. */
export async function attachPendingPhotos(
  context: StorageContext & Pick<AppRuntime, "photoPicker">,
  draft: Draft,
): Promise<void> {
  const photos = await context.photoPicker.recoverPendingPhotos();
  const attachments = [...draft.attachments];
  for (const photo of photos.slice(0, MAX_MEDIA_PER_RECORD - attachments.length)) {
    attachments.push(await storeAttachment(context, { type: "photo", ...photo }));
    await upsertDraft(context.database, { ...draft, attachments });
  }
}
