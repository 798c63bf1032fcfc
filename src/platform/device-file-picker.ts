import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";

import type { FilePicker } from "@/data/services/file-picker";

import { deleteFileIfPresent } from "./document-paths";
import { openRangeReader } from "./open-range-reader";
import { runSynchronously } from "./run-synchronously";

/** `File.pickFileAsync` is not used: on Android it gives no file name, and it reports every error as a cancellation. */
export const deviceFilePicker: FilePicker = {
  async pickFile() {
    // Most systems know no MIME type for GPX or MBTiles. The copy is seekable, which a cloud provider's file is not.
    const { assets } = await getDocumentAsync({ type: "*/*", copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return null;
    return {
      name: asset.name,
      byteSize: new File(asset.uri).size,
      openReader: () => runSynchronously(() => openRangeReader(asset.uri)),
      release: () => runSynchronously(() => deleteFileIfPresent(asset.uri)),
    };
  },
};
