import { useTranslation } from "react-i18next";

import { Screen } from "@/components/layout/screen";
import { LogDetail } from "@/components/log/log-detail";
import { QueryContent } from "@/components/status/query-content";
import { useLog } from "@/hooks/log/use-log";

import type { ScreenProps } from "./screen-props";

export function LogDetailScreen({ route }: ScreenProps<"LogDetail">) {
  const { t } = useTranslation();
  const query = useLog(route.params.recordId);
  if (query.data) return <LogDetail key={query.data.id} log={query.data} />;
  return (
    <Screen title={t("log.detailTitle")} exit="back">
      <QueryContent query={query} />
    </Screen>
  );
}
