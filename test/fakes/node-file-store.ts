import * as fs from "node:fs";
import { dirname, join } from "node:path";
import { pathToFileURL } from "node:url";

import type { ChunkWriter, FileInfo, FileStore, RangeReader } from "@/data/services/file-store";

import type { FakeDisk } from "./fake-disk";

const DISK_FULL_MESSAGE = "ENOSPC: no space left on device";

/** Runs `operation` on the JavaScript thread, as expo-file-system does, and turns a throw into a rejection. */
function runBlocking<Result>(operation: () => Result): Promise<Result> {
  return new Promise((resolve) => resolve(operation()));
}

export function openNodeFileReader(absolutePath: string): Promise<RangeReader> {
  return runBlocking(() => {
    const descriptor = fs.openSync(absolutePath, "r");
    const byteSize = fs.fstatSync(descriptor).size;
    return {
      byteSize,
      read: (offset, length) =>
        runBlocking(() => {
          const bytes = new Uint8Array(Math.max(0, Math.min(length, byteSize - offset)));
          fs.readSync(descriptor, bytes, 0, bytes.length, offset);
          return bytes;
        }),
      close: () => runBlocking(() => fs.closeSync(descriptor)),
    };
  });
}

/** Real files under `rootDirectory`. */
export class NodeFileStore implements FileStore {
  constructor(
    private readonly rootDirectory: string,
    private readonly disk: FakeDisk,
  ) {}

  getAbsolutePath(path: string) {
    return join(this.rootDirectory, path);
  }

  /** Test set-up; ignores a full disk. */
  writeFile(path: string, content: Uint8Array | string) {
    fs.writeFileSync(this.createParentDirectory(path), content);
  }

  readFile(path: string): Buffer {
    return fs.readFileSync(this.getAbsolutePath(path));
  }

  getUri(path: string) {
    return pathToFileURL(this.getAbsolutePath(path)).href;
  }

  getInfo(path: string): Promise<FileInfo | null> {
    return runBlocking(() => {
      const stats = fs.statSync(this.getAbsolutePath(path), { throwIfNoEntry: false });
      return stats?.isFile() ? { path, byteSize: stats.size, modifiedAt: stats.mtimeMs } : null;
    });
  }

  async listFiles(directoryPath: string): Promise<FileInfo[]> {
    const absolutePath = this.getAbsolutePath(directoryPath);
    if (!fs.existsSync(absolutePath)) return [];
    const names = fs.readdirSync(absolutePath, { recursive: true, encoding: "utf8" }).sort();
    const infos = await Promise.all(names.map((name) => this.getInfo(`${directoryPath}/${name}`)));
    return infos.filter((info) => info !== null);
  }

  openReader(path: string) {
    return openNodeFileReader(this.getAbsolutePath(path));
  }

  openWriter(path: string): Promise<ChunkWriter> {
    return runBlocking(() => {
      this.disk.consumeWrite(DISK_FULL_MESSAGE);
      const descriptor = fs.openSync(this.createParentDirectory(path), "w");
      return {
        write: (bytes) =>
          runBlocking(() => {
            this.disk.consumeWrite(DISK_FULL_MESSAGE);
            fs.writeFileSync(descriptor, bytes);
          }),
        close: () => runBlocking(() => fs.closeSync(descriptor)),
      };
    });
  }

  move(sourcePath: string, targetPath: string) {
    return runBlocking(() => fs.renameSync(this.getAbsolutePath(sourcePath), this.createParentDirectory(targetPath)));
  }

  delete(path: string) {
    // Off the JavaScript thread, as in the device adapter.
    return fs.promises.rm(this.getAbsolutePath(path), { recursive: true, force: true });
  }

  getFreeBytes() {
    return Promise.resolve(this.disk.freeBytes);
  }

  private createParentDirectory(path: string) {
    const absolutePath = this.getAbsolutePath(path);
    fs.mkdirSync(dirname(absolutePath), { recursive: true });
    return absolutePath;
  }
}
