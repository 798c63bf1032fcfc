import { useState } from "react";
import { useWindowDimensions, type LayoutChangeEvent } from "react-native";

import type { MapSize } from "@/data/services/map-renderer";

/** The size of the view that receives `onLayout`. Until it is measured, the window's size stands in. */
export function useMapSize(estimatedHeight?: number) {
  const window = useWindowDimensions();
  const [size, setSize] = useState<MapSize>({ width: window.width, height: estimatedHeight ?? window.height });

  function onLayout({ nativeEvent }: LayoutChangeEvent) {
    const { width, height } = nativeEvent.layout;
    // A hidden screen is laid out with no size.
    if (width > 0 && height > 0 && (width !== size.width || height !== size.height)) setSize({ width, height });
  }

  return { size, onLayout };
}
