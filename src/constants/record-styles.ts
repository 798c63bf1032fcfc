import type MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";

import type { LogCategory } from "@/data/entities/log";
import type { ZoneKind } from "@/data/entities/zone";
import type { RecordType } from "@/data/record-selection";

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export interface RecordStyle {
  icon: IconName;
  /** Has a contrast of at least 4.5 with a white icon, in both themes. */
  colour: string;
}

interface LogCategoryStyle extends RecordStyle {
  /** The optional fields that logs of this category have. */
  fields: readonly ("species" | "count" | "severity")[];
}

export const LOG_CATEGORY_STYLES: Record<LogCategory, LogCategoryStyle> = {
  wildlife: { icon: "paw", colour: "#8A5A2B", fields: ["species", "count"] },
  vegetation: { icon: "leaf", colour: "#3B7D3A", fields: ["species"] },
  water: { icon: "water", colour: "#1F6FB2", fields: [] },
  threat: { icon: "alert", colour: "#C0362C", fields: ["severity"] },
  waypoint: { icon: "flag-variant", colour: "#5B4FB0", fields: [] },
  campsite: { icon: "tent", colour: "#8F6400", fields: [] },
  insect: { icon: "butterfly", colour: "#0F7C7C", fields: ["species", "count"] },
  photo: { icon: "camera", colour: "#A8397E", fields: [] },
  general: { icon: "note-text", colour: "#56626B", fields: [] },
};

/** `colour` is the default for a new zone of that kind. */
export const ZONE_KIND_STYLES: Record<ZoneKind, RecordStyle> = {
  ecological: { icon: "forest", colour: "#3B7D3A" },
  research_area: { icon: "flask", colour: "#5B4FB0" },
  corridor: { icon: "vector-polyline", colour: "#8F6400" },
  wetland: { icon: "waves", colour: "#1F6FB2" },
  threat: { icon: "alert-octagon", colour: "#C0362C" },
  habitat: { icon: "bird", colour: "#0F7C7C" },
};

export const TRAIL_STYLE: RecordStyle = { icon: "shoe-print", colour: "#B4501A" };

export const RECORD_TYPE_ICONS: Record<RecordType, IconName> = {
  log: "map-marker",
  zone: "vector-polygon",
  trail: TRAIL_STYLE.icon,
};
