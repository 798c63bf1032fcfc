import { Platform } from "react-native";
import { Circle, Marker, Polygon, Polyline } from "react-native-maps";

import { LOG_CATEGORIES } from "@/data/entities/log";
import { buildLog, buildZone, ORIGIN } from "@test/builders";
import { LINE, listProps, renderMap, SHAPE, TRIANGLE } from "@test/render-google-map";

jest.mock("react-native-maps", () => jest.requireActual<object>("@test/fakes/mock-react-native-maps"));

const LINE_LAT_LNGS = [
  { latitude: 46, longitude: 14 },
  { latitude: 47, longitude: 15 },
];
const TRAIL = { id: "trail:0", trailId: "trail", coordinates: LINE };
const LOG_MARKER = { type: "log", id: "log", category: "water", position: ORIGIN } as const;

function matchImage(name: string) {
  return { testUri: expect.stringContaining(`/markers/${name}.png`) };
}

afterEach(() => void jest.restoreAllMocks());

describe("overlays", () => {
  it("draws a segment as a line above its casing, neither of them tappable", () => {
    renderMap({}, { trails: [TRAIL] });

    const sharedProps = { coordinates: LINE_LAT_LNGS, lineCap: "round", lineJoin: "round", tappable: false };
    expect(listProps(Polyline)).toEqual([
      { ...sharedProps, strokeColor: "#FFFFFFFF", strokeWidth: 6.5, zIndex: 3 },
      { ...sharedProps, strokeColor: "#B4501AFF", strokeWidth: 3.5, zIndex: 4 },
    ]);
  });

  it("draws a zone as a translucent polygon in its colour", () => {
    renderMap({}, { zones: [buildZone({ coordinates: TRIANGLE })] });

    expect(listProps(Polygon)).toEqual([
      {
        coordinates: [...LINE_LAT_LNGS, { latitude: 46, longitude: 16 }],
        fillColor: "#1F6FB233",
        strokeColor: "#1F6FB2FF",
        strokeWidth: 2,
        tappable: false,
        zIndex: 2,
      },
    ]);
  });

  it("draws a corridor as a line", () => {
    renderMap({}, { zones: [buildZone({ geometryType: "line", coordinates: LINE })] });

    expect(listProps(Polyline)[1]).toMatchObject({
      coordinates: LINE_LAT_LNGS,
      strokeColor: "#1F6FB2FF",
      strokeWidth: 5,
    });
  });

  it.each(LOG_CATEGORIES)("draws a %s log as a static, centred image", (category) => {
    renderMap({}, { markers: [{ ...LOG_MARKER, category }] });

    expect(listProps(Marker)).toEqual([
      {
        coordinate: { latitude: 46, longitude: 14 },
        icon: matchImage(`log-${category}`),
        anchor: { x: 0.5, y: 0.5 },
        tracksViewChanges: false,
        tappable: false,
        opacity: 1,
        zIndex: 13,
      },
    ]);
  });

  it.each([
    [2, 2],
    [9, 9],
    [37, 20],
    [10_000, 1000],
  ])("draws %d logs with the cluster image for %d", (logCount, imageCount) => {
    const logs = new Array<ReturnType<typeof buildLog>>(logCount).fill(buildLog());

    renderMap({}, { markers: [{ type: "cluster", id: "cluster", position: ORIGIN, logs }] });

    expect(listProps(Marker)).toMatchObject([{ icon: matchImage(`cluster-${imageCount}`) }]);
  });

  it("draws a ring under the selected log", () => {
    renderMap({ selectedId: "log" }, { markers: [LOG_MARKER] });

    expect(listProps(Marker)).toMatchObject([{ icon: matchImage("selection"), zIndex: 12 }, { zIndex: 13 }]);
  });

  it("passes a marker's picture as `image` on Android, which has no `icon`", () => {
    jest.replaceProperty(Platform, "OS", "android");

    renderMap({}, { markers: [LOG_MARKER] });

    expect(listProps(Marker)).toMatchObject([{ image: matchImage("log-water") }]);
  });

  it("uses the dark theme's trail colour on satellite imagery", () => {
    renderMap({ layer: "satellite" }, { trails: [TRAIL] });

    expect(listProps(Polyline)[1]).toMatchObject({ strokeColor: "#F2A462FF" });
  });

  it("widens the selected trail", () => {
    renderMap({ selectedId: "trail" }, { trails: [TRAIL] });

    expect(listProps(Polyline)[1]).toMatchObject({ strokeWidth: 5.5 });
  });

  it("draws the position with its accuracy in metres", () => {
    renderMap({ position: { ...ORIGIN, accuracyM: 12 } });

    expect([...listProps(Circle), ...listProps(Marker)]).toMatchObject([
      { center: { latitude: 46, longitude: 14 }, radius: 12 },
      { icon: matchImage("position") },
    ]);
  });

  it.each([null, 0, -1])("draws no circle for an accuracy of %s", (accuracyM) => {
    renderMap({ position: { ...ORIGIN, accuracyM } });

    expect(listProps(Circle)).toEqual([]);
  });

  it.each([
    ["liveLine", "#B4501AFF"],
    ["guideLine", "#1A6FE0FF"],
  ])("draws %s in %s", (propName, strokeColor) => {
    renderMap({ [propName]: LINE });

    expect(listProps(Polyline)[1]).toMatchObject({ coordinates: LINE_LAT_LNGS, strokeColor });
  });

  it("draws the segment that is being recorded wider than the stored ones", () => {
    renderMap({ liveLine: LINE });

    expect(listProps(Polyline)[1]).toMatchObject({ strokeWidth: 6 });
  });

  it("does not send a stored segment again on a new fix", () => {
    const { update } = renderMap({}, { trails: [TRAIL] });
    const [storedProps] = listProps(Polyline);

    update({ position: { ...ORIGIN, accuracyM: 5 }, liveLine: LINE });

    expect(listProps(Polyline)[0]).toBe(storedProps);
  });
});

describe("draw mode", () => {
  it("dims the stored overlays", () => {
    renderMap({ shape: SHAPE }, { markers: [LOG_MARKER] });

    expect(listProps(Marker)[0]).toMatchObject({ opacity: 0.4 });
  });

  it("makes each vertex a draggable marker", () => {
    renderMap({ shape: SHAPE });

    expect(listProps(Marker)).toMatchObject([{ draggable: true, tappable: true, icon: matchImage("vertex-last") }]);
  });

  it.each([
    [1, 0, 0],
    [2, 2, 0],
    [3, 0, 1],
  ])("draws %d vertices as %d polylines and %d polygons", (vertexCount, ...counts) => {
    renderMap({ shape: { ...SHAPE, coordinates: TRIANGLE.slice(0, vertexCount) } });

    expect([listProps(Polyline).length, listProps(Polygon).length]).toEqual(counts);
  });
});
