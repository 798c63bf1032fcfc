/** A Web Mercator tile. `x` counts from the west and `y` from the north. */
export interface TileAddress {
  zoom: number;
  x: number;
  y: number;
}

/** A rectangle of tiles, with inclusive limits. `x` runs past the world's edge when it spans the antimeridian. */
export interface TileRange {
  zoom: number;
  minX: number;
  maxX: number;
  minY: number;
  maxY: number;
}

/** The number of tiles along each side of the world. */
export function getTileCount(zoom: number): number {
  return 2 ** zoom;
}

export function getTileKey({ zoom, x, y }: TileAddress): string {
  return `${zoom}/${x}/${y}`;
}

export function getParentAddress({ zoom, x, y }: TileAddress): TileAddress {
  return { zoom: zoom - 1, x: Math.floor(x / 2), y: Math.floor(y / 2) };
}

export function wrapAddress({ zoom, x, y }: TileAddress): TileAddress {
  const tileCount = getTileCount(zoom);
  return { zoom, x: ((x % tileCount) + tileCount) % tileCount, y };
}

export function listAddresses({ zoom, minX, maxX, minY, maxY }: TileRange): TileAddress[] {
  const addresses: TileAddress[] = [];
  for (let y = minY; y <= maxY; y++) {
    for (let x = minX; x <= maxX; x++) addresses.push({ zoom, x, y });
  }
  return addresses;
}
