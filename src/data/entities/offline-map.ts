/** An imported raster MBTiles file. */
export interface OfflineMap {
  id: string;
  name: string;
  attribution: string;
  /** Relative to the document directory. */
  filePath: string;
  byteSize: number;
  tileFormat: "png" | "jpeg" | "webp";
  minZoom: number;
  maxZoom: number;
  west: number;
  south: number;
  east: number;
  north: number;
  createdAt: number;
}
