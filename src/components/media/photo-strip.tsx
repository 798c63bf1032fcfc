import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import { BORDER_RADIUS, MIN_TOUCH_SIZE, SPACING } from "@/constants/layout";
import type { Attachment } from "@/data/entities/media";

import { Touchable } from "../control/touchable";
import { Icon } from "../display/icon";
import { Photo } from "./photo";
import { PhotoViewer } from "./photo-viewer";

interface Props {
  photos: readonly Attachment[];
  photoWidth: number;
  photoHeight: number;
  onRemove?: (photo: Attachment) => void;
}

/** A row of photos that scrolls to the edges of its padded parent. A tap opens the full-screen viewer. */
export function PhotoStrip({ photos, photoWidth, photoHeight, onRemove }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);
  return (
    <View style={styles.strip}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        snapToInterval={photoWidth + SPACING.sm}
        decelerationRate="fast"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {photos.map((photo, index) => (
          <View key={photo.id}>
            <Touchable
              role="button"
              aria-label={t("media.photo.label", { number: index + 1, total: photos.length })}
              onPress={() => setViewedIndex(index)}
              style={[styles.photo, { width: photoWidth, height: photoHeight, backgroundColor: colors.surfaceVariant }]}
            >
              <Photo path={photo.fileUri} />
            </Touchable>
            {onRemove && (
              <Touchable
                role="button"
                aria-label={t("media.photo.remove", { number: index + 1 })}
                onPress={() => onRemove(photo)}
                style={styles.removeButton}
              >
                <View style={[styles.removeDisc, { backgroundColor: colors.inverseSurface }]}>
                  <Icon name="close" size={16} colour={colors.inverseOnSurface} />
                </View>
              </Touchable>
            )}
          </View>
        ))}
      </ScrollView>
      {viewedIndex !== null && (
        <PhotoViewer
          photos={photos}
          index={viewedIndex}
          onChangeIndex={setViewedIndex}
          onClose={() => setViewedIndex(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -SPACING.md },
  content: { paddingHorizontal: SPACING.md, gap: SPACING.sm },
  photo: { borderRadius: BORDER_RADIUS, overflow: "hidden" },
  removeButton: {
    position: "absolute",
    top: 0,
    right: 0,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "flex-end",
    padding: SPACING.xs,
  },
  removeDisc: { width: 26, height: 26, borderRadius: 13, alignItems: "center", justifyContent: "center" },
});
