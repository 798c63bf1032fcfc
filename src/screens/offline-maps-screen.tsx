import { useTranslation } from "react-i18next";

import { Screen } from "@/components/layout/screen";
import { MapImportFooter } from "@/components/offline-map/map-import-footer";
import { OfflineMapList } from "@/components/offline-map/offline-map-list";
import { QueryContent } from "@/components/status/query-content";
import { useOfflineMaps } from "@/hooks/offline-map/use-offline-maps";
import { formatByteSize } from "@/utils/format/measurements";

export function OfflineMapsScreen() {
  const { t } = useTranslation();
  const query = useOfflineMaps();
  const count = query.data?.length ?? 0;
  const size = formatByteSize(query.data?.reduce((sum, { byteSize }) => sum + byteSize, 0) ?? 0);
  return (
    <Screen
      exit="back"
      title={t("offlineMap.title")}
      subtitle={count > 0 ? t("offlineMap.summary", { count, size }) : undefined}
    >
      <QueryContent query={query}>{(offlineMaps) => <OfflineMapList offlineMaps={offlineMaps} />}</QueryContent>
      <MapImportFooter />
    </Screen>
  );
}
