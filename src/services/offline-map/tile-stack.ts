import type { Tile } from "./tile-reader";

/** Keeps the previous picture under new tiles until all of their images are decoded, so that zooming never flickers. */
export interface TileStack {
  tiles: Tile[];
  backdrop: Tile[];
  decodedKeys: ReadonlySet<string>;
}

export const EMPTY_TILE_STACK: TileStack = { tiles: [], backdrop: [], decodedKeys: new Set() };

/** Bounds the backdrop when tiles are replaced faster than they are decoded. */
const MAX_BACKDROP_TILE_COUNT = 60;

/** In drawing order. */
export function listStackedTiles({ backdrop, tiles }: TileStack): Tile[] {
  return [...backdrop, ...tiles];
}

function createStack(tiles: Tile[], previousTiles: Tile[], decodedKeys: ReadonlySet<string>): TileStack {
  const keys = new Set(tiles.map(({ key }) => key));
  const isComplete = tiles.every(({ key }) => decodedKeys.has(key));
  const backdrop = isComplete
    ? []
    : previousTiles.filter(({ key }) => decodedKeys.has(key) && !keys.has(key)).slice(-MAX_BACKDROP_TILE_COUNT);
  const mountedKeys = [...backdrop, ...tiles].map(({ key }) => key);
  return { tiles, backdrop, decodedKeys: new Set(mountedKeys.filter((key) => decodedKeys.has(key))) };
}

export function replaceTiles(stack: TileStack, tiles: Tile[]): TileStack {
  return createStack(tiles, listStackedTiles(stack), stack.decodedKeys);
}

export function markTileDecoded(stack: TileStack, key: string): TileStack {
  return createStack(stack.tiles, stack.backdrop, new Set(stack.decodedKeys).add(key));
}
