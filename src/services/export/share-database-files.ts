import { TEMPORARY_DIRECTORY } from "@/constants/directories";
import type { AppServices } from "@/data/services/app-services";
import { ZipWriter } from "@/formats/zip/zip-writer";
import { createCheckpoint } from "@/utils/time-slicing";

import { copyFileContent } from "./copy-file-content";
import { MIME_TYPES } from "./export-layout";
import { writeFileAtomically } from "./write-file-atomically";

const ARCHIVE_PATH = `${TEMPORARY_DIRECTORY}/Fieldfare-database.zip`;

export type DatabaseRescueServices = Pick<AppServices, "databaseProvider" | "fileStore" | "fileSharer">;

/** Shares a ZIP of the database and its journal files, byte for byte. It does not open the database. */
export async function shareDatabaseFiles({
  databaseProvider,
  fileStore,
  fileSharer,
}: DatabaseRescueServices): Promise<void> {
  const checkpoint = createCheckpoint();
  await fileStore.delete(ARCHIVE_PATH);
  await writeFileAtomically(fileStore, ARCHIVE_PATH, async (write) => {
    const zip = new ZipWriter(async (bytes) => {
      await write(bytes);
      await checkpoint();
    });
    for (const path of databaseProvider.filePaths) {
      const file = await fileStore.getInfo(path);
      if (!file) continue;
      const name = path.slice(path.lastIndexOf("/") + 1);
      await zip.addEntry({ name, modifiedAt: file.modifiedAt }, (writeEntry) =>
        copyFileContent(fileStore, file, writeEntry),
      );
    }
    await zip.finish();
  });
  await fileSharer.shareFile(ARCHIVE_PATH, MIME_TYPES.zip);
}
