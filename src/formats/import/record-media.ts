import { MAX_MEDIA_PER_RECORD, type MediaType } from "@/data/entities/media";

import type { PlannedMedia, RecordContext } from "./import-plan";

/** The types that both platforms can show or play. */
const MEDIA_TYPES = new Map<string, MediaType>([
  ["jpg", "photo"],
  ["jpeg", "photo"],
  ["png", "photo"],
  ["m4a", "audio"],
  ["aac", "audio"],
  ["mp3", "audio"],
  ["wav", "audio"],
]);

const FILE_NAME_PATTERN = /\.[a-z\d]{2,4}$/i;
const URL_PATTERN = /^(?!file:)[a-z]{2,}:/i;

export function getFileExtension(path: string): string {
  return /\.([^./]*)$/.exec(path)?.[1]?.toLowerCase() ?? "";
}

function splitLinks(text: string): string[] {
  return text.split(/[;|\n]/).map((link) => link.trim());
}

/** Form tools name a photo's column after its question, so any value that names a file of the archive is a link. */
function listImpliedLinks({ fields, document }: RecordContext): string[] {
  return fields
    .listUnknownValues()
    .filter((text) => FILE_NAME_PATTERN.test(text))
    .flatMap(splitLinks)
    .filter((link) => MEDIA_TYPES.has(getFileExtension(link)) && !URL_PATTERN.test(link))
    .filter((link) => document.findLinkedEntry(link) !== null);
}

/** The linked files that the archive holds, up to `maxCount`. Every other link stays in the notes; none is fetched. */
export function takeMedia(record: RecordContext, maxCount = MAX_MEDIA_PER_RECORD): PlannedMedia[] {
  const { fields, report } = record;
  const listedLinks = fields.takeAll("media", (text) => FILE_NAME_PATTERN.test(text)).flatMap(splitLinks);
  const media: PlannedMedia[] = [];
  for (const link of new Set(
    [...listedLinks, ...record.links, ...listImpliedLinks(record)].map((text) => text.trim()),
  )) {
    if (link === "" || link.startsWith("#") || link.startsWith("data:")) continue;
    const entry = URL_PATTERN.test(link) ? null : record.document.findLinkedEntry(link);
    if (entry && media.some((planned) => planned.entry === entry)) continue;
    const extension = getFileExtension(entry?.name ?? link);
    const type = MEDIA_TYPES.get(extension);
    if (entry && type && media.length < maxCount) {
      media.push({ type, extension: extension === "jpeg" ? "jpg" : extension, entry });
      continue;
    }
    if (!URL_PATTERN.test(link)) report(!entry ? "mediaMissing" : type ? "mediaLimit" : "mediaUnsupported", link);
    // The app's own file names are IDs, which say nothing to the user.
    if (fields.exportedRecordType === null) fields.add("link", link);
  }
  return media;
}
