import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/control/icon-button";
import { Screen, ScreenBody } from "@/components/layout/screen";
import { Notice } from "@/components/status/notice";
import { QueryContent } from "@/components/status/query-content";
import { CountChart } from "@/components/summary/count-chart";
import { DayActivityPanel } from "@/components/summary/day-activity-panel";
import { SpeciesPanel } from "@/components/summary/species-panel";
import { SummaryActions } from "@/components/summary/summary-actions";
import { SummaryDetailsPanel } from "@/components/summary/summary-details-panel";
import { SummaryHero } from "@/components/summary/summary-hero";
import { LOG_CATEGORY_STYLES, ZONE_KIND_STYLES } from "@/constants/record-styles";
import { useExpeditionSummary } from "@/hooks/expedition/use-expedition-summary";
import { formatExpeditionDates } from "@/utils/format/expedition-dates";

import type { ScreenProps } from "./screen-props";

export function ExpeditionSummaryScreen({ route }: ScreenProps<"ExpeditionSummary">) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { expeditionId } = route.params;
  const query = useExpeditionSummary(expeditionId);

  return (
    <Screen
      title={query.data?.name ?? t("expedition.summary.title")}
      subtitle={query.data ? formatExpeditionDates(query.data) : undefined}
      exit="back"
      actions={
        query.data && (
          <IconButton
            icon="pencil-outline"
            label={t("common.edit")}
            onPress={() => navigation.navigate("ExpeditionForm", { expeditionId })}
          />
        )
      }
    >
      <QueryContent query={query}>
        {(summary) => (
          <ScreenBody>
            <SummaryHero summary={summary} />
            <SummaryActions expeditionId={expeditionId} />
            {summary.logCount + summary.zoneCount + summary.trailCount === 0 && (
              <Notice
                tone="success"
                icon="compass-outline"
                title={t("expedition.summary.emptyTitle")}
                message={t("expedition.summary.emptyMessage")}
              />
            )}
            <CountChart
              title={t("expedition.summary.logsByCategory")}
              rows={summary.logCategories.map(({ category, logCount }) => ({
                label: t(`common.logCategory.${category}`),
                recordStyle: LOG_CATEGORY_STYLES[category],
                recordCount: logCount,
              }))}
            />
            <DayActivityPanel days={summary.days} />
            <CountChart
              title={t("expedition.summary.zonesByKind")}
              rows={summary.zoneKinds.map(({ kind, zoneCount }) => ({
                label: t(`common.zoneKind.${kind}`),
                recordStyle: ZONE_KIND_STYLES[kind],
                recordCount: zoneCount,
              }))}
            />
            <SpeciesPanel species={summary.species} />
            <SummaryDetailsPanel summary={summary} />
          </ScreenBody>
        )}
      </QueryContent>
    </Screen>
  );
}
