import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useRuntime } from "@/hooks/use-runtime";
import { useSettings } from "@/hooks/use-settings";
import type { PreparedImport } from "@/services/import/prepared-import";
import { formatDateTime, formatDayRange } from "@/utils/format/dates";
import { formatQuantity, getTrailDistance } from "@/utils/format/measurements";

import { Text } from "../display/text";
import { Panel } from "../layout/panel";
import { MiniMap } from "../map/mini-map";
import { ImportCountRow } from "./import-count-row";
import { IssueBadges } from "./issue-badges";

/** What the file holds: its name and dates, a map and the counts. */
export function ImportSummaryPanel({ prepared: { content, preview } }: { prepared: PreparedImport }) {
  const { t } = useTranslation();
  const { clock } = useRuntime();
  const { units } = useSettings();
  const { expedition, overlays, counts, distanceM } = preview;
  const backupTime = content.type === "backup" ? content.backup.manifest.createdAt : null;
  const facts = [
    expedition.endDate !== null && formatDayRange(expedition.startDate, expedition.endDate),
    counts.trail > 0 && formatQuantity(getTrailDistance(distanceM, units)),
  ].filter((fact) => fact !== false);
  return (
    <Panel>
      <View>
        <Text variant="titleMedium" role="heading">
          {expedition.name}
        </Text>
        {facts.length > 0 && (
          <Text variant="bodySmall" tone="muted">
            {facts.join(" · ")}
          </Text>
        )}
        {backupTime !== null && (
          <Text variant="bodySmall" tone="muted">
            {t("importing.preview.backupOf", { time: formatDateTime(backupTime, clock.getUtcOffsetMin(backupTime)) })}
          </Text>
        )}
        <IssueBadges issues={preview.issues} />
      </View>
      {counts.log + counts.zone + counts.trail > 0 && <MiniMap {...overlays} />}
      <ImportCountRow counts={counts} />
    </Panel>
  );
}
