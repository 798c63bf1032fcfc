import { useKeepAwake } from "expo-keep-awake";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import { BORDER_RADIUS, SPACING } from "@/constants/layout";
import { MAX_MEMO_DURATION_S } from "@/data/entities/media";
import type { MemoRecording } from "@/data/services/memo-recorder";
import { useMemoProgress } from "@/hooks/media/use-memo-progress";
import { formatStopwatch } from "@/utils/format/durations";

import { Button } from "../control/button";
import { Text } from "../display/text";

const METER_HEIGHT = 24;
const MIN_BAR_HEIGHT = 3;

interface Props {
  recording: MemoRecording;
  onStop: () => void;
}

/** The timer, level meter and Stop button of the memo that is being recorded. */
export function MemoRecorderPanel({ recording, onStop }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { durationS, levels } = useMemoProgress(recording);
  // The automatic screen lock would send the app to the background, which ends the memo.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const textStyle = { color: colors.onTertiaryContainer };
  return (
    <View style={[styles.panel, { backgroundColor: colors.tertiaryContainer }]}>
      <View style={styles.progress}>
        <View style={styles.header}>
          <Text variant="labelSmall" style={textStyle}>
            {t("media.memo.recording")}
          </Text>
          <Text variant="titleSmall" role="timer" isTabular style={textStyle}>
            {`${formatStopwatch(durationS * 1000)} / ${formatStopwatch(MAX_MEMO_DURATION_S * 1000)}`}
          </Text>
        </View>
        <View accessible role="img" aria-label={t("media.memo.level")} style={styles.meter}>
          {levels.map((level, index) => (
            <View
              key={index}
              style={[
                styles.bar,
                { height: Math.max(MIN_BAR_HEIGHT, level * METER_HEIGHT), backgroundColor: colors.tertiary },
              ]}
            />
          ))}
        </View>
      </View>
      <Button
        icon="stop"
        label={t("media.memo.stop")}
        accessibilityLabel={t("media.memo.stopLabel")}
        onPress={onStop}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: BORDER_RADIUS,
  },
  progress: { flex: 1, gap: SPACING.xs },
  header: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", justifyContent: "space-between" },
  meter: { height: METER_HEIGHT, flexDirection: "row", alignItems: "center", gap: 2 },
  bar: { flex: 1, borderRadius: 2 },
});
