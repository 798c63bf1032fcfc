import { fromByteArray } from "base64-js";

import type { OfflineMap } from "@/data/entities/offline-map";
import type { DatabaseConnection, DatabaseProvider } from "@/data/services/database-provider";
import { getTileBytes } from "@/database/repositories/mbtiles-repository";
import { chunkArray } from "@/utils/chunk-array";
import { logError } from "@/utils/log-error";
import {
  getParentAddress,
  getTileKey,
  listAddresses,
  wrapAddress,
  type TileAddress,
  type TileRange,
} from "@/utils/tiles/tile-address";
import { detectTileFormat } from "@/utils/tiles/tile-format";
import { createCheckpoint } from "@/utils/time-slicing";

import { TileCache } from "./tile-cache";

/** Each query is a round trip to SQLite's thread, and a batch pays for it once. */
const MAX_CONCURRENT_READ_COUNT = 12;

export interface Tile extends TileAddress {
  key: string;
  /** A data URI, so that nothing is unpacked to disk. */
  uri: string;
}

/** Reads one offline map through a read-only connection, which it opens on first use. */
export class TileReader {
  readonly cache = new TileCache();
  private connectionPromise: Promise<DatabaseConnection> | null = null;

  constructor(
    private readonly databaseProvider: DatabaseProvider,
    readonly offlineMap: OfflineMap,
  ) {}

  /** The tiles that cover `range`, in drawing order. An absent tile is replaced by its nearest stored ancestor. */
  async readRange(range: TileRange, signal?: AbortSignal): Promise<Tile[]> {
    const checkpoint = createCheckpoint(signal);
    const tiles: Tile[] = [];
    let addresses = listAddresses(range);
    for (let zoom = range.zoom; zoom >= this.offlineMap.minZoom; zoom--) {
      const parentsOfAbsentTiles = new Map<string, TileAddress>();
      for (const batch of chunkArray(addresses, MAX_CONCURRENT_READ_COUNT)) {
        await checkpoint();
        const uris = await Promise.all(batch.map((address) => this.readUri(wrapAddress(address))));
        for (const [index, address] of batch.entries()) {
          const uri = uris[index];
          const parent = getParentAddress(address);
          if (uri) tiles.push({ ...address, key: getTileKey(address), uri });
          else parentsOfAbsentTiles.set(getTileKey(parent), parent);
        }
      }
      addresses = [...parentsOfAbsentTiles.values()];
    }
    return tiles.sort((first, second) => first.zoom - second.zoom);
  }

  async close(): Promise<void> {
    const { connectionPromise } = this;
    this.connectionPromise = null;
    await connectionPromise
      ?.then((connection) => connection.close())
      .catch((error: unknown) => logError(`Closing ${this.offlineMap.filePath}`, error));
  }

  private async readUri(address: TileAddress): Promise<string | null> {
    const key = getTileKey(address);
    const cachedUri = this.cache.get(key);
    if (cachedUri !== undefined) return cachedUri;

    const bytes = await getTileBytes(await this.openConnection(), address);
    const format = bytes && detectTileFormat(bytes);
    const uri = format && `data:image/${format};base64,${fromByteArray(bytes)}`;
    this.cache.set(key, uri);
    return uri;
  }

  /** After a failure, the next read retries. */
  private openConnection(): Promise<DatabaseConnection> {
    this.connectionPromise ??= this.databaseProvider.openReadOnly(this.offlineMap.filePath).catch((error: unknown) => {
      this.connectionPromise = null;
      throw error;
    });
    return this.connectionPromise;
  }
}
