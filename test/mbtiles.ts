import Sqlite from "better-sqlite3";

import type { TileAddress } from "@/utils/tiles/tile-address";

export interface StoredTile extends TileAddress {
  bytes: Uint8Array;
}

export interface MbtilesContent {
  metadata: Record<string, string>;
  tiles: Iterable<StoredTile>;
}

/** Writes MBTiles 1.3 tables into `sqlite`, with the schema that GDAL uses. */
export function writeMbtiles(sqlite: Sqlite.Database, { metadata, tiles }: MbtilesContent): void {
  sqlite.exec(`
    CREATE TABLE metadata (name TEXT, value TEXT);
    CREATE TABLE tiles (
      zoom_level INTEGER NOT NULL, tile_column INTEGER NOT NULL, tile_row INTEGER NOT NULL, tile_data BLOB NOT NULL,
      UNIQUE (zoom_level, tile_column, tile_row)
    );`);
  const insertMetadata = sqlite.prepare("INSERT INTO metadata VALUES (?, ?)");
  const insertTile = sqlite.prepare("INSERT INTO tiles VALUES (?, ?, ?, ?)");
  sqlite.transaction(() => {
    for (const entry of Object.entries(metadata)) insertMetadata.run(entry);
    for (const { zoom, x, y, bytes } of tiles) insertTile.run(zoom, x, 2 ** zoom - 1 - y, bytes);
  })();
}

/** Returns the bytes of an MBTiles file. `finalScript` is SQL that alters it, for example to damage it. */
export function createMbtiles(content: MbtilesContent, finalScript = ""): Buffer {
  const sqlite = new Sqlite(":memory:");
  writeMbtiles(sqlite, content);
  const bytes = sqlite.exec(finalScript).serialize();
  sqlite.close();
  return bytes;
}
