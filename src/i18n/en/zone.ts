export const zone = {
  shapeProblem: {
    tooFewPolygonVertices: "An area needs at least 3 points",
    tooFewLineVertices: "A line needs at least 2 points",
    collinearVertices: "An area needs 3 points that aren't in a straight line",
    selfIntersection: "Shape crosses itself",
  },
} as const;
