import type { Capture } from "@/data/entities/capture";
import { MAX_MEDIA_PER_RECORD, MAX_MEMO_DURATION_S, type Attachment } from "@/data/entities/media";
import type { MemoRecording } from "@/data/services/memo-recorder";
import type { PhotoSource } from "@/data/services/photo-picker";
import { logError } from "@/utils/log-error";
import { ObservableState } from "@/utils/observable-state";

import type { AppRuntime } from "../app-runtime";
import { deleteFiles } from "./delete-files";
import { storeAttachment } from "./store-attachment";

export type AttachmentContext = Pick<AppRuntime, "fileStore" | "clock" | "photoPicker" | "memoRecorder">;

export type AttachmentProblem = `${PhotoSource | "microphone"}Denied` | "photoFailed" | "memoFailed" | "storeFailed";

export interface AttachmentState {
  attachments: readonly Attachment[];
  /** Being stored while `isBusy`; otherwise a failure or a kill interrupted that, and they wait for a retry. */
  captures: readonly Capture[];
  memoRecording: MemoRecording | null;
  /** A picker or permission prompt is open, or a file is being stored. */
  isBusy: boolean;
  problem: AttachmentProblem | null;
}

interface Options {
  attachments: readonly Attachment[];
  captures: readonly Capture[];
  /** The attachments of the stored record. Only a save may delete their files. */
  storedIds: readonly string[];
  /** Resolves once the draft lists the current attachments and captures. */
  waitForDraft: () => Promise<void>;
  /** False from the start of a save: the form still takes taps while it closes. */
  isEditable: () => boolean;
}

export function countAttachments({ attachments, captures }: AttachmentState): number {
  return attachments.length + captures.length;
}

/** The attachments of one open form. Failures become `problem`; only `finish` rejects. */
export class AttachmentEditor {
  readonly state: ObservableState<AttachmentState>;
  private operation = Promise.resolve();
  private memoTimeout: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly context: AttachmentContext,
    private readonly options: Options,
  ) {
    this.state = new ObservableState<AttachmentState>({
      attachments: options.attachments,
      captures: options.captures,
      memoRecording: null,
      isBusy: false,
      problem: null,
    });
  }

  readonly hasChanges = (): boolean => {
    const { attachments, captures, memoRecording, isBusy } = this.state.get();
    const isListChanged = attachments.map(({ id }) => id).join() !== this.options.storedIds.join();
    return isListChanged || captures.length > 0 || memoRecording !== null || isBusy;
  };

  async addPhotos(source: PhotoSource): Promise<void> {
    if (!this.canAdd()) return;
    const { photoPicker } = this.context;
    this.state.update({ problem: null });
    await this.runOperation("photoFailed", async () => {
      if ((await photoPicker.requestPermission(source)) !== "granted") {
        return this.state.update({ problem: `${source}Denied` });
      }
      // Android can kill the app while the picker is open.
      await this.options.waitForDraft();
      await this.storePhotos(await photoPicker.pickPhotos(source, this.getRemainingCount()));
    });
  }

  /** Attaches the photos that the picker returned after Android had killed the app. */
  async addPendingPhotos(): Promise<void> {
    await this.runOperation("photoFailed", async () =>
      this.storePhotos(await this.context.photoPicker.recoverPendingPhotos()),
    );
  }

  async startMemo(): Promise<void> {
    if (!this.canAdd()) return;
    const { memoRecorder } = this.context;
    this.state.update({ problem: null });
    await this.runOperation("memoFailed", async () => {
      if ((await memoRecorder.requestPermission()) !== "granted") {
        return this.state.update({ problem: "microphoneDenied" });
      }
      this.state.update({ memoRecording: await memoRecorder.startRecording(MAX_MEMO_DURATION_S) });
      this.memoTimeout = setTimeout(() => void this.stopMemo(), MAX_MEMO_DURATION_S * 1000);
    });
  }

  /** Waits for the running operation, which may be the start of a memo, and then attaches the memo if there is one. */
  async stopMemo(): Promise<void> {
    while (this.state.get().isBusy) await this.operation;
    const { memoRecording } = this.state.get();
    if (!memoRecording) return;
    clearTimeout(this.memoTimeout);
    await this.runOperation("memoFailed", async () => {
      this.state.update({ memoRecording: null });
      const { path, durationS } = await memoRecording.stop();
      await this.storeCaptures([{ type: "audio", path, durationS: Math.min(durationS, MAX_MEMO_DURATION_S) }]);
    });
  }

  async retryCaptures(): Promise<void> {
    const { captures, isBusy } = this.state.get();
    if (isBusy || captures.length === 0) return;
    this.state.update({ problem: null });
    await this.runOperation("storeFailed", () => this.storeCaptures([]));
  }

  /** Deletes the captures that could not be stored. */
  async discardCaptures(): Promise<void> {
    const paths = this.state.get().captures.map(({ path }) => path);
    this.state.update({ captures: [], problem: null });
    await deleteFiles(this.context.fileStore, paths);
  }

  async remove(attachment: Attachment): Promise<void> {
    if (!this.options.isEditable()) return;
    this.state.update({ attachments: this.state.get().attachments.filter(({ id }) => id !== attachment.id) });
    await this.options.waitForDraft();
    await this.deleteAddedFiles([attachment]);
  }

  /** Completes every photo and memo in progress. Rejects if one fails, so that no record is saved without it. */
  async finish(): Promise<void> {
    this.state.update({ problem: null });
    await this.retryCaptures();
    await this.stopMemo();
    const { problem, captures } = this.state.get();
    if (problem === null && captures.length === 0) return;
    throw new Error(`Attachments are incomplete, with problem "${problem}" and ${captures.length} captures`);
  }

  /** Deletes every file that this form added. */
  async discard(): Promise<void> {
    await this.stopMemo();
    await this.discardCaptures();
    await this.deleteAddedFiles(this.state.get().attachments);
  }

  private canAdd(): boolean {
    const state = this.state.get();
    const isIdle = !state.isBusy && state.memoRecording === null;
    return this.options.isEditable() && isIdle && this.getRemainingCount() > 0;
  }

  private getRemainingCount(): number {
    return MAX_MEDIA_PER_RECORD - countAttachments(this.state.get());
  }

  private runOperation(problem: AttachmentProblem, operate: () => Promise<void>): Promise<void> {
    this.state.update({ isBusy: true });
    this.operation = operate()
      .catch((error: unknown) => this.reportProblem(problem, error))
      .finally(() => this.state.update({ isBusy: false }));
    return this.operation;
  }

  private async storePhotos(originalPaths: readonly string[]): Promise<void> {
    if (originalPaths.length === 0) return;
    await this.storeCaptures(originalPaths.slice(0, this.getRemainingCount()).map((path) => ({ type: "photo", path })));
  }

  /** The draft lists each file as a capture until it lists its attachment, so a kill in between loses neither. */
  private async storeCaptures(newCaptures: readonly Capture[]): Promise<void> {
    this.state.update({ captures: [...this.state.get().captures, ...newCaptures] });
    await this.options.waitForDraft();
    // One at a time, because encoding a photo takes much memory.
    for (const capture of this.state.get().captures) {
      try {
        const attachment = await storeAttachment(this.context, capture);
        const { attachments, captures } = this.state.get();
        this.state.update({
          attachments: [...attachments, attachment],
          captures: captures.filter((otherCapture) => otherCapture !== capture),
        });
        await this.options.waitForDraft();
        await deleteFiles(this.context.fileStore, [capture.path]);
      } catch (error) {
        this.reportProblem("storeFailed", error);
      }
    }
  }

  private reportProblem(problem: AttachmentProblem, error: unknown): void {
    logError(`Attachment operation (${problem})`, error);
    this.state.update({ problem });
  }

  private deleteAddedFiles(attachments: readonly Attachment[]): Promise<void> {
    const addedAttachments = attachments.filter(({ id }) => !this.options.storedIds.includes(id));
    return deleteFiles(
      this.context.fileStore,
      addedAttachments.map(({ fileUri }) => fileUri),
    );
  }
}
