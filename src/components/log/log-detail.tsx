import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import type { Log } from "@/data/entities/log";
import { useToday } from "@/hooks/use-today";
import { formatMoment } from "@/utils/format/moments";

import { GoToButton } from "../go-to/go-to-button";
import { MiniMap } from "../map/mini-map";
import { RecordDetail } from "../record/record-detail";
import { LogFactsPanel } from "./log-facts-panel";

interface Props {
  log: Log;
}

export function LogDetail({ log }: Props) {
  const { t } = useTranslation();
  const moment = formatMoment(log.observedAt, log.utcOffsetMin, useToday());
  const mapLogs = useMemo(() => [log], [log]);
  return (
    <RecordDetail
      owner={{ ownerType: "log", ownerId: log.id }}
      expeditionId={log.expeditionId}
      title={log.title}
      subtitle={`${t(`common.logCategory.${log.category}`)} · ${moment}`}
    >
      <LogFactsPanel log={log} />
      <MiniMap logs={mapLogs} expeditionId={log.expeditionId}>
        <GoToButton target={{ recordType: "log", recordId: log.id }} />
      </MiniMap>
    </RecordDetail>
  );
}
