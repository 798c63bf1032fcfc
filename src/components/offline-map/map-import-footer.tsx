import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/layout";
import { useOfflineMapImport } from "@/hooks/offline-map/use-offline-map-import";
import { formatByteSize } from "@/utils/format/measurements";

import { Button } from "../control/button";
import { Notice } from "../status/notice";
import { ProgressPanel } from "../status/progress-panel";

/** The import button, its progress and the reason of a refusal. */
export function MapImportFooter() {
  const { t } = useTranslation();
  const { startImport, cancelImport, progress, isImporting, errorMessage } = useOfflineMapImport();
  return (
    <View style={styles.footer}>
      {errorMessage !== null && <Notice tone="error" title={t("offlineMap.importFailed")} message={errorMessage} />}
      {progress ? (
        <ProgressPanel
          title={t(progress.copiedByteCount < progress.totalByteCount ? "offlineMap.copying" : "offlineMap.checking")}
          caption={t("offlineMap.progress", {
            copiedSize: formatByteSize(progress.copiedByteCount),
            totalSize: formatByteSize(progress.totalByteCount),
          })}
          fraction={progress.copiedByteCount / progress.totalByteCount}
          onCancel={cancelImport}
        />
      ) : (
        <Button icon="map-plus" label={t("offlineMap.import")} isLoading={isImporting} onPress={startImport} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { padding: SPACING.md, gap: SPACING.sm },
});
