import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import type { FileSharer } from "@/data/services/file-sharer";

import { getDocumentUri } from "./document-paths";

export const deviceFileSharer: FileSharer = {
  // iOS takes the type from the file's extension.
  shareFile: async (path, mimeType) => shareAsync(getDocumentUri(path), Platform.OS === "android" ? { mimeType } : {}),
};
