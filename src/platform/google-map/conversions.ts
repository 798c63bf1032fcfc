import type { Camera, LatLng } from "react-native-maps";

import type { Coordinate, Position } from "@/data/geo";
import type { MapCamera } from "@/data/services/map-renderer";

export function toLatLng({ lat, lon }: Position): LatLng {
  return { latitude: lat, longitude: lon };
}

export function toLatLngs(coordinates: readonly Coordinate[]): LatLng[] {
  return coordinates.map(([longitude, latitude]) => ({ latitude, longitude }));
}

export function fromLatLng({ latitude, longitude }: LatLng): Position {
  return { lat: latitude, lon: longitude };
}

/** Android reads all four fields. */
export function toGoogleCamera({ center, zoom }: MapCamera): Camera {
  return { center: toLatLng(center), zoom, heading: 0, pitch: 0 };
}
