import Slider from "@react-native-community/slider";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import { MIN_TOUCH_SIZE, SPACING } from "@/constants/layout";
import type { Attachment } from "@/data/entities/media";
import { useMediaFile } from "@/hooks/media/use-media-file";
import { useMemoPlayback } from "@/hooks/media/use-memo-playback";
import { formatStopwatch } from "@/utils/format/durations";

import { IconButton } from "../control/icon-button";
import { Icon } from "../display/icon";
import { Text } from "../display/text";

interface Props {
  memo: Attachment;
  /** One-based, among the record's memos; tells them apart for screen readers. */
  number: number;
  isDisabled?: boolean;
  onRemove?: () => void;
}

function PlaybackControls({ memo, number, isDisabled = false }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isPlaying, positionS, togglePlayback, seekTo } = useMemoPlayback(memo.fileUri, isDisabled);
  const [draggedPositionS, setDraggedPositionS] = useState<number | null>(null);
  // Null for an imported memo in a format whose duration is not read.
  const { durationS } = memo;
  const shownPositionS = draggedPositionS ?? positionS;
  const durationText = durationS === null ? "" : ` / ${formatStopwatch(Math.round(durationS) * 1000)}`;
  return (
    <>
      <IconButton
        variant="filled"
        icon={isPlaying ? "pause" : "play"}
        label={t(isPlaying ? "media.memo.pause" : "media.memo.play", { number })}
        isDisabled={isDisabled}
        onPress={togglePlayback}
        style={styles.disc}
      />
      {durationS !== null && (
        <Slider
          accessibilityLabel={t("media.memo.seek", { number })}
          value={shownPositionS}
          maximumValue={durationS}
          tapToSeek
          onSlidingStart={setDraggedPositionS}
          // A screen reader changes the value without a drag.
          onValueChange={(value) => (draggedPositionS === null ? void seekTo(value) : setDraggedPositionS(value))}
          onSlidingComplete={(value) => void seekTo(value).then(() => setDraggedPositionS(null))}
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.outline}
          thumbTintColor={colors.primary}
          style={styles.slider}
        />
      )}
      <Text
        variant="bodySmall"
        tone="muted"
        isTabular
        maxFontSizeMultiplier={1.3}
        style={durationS === null && styles.texts}
      >
        {formatStopwatch(shownPositionS * 1000) + durationText}
      </Text>
    </>
  );
}

function MissingMemo() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <>
      <View style={[styles.disc, { backgroundColor: colors.surfaceVariant }]}>
        <Icon name="microphone-off" colour={colors.onSurfaceVariant} />
      </View>
      <View style={styles.texts}>
        <Text variant="titleSmall">{t("media.memo.missing")}</Text>
        <Text variant="bodySmall" tone="muted">
          {t("media.memo.missingMessage")}
        </Text>
      </View>
    </>
  );
}

/** The player of one voice memo, or a placeholder when its file is missing. */
export function MemoRow({ memo, number, isDisabled, onRemove }: Props) {
  const { t } = useTranslation();
  const { isMissing } = useMediaFile(memo.fileUri);
  return (
    <View style={styles.row}>
      {isMissing ? <MissingMemo /> : <PlaybackControls memo={memo} number={number} isDisabled={isDisabled} />}
      {onRemove && (
        <IconButton
          icon="trash-can-outline"
          label={t("media.memo.remove", { number })}
          onPress={onRemove}
          style={styles.removeButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  disc: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: MIN_TOUCH_SIZE / 2,
    alignItems: "center",
    justifyContent: "center",
  },
  slider: { flex: 1, height: MIN_TOUCH_SIZE },
  texts: { flex: 1 },
  removeButton: { marginHorizontal: -SPACING.sm },
});
