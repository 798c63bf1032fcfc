import { statSync } from "node:fs";
import { basename } from "node:path";

import type { FilePicker, PickedFile } from "@/data/services/file-picker";

import { openNodeFileReader } from "./node-file-store";

export function pickNodeFile(absolutePath: string): PickedFile {
  return {
    name: basename(absolutePath),
    byteSize: statSync(absolutePath).size,
    openReader: () => openNodeFileReader(absolutePath),
    release: () => Promise.resolve(),
  };
}

export function createPickedFile(name: string, content: Uint8Array | string): PickedFile {
  const bytes = typeof content === "string" ? new TextEncoder().encode(content) : content;
  const reader = {
    byteSize: bytes.length,
    read: (offset: number, length: number) => Promise.resolve(new Uint8Array(bytes.subarray(offset, offset + length))),
    close: () => Promise.resolve(),
  };
  return { name, byteSize: bytes.length, openReader: () => Promise.resolve(reader), release: () => Promise.resolve() };
}

export class FakeFilePicker implements FilePicker {
  /** Null cancels the picker. */
  nextFile: PickedFile | null = null;

  pickFile() {
    return Promise.resolve(this.nextFile);
  }
}
