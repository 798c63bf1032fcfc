import type { Position } from "@/data/geo";

export interface TimedPosition extends Position {
  /** Epoch milliseconds. */
  timestamp: number;
  altitudeM: number | null;
}

/** Returns the track points that have a time, in the file's order. */
export function parseGpxTrack(gpxText: string): TimedPosition[] {
  const gpxDocument = new DOMParser().parseFromString(gpxText, "application/xml");
  const points = [...gpxDocument.querySelectorAll("trkpt")].map((element) => {
    const elevationText = element.querySelector("ele")?.textContent;
    return {
      lat: parseFloat(element.getAttribute("lat") ?? ""),
      lon: parseFloat(element.getAttribute("lon") ?? ""),
      timestamp: Date.parse(element.querySelector("time")?.textContent.trim() ?? ""),
      altitudeM: elevationText ? Number(elevationText) : null,
    };
  });
  return points.filter(({ lat, lon, timestamp }) => [lat, lon, timestamp].every(Number.isFinite));
}
