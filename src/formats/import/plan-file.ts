import { IMPORT_ISSUE_EFFECTS } from "@/data/import-issue";
import type { Clock } from "@/data/services/clock";
import type { RangeReader } from "@/data/services/file-store";

import { NoPositionColumnsError } from "../csv/csv-header-reader";
import { createLinkedEntryFinder } from "../zip/linked-entry-finder";
import type { ZipDirectory, ZipEntry } from "../zip/zip-directory-reader";
import { streamZipEntry } from "../zip/zip-entry-reader";
import { resolveDateOrder } from "./date-order";
import { describeIssue } from "./describe-issue";
import { assertTextSize, readDocument } from "./document-reader";
import type { DocumentContext, ImportPlan } from "./import-plan";
import type { DateOrder } from "./parse-time";
import { planFeatures } from "./plan-features";
import { mapInSlices, scaleCheckpoint, type ProgressCheckpoint } from "./progress-checkpoint";
import { getFileExtension } from "./record-media";
import { createRefusal } from "./refusal";
import { streamFile, type ByteStream } from "./text-reader";

/** In order of preference. An archive that has several formats, such as the app's own ZIP, repeats its records in each. */
const DOCUMENT_EXTENSIONS = ["geojson", "kml", "gpx", "csv"];
/** macOS adds these beside every file that it compresses. */
const RESOURCE_FORK_PATTERN = /(?:^|\/)(?:__MACOSX\/|\._)/;
/** PNG is left out, since it is what marker icons are. */
const FIELD_MEDIA_PATTERN = /\.(?:jpe?g|heic|m4a|aac|mp3|wav|3gp|mp4)$/i;

export interface PlanOptions {
  clock: Clock;
  /** The user's answer to an `AmbiguousDateError`. */
  dateOrder: DateOrder | null;
  checkpoint: ProgressCheckpoint;
}

/** `name` and `description` are those of the file's first document that has either, and may be empty. */
export type FilePlan = ImportPlan & { name: string; description: string; importedAt: number };

interface DocumentSource extends Pick<DocumentContext, "findLinkedEntry"> {
  /** The name in the archive; empty for a file on its own. */
  entryName: string;
  stream: ByteStream;
  byteSize: number;
}

async function planDocument(
  plan: FilePlan,
  { stream, byteSize, findLinkedEntry }: DocumentSource,
  { clock, dateOrder, checkpoint }: PlanOptions,
): Promise<void> {
  const document = await readDocument(stream, byteSize, scaleCheckpoint(checkpoint, 0, 0.75));
  const { name, description, features, isUtcByDefault, issues = [] } = document;
  if (plan.name === "" && plan.description === "") Object.assign(plan, { name, description });
  plan.issues.push(...issues);
  const context = {
    clock,
    importedAt: plan.importedAt,
    isUtcByDefault,
    findLinkedEntry,
    dateOrder: await resolveDateOrder(features, dateOrder, checkpoint),
  };
  await planFeatures(plan, features, context, scaleCheckpoint(checkpoint, 0.75, 1));
}

async function planDocuments(sources: readonly DocumentSource[], options: PlanOptions): Promise<FilePlan> {
  const importedAt = options.clock.now();
  const plan: FilePlan = { name: "", description: "", importedAt, logs: [], zones: [], trails: [], issues: [] };
  for (const [index, source] of sources.entries()) {
    const checkpoint = scaleCheckpoint(options.checkpoint, index / sources.length, (index + 1) / sources.length);
    try {
      await planDocument(plan, source, { ...options, checkpoint });
    } catch (error) {
      if (!(error instanceof NoPositionColumnsError) || sources.length === 1) throw error;
      plan.issues.push({ reason: "noPositionColumns", item: { name: source.entryName }, detail: "" });
    }
  }
  if (plan.logs.length + plan.zones.length + plan.trails.length > 0) return plan;
  const [firstIssue] = plan.issues.filter(({ reason }) => IMPORT_ISSUE_EFFECTS[reason] === "itemSkipped");
  throw firstIssue ? createRefusal("everyItemSkipped", { issue: describeIssue(firstIssue) }) : createRefusal("noItems");
}

/** Plans the import of a GPX, KML, GeoJSON or CSV file. */
export function planTextFile(reader: RangeReader, options: PlanOptions): Promise<FilePlan> {
  return planDocuments(
    [{ entryName: "", stream: streamFile(reader), byteSize: reader.byteSize, findLinkedEntry: () => null }],
    options,
  );
}

function listDocumentEntries(directory: ZipDirectory): ZipEntry[] {
  return [...directory.values()].filter(
    ({ name }) => DOCUMENT_EXTENSIONS.includes(getFileExtension(name)) && !RESOURCE_FORK_PATTERN.test(name),
  );
}

/** Plans the import of a KMZ, or of a ZIP of such files with their photos and memos. */
export async function planArchive(
  reader: RangeReader,
  directory: ZipDirectory,
  options: PlanOptions,
): Promise<FilePlan> {
  const documentEntries = listDocumentEntries(directory);
  const extension = DOCUMENT_EXTENSIONS.find((candidate) =>
    documentEntries.some(({ name }) => getFileExtension(name) === candidate),
  );
  const entries = documentEntries.filter(({ name }) => getFileExtension(name) === extension);
  if (entries.length === 0) throw createRefusal("noDocumentInArchive");
  assertTextSize(entries.reduce((sum, { byteSize }) => sum + byteSize, 0));

  const findLinkedEntry = createLinkedEntryFinder(directory);
  const linkedEntries = new Set<ZipEntry | null>();
  const sources = entries.map((entry) => ({
    entryName: entry.name,
    stream: streamZipEntry(reader, entry),
    byteSize: entry.byteSize,
    findLinkedEntry: (link: string) => {
      const linkedEntry = findLinkedEntry(entry.name, link);
      linkedEntries.add(linkedEntry);
      return linkedEntry;
    },
  }));
  const plan = await planDocuments(sources, options);
  const isOwnExport = directory.has("expedition.geojson") && directory.has("expedition.kml");
  for (const { name } of isOwnExport ? [] : documentEntries) {
    if (getFileExtension(name) !== extension) plan.issues.push({ reason: "otherFormat", item: { name }, detail: "" });
  }
  await mapInSlices([...directory.values()], options.checkpoint, (entry) => {
    const { name } = entry;
    if (linkedEntries.has(entry) || !FIELD_MEDIA_PATTERN.test(name) || RESOURCE_FORK_PATTERN.test(name)) return;
    plan.issues.push({ reason: "mediaUnlinked", item: { name }, detail: "" });
  });
  return plan;
}
