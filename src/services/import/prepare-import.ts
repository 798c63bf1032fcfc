import type { PickedFile } from "@/data/services/file-picker";
import type { RangeReader } from "@/data/services/file-store";
import { openBackup } from "@/formats/backup/backup-reader";
import type { DateOrder } from "@/formats/import/parse-time";
import { planArchive, planTextFile } from "@/formats/import/plan-file";
import { getFileExtension } from "@/formats/import/record-media";
import { createRefusal } from "@/formats/import/refusal";
import { hasZipSignature, readZipDirectory } from "@/formats/zip/zip-directory-reader";

import { assertFreeSpace } from "../free-space";
import type { StorageContext } from "../storage-context";
import { createProgressCheckpoint, type ProgressOptions } from "./import-progress";
import type { PreparedImport } from "./prepared-import";
import { previewBackup } from "./preview-backup";
import { previewPlan } from "./preview-plan";

/** Files that people try, and for which "not UTF-8" or "no GPX inside" would be poor advice. */
const UNSUPPORTED_EXTENSIONS = new Set(
  "jpg jpeg png heic m4a mp3 mp4 pdf doc docx fit gdb gpkg shp dbf mbtiles db".split(" "),
);
const SPREADSHEET_EXTENSIONS = new Set(["xls", "xlsx", "ods", "numbers"]);

export interface PrepareOptions extends ProgressOptions {
  /** The user's answer to an `AmbiguousDateError`. */
  dateOrder?: DateOrder;
}

async function readContent(context: StorageContext, fileName: string, reader: RangeReader, options: PrepareOptions) {
  const checkpoint = createProgressCheckpoint(options);
  const directory = (await hasZipSignature(reader)) ? await readZipDirectory(reader, checkpoint) : null;
  const backup = directory && (await openBackup(reader, directory));
  if (backup) return previewBackup(context, reader, backup, checkpoint);

  const planOptions = { clock: context.clock, dateOrder: options.dateOrder ?? null, checkpoint };
  const plan = await (directory ? planArchive(reader, directory, planOptions) : planTextFile(reader, planOptions));
  return {
    content: { type: "records", plan } as const,
    preview: await previewPlan(plan, fileName, context.clock, checkpoint),
  };
}

/** Reads and checks a file without storing anything. Rejects with a `UserFacingError` when it cannot be imported. */
export async function prepareImport(
  context: StorageContext,
  file: PickedFile,
  options: PrepareOptions = {},
): Promise<PreparedImport> {
  const extension = getFileExtension(file.name);
  if (SPREADSHEET_EXTENSIONS.has(extension)) throw createRefusal("spreadsheet");
  if (UNSUPPORTED_EXTENSIONS.has(extension)) throw createRefusal("unsupportedFormat");
  const reader = await file.openReader();
  try {
    const { content, preview } = await readContent(context, file.name, reader, options);
    await assertFreeSpace(context.fileStore, preview.requiredBytes);
    return { file, content, preview };
  } finally {
    await reader.close();
  }
}
