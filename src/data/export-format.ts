export const EXPORT_FORMATS = ["zip", "geojson", "kml", "gpx", "csv"] as const;

export type ExportFormat = (typeof EXPORT_FORMATS)[number];
