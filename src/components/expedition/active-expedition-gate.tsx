import { Fragment, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Expedition } from "@/data/entities/expedition";
import { useExpedition } from "@/hooks/expedition/use-expedition";
import { useOpenTab } from "@/hooks/use-open-tab";
import { useSettings } from "@/hooks/use-settings";

import { Button } from "../control/button";
import { Screen } from "../layout/screen";
import { EmptyState } from "../status/empty-state";
import { QueryContent } from "../status/query-content";

interface Props {
  /** The screen's title while there is no expedition to show. */
  title: string;
  children: (expedition: Expedition) => ReactNode;
}

/** Renders a tab's screen for the active expedition, and resets its state when another becomes active. */
export function ActiveExpeditionGate({ title, children }: Props) {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const query = useExpedition(useSettings().activeExpeditionId);
  if (query.data) return <Fragment key={query.data.id}>{children(query.data)}</Fragment>;
  return (
    <Screen title={title}>
      {query.data === null ? (
        <EmptyState
          icon="compass"
          title={t("common.noActiveExpedition.title")}
          message={t("common.noActiveExpedition.message")}
        >
          <Button label={t("common.noActiveExpedition.action")} onPress={() => openTab("expeditions")} />
        </EmptyState>
      ) : (
        <QueryContent query={query} />
      )}
    </Screen>
  );
}
