import { useTranslation } from "react-i18next";

import { useBaseMap } from "@/hooks/map/use-base-map";
import { useIsOnline } from "@/hooks/use-is-online";

import { MapChip } from "./map-chip";

/** Says why the base map is missing, or renders nothing. */
export function BaseMapChip() {
  const { t } = useTranslation();
  const baseMap = useBaseMap();
  const isOnline = useIsOnline();
  if (baseMap.type === "offline") return null;
  if (!isOnline) {
    const label = t(baseMap.type === "online" ? "map.status.offlineCached" : "map.status.offline");
    return <MapChip icon="cloud-off-outline" label={label} />;
  }
  if (baseMap.type === "online" || baseMap.reason === "chosen") return null;
  return <MapChip icon="grid" label={t(baseMap.reason === "noKey" ? "map.status.noBaseMap" : "map.status.timedOut")} />;
}
