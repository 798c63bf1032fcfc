import type { RangeReader } from "./file-store";

export interface PickedFile {
  /** The display name, with its extension. */
  name: string;
  byteSize: number;
  openReader(): Promise<RangeReader>;
  /** Deletes the system's temporary copy, if it made one. The user's original is never touched. */
  release(): Promise<void>;
}

export interface FilePicker {
  /** Returns null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}
