import { MEDIA_DIRECTORY, TEMPORARY_DIRECTORY } from "@/constants/directories";
import type { Attachment } from "@/data/entities/media";
import type { AppRuntime } from "@/services/app-runtime";
import { createLogFields } from "@/services/log/log-fields";
import { LOG_FORM } from "@/services/log/log-form-definition";
import { loadRecordForm } from "@/services/record/load-record-form";
import { RecordEditor } from "@/services/record/record-editor";
import { createId } from "@/utils/create-id";

import { EXPEDITION_ID, ORIGIN } from "./builders";

/** Opens the Log form's editor without a UI. A new log is at `ORIGIN`. */
export async function openLogEditor(runtime: AppRuntime, recordId = createId()) {
  const content = await loadRecordForm(runtime, LOG_FORM, { recordId, expeditionId: EXPEDITION_ID }, () =>
    createLogFields(runtime.clock, ORIGIN),
  );
  const editor = new RecordEditor(runtime, LOG_FORM, content);
  let { fields } = content;
  return {
    recordId,
    content,
    editor,
    attachments: editor.attachments,
    typeNotes: (notes: string) => {
      fields = { ...fields, notes };
      return editor.setFields(fields, true);
    },
    getAttachment: (index: number): Attachment => {
      const attachment = editor.attachments.state.get().attachments[index];
      if (!attachment) throw new RangeError(`The form has no attachment at index ${index}`);
      return attachment;
    },
    save: async () => {
      await editor.attachments.finish();
      await editor.save(LOG_FORM.inputSchema.parse(fields));
    },
  };
}

/** The paths of all files in the media and temporary directories. */
export async function listMediaPaths({ fileStore }: Pick<AppRuntime, "fileStore">): Promise<string[]> {
  const files = [...(await fileStore.listFiles(MEDIA_DIRECTORY)), ...(await fileStore.listFiles(TEMPORARY_DIRECTORY))];
  return files.map(({ path }) => path);
}

export function listRows<Table extends "log" | "media" | "draft">({ database }: AppRuntime, table: Table) {
  return database.selectFrom(table).selectAll().execute();
}
