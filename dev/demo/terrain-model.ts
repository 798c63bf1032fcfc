// The invented valley that the demo trails and the demo base map share, in metres east and north of DEMO_CENTER.

export const RIVER_WIDTH_M = 22;

/** An ellipse that the river runs through. */
export const LAKE = { eastM: -330, northM: -1080, eastRadiusM: 420, northRadiusM: 260 };

const VALLEY_FLOOR_ELEVATION_M = 548;

const HILLS = [
  { eastM: 1150, northM: 650, radiusM: 620, heightM: 190 },
  { eastM: 1400, northM: -700, radiusM: 520, heightM: 120 },
  { eastM: -1150, northM: 950, radiusM: 700, heightM: 230 },
  { eastM: -1500, northM: -300, radiusM: 450, heightM: 90 },
];

/** The river flows from north to south, and passes about 90 m west of the centre. */
export function getRiverEastM(northM: number): number {
  return -90 + 0.12 * northM + 130 * Math.sin(northM / 270) + 38 * Math.sin(northM / 95);
}

export function getElevationM(eastM: number, northM: number): number {
  let reliefM =
    14 + 7 * Math.sin(eastM / 170 + Math.sin(northM / 230) * 1.6) + 6 * Math.sin(northM / 140 + eastM / 390);
  for (const hill of HILLS) {
    reliefM += hill.heightM * Math.exp(-((eastM - hill.eastM) ** 2 + (northM - hill.northM) ** 2) / hill.radiusM ** 2);
  }
  const riverDistanceM = eastM - getRiverEastM(northM);
  const valleyFactor = 1 - Math.exp(-((riverDistanceM / 380) ** 2));
  const lakeRadiusRatio = Math.hypot(
    (eastM - LAKE.eastM) / LAKE.eastRadiusM,
    (northM - LAKE.northM) / LAKE.northRadiusM,
  );
  const shoreFactor = 1 - Math.exp(-(Math.max(0, lakeRadiusRatio - 1) ** 2));
  return VALLEY_FLOOR_ELEVATION_M + reliefM * valleyFactor * shoreFactor;
}
