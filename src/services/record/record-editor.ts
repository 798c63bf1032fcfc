import type { Draft } from "@/data/entities/draft";

import { DraftWriter } from "../draft/draft-writer";
import { AttachmentEditor, type AttachmentContext } from "../media/attachment-editor";
import type { StorageContext } from "../storage-context";
import type { RecordFormContent } from "./load-record-form";
import type { RecordFormDefinition } from "./record-form-definition";
import { saveRecord } from "./save-record";

/** One open log or zone form, without React: it mirrors its content to a draft until it is saved or discarded. */
export class RecordEditor<Fields, Input> {
  readonly attachments: AttachmentEditor;
  readonly draftWriter: DraftWriter;
  private fields: Fields;
  private areFieldsChanged = false;
  private status: "editing" | "saving" | "closed" = "editing";

  constructor(
    private readonly context: StorageContext & AttachmentContext,
    private readonly definition: RecordFormDefinition<Fields, Input>,
    private readonly content: RecordFormContent<Fields>,
  ) {
    this.fields = content.fields;
    this.draftWriter = new DraftWriter(context.database, {
      recordId: content.target.recordId,
      isStored: content.isRestored,
      getDraft: () => this.createDraft(),
    });
    this.attachments = new AttachmentEditor(context, {
      attachments: content.attachments,
      captures: content.captures,
      storedIds: content.storedAttachmentIds,
      waitForDraft: () => this.syncDraft(),
      isEditable: () => this.isOpen,
    });
    this.attachments.state.subscribe(() => void this.syncDraft());
  }

  get isOpen(): boolean {
    return this.status === "editing";
  }

  setFields(fields: Fields, areFieldsChanged: boolean): Promise<void> {
    this.fields = fields;
    this.areFieldsChanged = areFieldsChanged;
    return this.syncDraft();
  }

  /** Call `attachments.finish` first. After a failure the editor stays open with its content. */
  async save(input: Input): Promise<void> {
    if (!this.isOpen) return;
    const lastDraftWrite = this.syncDraft();
    // No draft write may follow the transaction that deletes the draft.
    this.status = "saving";
    await lastDraftWrite;
    try {
      const { attachments } = this.attachments.state.get();
      await saveRecord(this.context, this.definition, { target: this.content.target, input, attachments });
      this.status = "closed";
    } catch (error) {
      this.status = "editing";
      throw error;
    }
  }

  /** Deletes the draft and the files that it added. The stored record and its files stay as they are. */
  async discard(): Promise<void> {
    if (!this.isOpen) return;
    this.status = "closed";
    await this.draftWriter.sync();
    await this.attachments.discard();
  }

  private async syncDraft(): Promise<void> {
    if (this.isOpen) await this.draftWriter.sync();
  }

  private createDraft(): Draft | null {
    const hasChanges = this.content.isRestored || this.areFieldsChanged || this.attachments.hasChanges();
    if (!hasChanges || this.status === "closed") return null;
    const { attachments, captures } = this.attachments.state.get();
    return {
      ...this.content.target,
      recordType: this.definition.recordType,
      fields: this.fields,
      attachments,
      captures,
      updatedAt: this.context.clock.now(),
    };
  }
}
