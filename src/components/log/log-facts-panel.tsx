import { useTranslation } from "react-i18next";

import { MAX_SEVERITY, type Log } from "@/data/entities/log";
import { useForeignUtcOffset } from "@/hooks/log/use-foreign-utc-offset";
import { useSettings } from "@/hooks/use-settings";
import { hasCategoryField } from "@/services/log/log-fields";
import { formatDateTime } from "@/utils/format/dates";

import { FieldGrid } from "../display/field-grid";
import { Panel } from "../layout/panel";
import { PositionRow } from "../position/position-row";
import { MAX_HEADER_TITLE_LENGTH } from "../record/record-detail";
import { formatAccuracy } from "@/services/log/format-accuracy";

interface Props {
  log: Log;
}

export function LogFactsPanel({ log }: Props) {
  const { t } = useTranslation();
  const { units } = useSettings();
  const foreignOffset = useForeignUtcOffset(log.observedAt, log.utcOffsetMin);
  const observedText = formatDateTime(log.observedAt, log.utcOffsetMin);

  function formatCount() {
    if (log.count === null) return hasCategoryField(log.category, "count") ? t("log.count.notCounted") : null;
    return log.count === 0 ? t("log.count.absentValue") : String(log.count);
  }

  return (
    <Panel>
      <FieldGrid
        fields={[
          {
            label: t("log.title"),
            value: log.title.length > MAX_HEADER_TITLE_LENGTH ? log.title : null,
            isFullWidth: true,
          },
          { label: t("log.species"), value: log.speciesName, isItalic: true },
          { label: t("log.count.label"), value: formatCount() },
          { label: t("log.commonName"), value: log.speciesCommonName },
          { label: t("log.tsn"), value: log.speciesTsn },
          {
            label: t("log.severity.label"),
            value: log.severity === null ? null : t("log.severity.value", { level: log.severity, max: MAX_SEVERITY }),
          },
          { label: t("log.notes"), value: log.notes, isFullWidth: true },
          {
            label: t("log.observed"),
            value: foreignOffset === null ? observedText : `${observedText} (${foreignOffset})`,
          },
          { label: t("log.accuracy"), value: formatAccuracy(log.accuracyM, units) },
        ]}
      />
      <PositionRow position={log} />
    </Panel>
  );
}
