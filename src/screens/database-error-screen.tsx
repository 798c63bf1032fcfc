import { useTranslation } from "react-i18next";

import { Button } from "@/components/control/button";
import { EmptyState } from "@/components/status/empty-state";
import type { AppServices } from "@/data/services/app-services";

interface Props {
  services: AppServices;
  isNewerVersion: boolean;
  onRetry: () => void;
}

export function DatabaseErrorScreen({ isNewerVersion, onRetry }: Props) {
  const { t } = useTranslation();
  return (
    <EmptyState
      tone="error"
      icon="database-alert"
      title={t(isNewerVersion ? "common.databaseError.newerTitle" : "common.databaseError.title")}
      message={t(isNewerVersion ? "common.databaseError.newerMessage" : "common.databaseError.message")}
    >
      <Button label={t("common.retry")} onPress={onRetry} />
    </EmptyState>
  );
}
