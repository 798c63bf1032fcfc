import { Zoomable } from "@likashefqet/react-native-image-zoom";
import { StatusBar } from "expo-status-bar";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Modal, StyleSheet, View } from "react-native";
import { Directions, Gesture, GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";
import { ThemeProvider } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SPACING } from "@/constants/layout";
import { darkTheme } from "@/constants/theme";
import type { Attachment } from "@/data/entities/media";

import { IconButton } from "../control/icon-button";
import { Text } from "../display/text";
import { Photo } from "./photo";

const MAX_ZOOM_SCALE = 8;

interface ZoomablePhotoProps {
  path: string;
  /** Called with 1 for a swipe towards the next photo and -1 for the previous one, unless the photo is zoomed. */
  onSwipe: (indexOffset: number) => void;
}

function ZoomablePhoto({ path, onSwipe }: ZoomablePhotoProps) {
  const [isZoomed, setIsZoomed] = useState(false);
  const createSwipe = (direction: number, indexOffset: number) =>
    Gesture.Fling()
      .direction(direction)
      .enabled(!isZoomed)
      .runOnJS(true)
      .onStart(() => onSwipe(indexOffset));
  return (
    <GestureDetector gesture={Gesture.Race(createSwipe(Directions.LEFT, 1), createSwipe(Directions.RIGHT, -1))}>
      <View collapsable={false} style={styles.photo}>
        <Zoomable
          isDoubleTapEnabled
          maxScale={MAX_ZOOM_SCALE}
          onInteractionStart={() => setIsZoomed(true)}
          onResetAnimationEnd={() => setIsZoomed(false)}
        >
          <Photo path={path} contentFit="contain" isFullResolution />
        </Zoomable>
      </View>
    </GestureDetector>
  );
}

interface Props {
  photos: readonly Attachment[];
  index: number;
  onChangeIndex: (index: number) => void;
  onClose: () => void;
}

/** Dark in both themes. It holds one photo at a time, because a decoded photo takes about 50 MB. */
export function PhotoViewer({ photos, index, onChangeIndex, onClose }: Props) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const photo = photos[index];

  function movePhotoIndex(indexOffset: number) {
    if (photos[index + indexOffset]) onChangeIndex(index + indexOffset);
  }

  return (
    <Modal animationType="fade" statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <ThemeProvider theme={darkTheme}>
        <StatusBar style="light" />
        {/* On Android a modal is a native root of its own, outside the app's gesture root. */}
        <GestureHandlerRootView style={[styles.viewer, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
          <View style={styles.bar}>
            <IconButton icon="close" label={t("common.close")} onPress={onClose} />
          </View>
          {photo && <ZoomablePhoto key={photo.id} path={photo.fileUri} onSwipe={movePhotoIndex} />}
          <View style={styles.bar}>
            <IconButton
              icon="chevron-left"
              label={t("media.photo.previous")}
              isDisabled={index === 0}
              onPress={() => movePhotoIndex(-1)}
            />
            <Text variant="titleSmall" role="heading" aria-live="polite" isTabular>
              {t("media.photo.label", { number: index + 1, total: photos.length })}
            </Text>
            <IconButton
              icon="chevron-right"
              label={t("media.photo.next")}
              isDisabled={index === photos.length - 1}
              onPress={() => movePhotoIndex(1)}
            />
          </View>
        </GestureHandlerRootView>
      </ThemeProvider>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: darkTheme.colors.scrim },
  bar: { flexDirection: "row", alignItems: "center", justifyContent: "space-between", padding: SPACING.sm },
  photo: { flex: 1, overflow: "hidden" },
});
