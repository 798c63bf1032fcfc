import { useAtomValue } from "jotai";

import { onlineMapStatusAtom } from "@/atoms/map-atoms";
import type { OfflineMap } from "@/data/entities/offline-map";

import { useSelectedOfflineMap } from "../offline-map/use-offline-maps";
import { useRuntime } from "../use-runtime";
import { useSettings } from "../use-settings";

export type BaseMap =
  | { type: "online" }
  | { type: "offline"; offlineMap: OfflineMap }
  | { type: "grid"; reason: "chosen" | "noKey" | "timedOut" };

/** What every map draws under its overlays. */
export function useBaseMap(): BaseMap {
  const { MapRenderer } = useRuntime();
  const { mapLayer, offlineMapId } = useSettings();
  const offlineMap = useSelectedOfflineMap();
  const status = useAtomValue(onlineMapStatusAtom);
  if (offlineMap) return { type: "offline", offlineMap };
  // While a chosen offline map is being read, no tile is requested from the network.
  if (mapLayer === "grid" || offlineMapId !== null) return { type: "grid", reason: "chosen" };
  if (!MapRenderer) return { type: "grid", reason: "noKey" };
  return status === "timedOut" ? { type: "grid", reason: "timedOut" } : { type: "online" };
}
