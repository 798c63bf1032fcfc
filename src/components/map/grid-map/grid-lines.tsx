import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { getMapColours } from "@/constants/map-style";
import type { ScreenProjection } from "@/services/map/screen-projection";
import { getWorldSize, projectPosition } from "@/utils/geo/web-mercator";

// In points, at a whole zoom. The cells grow with the map, and split in four at the next whole zoom.
const CELL_SIZE = 32;
const CELLS_PER_MAJOR_LINE = 4;

interface Props {
  projection: ScreenProjection;
  isDark: boolean;
}

/** `start` is the distance in points from the world's edge to the view's. */
function listLines(start: number, length: number, spacing: number) {
  const firstIndex = Math.ceil(start / spacing);
  return Array.from({ length: Math.ceil(length / spacing) }, (_, index) => ({
    offset: (firstIndex + index) * spacing - start,
    isMajor: (firstIndex + index) % CELLS_PER_MAJOR_LINE === 0,
  }));
}

export const GridLines = memo(function GridLines({ projection: { camera, size }, isDark }: Props) {
  const { majorGridLine, minorGridLine } = getMapColours(isDark);
  const center = projectPosition(camera.center);
  const worldSize = getWorldSize(camera.zoom);
  const spacing = CELL_SIZE * 2 ** (camera.zoom % 1);
  const columns = listLines(center.x * worldSize - size.width / 2, size.width, spacing);
  const rows = listLines(center.y * worldSize - size.height / 2, size.height, spacing);
  return (
    <>
      {columns.map(({ offset, isMajor }, index) => (
        <View
          key={index}
          style={[styles.column, { left: offset, backgroundColor: isMajor ? majorGridLine : minorGridLine }]}
        />
      ))}
      {rows.map(({ offset, isMajor }, index) => (
        <View
          key={index}
          style={[styles.row, { top: offset, backgroundColor: isMajor ? majorGridLine : minorGridLine }]}
        />
      ))}
    </>
  );
});

const styles = StyleSheet.create({
  column: { position: "absolute", top: 0, bottom: 0, width: 1 },
  row: { position: "absolute", left: 0, right: 0, height: 1 },
});
