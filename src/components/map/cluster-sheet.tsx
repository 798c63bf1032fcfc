import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { ClusterMarker } from "@/data/services/map-renderer";
import { useClusterPreviews } from "@/hooks/map/use-map-previews";
import { useOpenRecord } from "@/hooks/use-open-record";

import { Button } from "../control/button";
import { Sheet, sheetStyles } from "../dialog/sheet";
import { QueryContent } from "../status/query-content";
import { PreviewRow } from "./preview-row";

const PAGE_SIZE = 25;

interface Props {
  cluster: ClusterMarker;
  onDismiss: () => void;
}

/** Lists the logs of a cluster that no zoom can separate, newest first. */
export function ClusterSheet({ cluster, onDismiss }: Props) {
  const { t } = useTranslation();
  const openRecord = useOpenRecord();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const query = useClusterPreviews(cluster, limit);
  const count = cluster.logs.length;

  function openLog(logId: string) {
    onDismiss();
    openRecord("log", logId);
  }

  return (
    <Sheet
      title={t("map.cluster.title", { count })}
      onDismiss={onDismiss}
      actions={<Button label={t("common.close")} onPress={onDismiss} style={sheetStyles.action} />}
    >
      <QueryContent query={query}>
        {(previews) =>
          previews.map((preview) => (
            <PreviewRow key={preview.id} preview={preview} onPress={() => openLog(preview.id)} />
          ))
        }
      </QueryContent>
      {limit < count && (
        <Button variant="tonal" label={t("map.cluster.showMore")} onPress={() => setLimit(limit + PAGE_SIZE)} />
      )}
    </Sheet>
  );
}
