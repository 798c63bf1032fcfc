import { useTranslation } from "react-i18next";

import type { ExpeditionSummary, LocalInstant } from "@/data/expedition-summary";
import { useRuntime } from "@/hooks/use-runtime";
import { formatDateTime } from "@/utils/format/dates";
import { formatDuration } from "@/utils/format/durations";

import { FieldGrid } from "../display/field-grid";
import { Panel } from "../layout/panel";
import { Notice } from "../status/notice";

function formatActivityTime(time: LocalInstant | null): string | null {
  return time && formatDateTime(time.instant, time.utcOffsetMin);
}

interface Props {
  summary: ExpeditionSummary;
}

export function SummaryDetailsPanel({
  summary: { firstActivity, lastActivity, recordingTimeMs, lastBackupAt, description },
}: Props) {
  const { t } = useTranslation();
  const { clock } = useRuntime();
  return (
    <Panel title={t("expedition.summary.details")}>
      <FieldGrid
        fields={[
          { label: t("expedition.summary.firstActivity"), value: formatActivityTime(firstActivity) },
          { label: t("expedition.summary.lastActivity"), value: formatActivityTime(lastActivity) },
          { label: t("expedition.summary.recordingTime"), value: formatDuration(recordingTimeMs) },
          {
            label: t("expedition.summary.lastBackup"),
            value:
              lastBackupAt === null
                ? t("expedition.summary.neverBackedUp")
                : formatDateTime(lastBackupAt, clock.getUtcOffsetMin(lastBackupAt)),
          },
          { label: t("expedition.summary.description"), value: description, isFullWidth: true },
        ]}
      />
      {lastBackupAt === null && lastActivity !== null && (
        <Notice tone="info" icon="shield-alert-outline" message={t("expedition.summary.noBackupMessage")} />
      )}
    </Panel>
  );
}
