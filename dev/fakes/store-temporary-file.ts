import { TEMPORARY_DIRECTORY } from "@/constants/directories";
import type { FileStore } from "@/data/services/file-store";
import { createId } from "@/utils/create-id";

/** Returns the path of the new file. */
export async function storeTemporaryFile(fileStore: FileStore, extension: string, bytes: Uint8Array): Promise<string> {
  const path = `${TEMPORARY_DIRECTORY}/${createId()}.${extension}`;
  const writer = await fileStore.openWriter(path);
  await writer.write(bytes);
  await writer.close();
  return path;
}
