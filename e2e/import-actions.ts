import type { PreviewPage } from "./support/preview-page";

export async function chooseImportFile(
  preview: PreviewPage,
  file: Parameters<PreviewPage["pickFile"]>[0],
): Promise<void> {
  await preview.pickFile(file, () => preview.pressButton(/^Choose (a|another) file$/));
}

/** Exports the active expedition as a ZIP, and returns to the Expeditions tab. */
export async function exportBackup(preview: PreviewPage) {
  await preview.openTab("Export");
  const { name, bytes } = await preview.captureSharedFile(() => preview.pressButton(/^Generate/));
  await preview.openTab("Expeditions");
  return { name, content: bytes };
}
