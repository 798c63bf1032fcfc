import type { ChunkWriter, FileInfo, FileStore, RangeReader } from "@/data/services/file-store";

const CACHE_NAME = "files";
const MODIFIED_AT_HEADER = "x-modified-at";
const FREE_BYTES = 24_000_000_000;

interface StoredFile {
  blob: Blob;
  modifiedAt: number;
  objectUrl: string;
}

function toCacheKey(path: string): string {
  return `/?${new URLSearchParams({ path }).toString()}`;
}

function toFileInfo(path: string, { blob, modifiedAt }: StoredFile): FileInfo {
  return { path, byteSize: blob.size, modifiedAt };
}

export function createBlobReader(blob: Blob): RangeReader {
  return {
    byteSize: blob.size,
    read: async (offset, length) => new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
    close: () => Promise.resolve(),
  };
}

export function deleteBrowserFiles(): Promise<boolean> {
  return caches.delete(CACHE_NAME);
}

/** Files in the browser's Cache Storage, which survives a reload. They are indexed in memory for `getUri`. */
export class BrowserFileStore implements FileStore {
  private readonly files = new Map<string, StoredFile>();

  private constructor(
    private readonly cache: Cache,
    private readonly getTime: () => number,
  ) {}

  static async open(getTime: () => number): Promise<BrowserFileStore> {
    const store = new BrowserFileStore(await caches.open(CACHE_NAME), getTime);
    for (const request of await store.cache.keys()) {
      const path = new URL(request.url).searchParams.get("path");
      const response = await store.cache.match(request);
      if (path === null || !response) continue;
      store.indexFile(path, await response.blob(), Number(response.headers.get(MODIFIED_AT_HEADER)));
    }
    return store;
  }

  getBlob(path: string): Blob {
    const file = this.files.get(path);
    if (!file) throw new Error(`path must name a stored file, received ${path}`);
    return file.blob;
  }

  async putBlob(path: string, blob: Blob): Promise<void> {
    const modifiedAt = this.getTime();
    await this.cache.put(toCacheKey(path), new Response(blob, { headers: { [MODIFIED_AT_HEADER]: `${modifiedAt}` } }));
    this.indexFile(path, blob, modifiedAt);
  }

  getUri(path: string) {
    // An empty data URL fails to decode, as a missing file does, and sends no request.
    return this.files.get(path)?.objectUrl ?? "data:,";
  }

  getInfo(path: string) {
    const file = this.files.get(path);
    return Promise.resolve(file ? toFileInfo(path, file) : null);
  }

  listFiles(directoryPath: string) {
    const entries = [...this.files].filter(([path]) => path.startsWith(`${directoryPath}/`));
    return Promise.resolve(entries.map(([path, file]) => toFileInfo(path, file)));
  }

  openReader(path: string) {
    return new Promise<RangeReader>((resolve) => resolve(createBlobReader(this.getBlob(path))));
  }

  async openWriter(path: string): Promise<ChunkWriter> {
    const chunks: Blob[] = [];
    await this.putBlob(path, new Blob());
    return {
      write: (bytes) => Promise.resolve(void chunks.push(new Blob([bytes.slice()]))),
      close: () => this.putBlob(path, new Blob(chunks)),
    };
  }

  async move(sourcePath: string, targetPath: string) {
    await this.putBlob(targetPath, this.getBlob(sourcePath));
    await this.delete(sourcePath);
  }

  async delete(path: string) {
    // Object URLs are not revoked: an image that is still loading one would log a network error.
    for (const storedPath of [...this.files.keys()]) {
      if (storedPath !== path && !storedPath.startsWith(`${path}/`)) continue;
      this.files.delete(storedPath);
      await this.cache.delete(toCacheKey(storedPath));
    }
  }

  getFreeBytes() {
    return Promise.resolve(FREE_BYTES);
  }

  private indexFile(path: string, blob: Blob, modifiedAt: number) {
    this.files.set(path, { blob, modifiedAt, objectUrl: URL.createObjectURL(blob) });
  }
}
