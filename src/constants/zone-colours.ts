import { ZONE_KIND_STYLES } from "./record-styles";

/** The colours that the Zone form offers: the default of each kind. */
export const ZONE_COLOURS = [
  { name: "green", colour: ZONE_KIND_STYLES.ecological.colour },
  { name: "teal", colour: ZONE_KIND_STYLES.habitat.colour },
  { name: "blue", colour: ZONE_KIND_STYLES.wetland.colour },
  { name: "violet", colour: ZONE_KIND_STYLES.research_area.colour },
  { name: "red", colour: ZONE_KIND_STYLES.threat.colour },
  { name: "ochre", colour: ZONE_KIND_STYLES.corridor.colour },
] as const;
