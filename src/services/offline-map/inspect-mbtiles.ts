import { MAX_TITLE_LENGTH } from "@/data/entities/fields";
import type { OfflineMap } from "@/data/entities/offline-map";
import type { DatabaseConnection, DatabaseProvider } from "@/data/services/database-provider";
import { UserFacingError } from "@/data/user-facing-error";
import {
  getFirstTileBytes,
  getMetadataValue,
  getTileExtent,
  getZoomRange,
  hasMbtilesTables,
  hasTileIndex,
  isIntact,
} from "@/database/repositories/mbtiles-repository";
import { convertHtmlToPlainText } from "@/utils/html-to-plain-text";
import { logError } from "@/utils/log-error";
import { detectTileFormat } from "@/utils/tiles/tile-format";

import { resolveMapBounds } from "./map-bounds";
import { createMapRefusal } from "./map-refusal";

const MAX_TILE_ZOOM = 30;
const MAX_ATTRIBUTION_LENGTH = 300;
const VECTOR_FORMAT_PATTERN = /pbf|mvt|vector/i;

/** `name` is empty when the file states none. */
export type MapDescription = Omit<OfflineMap, "id" | "filePath" | "byteSize" | "createdAt">;

async function readTileFormat(mbtiles: DatabaseConnection): Promise<OfflineMap["tileFormat"]> {
  if (VECTOR_FORMAT_PATTERN.test(await getMetadataValue(mbtiles, "format"))) throw createMapRefusal("vector");
  const tileBytes = await getFirstTileBytes(mbtiles);
  if (!tileBytes) throw createMapRefusal("noTiles");
  const tileFormat = detectTileFormat(tileBytes);
  if (!tileFormat) throw createMapRefusal("unknownImage");
  return tileFormat;
}

async function readPlainText(mbtiles: DatabaseConnection, name: string, maxLength: number): Promise<string> {
  return [...convertHtmlToPlainText(await getMetadataValue(mbtiles, name))].slice(0, maxLength).join("");
}

async function describeMap(mbtiles: DatabaseConnection): Promise<MapDescription> {
  if (!(await hasMbtilesTables(mbtiles))) throw createMapRefusal("notMbtiles");
  if (!(await hasTileIndex(mbtiles))) throw createMapRefusal("noIndex");
  const tileFormat = await readTileFormat(mbtiles);
  const { minZoom, maxZoom } = await getZoomRange(mbtiles);
  const areZoomsValid = [minZoom, maxZoom].every(
    (zoom) => Number.isInteger(zoom) && zoom >= 0 && zoom <= MAX_TILE_ZOOM,
  );
  if (!areZoomsValid || !(await isIntact(mbtiles))) throw createMapRefusal("damaged");

  return {
    name: await readPlainText(mbtiles, "name", MAX_TITLE_LENGTH),
    attribution: await readPlainText(mbtiles, "attribution", MAX_ATTRIBUTION_LENGTH),
    tileFormat,
    minZoom,
    maxZoom,
    ...resolveMapBounds(
      await getMetadataValue(mbtiles, "bounds"),
      await getTileExtent(mbtiles, minZoom),
      await getTileExtent(mbtiles, maxZoom),
    ),
  };
}

/** Describes the raster MBTiles file at `filePath`, or throws `UserFacingError` with the reason that it is unusable. */
export async function inspectMbtiles(databaseProvider: DatabaseProvider, filePath: string): Promise<MapDescription> {
  let mbtiles: DatabaseConnection | undefined;
  try {
    mbtiles = await databaseProvider.openReadOnly(filePath);
    return await describeMap(mbtiles);
  } catch (error) {
    if (error instanceof UserFacingError) throw error;
    logError(`Inspection of ${filePath}`, error);
    throw createMapRefusal("damaged");
  } finally {
    await mbtiles?.close();
  }
}
