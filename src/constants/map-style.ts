export const MIN_ZOOM = 2;
export const MAX_ZOOM = 20;
export const CAMERA_ANIMATION_DURATION_MS = 350;

/** Diameters in points. The marker images are generated from these. */
export const MARKER_SIZES = { log: 28, logIcon: 16, cluster: 30, selection: 44, position: 20, vertex: 20 } as const;

/** Google's map shows a cluster with the image of the highest count that it reaches: 37 logs read "20+". */
export const CLUSTER_IMAGE_COUNTS = [2, 3, 4, 5, 6, 7, 8, 9, 10, 20, 50, 100, 200, 500, 1000] as const;

/** In points. A casing or a selection adds its width to that of the line. */
export const STROKE_WIDTHS = {
  trail: 3.5,
  liveTrail: 6,
  corridor: 5,
  outline: 2,
  shape: 3,
  guide: 3,
  casing: 3,
  selection: 2,
};

export const DIMMED_OPACITY = 0.4;
export const FILL_OPACITY = 0.2;

/** The same in both themes, as is the white border of every marker. */
export const MARKER_COLOURS = {
  border: "#FFFFFF",
  cluster: "#1F4D3F",
  position: "#1A6FE0",
  selection: "#2E9E73",
} as const;

export const MARKER_SHADOW = "0 1px 3px rgba(0, 0, 0, 0.35)";
export const SELECTION_FILL = "#2E9E7359";
export const ACCURACY_COLOURS = { fill: "#1A6FE029", stroke: "#1A6FE066" } as const;

const LIGHT_MAP_COLOURS = {
  ground: "#E4E7E2",
  majorGridLine: "#CDD2CB",
  minorGridLine: "#DBDFD9",
  trail: "#B4501A",
  casing: "#FFFFFF",
  guide: "#1A6FE0",
};

const DARK_MAP_COLOURS: typeof LIGHT_MAP_COLOURS = {
  ground: "#121715",
  majorGridLine: "#303A35",
  minorGridLine: "#1E2622",
  trail: "#F2A462",
  casing: "#090C0B",
  guide: "#7DB4FF",
};

export function getMapColours(isDark: boolean) {
  return isDark ? DARK_MAP_COLOURS : LIGHT_MAP_COLOURS;
}
