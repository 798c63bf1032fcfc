import type { MapStyleElement } from "react-native-maps";

/** Google's base map in the colours of the dark theme. */
export const DARK_MAP_STYLE: MapStyleElement[] = [
  { elementType: "geometry", stylers: [{ color: "#212624" }] },
  { elementType: "labels.text.fill", stylers: [{ color: "#A7B3AC" }] },
  { elementType: "labels.text.stroke", stylers: [{ color: "#0E1311" }] },
  { elementType: "labels.icon", stylers: [{ saturation: -70 }, { lightness: -35 }] },
  { featureType: "administrative", elementType: "geometry.stroke", stylers: [{ color: "#56625B" }] },
  { featureType: "landscape.man_made", elementType: "geometry", stylers: [{ color: "#2A302D" }] },
  { featureType: "poi.park", elementType: "geometry", stylers: [{ color: "#1E3229" }] },
  { featureType: "road", elementType: "geometry", stylers: [{ color: "#3C4540" }] },
  { featureType: "road.highway", elementType: "geometry", stylers: [{ color: "#555F58" }] },
  { featureType: "transit", elementType: "geometry", stylers: [{ color: "#313C36" }] },
  { featureType: "water", elementType: "geometry", stylers: [{ color: "#132A3A" }] },
  { featureType: "water", elementType: "labels.text.fill", stylers: [{ color: "#86AEC9" }] },
];
