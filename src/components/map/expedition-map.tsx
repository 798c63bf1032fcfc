import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { MAX_ZOOM } from "@/constants/map-style";
import type { Expedition } from "@/data/entities/expedition";
import type { Position } from "@/data/geo";
import type { ClusterMarker, MapInsets } from "@/data/services/map-renderer";
import { useExpeditionMap } from "@/hooks/map/use-expedition-map";
import { fitCameraAroundControls } from "@/services/map/controls-layout";
import { findHit, getClusterExpansionBounds, type RecordHit } from "@/services/map/hit-test";
import type { MapContent } from "@/services/map/select-overlays";

import { ClusterSheet } from "./cluster-sheet";
import { InteractiveMap } from "./interactive-map";
import { MapButton } from "./map-button";

// A smaller zoom would look like no response, so the cluster's logs are listed instead.
const MIN_EXPANSION_ZOOM_DELTA = 0.25;

interface Props {
  expedition: Expedition;
  content: MapContent;
  insets: MapInsets;
  selectedId?: string;
  onSelect: (hit: RecordHit | null) => void;
  onLongPress: (position: Position) => void;
}

/** The Map tab's map. A fix re-renders this component, and not the screen around it. */
export function ExpeditionMap({ expedition, content, insets, selectedId, onSelect, onLongPress }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const map = useExpeditionMap(expedition.id, content, insets);
  const [listedCluster, setListedCluster] = useState<ClusterMarker | null>(null);

  function openCluster(cluster: ClusterMarker) {
    const bounds = getClusterExpansionBounds(cluster, map.camera.zoom);
    const target = bounds && fitCameraAroundControls(bounds, map, MAX_ZOOM);
    if (target && target.zoom - map.camera.zoom >= MIN_EXPANSION_ZOOM_DELTA) map.moveTo(target);
    else setListedCluster(cluster);
  }

  function handlePress(position: Position) {
    const hit = findHit(map.overlays, position, map.camera.zoom);
    // The preview card changes the insets, which must not move the record away from under the finger.
    if (hit) map.setMode("free");
    if (hit?.type === "cluster") openCluster(hit);
    onSelect(hit?.type === "cluster" ? null : hit);
  }

  function openOfflineMaps() {
    navigation.navigate("Tabs", { screen: "ExpeditionsTab", params: { screen: "OfflineMaps", initial: false } });
  }

  return (
    <>
      <InteractiveMap
        map={map}
        title={map.isRecording || map.isGuiding ? undefined : expedition.name}
        hint={map.bounds || map.isRecording ? undefined : t("map.emptyHint")}
        selectedId={selectedId}
        guideLine={map.guideLine}
        onPress={handlePress}
        onLongPress={onLongPress}
        onManageOfflineMaps={openOfflineMaps}
        extraButton={
          map.bounds && (
            <MapButton
              icon="fit-to-screen-outline"
              label={t("map.fitExpedition")}
              onPress={() => map.fitBounds(null)}
            />
          )
        }
      />
      {listedCluster && <ClusterSheet cluster={listedCluster} onDismiss={() => setListedCluster(null)} />}
    </>
  );
}
