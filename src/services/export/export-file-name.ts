// At up to 4 bytes each, this keeps the whole name below the 255 bytes that file systems allow.
const MAX_NAME_CHARACTER_COUNT = 48;
const FALLBACK_NAME = "Expedition";

/** `<name>_<suffix>_….<extension>`, with only the letters and digits of `expeditionName`, in any script. */
export function createExportFileName(expeditionName: string, suffixes: readonly string[], extension: string): string {
  const words = expeditionName.normalize("NFC").match(/[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu) ?? [FALLBACK_NAME];
  const name = Array.from(words.join("-")).slice(0, MAX_NAME_CHARACTER_COUNT).join("").replace(/-$/, "");
  return `${[name, ...suffixes].join("_")}.${extension}`;
}
