import { useTranslation } from "react-i18next";

import type { MapCamera, MapSize } from "@/data/services/map-renderer";
import { useBaseMap } from "@/hooks/map/use-base-map";
import { useIsOnline } from "@/hooks/use-is-online";
import { getCoveredShare } from "@/utils/tiles/tile-layout";

import { MapChip } from "./map-chip";

interface Props {
  camera: MapCamera;
  size: MapSize;
}

/** Says why the base map is missing, or renders nothing. */
export function BaseMapChip({ camera, size }: Props) {
  const { t } = useTranslation();
  const baseMap = useBaseMap();
  const isOnline = useIsOnline();
  if (baseMap.type === "offline") {
    const isInView = getCoveredShare(baseMap.offlineMap, { ...camera, ...size }) > 0;
    return isInView ? null : <MapChip icon="map-marker-off-outline" label={t("map.status.outsideOfflineMap")} />;
  }
  if (!isOnline) {
    const label = t(baseMap.type === "online" ? "map.status.offlineCached" : "map.status.offline");
    return <MapChip icon="cloud-off-outline" label={label} />;
  }
  if (baseMap.type === "online" || baseMap.reason === "chosen") return null;
  return <MapChip icon="grid" label={t(baseMap.reason === "noKey" ? "map.status.noBaseMap" : "map.status.timedOut")} />;
}
