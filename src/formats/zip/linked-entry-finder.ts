import type { ZipDirectory, ZipEntry } from "./zip-directory-reader";

function getBaseName(path: string): string {
  return path.slice(path.lastIndexOf("/") + 1).toLowerCase();
}

function decodeLink(link: string): string {
  try {
    return decodeURIComponent(link);
  } catch {
    // A percent sign that starts no escape is part of the name.
    return link;
  }
}

/** Returns a function that resolves a link in the document at `documentPath` to a file of the archive. */
export function createLinkedEntryFinder(
  directory: ZipDirectory,
): (documentPath: string, link: string) => ZipEntry | null {
  // Null for a name that several files share: guessing could attach the wrong photo.
  const entriesByBaseName = new Map<string, ZipEntry | null>();
  for (const entry of directory.values()) {
    const baseName = getBaseName(entry.name);
    entriesByBaseName.set(baseName, entriesByBaseName.has(baseName) ? null : entry);
  }
  return (documentPath, link) => {
    const documentDirectory = documentPath.slice(0, documentPath.lastIndexOf("/") + 1);
    for (const spelling of [link, decodeLink(link)]) {
      const path = spelling.replace(/\\/g, "/").replace(/^\.\//, "");
      // Many tools link by bare name, or by a path on the device that made the archive.
      const entry =
        directory.get(documentDirectory + path) ?? directory.get(path) ?? entriesByBaseName.get(getBaseName(path));
      if (entry) return entry;
    }
    return null;
  };
}
