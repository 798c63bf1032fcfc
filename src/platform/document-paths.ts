import { Directory, File, Paths } from "expo-file-system";

import { TEMPORARY_DIRECTORY } from "@/constants/directories";
import { createId } from "@/utils/create-id";

function splitPath(path: string): string[] {
  const segments = path.split("/");
  if (segments.some((segment) => segment === "" || segment === "." || segment === "..")) {
    throw new RangeError(`path must be a relative path inside the document directory, received "${path}"`);
  }
  return segments;
}

// expo-file-system leaves characters such as "[" and "|" unescaped, and Android's URI parser rejects them.
function joinDocumentUri(segments: string[]): string {
  return Paths.document.uri.replace(/\/?$/, "/") + segments.map(encodeURIComponent).join("/");
}

export function getDocumentUri(path: string): string {
  return joinDocumentUri(splitPath(path));
}

export function getParentDirectory(path: string): Directory {
  return new Directory(joinDocumentUri(splitPath(path).slice(0, -1)));
}

/** Replaces any file at `targetPath`, and creates its parent directories. */
export async function moveIntoDocuments(sourceUri: string, targetPath: string): Promise<void> {
  getParentDirectory(targetPath).create({ intermediates: true, idempotent: true });
  await new File(sourceUri).move(new File(getDocumentUri(targetPath)), { overwrite: true });
}

/** Takes a file out of the cache directory, which the system may empty at any time. Returns its new path. */
export async function moveToTemporaryDirectory(sourceUri: string, extension: string): Promise<string> {
  const path = `${TEMPORARY_DIRECTORY}/${createId()}.${extension}`;
  await moveIntoDocuments(sourceUri, path);
  return path;
}

export function deleteFileIfPresent(uri: string): void {
  const file = new File(uri);
  if (file.exists) file.delete();
}
