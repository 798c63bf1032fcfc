import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import { SPACING } from "@/constants/layout";
import type { SkippedMedia } from "@/services/export/check-media-files";

import { Button } from "../control/button";
import { Sheet, sheetStyles } from "../dialog/sheet";
import { Icon } from "../display/icon";
import { Text } from "../display/text";
import { Notice } from "../status/notice";

const PAGE_LENGTH = 50;
const MEDIA_ICONS = { photo: "image-off-outline", audio: "microphone-off" } as const;

interface Props {
  skippedMedia: readonly SkippedMedia[];
}

/** Says how many photos and memos an export left out, and lists them on request. */
export function SkippedMediaNotice({ skippedMedia }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [shownCount, setShownCount] = useState(0);
  const title = t("exporting.result.skipped", { count: skippedMedia.length });
  const showNextPage = () => setShownCount(shownCount + PAGE_LENGTH);
  const close = () => setShownCount(0);
  return (
    <>
      <Notice
        tone="warning"
        message={title}
        action={{ label: t("exporting.result.showSkipped"), onPress: showNextPage }}
      />
      {shownCount > 0 && (
        <Sheet
          title={title}
          onDismiss={close}
          actions={<Button label={t("common.done")} onPress={close} style={sheetStyles.action} />}
        >
          <Text tone="muted">{t("exporting.result.skippedExplanation")}</Text>
          {skippedMedia.slice(0, shownCount).map(({ fileUri, type, ownerName, problem }) => (
            <View key={fileUri} style={styles.row}>
              <Icon name={MEDIA_ICONS[type]} colour={colors.onSurfaceVariant} />
              <View style={styles.texts}>
                <Text variant="titleSmall" numberOfLines={2}>
                  {ownerName}
                </Text>
                <Text variant="bodySmall" tone="muted">
                  {t(`exporting.result.${type}.${problem}`)}
                </Text>
              </View>
            </View>
          ))}
          {shownCount < skippedMedia.length && (
            <Button variant="text" label={t("exporting.result.showMore")} onPress={showNextPage} />
          )}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  texts: { flex: 1 },
});
