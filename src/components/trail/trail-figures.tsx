import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Divider } from "react-native-paper";

import { SPACING } from "@/constants/layout";
import { useSettings } from "@/hooks/use-settings";
import type { TrailDetail } from "@/services/trail/load-trail-detail";
import { formatDateTime } from "@/utils/format/dates";
import { formatStopwatch } from "@/utils/format/durations";
import { getTrailDistance, type Quantity } from "@/utils/format/measurements";

import { FieldGrid } from "../display/field-grid";
import { Figure } from "../display/figure";
import { Text } from "../display/text";
import { Panel } from "../layout/panel";

const SECONDS_PER_HOUR = 3600;

function LabelledFigure({ label, quantity }: { label: string; quantity: Quantity }) {
  return (
    <View accessible style={styles.figure}>
      <Text variant="labelSmall" tone="muted">
        {label}
      </Text>
      <Figure quantity={quantity} />
    </View>
  );
}

interface Props {
  detail: TrailDetail;
}

export function TrailFigures({ detail: { trail, recordingTimeMs, averageSpeedMps, pointCount } }: Props) {
  const { t } = useTranslation();
  const { units } = useSettings();
  const hasTimes = recordingTimeMs !== null;
  const formatInstant = (instant: number | null) =>
    hasTimes && instant !== null ? formatDateTime(instant, trail.utcOffsetMin) : null;

  function formatSpeed(speedMps: number): string {
    const { value, unit } = getTrailDistance(speedMps * SECONDS_PER_HOUR, units);
    return t("trail.speed", { value: Number(value).toFixed(1), unit });
  }

  return (
    <Panel>
      <View style={styles.figures}>
        <LabelledFigure label={t("trail.distance")} quantity={getTrailDistance(trail.distanceM, units)} />
        {hasTimes && (
          <LabelledFigure
            label={t("trail.recordingTime")}
            quantity={{ value: formatStopwatch(recordingTimeMs), unit: "" }}
          />
        )}
      </View>
      <Divider />
      <FieldGrid
        fields={[
          { label: t("trail.started"), value: formatInstant(trail.startedAt) },
          { label: t("trail.ended"), value: formatInstant(trail.endedAt) },
          { label: t("trail.averageSpeed"), value: averageSpeedMps === null ? null : formatSpeed(averageSpeedMps) },
          { label: t("trail.points"), value: t("trail.pointCount", { count: pointCount }) },
          { label: t("trail.notes"), value: trail.notes, isFullWidth: true },
        ]}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: "row", alignItems: "flex-end" },
  figure: { width: "50%", paddingRight: SPACING.sm },
});
