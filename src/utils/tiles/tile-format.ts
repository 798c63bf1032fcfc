import { strFromU8 } from "fflate";

import type { OfflineMap } from "@/data/entities/offline-map";

const SIGNATURE_LENGTH = 12;

/** Decided for each tile, because some programs mix PNG tiles at a map's edge with JPEG tiles inside it. */
export function detectTileFormat(bytes: Uint8Array): OfflineMap["tileFormat"] | null {
  const signature = strFromU8(bytes.subarray(0, SIGNATURE_LENGTH), true);
  if (signature.startsWith("\x89PNG")) return "png";
  if (signature.startsWith("\xFF\xD8\xFF")) return "jpeg";
  if (signature.startsWith("RIFF") && signature.endsWith("WEBP")) return "webp";
  return null;
}
