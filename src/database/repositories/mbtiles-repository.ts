// Reads an imported MBTiles 1.3 file. It counts rows from the south; every value returned here counts from the north.

import type { DatabaseConnection } from "@/data/services/database-provider";
import { getTileCount, type TileAddress, type TileRange } from "@/utils/tiles/tile-address";

const TILE_QUERY = `SELECT CAST(tile_data AS BLOB) AS bytes FROM tiles
  WHERE zoom_level = ? AND tile_column = ? AND tile_row = ? LIMIT 1`;

const MAX_METADATA_LENGTH = 2000;

function flipRow(row: number, zoom: number): number {
  return getTileCount(zoom) - 1 - row;
}

export async function getTileBytes(mbtiles: DatabaseConnection, { zoom, x, y }: TileAddress) {
  const [tile] = await mbtiles.query<{ bytes: Uint8Array | null }>(TILE_QUERY, [zoom, x, flipRow(y, zoom)]);
  return tile?.bytes ?? null;
}

export async function getFirstTileBytes(mbtiles: DatabaseConnection): Promise<Uint8Array | null> {
  const [tile] = await mbtiles.query<{ bytes: Uint8Array }>(
    "SELECT CAST(tile_data AS BLOB) AS bytes FROM tiles WHERE length(tile_data) > 0 LIMIT 1",
  );
  return tile?.bytes ?? null;
}

export async function hasMbtilesTables(mbtiles: DatabaseConnection): Promise<boolean> {
  const tables = await mbtiles.query("SELECT name FROM sqlite_master WHERE name IN ('tiles', 'metadata')");
  return tables.length === 2;
}

/** Without an index, each tile would cost a scan of the whole file. */
export async function hasTileIndex(mbtiles: DatabaseConnection): Promise<boolean> {
  const steps = await mbtiles.query<{ detail: string }>(`EXPLAIN QUERY PLAN ${TILE_QUERY}`, [0, 0, 0]);
  return steps.every(({ detail }) => !/^SCAN|AUTOMATIC/.test(detail));
}

/** Checks the structure of every page, but not the images inside the tiles. */
export async function isIntact(mbtiles: DatabaseConnection): Promise<boolean> {
  const [result] = await mbtiles.query<{ quick_check: string }>("PRAGMA quick_check(1)");
  return result?.quick_check === "ok";
}

/** Returns an empty string for an absent entry. */
export async function getMetadataValue(mbtiles: DatabaseConnection, name: string): Promise<string> {
  const [entry] = await mbtiles.query<{ value: string | null }>(
    "SELECT substr(CAST(value AS TEXT), 1, ?) AS value FROM metadata WHERE name = ? LIMIT 1",
    [MAX_METADATA_LENGTH, name],
  );
  return entry?.value ?? "";
}

/** From the tiles themselves, because the metadata's zoom levels are optional and often wrong. */
export async function getZoomRange(mbtiles: DatabaseConnection) {
  const [range] = await mbtiles.query<{ minZoom: number; maxZoom: number }>(
    "SELECT (SELECT min(zoom_level) FROM tiles) AS minZoom, (SELECT max(zoom_level) FROM tiles) AS maxZoom",
  );
  return { minZoom: range?.minZoom ?? NaN, maxZoom: range?.maxZoom ?? NaN };
}

/** The smallest range that holds every tile of `zoom`, which must have at least one. */
export async function getTileExtent(mbtiles: DatabaseConnection, zoom: number): Promise<TileRange> {
  const [extent] = await mbtiles.query<{ minX: number; maxX: number; minRow: number; maxRow: number }>(
    `SELECT min(tile_column) AS minX, max(tile_column) AS maxX, min(tile_row) AS minRow, max(tile_row) AS maxRow
      FROM tiles WHERE zoom_level = ? GROUP BY zoom_level`,
    [zoom],
  );
  if (!extent) throw new RangeError(`zoom must have at least one tile, received ${zoom}`);
  const { minX, maxX, minRow, maxRow } = extent;
  return { zoom, minX, maxX, minY: flipRow(maxRow, zoom), maxY: flipRow(minRow, zoom) };
}
