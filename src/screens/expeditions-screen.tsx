import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "@/components/control/button";
import { IconButton } from "@/components/control/icon-button";
import { LinkRow } from "@/components/control/link-row";
import { ExpeditionList } from "@/components/expedition/expedition-list";
import { Screen } from "@/components/layout/screen";
import { EmptyState } from "@/components/status/empty-state";
import { QueryContent } from "@/components/status/query-content";
import { SPACING } from "@/constants/layout";
import { useExpeditionOverviews } from "@/hooks/expedition/use-expedition-overviews";
import { useSettings } from "@/hooks/use-settings";
import { formatQuantity, getTrailDistance } from "@/utils/format/measurements";

export function ExpeditionsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { units } = useSettings();
  const query = useExpeditionOverviews();
  const expeditions = query.data?.filter(({ status }) => status === "active") ?? [];
  const archivedCount = (query.data?.length ?? 0) - expeditions.length;
  const totalDistance = getTrailDistance(
    expeditions.reduce((sum, { distanceM }) => sum + distanceM, 0),
    units,
  );
  const openForm = () => navigation.navigate("ExpeditionForm", { expeditionId: null });
  const openImport = () => navigation.navigate("Import");
  const archiveLink =
    archivedCount > 0 ? (
      <LinkRow
        icon="archive-outline"
        label={t("expedition.archive.title")}
        value={String(archivedCount)}
        onPress={() => navigation.navigate("ArchivedExpeditions")}
      />
    ) : null;

  return (
    <Screen
      title={t("common.tabs.expeditions")}
      subtitle={
        expeditions.length > 0
          ? `${t("expedition.list.count", { count: expeditions.length })} · ${formatQuantity(totalDistance)}`
          : undefined
      }
      actions={
        <>
          <IconButton icon="tray-arrow-down" label={t("expedition.list.import")} onPress={openImport} />
          <IconButton icon="cog-outline" label={t("settings.title")} onPress={() => navigation.navigate("Settings")} />
        </>
      }
    >
      <QueryContent query={query}>
        {() =>
          expeditions.length > 0 ? (
            <>
              <ExpeditionList expeditions={expeditions} footer={archiveLink} />
              <Button icon="plus" label={t("expedition.list.new")} onPress={openForm} style={styles.newButton} />
            </>
          ) : (
            <EmptyState
              icon="compass"
              title={t(archiveLink ? "expedition.list.allArchivedTitle" : "expedition.list.emptyTitle")}
              message={t(archiveLink ? "expedition.list.allArchivedMessage" : "expedition.list.emptyMessage")}
            >
              <Button icon="plus" label={t("expedition.list.create")} onPress={openForm} />
              {archiveLink ?? <Button variant="text" label={t("expedition.list.restoreBackup")} onPress={openImport} />}
            </EmptyState>
          )
        }
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  newButton: {
    position: "absolute",
    right: SPACING.lg,
    bottom: SPACING.lg,
    minHeight: 56,
    paddingLeft: 20,
    paddingRight: SPACING.xl,
    boxShadow: "0 2px 8px rgba(0, 0, 0, 0.28)",
  },
});
