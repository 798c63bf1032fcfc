import type { FilePicker } from "@/data/services/file-picker";

import { createBlobReader } from "./browser-file-store";

function chooseFile(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement("input"), { type: "file" });
    input.addEventListener("change", () => resolve(input.files?.[0]));
    input.addEventListener("cancel", () => resolve(undefined));
    input.click();
  });
}

export const browserFilePicker: FilePicker = {
  async pickFile() {
    const file = await chooseFile();
    if (!file) return null;
    return {
      name: file.name,
      byteSize: file.size,
      openReader: () => Promise.resolve(createBlobReader(file)),
      release: () => Promise.resolve(),
    };
  },
};
