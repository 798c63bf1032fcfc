export type Units = "metric" | "imperial";
export type ThemePreference = "system" | "light" | "dark";
export type CoordinateFormat = "decimal" | "dms" | "utm" | "mgrs";
export type MapLayer = "standard" | "terrain" | "satellite" | "grid";

export interface Settings {
  activeExpeditionId: string | null;
  units: Units;
  gpsIntervalS: number;
  theme: ThemePreference;
  coordinateFormat: CoordinateFormat;
  mapLayer: MapLayer;
  /** When set, this offline map is drawn instead of `mapLayer`. */
  offlineMapId: string | null;
}
