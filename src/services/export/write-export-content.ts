import { MEDIA_DIRECTORY } from "@/constants/directories";
import type { MediaType } from "@/data/entities/media";
import type { FileStore } from "@/data/services/file-store";
import { listSourceMedia, type ExportSource } from "@/formats/export/export-source";
import { encodeText, type ByteSink } from "@/formats/export/sinks";
import { ZipWriter } from "@/formats/zip/zip-writer";

import { copyFileContent } from "./copy-file-content";
import type { ExportLayout } from "./export-layout";

export interface MediaStep {
  type: MediaType;
  /** Zero-based. */
  index: number;
  fileCount: number;
}

interface ContentOptions {
  fileStore: FileStore;
  source: ExportSource;
  layout: ExportLayout;
  onMediaStep: (step: MediaStep) => void;
}

async function addMediaEntries(zip: ZipWriter, { fileStore, source, onMediaStep }: ContentOptions): Promise<void> {
  await zip.addEntry({ name: `${MEDIA_DIRECTORY}/`, modifiedAt: source.capturedAt }, () => Promise.resolve());
  const media = listSourceMedia(source);
  for (const [index, { type, fileUri, byteSize, crc32, createdAt }] of media.entries()) {
    onMediaStep({ type, index, fileCount: media.length });
    await zip.addEntry({ name: fileUri, modifiedAt: createdAt, crc32 }, (writeEntry) =>
      copyFileContent(fileStore, { path: fileUri, byteSize }, writeEntry),
    );
  }
}

export async function writeExportContent(write: ByteSink, options: ContentOptions): Promise<void> {
  const { source, layout } = options;
  if (layout.extension !== "zip") return encodeText(write, (writeText) => layout.writer(source, writeText));

  const zip = new ZipWriter(write);
  // Records go first: the sooner they are read, the less can change after the snapshot.
  for (const [name, writer] of Object.entries(layout.entryWriters)) {
    await zip.addEntry({ name, modifiedAt: source.capturedAt }, (writeEntry) =>
      encodeText(writeEntry, (writeText) => writer(source, writeText)),
    );
  }
  if (source.hasMediaFiles) await addMediaEntries(zip, options);
  await zip.finish();
}
