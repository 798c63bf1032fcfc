import { Image } from "expo-image";
import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { TILE_SIZE } from "@/utils/geo/web-mercator";
import type { Frame } from "@/utils/tiles/tile-layout";

/** In points. Neighbours overlap by this much, since two edges that only touch leave a hairline after antialiasing. */
const SEAM_OVERLAP = 0.75;

interface PictureProps {
  tileKey: string;
  uri: string;
  onDecoded: (tileKey: string) => void;
}

const TilePicture = memo(function TilePicture({ tileKey, uri, onDecoded }: PictureProps) {
  return (
    <Image
      source={{ uri }}
      contentFit="fill"
      cachePolicy="none"
      loading="eager"
      onLoad={() => onDecoded(tileKey)}
      onError={() => onDecoded(tileKey)}
      style={styles.tile}
    />
  );
});

interface Props extends PictureProps {
  frame: Frame;
}

/** Placed by a transform: a change of layout size would make the image view decode its tile again. */
export function TileImage({ frame, ...pictureProps }: Props) {
  const transform = [
    { translateX: frame.left + (frame.width - TILE_SIZE) / 2 },
    { translateY: frame.top + (frame.height - TILE_SIZE) / 2 },
    { scale: (frame.width + SEAM_OVERLAP) / TILE_SIZE },
  ];
  return (
    <View testID="offline-tile" style={[styles.tile, { transform }]}>
      <TilePicture {...pictureProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { position: "absolute", left: 0, top: 0, width: TILE_SIZE, height: TILE_SIZE },
});
