import type { FileSharer } from "@/data/services/file-sharer";

import type { BrowserFileStore } from "./browser-file-store";

/** Downloads the file where a phone opens the share sheet. */
export function createDownloadFileSharer(fileStore: BrowserFileStore): FileSharer {
  return {
    shareFile(path, mimeType) {
      const href = URL.createObjectURL(new Blob([fileStore.getBlob(path)], { type: mimeType }));
      Object.assign(document.createElement("a"), { href, download: path.slice(path.lastIndexOf("/") + 1) }).click();
      return Promise.resolve();
    },
  };
}
