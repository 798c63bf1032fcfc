import { useTranslation } from "react-i18next";

import { ExpeditionForm } from "@/components/expedition/expedition-form";
import { Screen } from "@/components/layout/screen";
import { QueryContent } from "@/components/status/query-content";
import { useExpedition } from "@/hooks/expedition/use-expedition";

import type { ScreenProps } from "./screen-props";

export function ExpeditionFormScreen({ route }: ScreenProps<"ExpeditionForm">) {
  const { t } = useTranslation();
  const { expeditionId } = route.params;
  const query = useExpedition(expeditionId);
  if (expeditionId === null) return <ExpeditionForm expedition={null} />;
  if (query.data) return <ExpeditionForm expedition={query.data} />;
  return (
    <Screen title={t("expedition.form.editTitle")} exit="close">
      <QueryContent query={query} />
    </Screen>
  );
}
