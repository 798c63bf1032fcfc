import { Directory, File, FileMode, Paths } from "expo-file-system";
import { deleteAsync } from "expo-file-system/legacy";

import type { ChunkWriter, FileInfo, FileStore } from "@/data/services/file-store";
import { createCheckpoint } from "@/utils/time-slicing";

import { getDocumentUri, moveIntoDocuments } from "./document-paths";
import { openRangeReader } from "./open-range-reader";
import { runSynchronously } from "./run-synchronously";

function readFileInfo(path: string): FileInfo | null {
  const file = new File(getDocumentUri(path));
  // A file of unknown age counts as new, so that the start-up clean-up leaves it alone.
  return file.exists ? { path, byteSize: file.size, modifiedAt: file.lastModified ?? Date.now() } : null;
}

async function listFiles(rootPath: string): Promise<FileInfo[]> {
  const checkpoint = createCheckpoint();
  const files: FileInfo[] = [];
  const directoryPaths = [rootPath];
  for (let path = directoryPaths.pop(); path !== undefined; path = directoryPaths.pop()) {
    const directory = new Directory(getDocumentUri(path));
    if (!directory.exists) continue;
    for (const entry of directory.list()) {
      await checkpoint();
      const entryPath = `${path}/${entry.name}`;
      if (entry instanceof Directory) {
        directoryPaths.push(entryPath);
        continue;
      }
      const info = readFileInfo(entryPath);
      if (info) files.push(info);
    }
  }
  return files;
}

function openChunkWriter(path: string): ChunkWriter {
  const file = new File(getDocumentUri(path));
  // On iOS, open() does not create a missing file.
  file.create({ overwrite: true, intermediates: true });
  const handle = file.open(FileMode.Truncate);
  return {
    write: (bytes) => runSynchronously(() => handle.writeBytes(bytes)),
    close: () => runSynchronously(() => handle.close()),
  };
}

export const deviceFileStore: FileStore = {
  getUri: getDocumentUri,
  getInfo: (path) => runSynchronously(() => readFileInfo(path)),
  listFiles,
  openReader: (path) => runSynchronously(() => openRangeReader(getDocumentUri(path))),
  openWriter: (path) => runSynchronously(() => openChunkWriter(path)),
  move: async (sourcePath, targetPath) => moveIntoDocuments(getDocumentUri(sourcePath), targetPath),
  // File.delete and Directory.delete block JavaScript for as long as a large export takes to delete.
  delete: async (path) => deleteAsync(getDocumentUri(path), { idempotent: true }),
  getFreeBytes: () => runSynchronously(() => Paths.availableDiskSpace),
};
