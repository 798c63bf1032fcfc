import { ZONE_KIND_STYLES } from "@/constants/record-styles";
import { MEDIA_DIRECTORY } from "@/constants/directories";
import type { Log } from "@/data/entities/log";
import type { Media } from "@/data/entities/media";
import type { Zone, ZoneShape } from "@/data/entities/zone";
import type { FileStore } from "@/data/services/file-store";
import { createId } from "@/utils/create-id";
import { toCoordinate } from "@/utils/geo/distance";
import { measureShape } from "@/utils/geo/zone-shape";

import { localPointToPosition } from "./demo-center";
import type { Observation } from "./survey-observations";
import type { ZonePlan } from "./survey-plans";

export function createLog(
  { category, title, notes, species, count, severity }: Observation,
  fields: Pick<Log, "expeditionId" | "lat" | "lon" | "accuracyM" | "observedAt" | "utcOffsetMin">,
): Log {
  return {
    ...fields,
    id: createId(),
    category,
    title,
    notes,
    speciesName: species?.[0] ?? null,
    speciesCommonName: species?.[1] ?? null,
    speciesTsn: species?.[2] ?? null,
    count: count ?? null,
    severity: severity ?? null,
    updatedAt: fields.observedAt,
  };
}

export function createZone(
  { kind, name, notes, vertices }: ZonePlan,
  fields: Pick<Zone, "expeditionId" | "createdAt" | "utcOffsetMin">,
): Zone {
  const shape: ZoneShape = {
    geometryType: kind === "corridor" ? "line" : "polygon",
    coordinates: vertices.map(localPointToPosition).map(toCoordinate),
  };
  return {
    ...fields,
    ...shape,
    ...measureShape(shape),
    id: createId(),
    kind,
    name,
    notes,
    colour: ZONE_KIND_STYLES[kind].colour,
    updatedAt: fields.createdAt,
  };
}

export interface MediaContent extends Pick<Media, "type" | "crc32" | "durationS" | "width" | "height"> {
  bytes: Uint8Array;
}

/** Writes the file and returns its row. */
export async function writeLogMedia(
  fileStore: FileStore,
  log: Log,
  { bytes, ...content }: MediaContent,
  sortIndex: number,
): Promise<Media> {
  const id = createId();
  const fileUri = `${MEDIA_DIRECTORY}/${id}.${content.type === "photo" ? "jpg" : "wav"}`;
  const writer = await fileStore.openWriter(fileUri);
  await writer.write(bytes);
  await writer.close();
  return {
    ...content,
    id,
    ownerType: "log",
    ownerId: log.id,
    sortIndex,
    fileUri,
    byteSize: bytes.length,
    createdAt: log.observedAt,
  };
}
