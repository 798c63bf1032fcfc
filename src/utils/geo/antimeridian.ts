import type { Coordinate } from "@/data/geo";

import { unwrapLongitude } from "./distance";

/** Where a line meets the antimeridian. `exitLon` is 180 for an eastward line and -180 for a westward one. */
export interface AntimeridianCrossing {
  exitLon: number;
  lat: number;
}

function interpolateLat([fromLon, fromLat]: Coordinate, [toLon, toLat]: Coordinate, lon: number): number {
  return lon === toLon ? toLat : fromLat + ((toLat - fromLat) * (lon - fromLon)) / (toLon - fromLon);
}

/** Returns null when the shorter way between the two coordinates does not cross the antimeridian. */
export function findAntimeridianCrossing(from: Coordinate, to: Coordinate): AntimeridianCrossing | null {
  if (Math.abs(to[0] - from[0]) <= 180) return null;
  const exitLon = from[0] > 0 ? 180 : -180;
  return { exitLon, lat: interpolateLat(from, [to[0] + 2 * exitLon, to[1]], exitLon) };
}

export function cutLineAtAntimeridian(coordinates: readonly Coordinate[]): Coordinate[][] {
  let line: Coordinate[] = [];
  const lines = [line];
  let previous: Coordinate | undefined;
  for (const coordinate of coordinates) {
    const crossing = previous && findAntimeridianCrossing(previous, coordinate);
    if (crossing) {
      line.push([crossing.exitLon, crossing.lat]);
      line = [[-crossing.exitLon, crossing.lat]];
      lines.push(line);
    }
    line.push(coordinate);
    previous = coordinate;
  }
  return lines;
}

/** Returns a closed ring whose longitudes never jump, and so may exceed ±180. One around a pole is closed via the pole. */
function unwrapRing(vertices: readonly Coordinate[]): Coordinate[] {
  const [first] = vertices;
  if (!first) return [];
  let lon = first[0];
  const ring = [...vertices, first].map((vertex): Coordinate => {
    lon = unwrapLongitude(vertex[0], lon);
    return [lon, vertex[1]];
  });
  if (lon === first[0]) return ring;
  const poleLat = vertices.reduce((latSum, vertex) => latSum + vertex[1], 0) > 0 ? 90 : -90;
  return [...ring, [lon, poleLat], [first[0], poleLat], first];
}

function isClockwise(ring: readonly Coordinate[]): boolean {
  let doubledArea = 0;
  let previous: Coordinate | undefined;
  for (const vertex of ring) {
    if (previous) doubledArea += (vertex[0] - previous[0]) * (vertex[1] + previous[1]);
    previous = vertex;
  }
  return doubledArea > 0;
}

/** Closes a polygon's vertices into a counterclockwise ring, without cutting it. */
export function toCounterclockwiseRing(vertices: readonly Coordinate[]): Coordinate[] {
  const ring = [...vertices, ...vertices.slice(0, 1)];
  return isClockwise(unwrapRing(vertices)) ? ring.reverse() : ring;
}

/** A stretch of a ring that begins and ends on the cutting meridian. */
interface Arc {
  coordinates: Coordinate[];
  startLat: number;
  endLat: number;
}

function listArcs(ring: readonly Coordinate[], isInside: (vertex: Coordinate) => boolean): Arc[] {
  const outsideIndex = ring.findIndex((vertex) => !isInside(vertex));
  const arcs: Arc[] = [];
  let coordinates: Coordinate[] = [];
  let startLat = 0;
  let previous: Coordinate | undefined;
  for (const vertex of [...ring.slice(outsideIndex, -1), ...ring.slice(0, outsideIndex + 1)]) {
    if (previous && isInside(vertex) && !isInside(previous)) {
      startLat = interpolateLat(vertex, previous, 180);
      coordinates = [[180, startLat]];
    }
    if (previous && !isInside(vertex) && isInside(previous)) {
      const endLat = interpolateLat(previous, vertex, 180);
      arcs.push({ coordinates: [...coordinates, [180, endLat]], startLat, endLat });
    }
    if (isInside(vertex)) coordinates.push(vertex);
    previous = vertex;
  }
  return arcs;
}

/** Joins arcs along the meridian. Its stretches inside the polygon are disjoint, so the nth end meets the nth start. */
function joinArcs(arcs: readonly Arc[]): Coordinate[][] {
  const arcsByStart = [...arcs].sort((first, second) => first.startLat - second.startLat);
  const arcsByEnd = [...arcs].sort((first, second) => first.endLat - second.endLat);
  const successors = new Map(arcsByEnd.map((arc, index) => [arc, arcsByStart[index]]));
  const unusedArcs = new Set(arcs);
  const rings: Coordinate[][] = [];
  for (const firstArc of arcs) {
    const ring: Coordinate[] = [];
    for (let arc: Arc | undefined = firstArc; arc && unusedArcs.delete(arc); arc = successors.get(arc)) {
      ring.push(...arc.coordinates);
    }
    if (ring.length > 0) rings.push([...ring, ...ring.slice(0, 1)]);
  }
  return rings;
}

function shiftRing(ring: readonly Coordinate[], lonOffset: number): Coordinate[] {
  return ring.map(([lon, lat]) => [lon + lonOffset, lat]);
}

function cutUnwrappedRing(ring: Coordinate[]): Coordinate[][] {
  if (ring.some(([lon]) => lon < -180)) return cutUnwrappedRing(shiftRing(ring, 360));
  if (ring.every(([lon]) => lon <= 180)) return [ring];
  if (ring.every(([lon]) => lon >= 180)) return cutUnwrappedRing(shiftRing(ring, -360));
  const westRings = joinArcs(listArcs(ring, ([lon]) => lon < 180));
  const eastRings = joinArcs(listArcs(ring, ([lon]) => lon > 180));
  return [...westRings, ...eastRings.flatMap(cutUnwrappedRing)];
}

/** Returns a polygon as closed, counterclockwise rings that do not cross the antimeridian (RFC 7946, 3.1.6 and 3.1.9). */
export function cutPolygonAtAntimeridian(vertices: readonly Coordinate[]): Coordinate[][] {
  const ring = unwrapRing(vertices);
  return cutUnwrappedRing(isClockwise(ring) ? ring.reverse() : ring);
}
