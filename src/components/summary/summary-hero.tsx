import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useTheme } from "react-native-paper";

import { SPACING } from "@/constants/layout";
import { RECORD_TYPE_ICONS } from "@/constants/record-styles";
import type { ExpeditionSummary } from "@/data/expedition-summary";
import { useSettings } from "@/hooks/use-settings";
import { formatDuration } from "@/utils/format/durations";
import { getTrailDistance } from "@/utils/format/measurements";

import { Figure } from "../display/figure";
import { StatList } from "../display/stat-list";
import { Text } from "../display/text";
import { ExpeditionThumbnail } from "../expedition/expedition-thumbnail";

const THUMBNAIL_WIDTH_FRACTION = 0.32;
const THUMBNAIL_HEIGHT = 124;

interface Props {
  summary: ExpeditionSummary;
}

/** The band at the top of the Summary: the distance as its one large figure, beside the drawn trails. */
export function SummaryHero({ summary }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { units } = useSettings();
  const { width } = useWindowDimensions();
  return (
    <View style={[styles.band, { backgroundColor: colors.secondaryContainer }]}>
      <View style={styles.figures}>
        <Figure size="large" quantity={getTrailDistance(summary.distanceM, units)} />
        <Text variant="labelSmall" tone="muted" style={styles.label}>
          {t("expedition.summary.trailDistance")}
        </Text>
        <StatList
          stats={[
            { icon: "timer-outline", text: formatDuration(summary.recordingTimeMs) },
            { icon: RECORD_TYPE_ICONS.log, text: t("common.logCount", { count: summary.logCount }) },
          ]}
        />
      </View>
      <ExpeditionThumbnail
        expeditionId={summary.id}
        width={Math.min(THUMBNAIL_HEIGHT, width * THUMBNAIL_WIDTH_FRACTION)}
        height={THUMBNAIL_HEIGHT}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  band: {
    flexDirection: "row",
    alignItems: "center",
    marginHorizontal: -SPACING.md,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  figures: { flex: 1 },
  label: { marginBottom: SPACING.md },
});
