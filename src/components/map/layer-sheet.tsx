import { useSetAtom } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { onlineMapStatusAtom } from "@/atoms/map-atoms";
import { SPACING } from "@/constants/layout";
import type { MapLayer } from "@/data/entities/settings";
import { useBaseMap } from "@/hooks/map/use-base-map";
import { useOfflineMaps } from "@/hooks/offline-map/use-offline-maps";
import { useRuntime } from "@/hooks/use-runtime";
import { useSettings, useUpdateSettings } from "@/hooks/use-settings";

import { Button } from "../control/button";
import { ChoiceRow } from "../control/choice-row";
import { Sheet, sheetStyles } from "../dialog/sheet";
import { Text } from "../display/text";
import { Notice } from "../status/notice";
import { LayerOption } from "./layer-option";

const LAYERS: readonly MapLayer[] = ["standard", "terrain", "satellite", "grid"];

interface Props {
  onDismiss: () => void;
  onManageOfflineMaps?: () => void;
}

export function LayerSheet({ onDismiss, onManageOfflineMaps }: Props) {
  const { t } = useTranslation();
  const hasKey = useRuntime().MapRenderer !== null;
  const { mapLayer, offlineMapId } = useSettings();
  const updateSettings = useUpdateSettings();
  const setOnlineMapStatus = useSetAtom(onlineMapStatusAtom);
  const offlineMaps = useOfflineMaps().data ?? [];
  const baseMap = useBaseMap();
  const shownLayer = baseMap.type === "online" ? mapLayer : "grid";

  function chooseLayer(layer: MapLayer) {
    if (layer !== "grid") setOnlineMapStatus((status) => (status === "timedOut" ? "pending" : status));
    updateSettings({ mapLayer: layer, offlineMapId: null });
  }

  return (
    <Sheet
      title={t("map.layers.title")}
      onDismiss={onDismiss}
      actions={<Button label={t("common.done")} onPress={onDismiss} style={sheetStyles.action} />}
    >
      <View role="radiogroup" aria-label={t("map.layers.title")} style={styles.layers}>
        {LAYERS.map((layer) => (
          <LayerOption
            key={layer}
            layer={layer}
            isChecked={offlineMapId === null && layer === shownLayer}
            isDisabled={!hasKey && layer !== "grid"}
            onPress={() => chooseLayer(layer)}
          />
        ))}
      </View>
      {!hasKey && (
        <Text variant="bodySmall" tone="muted">
          {t("map.layers.noKey")}
        </Text>
      )}
      {baseMap.type === "grid" && baseMap.reason === "timedOut" && (
        <Notice
          tone="warning"
          message={t("map.layers.timedOut")}
          action={{ label: t("common.retry"), onPress: () => chooseLayer(mapLayer) }}
        />
      )}
      <View>
        <Text variant="labelSmall" tone="muted">
          {t("map.layers.offlineMaps")}
        </Text>
        {offlineMaps.length === 0 && <Text tone="muted">{t("map.layers.noOfflineMaps")}</Text>}
        {offlineMaps.map(({ id, name, attribution }) => (
          <ChoiceRow
            key={id}
            type="radio"
            title={name}
            description={attribution === "" ? undefined : attribution}
            isChecked={id === offlineMapId}
            onPress={() => updateSettings({ offlineMapId: id })}
          />
        ))}
      </View>
      {onManageOfflineMaps && (
        <Button
          variant="tonal"
          icon="map-plus"
          label={t("map.layers.manage")}
          onPress={() => {
            onDismiss();
            onManageOfflineMaps();
          }}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  layers: { flexDirection: "row", gap: SPACING.sm },
});
