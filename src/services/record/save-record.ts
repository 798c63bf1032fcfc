import type { RecordTarget } from "@/data/entities/draft";
import type { Attachment } from "@/data/entities/media";
import { deleteDraft } from "@/database/repositories/draft-repository";
import { deleteMedia, insertMedia } from "@/database/repositories/media-repository";

import { deleteFiles } from "../media/delete-files";
import type { StorageContext } from "../storage-context";
import type { RecordFormDefinition } from "./record-form-definition";

interface RecordChanges<Input> {
  target: RecordTarget;
  input: Input;
  /** Replace the record's media. Their files must already be stored. */
  attachments: readonly Attachment[];
}

/** Writes the record and its media and deletes its draft in one transaction, then deletes the files of removed media. */
export async function saveRecord<Fields, Input>(
  { database, fileStore, clock }: StorageContext,
  definition: RecordFormDefinition<Fields, Input>,
  { target, input, attachments }: RecordChanges<Input>,
): Promise<void> {
  const owner = { ownerType: definition.recordType, ownerId: target.recordId };
  const previousFileUris = await database.transaction().execute(async (transaction) => {
    await definition.writeRecord(transaction, input, target, clock.now());
    const fileUris = await deleteMedia(transaction, owner);
    await insertMedia(
      transaction,
      attachments.map((attachment, sortIndex) => ({ ...attachment, ...owner, sortIndex })),
    );
    await deleteDraft(transaction, target.recordId);
    return fileUris;
  });
  const keptFileUris = attachments.map(({ fileUri }) => fileUri);
  await deleteFiles(
    fileStore,
    previousFileUris.filter((fileUri) => !keptFileUris.includes(fileUri)),
  );
}
