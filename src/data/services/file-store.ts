export interface FileInfo {
  path: string;
  byteSize: number;
  /** Epoch milliseconds. */
  modifiedAt: number;
}

export interface RangeReader {
  readonly byteSize: number;
  /** Returns fewer than `length` bytes only at the end of the file. */
  read(offset: number, length: number): Promise<Uint8Array>;
  close(): Promise<void>;
}

export interface ChunkWriter {
  /** Appends `bytes`. The caller may reuse the array once the promise resolves. */
  write(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

/** Files under the document directory. Every path is relative to it and uses `/`. */
export interface FileStore {
  /** The URI that image views and audio players load. Never stored: it changes between app updates. */
  getUri(path: string): string;
  /** Returns null when there is no file at `path`. */
  getInfo(path: string): Promise<FileInfo | null>;
  /** Lists files recursively. A missing directory has none. */
  listFiles(directoryPath: string): Promise<FileInfo[]>;
  /** Rejects when there is no file at `path`. */
  openReader(path: string): Promise<RangeReader>;
  /** Creates or truncates the file, and creates its parent directories. */
  openWriter(path: string): Promise<ChunkWriter>;
  /** Replaces any file at `targetPath`, and creates its parent directories. */
  move(sourcePath: string, targetPath: string): Promise<void>;
  /** Deletes a file or a directory tree. A missing path is not an error. */
  delete(path: string): Promise<void>;
  getFreeBytes(): Promise<number>;
}
