import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/control/button";
import { Screen } from "@/components/layout/screen";
import { EmptyState } from "@/components/status/empty-state";

export function ExpeditionsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen title={t("common.tabs.expeditions")}>
      <EmptyState icon="compass" title={t("expedition.list.emptyTitle")} message={t("expedition.list.emptyMessage")}>
        <Button
          icon="plus"
          label={t("expedition.list.create")}
          onPress={() => navigation.navigate("ExpeditionForm", { expeditionId: null })}
        />
      </EmptyState>
    </Screen>
  );
}
