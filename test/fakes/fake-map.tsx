import { useEffect, useImperativeHandle } from "react";
import { View } from "react-native";

import type { MapRendererProps } from "@/data/services/map-renderer";

export const FAKE_MAP_TEST_ID = "fake-map";

/** Stands in for a map that never loads its tiles, as with a refused key. Camera moves finish at once. */
export function UnloadedFakeMap({ ref, ...props }: MapRendererProps) {
  useImperativeHandle(ref, () => ({ animateCamera: (camera) => props.onCameraChange?.(camera) }));
  // A host view keeps any prop in Jest, which lets a test read what the map was given.
  return <View testID={FAKE_MAP_TEST_ID} {...{ mapProps: props }} />;
}

/** Set it as `device.MapRenderer`, and drive it with `test/map-actions.ts`. */
export function FakeMap(props: MapRendererProps) {
  const { onLoad } = props;
  useEffect(() => onLoad?.(), [onLoad]);
  return <UnloadedFakeMap {...props} />;
}
