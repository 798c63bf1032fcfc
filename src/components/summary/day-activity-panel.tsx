import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import { SPACING } from "@/constants/layout";
import type { DayActivity } from "@/data/expedition-summary";
import { useSettings } from "@/hooks/use-settings";
import { useToday } from "@/hooks/use-today";
import { formatRelativeDay } from "@/utils/format/dates";
import { formatDuration } from "@/utils/format/durations";
import { formatQuantity, getTrailDistance } from "@/utils/format/measurements";

import { Bar } from "../display/bar";
import { Text } from "../display/text";
import { ExpandablePanel } from "./expandable-panel";

interface Props {
  days: readonly DayActivity[];
}

export function DayActivityPanel({ days }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { units } = useSettings();
  const today = useToday();
  const maxDistanceM = days.reduce((max, { distanceM }) => Math.max(max, distanceM), 0);

  function describeRecords({ logCount, zoneCount }: DayActivity): string {
    const logs = t("common.logCount", { count: logCount });
    return zoneCount > 0 ? `${logs} · ${t("common.zoneCount", { count: zoneCount })}` : logs;
  }

  return (
    <ExpandablePanel
      title={t("expedition.summary.dayByDay")}
      caption={t("expedition.summary.dayCount", { count: days.length })}
      items={days}
      renderItem={(day) => (
        <View key={day.localDay} accessible style={styles.row}>
          <View style={styles.day}>
            <Text variant="titleSmall">{formatRelativeDay(day.localDay, today)}</Text>
            <Text variant="bodySmall" tone="muted">
              {describeRecords(day)}
            </Text>
          </View>
          <Bar value={day.distanceM} maxValue={maxDistanceM} colour={colors.tertiary} />
          <View style={styles.totals}>
            <Text variant="titleSmall" isTabular>
              {formatQuantity(getTrailDistance(day.distanceM, units))}
            </Text>
            <Text variant="bodySmall" tone="muted" isTabular>
              {formatDuration(day.recordingTimeMs)}
            </Text>
          </View>
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  day: { width: "42%" },
  totals: { minWidth: 72, alignItems: "flex-end" },
});
