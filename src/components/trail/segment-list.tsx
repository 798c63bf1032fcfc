import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import { SPACING } from "@/constants/layout";
import { useSettings } from "@/hooks/use-settings";
import type { SegmentDetail } from "@/services/trail/load-trail-detail";
import { formatTime } from "@/utils/format/dates";
import { formatDuration } from "@/utils/format/durations";
import { formatQuantity, getTrailDistance } from "@/utils/format/measurements";

import { Button } from "../control/button";
import { Text } from "../display/text";
import { Panel } from "../layout/panel";

/** An imported track can have thousands of segments. */
const PAGE_SIZE = 20;

function SegmentRow({ segment, ordinal }: { segment: SegmentDetail; ordinal: number }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { units } = useSettings();
  const { startedAt, endedAt, utcOffsetMin, distanceM, durationMs } = segment;
  const endTime = endedAt === null ? t("trail.segments.now") : formatTime(endedAt, utcOffsetMin);
  return (
    <View accessible style={[styles.row, { borderColor: colors.outlineVariant }]}>
      <View style={styles.names}>
        <Text variant="titleSmall">{t("trail.segments.name", { number: ordinal })}</Text>
        {startedAt !== null && (
          <Text variant="bodySmall" tone="muted" isTabular>
            {`${formatTime(startedAt, utcOffsetMin)} – ${endTime}`}
          </Text>
        )}
      </View>
      <View style={styles.figures}>
        <Text variant="titleSmall" isTabular>
          {formatQuantity(getTrailDistance(distanceM, units))}
        </Text>
        {durationMs !== null && (
          <Text variant="bodySmall" tone="muted" isTabular>
            {formatDuration(durationMs)}
          </Text>
        )}
      </View>
    </View>
  );
}

interface Props {
  segments: readonly SegmentDetail[];
}

export function SegmentList({ segments }: Props) {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  return (
    <Panel title={t("trail.segments.title")} caption={String(segments.length)}>
      {segments.slice(0, visibleCount).map((segment, index) => (
        <SegmentRow key={segment.segment} segment={segment} ordinal={index + 1} />
      ))}
      {segments.length > visibleCount && (
        <Button
          variant="text"
          label={t("trail.segments.showMore")}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingTop: SPACING.md,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  names: { flex: 1 },
  figures: { alignItems: "flex-end" },
});
