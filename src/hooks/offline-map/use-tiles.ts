import { useCallback, useEffect, useState } from "react";

import type { OfflineMap } from "@/data/entities/offline-map";
import { getSharedTileReader } from "@/services/offline-map/shared-tile-reader";
import { EMPTY_TILE_STACK, listStackedTiles, markTileDecoded, replaceTiles } from "@/services/offline-map/tile-stack";
import { logError } from "@/utils/log-error";
import type { TileRange } from "@/utils/tiles/tile-address";

import { useRuntime } from "../use-runtime";

/** The tiles to draw for `range`, lowest first. The caller reports each decoded image to `onTileDecoded`. */
export function useTiles(offlineMap: OfflineMap, { zoom, minX, maxX, minY, maxY }: TileRange) {
  const { databaseProvider } = useRuntime();
  const [stack, setStack] = useState(EMPTY_TILE_STACK);

  useEffect(() => {
    const abortController = new AbortController();
    const { signal } = abortController;
    getSharedTileReader(databaseProvider, offlineMap)
      .readRange({ zoom, minX, maxX, minY, maxY }, signal)
      .then((tiles) => {
        if (!signal.aborted) setStack((current) => replaceTiles(current, tiles));
      })
      .catch((error: unknown) => {
        if (!signal.aborted) logError(`Reading tiles of ${offlineMap.filePath}`, error);
      });
    return () => abortController.abort();
  }, [databaseProvider, offlineMap, zoom, minX, maxX, minY, maxY]);

  const onTileDecoded = useCallback((key: string) => setStack((current) => markTileDecoded(current, key)), []);
  return { tiles: listStackedTiles(stack), onTileDecoded };
}
