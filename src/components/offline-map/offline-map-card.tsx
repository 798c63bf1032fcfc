import { Image } from "expo-image";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import { BORDER_RADIUS, SPACING } from "@/constants/layout";
import type { OfflineMap } from "@/data/entities/offline-map";
import { useDeleteOfflineMap } from "@/hooks/offline-map/use-delete-offline-map";
import { useMapThumbnail } from "@/hooks/offline-map/use-map-thumbnail";
import { useSettings, useUpdateSettings } from "@/hooks/use-settings";
import { formatByteSize } from "@/utils/format/measurements";

import { Button } from "../control/button";
import { IconButton } from "../control/icon-button";
import { Badge } from "../display/badge";
import { Icon } from "../display/icon";
import { StatList } from "../display/stat-list";
import { Text } from "../display/text";
import { Panel } from "../layout/panel";

const THUMBNAIL_SIZE = 92;

interface Props {
  offlineMap: OfflineMap;
}

export function OfflineMapCard({ offlineMap }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const updateSettings = useUpdateSettings();
  const deleteMap = useDeleteOfflineMap();
  const thumbnailUri = useMapThumbnail(offlineMap);
  const { id, name, attribution, byteSize, minZoom, maxZoom } = offlineMap;
  const isInUse = useSettings().offlineMapId === id;
  const zoomText =
    minZoom === maxZoom
      ? t("offlineMap.singleZoom", { zoom: minZoom })
      : t("offlineMap.zoomRange", { minZoom, maxZoom });

  return (
    <Panel style={[styles.card, { borderColor: isInUse ? colors.primary : colors.surface }]}>
      <View style={styles.summary}>
        <View aria-hidden style={[styles.thumbnail, { backgroundColor: colors.secondaryContainer }]}>
          {thumbnailUri ? (
            <Image source={{ uri: thumbnailUri }} cachePolicy="none" style={StyleSheet.absoluteFill} />
          ) : (
            <Icon name="map-outline" size={32} colour={colors.secondary} />
          )}
        </View>
        <View style={styles.texts}>
          <View style={styles.heading}>
            <Text variant="titleMedium" style={styles.name}>
              {name}
            </Text>
            {isInUse && <Badge label={t("offlineMap.inUse")} />}
          </View>
          <StatList
            stats={[
              { icon: "sd", text: formatByteSize(byteSize) },
              { icon: "magnify-plus-outline", text: zoomText },
            ]}
          />
          {attribution !== "" && (
            <Text variant="bodySmall" tone="muted">
              {attribution}
            </Text>
          )}
        </View>
      </View>
      <View style={styles.actions}>
        <Button
          variant="tonal"
          icon={isInUse ? "layers-off-outline" : "layers-outline"}
          label={t(isInUse ? "offlineMap.stopUsing" : "offlineMap.use")}
          accessibilityLabel={t(isInUse ? "offlineMap.stopUsingLabel" : "offlineMap.useLabel", { name })}
          onPress={() => updateSettings({ offlineMapId: isInUse ? null : id })}
          style={styles.useButton}
        />
        <IconButton
          icon="trash-can-outline"
          label={t("offlineMap.deleteLabel", { name })}
          iconColour={colors.onSurfaceVariant}
          onPress={() => void deleteMap(offlineMap)}
        />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 2, padding: SPACING.md - 2 },
  summary: { flexDirection: "row", gap: SPACING.md },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: BORDER_RADIUS,
    overflow: "hidden",
  },
  texts: { flex: 1, justifyContent: "center", gap: 6 },
  heading: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: SPACING.sm, rowGap: SPACING.xs },
  name: { flexGrow: 1, flexShrink: 1 },
  actions: { flexDirection: "row", gap: SPACING.sm },
  useButton: { flex: 1 },
});
