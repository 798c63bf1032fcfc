import type { Capture } from "@/data/entities/capture";
import { listDraftPaths, type Draft, type RecordTarget } from "@/data/entities/draft";
import type { Attachment } from "@/data/entities/media";
import type { FileStore } from "@/data/services/file-store";
import { getDraft } from "@/database/repositories/draft-repository";
import { listMedia } from "@/database/repositories/media-repository";
import { logError } from "@/utils/log-error";

import type { StorageContext } from "../storage-context";
import type { RecordFormDefinition } from "./record-form-definition";

/** What a form starts with. */
export interface RecordFormContent<Fields> {
  target: RecordTarget;
  fields: Fields;
  attachments: readonly Attachment[];
  captures: readonly Capture[];
  storedAttachmentIds: readonly string[];
  /** No record is stored under `target.recordId` yet. */
  isNew: boolean;
  /** The content comes from a draft. */
  isRestored: boolean;
}

/** A draft still lists a removed photo or memo, whose file is gone, when the disk was full at its last write. */
async function omitDeletedFiles(fileStore: FileStore, draft: Draft, storedIds: readonly string[]) {
  const files = await Promise.all(listDraftPaths(draft).map((path) => fileStore.getInfo(path)));
  const existingPaths = new Set(files.map((file) => file?.path));
  return {
    attachments: draft.attachments.filter(({ id, fileUri }) => storedIds.includes(id) || existingPaths.has(fileUri)),
    captures: draft.captures.filter(({ path }) => existingPaths.has(path)),
  };
}

/** Loads the draft of `target`, or else its stored record, or else the fields of a new record. */
export async function loadRecordForm<Fields, Input>(
  { database, fileStore }: StorageContext,
  definition: RecordFormDefinition<Fields, Input>,
  { recordId, expeditionId }: RecordTarget,
  createFields: () => Fields,
): Promise<RecordFormContent<Fields>> {
  const storedFields = await definition.readFields(database, recordId);
  const media = await listMedia(database, { ownerType: definition.recordType, ownerId: recordId });
  const storedContent = {
    target: { recordId, expeditionId },
    fields: storedFields ?? createFields(),
    attachments: media,
    captures: [],
    storedAttachmentIds: media.map(({ id }) => id),
    isNew: storedFields === null,
    isRestored: false,
  };
  const draft = await getDraft(database, recordId);
  if (!draft) return storedContent;

  const draftFields = definition.fieldsSchema.safeParse(draft.fields);
  if (!draftFields.success) logError(`Parsing of the fields of draft ${recordId}`, draftFields.error);
  return {
    ...storedContent,
    fields: draftFields.data ?? storedContent.fields,
    ...(await omitDeletedFiles(fileStore, draft, storedContent.storedAttachmentIds)),
    isRestored: true,
  };
}
