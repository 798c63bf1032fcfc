import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { createRef } from "react";
import MapView, { Circle, Marker, Polygon, Polyline } from "react-native-maps";

import { LOG_CATEGORIES } from "@/data/entities/log";
import type { Coordinate } from "@/data/geo";
import type { MapOverlays, MapRendererHandle, MapRendererProps, MapShape } from "@/data/services/map-renderer";
import { buildLog, buildZone, ORIGIN } from "@test/builders";

import { DARK_MAP_STYLE } from "../dark-map-style";
import { GoogleMap } from "../google-map";

const mockCommands = { animateCamera: jest.fn(), setCamera: jest.fn(), getCamera: jest.fn() };

// The library needs its native views, so host components record its props instead.
jest.mock("react-native-maps", () => {
  const { createElement, useImperativeHandle } = jest.requireActual<typeof import("react")>("react");
  function MockMapView({ ref, ...props }: { ref: React.Ref<unknown> }) {
    useImperativeHandle(ref, () => mockCommands);
    return createElement("MapView", props);
  }
  const overlays = { Marker: "Marker", Polyline: "Polyline", Polygon: "Polygon", Circle: "Circle" };
  return { __esModule: true, default: MockMapView, PROVIDER_GOOGLE: "google", ...overlays };
});

const NO_OVERLAYS: MapOverlays = { trails: [], zones: [], markers: [] };
const LINE: Coordinate[] = [
  [14, 46],
  [15, 47],
];
const TRIANGLE: Coordinate[] = [...LINE, [16, 46]];
const LINE_LAT_LNGS = [
  { latitude: 46, longitude: 14 },
  { latitude: 47, longitude: 15 },
];
const TRAIL = { id: "trail:0", trailId: "trail", coordinates: LINE };
const LOG_MARKER = { type: "log", id: "log", category: "water", position: ORIGIN } as const;
const SHAPE: MapShape = {
  geometryType: "polygon",
  colour: "#1F6FB2",
  coordinates: TRIANGLE,
  handles: [{ index: 2, position: { lat: 46, lon: 16 }, isLast: true }],
};
const TARGET = { center: { lat: 1, lon: 2 }, zoom: 12 };
const GOOGLE_TARGET = { center: { latitude: 1, longitude: 2 }, zoom: 12, heading: 0, pitch: 0 };
const COORDINATE = { latitude: 1, longitude: 2 };

function renderMap(overrides: Partial<MapRendererProps> = {}, overlays: Partial<MapOverlays> = {}) {
  const ref = createRef<MapRendererHandle>();
  const handlers = {
    onLoad: jest.fn(),
    onPress: jest.fn(),
    onLongPress: jest.fn(),
    onCameraChange: jest.fn(),
    onGestureStart: jest.fn(),
    onVertexDragEnd: jest.fn(),
  };
  const props: MapRendererProps = {
    ref,
    camera: { center: ORIGIN, zoom: 15 },
    size: { width: 390, height: 800 },
    layer: "standard",
    isDark: false,
    isInteractive: true,
    overlays: { ...NO_OVERLAYS, ...overlays },
    ...handlers,
    ...overrides,
  };
  render(<GoogleMap {...props} />);
  return {
    ...handlers,
    animateCamera: () => ref.current?.animateCamera(TARGET),
    update: (changes: Partial<MapRendererProps>) => screen.rerender(<GoogleMap {...props} {...changes} />),
  };
}

function listProps(type: React.ElementType): Record<string, unknown>[] {
  return screen.UNSAFE_queryAllByType(type as React.ComponentType).map(({ props }) => props);
}

function getMapProps() {
  return listProps(MapView)[0];
}

function emit(eventName: string, ...parameters: unknown[]) {
  fireEvent(screen.UNSAFE_getByType(MapView), eventName, ...parameters);
}

function matchImage(name: string) {
  return { testUri: expect.stringContaining(`/markers/${name}.png`) };
}

describe("the map view", () => {
  it("uses Google on both platforms, north up, within the app's zoom range", () => {
    renderMap();

    expect(getMapProps()).toMatchObject({
      provider: "google",
      rotateEnabled: false,
      pitchEnabled: false,
      minZoomLevel: 2,
      maxZoomLevel: 20,
    });
  });

  it("switches off the native controls that would take a tap", () => {
    renderMap();

    expect(getMapProps()).toMatchObject({
      poiClickEnabled: false,
      moveOnMarkerPress: false,
      toolbarEnabled: false,
      showsIndoors: false,
      showsMyLocationButton: false,
    });
  });

  it.each([
    ["standard", "standard"],
    ["terrain", "terrain"],
    ["satellite", "hybrid"],
  ] as const)("shows the %s layer as map type %s", (layer, mapType) => {
    renderMap({ layer });

    expect(getMapProps()).toMatchObject({ mapType });
  });

  it("has the dark style in the dark theme, whatever the system's theme", () => {
    renderMap({ isDark: true });

    expect(getMapProps()).toMatchObject({ customMapStyle: DARK_MAP_STYLE, userInterfaceStyle: "light" });
  });

  it("clears the dark style with an empty one", () => {
    renderMap({ isDark: true }).update({ isDark: false });

    expect(getMapProps()?.customMapStyle).toEqual([]);
  });

  it("has no padding before it is ready", () => {
    renderMap({ bottomInset: 100 });

    expect(getMapProps()).toMatchObject({ mapPadding: { top: 0, bottom: 0 } });
  });

  it("pads the top as much as the bottom once it is ready", () => {
    renderMap({ bottomInset: 100 });

    emit("mapReady");

    expect(getMapProps()).toMatchObject({
      mapPadding: { top: 100, bottom: 100, left: 0, right: 0 },
      paddingAdjustmentBehavior: "never",
    });
  });

  it("reports that its tiles have loaded", () => {
    const { onLoad } = renderMap();

    emit("mapLoaded");

    expect(onLoad).toHaveBeenCalledTimes(1);
  });
});

describe("the camera", () => {
  it("keeps its initial camera when the prop changes", () => {
    renderMap({ camera: TARGET }).update({ camera: { center: ORIGIN, zoom: 3 } });

    expect(getMapProps()).toMatchObject({ initialCamera: GOOGLE_TARGET, scrollEnabled: true, zoomEnabled: true });
  });

  it("follows the prop when the map is not interactive", () => {
    renderMap({ isInteractive: false }).update({ camera: TARGET });

    expect(getMapProps()).toMatchObject({ camera: GOOGLE_TARGET, scrollEnabled: false, zoomEnabled: false });
  });

  it("animates to a target", () => {
    const { animateCamera } = renderMap();
    emit("mapReady");

    animateCamera();

    expect(mockCommands.animateCamera).toHaveBeenCalledWith(GOOGLE_TARGET, { duration: 350 });
  });

  it("applies an early target when it becomes ready", () => {
    renderMap().animateCamera();

    emit("mapReady");

    expect(mockCommands.setCamera).toHaveBeenCalledWith(GOOGLE_TARGET);
  });

  it("reports an early target at once", () => {
    const { animateCamera, onCameraChange } = renderMap();

    animateCamera();

    expect(onCameraChange).toHaveBeenCalledWith(TARGET);
  });

  it("completes an animation that the native map cancelled", () => {
    const { animateCamera } = renderMap();
    emit("mapReady");
    animateCamera();

    emit("regionChangeComplete");

    expect(mockCommands.setCamera).toHaveBeenCalledWith(GOOGLE_TARGET);
  });

  it("reports the native camera, not the target, after a gesture interrupts an animation", async () => {
    const { animateCamera, onCameraChange } = renderMap();
    mockCommands.getCamera.mockResolvedValue({ center: { latitude: 5, longitude: 6 }, zoom: 9.5 });
    emit("mapReady");
    animateCamera();
    emit("regionChangeStart", {}, { isGesture: true });

    await act(() => Promise.resolve(emit("regionChangeComplete")));

    expect(onCameraChange.mock.calls).toEqual([[{ center: { lat: 5, lon: 6 }, zoom: 9.5 }]]);
  });

  it.each([
    [true, 1],
    [false, 0],
  ])("reports a move with isGesture %s as %d gestures", (isGesture, callCount) => {
    const { onGestureStart } = renderMap();

    emit("regionChangeStart", {}, { isGesture });

    expect(onGestureStart).toHaveBeenCalledTimes(callCount);
  });
});

describe("touches", () => {
  it.each(["press", "poiClick", "markerPress"])("reports %s as a tap", (eventName) => {
    const { onPress } = renderMap();

    emit(eventName, { nativeEvent: { coordinate: COORDINATE } });

    expect(onPress.mock.calls).toEqual([[{ lat: 1, lon: 2 }]]);
  });

  it("ignores a marker's press that bubbles up to the map", () => {
    const { onPress } = renderMap();

    emit("press", { nativeEvent: { coordinate: COORDINATE, action: "marker-press" } });

    expect(onPress).not.toHaveBeenCalled();
  });

  it("ignores a tap on a vertex", () => {
    const { onPress } = renderMap({ shape: SHAPE });

    emit("markerPress", { nativeEvent: { coordinate: COORDINATE, id: listProps(Marker)[0]?.identifier } });

    expect(onPress).not.toHaveBeenCalled();
  });

  it("reports a long press", () => {
    const { onLongPress } = renderMap();

    emit("longPress", { nativeEvent: { coordinate: COORDINATE } });

    expect(onLongPress).toHaveBeenCalledWith({ lat: 1, lon: 2 });
  });

  it("reports where a vertex was dropped", () => {
    const { onVertexDragEnd } = renderMap({ shape: SHAPE });

    fireEvent(screen.UNSAFE_getByType(Marker), "dragEnd", { nativeEvent: { coordinate: COORDINATE } });

    expect(onVertexDragEnd).toHaveBeenCalledWith(2, { lat: 1, lon: 2 });
  });
});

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
        image: matchImage(`log-${category}`),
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

    expect(listProps(Marker)).toMatchObject([{ image: matchImage(`cluster-${imageCount}`) }]);
  });

  it("draws a ring under the selected log", () => {
    renderMap({ selectedId: "log" }, { markers: [LOG_MARKER] });

    expect(listProps(Marker)).toMatchObject([{ image: matchImage("selection"), zIndex: 12 }, { zIndex: 13 }]);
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
      { image: matchImage("position") },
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

    expect(listProps(Marker)).toMatchObject([{ draggable: true, tappable: true, image: matchImage("vertex-last") }]);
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
