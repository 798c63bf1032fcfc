import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import type { OfflineMap } from "@/data/entities/offline-map";
import { useTiles } from "@/hooks/offline-map/use-tiles";
import type { TileRange } from "@/utils/tiles/tile-address";
import { layOutTiles, type TileLayout, type TileViewport } from "@/utils/tiles/tile-layout";

import { TileImage } from "./tile-image";

/** Takes the glare off a map at night. A stronger scrim would hide its contours and labels. */
const DARK_THEME_SCRIM = "rgba(4, 36, 24, 0.16)";

interface Props extends TileViewport {
  offlineMap: OfflineMap;
}

/** Draws an offline map, clipped to its bounds. Far below its lowest zoom, a tinted area shows where it is. */
export function OfflineTileLayer({ offlineMap, ...viewport }: Props) {
  const { colors, dark } = useTheme();
  const layout = layOutTiles(offlineMap, viewport);
  if (!layout) return null;
  return (
    <View
      aria-hidden
      style={[styles.clip, layout.frame, !layout.range && { backgroundColor: colors.primaryContainer }]}
    >
      {layout.range && <Tiles key={offlineMap.id} offlineMap={offlineMap} layout={layout} range={layout.range} />}
      {layout.range && dark && <View style={[StyleSheet.absoluteFill, styles.scrim]} />}
    </View>
  );
}

interface TilesProps {
  offlineMap: OfflineMap;
  layout: TileLayout;
  range: TileRange;
}

function Tiles({ offlineMap, layout, range }: TilesProps) {
  const { tiles, onTileDecoded } = useTiles(offlineMap, range);
  return tiles.map((tile) => {
    const frame = layout.getTileFrame(tile);
    return (
      <TileImage
        key={tile.key}
        tileKey={tile.key}
        uri={tile.uri}
        frame={{ ...frame, left: frame.left - layout.frame.left, top: frame.top - layout.frame.top }}
        onDecoded={onTileDecoded}
      />
    );
  });
}

const styles = StyleSheet.create({
  clip: { position: "absolute", overflow: "hidden", pointerEvents: "none" },
  scrim: { backgroundColor: DARK_THEME_SCRIM },
});
