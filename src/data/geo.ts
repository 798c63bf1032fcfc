/** A WGS 84 position in decimal degrees. */
export interface Position {
  lat: number;
  lon: number;
}

/** A WGS 84 position in GeoJSON order. */
export type Coordinate = [lon: number, lat: number];
