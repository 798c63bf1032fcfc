import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/control/button";
import { ExpeditionList } from "@/components/expedition/expedition-list";
import { Screen } from "@/components/layout/screen";
import { EmptyState } from "@/components/status/empty-state";
import { QueryContent } from "@/components/status/query-content";
import { useExpeditionOverviews } from "@/hooks/expedition/use-expedition-overviews";

export function ArchivedExpeditionsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useExpeditionOverviews();
  const expeditions = query.data?.filter(({ status }) => status === "archived") ?? [];

  return (
    <Screen title={t("expedition.archive.title")} exit="back">
      <QueryContent query={query}>
        {() =>
          expeditions.length > 0 ? (
            <ExpeditionList expeditions={expeditions} />
          ) : (
            <EmptyState
              icon="archive"
              title={t("expedition.archive.emptyTitle")}
              message={t("expedition.archive.emptyMessage")}
            >
              <Button label={t("expedition.archive.back")} onPress={() => navigation.goBack()} />
            </EmptyState>
          )
        }
      </QueryContent>
    </Screen>
  );
}
