import { act, screen } from "@testing-library/react-native";

import type { Position } from "@/data/geo";
import type { MapCamera, MapRendererProps } from "@/data/services/map-renderer";

import { FAKE_MAP_TEST_ID, FakeMap } from "./fakes/fake-map";
import type { TestDevice } from "./test-device";

/** For the `prepare` parameter of `renderApp`. */
export function installFakeMap(device: TestDevice): void {
  device.MapRenderer = FakeMap;
}

/** The current props of the topmost visible `FakeMap`. Throws while there is none. */
export function getMapProps(): MapRendererProps {
  return screen.getAllByTestId(FAKE_MAP_TEST_ID).at(-1)?.props.mapProps as MapRendererProps;
}

/** Everything that the map draws: `trails`, `zones`, `markers`, `liveLine`, `guideLine`, `shape` and `position`. */
export function getMapOverlays() {
  const { overlays, liveLine, guideLine, shape, position } = getMapProps();
  return { ...overlays, liveLine, guideLine, shape, position };
}

export async function waitForMap(): Promise<void> {
  await screen.findAllByTestId(FAKE_MAP_TEST_ID);
}

async function emitMapEvent(emit: (props: MapRendererProps) => void): Promise<void> {
  await waitForMap();
  await act(() => Promise.resolve(emit(getMapProps())));
}

export function pressMap(position: Position): Promise<void> {
  return emitMapEvent(({ onPress }) => onPress?.(position));
}

export function longPressMap(position: Position): Promise<void> {
  return emitMapEvent(({ onLongPress }) => onLongPress?.(position));
}

export function dragVertex(index: number, position: Position): Promise<void> {
  return emitMapEvent(({ onVertexDragEnd }) => onVertexDragEnd?.(index, position));
}

/** Moves the camera as a user's gesture does. */
export function panMap(camera: MapCamera): Promise<void> {
  return emitMapEvent(({ onGestureStart, onCameraChange }) => {
    onGestureStart?.();
    onCameraChange?.(camera);
  });
}
