import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { Button } from "@/components/control/button";
import { EmptyState } from "@/components/status/empty-state";
import { Notice } from "@/components/status/notice";
import type { AppServices } from "@/data/services/app-services";
import { useDatabaseSharing } from "@/hooks/export/use-database-sharing";

interface Props {
  services: AppServices;
  isNewerVersion: boolean;
  onRetry: () => void;
}

export function DatabaseErrorScreen({ services, isNewerVersion, onRetry }: Props) {
  const { t } = useTranslation();
  const { share, isPending, hasFailed } = useDatabaseSharing(services);
  return (
    <SafeAreaView style={styles.screen}>
      <EmptyState
        tone="error"
        icon="database-alert"
        title={t(isNewerVersion ? "common.databaseError.newerTitle" : "common.databaseError.title")}
        message={t(isNewerVersion ? "common.databaseError.newerMessage" : "common.databaseError.message")}
      >
        {hasFailed && <Notice tone="error" message={t("common.databaseError.shareFailed")} />}
        {/* Opening the database could change its files while they are being copied. */}
        <Button label={t("common.retry")} onPress={onRetry} isDisabled={isPending} />
        <Button
          variant="tonal"
          icon="share-variant"
          label={t("common.databaseError.share")}
          onPress={share}
          isLoading={isPending}
        />
      </EmptyState>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
