// Relative to the document directory.
export const MEDIA_DIRECTORY = "media";
export const TEMPORARY_DIRECTORY = "tmp";
export const OFFLINE_MAP_DIRECTORY = "maps";

/** Holds one subdirectory per expedition, named by its ID. */
export const EXPORT_DIRECTORY = "exports";
