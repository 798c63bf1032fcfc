export const goTo = {
  start: "Go to",
  startWithDirection: "Go to · {{distance}} {{direction}}",
  stop: "Stop guidance",
  arrived: "You have arrived",
  arrivedAt: "You have arrived at {{name}}",
  insideZone: "You are in the zone",
  remainingDistance: "{{distance}} {{direction}} of you",
  bearing: "{{degrees}}° {{direction}}",
  northUp: "No compass · north is up",
  noFix: "Finding your position…",
  noAccess: "Turn on location to see the way",
  compassPoints: { n: "N", ne: "NE", e: "E", se: "SE", s: "S", sw: "SW", w: "W", nw: "NW" },
} as const;
