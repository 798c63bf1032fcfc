import type { ExpeditionStatus } from "@/data/entities/expedition";
import type { ZoneKind } from "@/data/entities/zone";

import type { LocalPoint } from "./demo-center";
import { getRiverEastM } from "./terrain-model";

export interface WalkPlan {
  name: string;
  waypoints: LocalPoint[];
  logCount: number;
}

export interface ZonePlan {
  kind: ZoneKind;
  name: string;
  notes: string;
  /** A corridor is a line; every other kind is a polygon. */
  vertices: LocalPoint[];
}

export interface SurveyPlan {
  name: string;
  description: string;
  status: ExpeditionStatus;
  /** How many days ago the first walk took place. */
  ageDays: number;
  /** One a day, from the most recent back. */
  walks: WalkPlan[];
  zones: ZonePlan[];
}

/** Waypoints along the river, `bankOffsetM` east of its middle. */
function traceRiverBank(fromNorthM: number, toNorthM: number, bankOffsetM: number): LocalPoint[] {
  const stepCount = Math.ceil(Math.abs(toNorthM - fromNorthM) / 70);
  return Array.from({ length: stepCount + 1 }, (_, index) => {
    const northM = fromNorthM + ((toNorthM - fromNorthM) * index) / stepCount;
    return [getRiverEastM(northM) + bankOffsetM, northM];
  });
}

// prettier-ignore
const RIVER_WALKS: WalkPlan[] = [
  { name: "East bank transect", logCount: 5, waypoints: [[330, -760], [150, -640], ...traceRiverBank(-540, -110, 70), [0, 0]] },
  { name: "Upper river", logCount: 9, waypoints: [[0, 0], ...traceRiverBank(110, 1150, 65), [260, 1260], [480, 1130], [520, 860]] },
  { name: "Beech ridge loop", logCount: 11, waypoints: [[0, 0], [260, 130], [520, 420], [820, 700], [1140, 640], [1180, 280], [900, -40], [620, -330], [330, -760]] },
  { name: "West bank and fen", logCount: 8, waypoints: [...traceRiverBank(620, -520, -70), [-520, -620], [-760, -430], [-740, -60]] },
  { name: "Lake shore", logCount: 7, waypoints: [[330, -760], [200, -1060], [60, -1330], [-330, -1410], [-720, -1300], [-840, -1000], [-700, -760], [-520, -620]] },
];

// prettier-ignore
const RIVER_ZONES: ZonePlan[] = [
  { kind: "wetland", name: "Alder fen", notes: "Floods from November to March.", vertices: [[-660, -160], [-420, -90], [-350, -330], [-470, -520], [-670, -400]] },
  { kind: "research_area", name: "Plot A", notes: "Permanent vegetation plot.", vertices: [[170, -300], [370, -260], [410, -460], [210, -500]] },
  { kind: "habitat", name: "Otter holt", notes: "Keep 50 m away while there are pups.", vertices: [[110, 520], [260, 600], [350, 470], [250, 330], [130, 380]] },
  { kind: "ecological", name: "Old beech wood", notes: "No felling on record.", vertices: [[720, 430], [900, 590], [1080, 520], [1090, 280], [860, 130], [700, 240]] },
  { kind: "threat", name: "Knotweed spread", notes: "Treat before it reaches the lake.", vertices: [[-330, 800], [-150, 860], [-110, 700], [-290, 650]] },
  { kind: "corridor", name: "Deer crossing", notes: "Worn path between the two woods.", vertices: [[-860, 420], [-560, 330], [-300, 260], [-140, 180]] },
];

// prettier-ignore
export const SURVEY_PLANS: SurveyPlan[] = [
  { name: "River Survey", description: "Winter transects of the upper river: otter signs, water quality and bank vegetation.", status: "active", ageDays: 4, walks: RIVER_WALKS, zones: RIVER_ZONES },
  {
    name: "Alder Fen Insects", description: "Sweep netting and light traps.", status: "active", ageDays: 152, zones: RIVER_ZONES.slice(0, 2),
    walks: [
      { name: "Fen margin", logCount: 12, waypoints: [[-1100, -900], [-1010, -640], [-800, -560], [-760, -280], [-560, -40]] },
      { name: "North ditches", logCount: 9, waypoints: [[-560, -40], [-380, 60], [-420, 340], [-230, 520], [-260, 820]] },
    ],
  },
  {
    name: "Ridge Corridor", description: "Large-mammal crossings on the west ridge.", status: "active", ageDays: 221, zones: RIVER_ZONES.slice(5),
    walks: [
      { name: "Summit loop", logCount: 8, waypoints: [[-900, 200], [-1400, 500], [-1560, 1100], [-1200, 1360], [-1050, 900], [-760, 1280], [-480, 1000], [-620, 480], [-900, 200]] },
      { name: "Saddle", logCount: 6, waypoints: [[-900, 200], [-1060, 480], [-1050, 900]] },
    ],
  },
  {
    name: "Spring Amphibian Count", description: "", status: "archived", ageDays: 290, zones: [],
    walks: [{ name: "Pond round", logCount: 6, waypoints: [[300, -900], [620, -760], [840, -1050], [600, -1300], [330, -1150]] }],
  },
];
