import cluster2 from "@/assets/markers/cluster-2.png";
import cluster3 from "@/assets/markers/cluster-3.png";
import cluster4 from "@/assets/markers/cluster-4.png";
import cluster5 from "@/assets/markers/cluster-5.png";
import cluster6 from "@/assets/markers/cluster-6.png";
import cluster7 from "@/assets/markers/cluster-7.png";
import cluster8 from "@/assets/markers/cluster-8.png";
import cluster9 from "@/assets/markers/cluster-9.png";
import cluster10 from "@/assets/markers/cluster-10.png";
import cluster20 from "@/assets/markers/cluster-20.png";
import cluster50 from "@/assets/markers/cluster-50.png";
import cluster100 from "@/assets/markers/cluster-100.png";
import cluster200 from "@/assets/markers/cluster-200.png";
import cluster500 from "@/assets/markers/cluster-500.png";
import cluster1000 from "@/assets/markers/cluster-1000.png";
import logWildlife from "@/assets/markers/log-wildlife.png";
import logVegetation from "@/assets/markers/log-vegetation.png";
import logWater from "@/assets/markers/log-water.png";
import logThreat from "@/assets/markers/log-threat.png";
import logWaypoint from "@/assets/markers/log-waypoint.png";
import logCampsite from "@/assets/markers/log-campsite.png";
import logInsect from "@/assets/markers/log-insect.png";
import logPhoto from "@/assets/markers/log-photo.png";
import logGeneral from "@/assets/markers/log-general.png";
import position from "@/assets/markers/position.png";
import selection from "@/assets/markers/selection.png";
import vertexLast from "@/assets/markers/vertex-last.png";
import vertex from "@/assets/markers/vertex.png";
import { CLUSTER_IMAGE_COUNTS } from "@/constants/map-style";
import type { LogCategory } from "@/data/entities/log";
import type { MapMarker } from "@/data/services/map-renderer";

const LOG_IMAGES: Record<LogCategory, number> = {
  wildlife: logWildlife,
  vegetation: logVegetation,
  water: logWater,
  threat: logThreat,
  waypoint: logWaypoint,
  campsite: logCampsite,
  insect: logInsect,
  photo: logPhoto,
  general: logGeneral,
};

const CLUSTER_IMAGES: Record<(typeof CLUSTER_IMAGE_COUNTS)[number], number> = {
  2: cluster2,
  3: cluster3,
  4: cluster4,
  5: cluster5,
  6: cluster6,
  7: cluster7,
  8: cluster8,
  9: cluster9,
  10: cluster10,
  20: cluster20,
  50: cluster50,
  100: cluster100,
  200: cluster200,
  500: cluster500,
  1000: cluster1000,
};

export const MARKER_IMAGES = { position, selection, vertex, vertexLast };

export function getMarkerImage(marker: MapMarker): number {
  if (marker.type === "log") return LOG_IMAGES[marker.category];
  const reachedCounts = CLUSTER_IMAGE_COUNTS.filter((count) => count <= marker.logs.length);
  return CLUSTER_IMAGES[reachedCounts.at(-1) ?? 2];
}
