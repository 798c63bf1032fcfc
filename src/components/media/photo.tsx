import { Image, type ImageContentFit } from "expo-image";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import { SPACING } from "@/constants/layout";
import { useMediaFile } from "@/hooks/media/use-media-file";

import { Icon } from "../display/icon";
import { Text } from "../display/text";

interface Props {
  path: string;
  contentFit?: ImageContentFit;
  /** Decodes every pixel instead of scaling to the view, so that the photo stays sharp when zoomed. */
  isFullResolution?: boolean;
}

/** Fills its parent with a stored photo, or with a placeholder when the file is missing or unreadable. */
export function Photo({ path, contentFit = "cover", isFullResolution }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { uri, isMissing } = useMediaFile(path);
  const [hasFailed, setHasFailed] = useState(false);
  if (isMissing || hasFailed) {
    return (
      <View style={[styles.fill, styles.placeholder, { backgroundColor: colors.surfaceVariant }]}>
        <Icon name="image-off-outline" colour={colors.onSurfaceVariant} />
        <Text variant="bodySmall" tone="muted" maxFontSizeMultiplier={1.2} style={styles.label}>
          {t("media.photo.missing")}
        </Text>
      </View>
    );
  }
  return (
    <Image
      testID="photo"
      source={{ uri }}
      contentFit={contentFit}
      allowDownscaling={!isFullResolution}
      // A disk cache would keep a copy of the photo after its record is deleted.
      cachePolicy="memory"
      accessibilityLabel=""
      onError={() => setHasFailed(true)}
      style={styles.fill}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  placeholder: { alignItems: "center", justifyContent: "center", gap: SPACING.xs, padding: SPACING.xs },
  label: { textAlign: "center" },
});
