import { act, fireEvent, screen } from "@testing-library/react-native";
import MapView, { Marker } from "react-native-maps";

import { ORIGIN } from "@test/builders";
import { mockCommands } from "@test/fakes/mock-react-native-maps";
import { listProps, renderMap, SHAPE, TARGET } from "@test/render-google-map";

import { DARK_MAP_STYLE } from "../dark-map-style";

jest.mock("react-native-maps", () => jest.requireActual<object>("@test/fakes/mock-react-native-maps"));

const GOOGLE_TARGET = { center: { latitude: 1, longitude: 2 }, zoom: 12, heading: 0, pitch: 0 };
const COORDINATE = { latitude: 1, longitude: 2 };

function getMapProps() {
  return listProps(MapView)[0];
}

function emit(eventName: string, ...parameters: unknown[]) {
  fireEvent(screen.UNSAFE_getByType(MapView), eventName, ...parameters);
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
