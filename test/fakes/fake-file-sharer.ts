import type { FileSharer } from "@/data/services/file-sharer";

export class FakeFileSharer implements FileSharer {
  readonly sharedFiles: { path: string; mimeType: string }[] = [];

  shareFile(path: string, mimeType: string) {
    this.sharedFiles.push({ path, mimeType });
    return Promise.resolve();
  }
}
