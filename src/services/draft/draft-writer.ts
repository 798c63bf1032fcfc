import type { Draft } from "@/data/entities/draft";
import { deleteDraft, upsertDraft } from "@/database/repositories/draft-repository";
import type { Database } from "@/database/schema";
import { logError } from "@/utils/log-error";
import { ObservableValue } from "@/utils/observable-value";

interface Options {
  recordId: string;
  isStored: boolean;
  /** Returns what the draft should be now, or null when there should be none. */
  getDraft: () => Draft | null;
}

/** Compares by identity: a change replaces `fields`, `attachments` or `captures` instead of mutating it. */
function hasSameContent(draft: Draft, otherDraft: Draft | null): boolean {
  return (
    otherDraft !== null &&
    draft.fields === otherDraft.fields &&
    draft.attachments === otherDraft.attachments &&
    draft.captures === otherDraft.captures
  );
}

/** Keeps the draft row of one form current. Changes made during a write are merged into one further write. */
export class DraftWriter {
  readonly hasFailed = new ObservableValue(false);
  private isStored: boolean;
  private writtenDraft: Draft | null = null;
  private isWriteQueued = false;
  private queue = Promise.resolve();

  constructor(
    private readonly database: Database,
    private readonly options: Options,
  ) {
    this.isStored = options.isStored;
  }

  /** Resolves once the current content is written. A failure sets `hasFailed`, and the next call tries again. */
  sync(): Promise<void> {
    if (!this.isWriteQueued) {
      this.isWriteQueued = true;
      this.queue = this.queue.then(() => this.write());
    }
    return this.queue;
  }

  private async write(): Promise<void> {
    this.isWriteQueued = false;
    const draft = this.options.getDraft();
    try {
      if (draft && !hasSameContent(draft, this.writtenDraft)) await upsertDraft(this.database, draft);
      if (!draft && this.isStored) await deleteDraft(this.database, this.options.recordId);
      this.writtenDraft = draft;
      this.isStored = draft !== null;
      this.hasFailed.set(false);
    } catch (error) {
      logError(`Write of draft ${this.options.recordId}`, error);
      this.hasFailed.set(true);
    }
  }
}
