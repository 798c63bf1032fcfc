const SQUARE_SIZE_DEG = 0.0016;

function createRing(lon: number, lat: number, size: number): string {
  const corners = [
    [0, 0],
    [1.4, 0],
    [1.4, 1],
    [0, 1],
    [0, 0],
  ] as const;
  const tuples = corners.map(([east, north]) => `${lon + east * size},${lat + north * size}`);
  return `<LinearRing><coordinates>${tuples.join(" ")}</coordinates></LinearRing>`;
}

function createPlacemark(name: string, geometry: string): string {
  return `<Placemark><name>${name}</name><TimeStamp><when>2026-05-14T09:41:00Z</when></TimeStamp>${geometry}</Placemark>`;
}

function createPlot(name: string, lon: number, lat: number, hole = ""): string {
  return createPlacemark(
    name,
    `<Polygon><outerBoundaryIs>${createRing(lon, lat, SQUARE_SIZE_DEG)}</outerBoundaryIs>${hole}</Polygon>`,
  );
}

const TRACK_POSITIONS = Array.from(
  { length: 60 },
  (_, index) =>
    `<gx:coord>${14.35 + index * 0.00025} ${45.771 + Math.sin(index / 7) * 0.0007 + index * 0.00003}</gx:coord>`,
);

/** 3 logs, 2 zones and a trail, with one placemark that is skipped and one that is changed. */
export const PLOTS_KML = {
  name: "Wetland plots.kml",
  content: `<kml><Document><name>Wetland plots 2026</name>${[
    createPlot("Reed bed", 14.352, 45.7726),
    createPlot(
      "Alder fen",
      14.36,
      45.7692,
      `<innerBoundaryIs>${createRing(14.3605, 45.7696, 0.0004)}</innerBoundaryIs>`,
    ),
    createPlacemark("North gauge", "<Point><coordinates>14.358,45.7738</coordinates></Point>"),
    createPlacemark("Footbridge", "<Point><coordinates>14.3545,45.7700</coordinates></Point>"),
    createPlacemark("Old weir", "<Point><coordinates>14.3655,45.7712</coordinates></Point>"),
    createPlacemark("Access notes", ""),
    createPlacemark("Boardwalk", `<gx:Track>${TRACK_POSITIONS.join("")}</gx:Track>`),
  ].join("")}</Document></kml>`,
};

export const AMBIGUOUS_CSV = {
  name: "Springs.csv",
  content: "Name;Latitude;Longitude;Date\nNorth spring;45,772;14,357;03/04/2026",
};

export const PROJECTED_CSV = { name: "Plots UTM.csv", content: "name,x,y\nPlot 1,450120,5069340" };

/** Large enough that reading it can be watched and cancelled. */
export const LONG_CSV = {
  name: "All observations.csv",
  content: `name,lat,lon\n${"Plot,45.772,14.357\n".repeat(400_000)}`,
};
