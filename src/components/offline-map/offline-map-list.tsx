import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { SPACING } from "@/constants/layout";
import type { OfflineMap } from "@/data/entities/offline-map";

import { Text } from "../display/text";
import { ScreenBody } from "../layout/screen";
import { EmptyState } from "../status/empty-state";
import { OfflineMapCard } from "./offline-map-card";

interface Props {
  offlineMaps: readonly OfflineMap[];
}

export function OfflineMapList({ offlineMaps }: Props) {
  const { t } = useTranslation();
  if (offlineMaps.length === 0) {
    return <EmptyState icon="map" title={t("offlineMap.empty.title")} message={t("offlineMap.empty.message")} />;
  }
  return (
    <ScreenBody>
      {offlineMaps.map((offlineMap) => (
        <OfflineMapCard key={offlineMap.id} offlineMap={offlineMap} />
      ))}
      <Text variant="bodySmall" tone="muted" style={styles.hint}>
        {t("offlineMap.hint")}
      </Text>
    </ScreenBody>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: SPACING.xs },
});
