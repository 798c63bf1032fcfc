import type { Expedition } from "@/data/entities/expedition";
import type { Log } from "@/data/entities/log";
import type { TrackPoint } from "@/data/entities/trail";
import type { Zone } from "@/data/entities/zone";
import type { Position } from "@/data/geo";
import type { LocationFix } from "@/data/services/location-provider";
import { createId } from "@/utils/create-id";
import { EARTH_RADIUS_M, RADIANS_PER_DEGREE, toCoordinate } from "@/utils/geo/distance";
import type { FinishedTrail } from "@dev/demo/store-finished-trail";

import { TEST_START_TIME } from "./fakes/fake-clock";

/** The ID of a built expedition, and the owner of every built record, unless overridden. */
export const EXPEDITION_ID = "00000000-0000-4000-8000-000000000001";
export const ORIGIN: Position = { lat: 46, lon: 14 };

const POINT_INTERVAL_MS = 5000;

export function offsetPosition(northM: number, eastM = 0, origin = ORIGIN): Position {
  const metresPerDegree = EARTH_RADIUS_M * RADIANS_PER_DEGREE;
  return {
    lat: origin.lat + northM / metresPerDegree,
    lon: origin.lon + eastM / (metresPerDegree * Math.cos(origin.lat * RADIANS_PER_DEGREE)),
  };
}

export function buildExpedition(overrides: Partial<Expedition> = {}): Expedition {
  return {
    id: EXPEDITION_ID,
    name: "River Survey",
    description: "",
    startDate: "2027-01-04",
    endDate: "2027-01-13",
    status: "active",
    createdAt: TEST_START_TIME,
    updatedAt: TEST_START_TIME,
    lastBackupAt: null,
    ...overrides,
  };
}

export function buildLog(overrides: Partial<Log> = {}): Log {
  return {
    id: createId(),
    expeditionId: EXPEDITION_ID,
    category: "general",
    title: "Gravel bar",
    notes: "",
    ...ORIGIN,
    accuracyM: 4,
    observedAt: TEST_START_TIME,
    utcOffsetMin: 60,
    speciesName: null,
    speciesCommonName: null,
    speciesTsn: null,
    count: null,
    severity: null,
    updatedAt: TEST_START_TIME,
    ...overrides,
  };
}

/** A 100 m square north-east of `ORIGIN`. */
export function buildZone(overrides: Partial<Zone> = {}): Zone {
  return {
    id: createId(),
    expeditionId: EXPEDITION_ID,
    kind: "wetland",
    name: "Alder fen",
    notes: "",
    colour: "#1F6FB2",
    geometryType: "polygon",
    coordinates: [ORIGIN, offsetPosition(0, 100), offsetPosition(100, 100), offsetPosition(100, 0)].map(toCoordinate),
    areaHa: 1,
    lengthM: null,
    createdAt: TEST_START_TIME,
    utcOffsetMin: 60,
    updatedAt: TEST_START_TIME,
    ...overrides,
  };
}

/** A stopped trail with one segment per path, and its points 5 s apart. The default path runs 200 m north. */
export function buildTrail(
  overrides: Partial<FinishedTrail["trail"]> = {},
  paths: Position[][] = [[ORIGIN, offsetPosition(100), offsetPosition(200)]],
): FinishedTrail {
  const { id: trailId = createId(), startedAt = TEST_START_TIME, utcOffsetMin = 60 } = overrides;
  let time = startedAt - POINT_INTERVAL_MS;
  const segments = paths.map((path, segment) => {
    const segmentStartedAt = time + POINT_INTERVAL_MS;
    const points = path.map((position, pointIndex): TrackPoint => {
      time += POINT_INTERVAL_MS;
      return { trailId, segment, pointIndex, ...position, altitudeM: 550, accuracyM: 5, recordedAt: time };
    });
    return {
      segment: {
        trailId,
        segment,
        startedAt: segmentStartedAt,
        endedAt: Math.max(time, segmentStartedAt),
        utcOffsetMin,
      },
      points,
    };
  });
  return {
    trail: {
      id: trailId,
      expeditionId: EXPEDITION_ID,
      name: "Morning transect",
      notes: "",
      state: "stopped",
      startedAt,
      endedAt: Math.max(time, startedAt),
      utcOffsetMin,
      ...overrides,
    },
    segments,
  };
}

export function buildFix(overrides: Partial<LocationFix> = {}): LocationFix {
  return { ...ORIGIN, timestamp: TEST_START_TIME, accuracyM: 5, speedMps: null, altitudeM: null, ...overrides };
}
