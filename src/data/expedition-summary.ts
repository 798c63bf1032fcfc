import type { Expedition } from "./entities/expedition";
import type { LogCategory } from "./entities/log";
import type { ZoneKind } from "./entities/zone";
import type { Coordinate } from "./geo";

export interface ExpeditionOverview extends Expedition {
  logCount: number;
  zoneCount: number;
  trailCount: number;
  distanceM: number;
}

/** An instant with the UTC offset at its capture. */
export interface LocalInstant {
  instant: number;
  utcOffsetMin: number;
}

export interface DayActivity {
  localDay: string;
  logCount: number;
  zoneCount: number;
  distanceM: number;
  recordingTimeMs: number;
}

export interface SpeciesTotal {
  speciesName: string;
  speciesCommonName: string | null;
  logCount: number;
  /** Null when no log of this species has a count. */
  individualCount: number | null;
}

export interface ExpeditionSummary extends ExpeditionOverview {
  /** The largest first. */
  logCategories: { category: LogCategory; logCount: number }[];
  zoneKinds: { kind: ZoneKind; zoneCount: number }[];
  species: SpeciesTotal[];
  /** The latest first. */
  days: DayActivity[];
  recordingTimeMs: number;
  firstActivity: LocalInstant | null;
  lastActivity: LocalInstant | null;
}

export interface ExpeditionSketch {
  lines: Coordinate[][];
  logs: { category: LogCategory; lat: number; lon: number }[];
}
