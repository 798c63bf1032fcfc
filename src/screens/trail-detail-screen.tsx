import { useTranslation } from "react-i18next";

import { Screen } from "@/components/layout/screen";
import { QueryContent } from "@/components/status/query-content";
import { TrailActions } from "@/components/trail/trail-actions";
import { TrailDetailBody } from "@/components/trail/trail-detail-body";
import { useTrailDetail } from "@/hooks/trail/use-trail-detail";
import { useToday } from "@/hooks/use-today";
import { formatMoment } from "@/utils/format/moments";

import type { ScreenProps } from "./screen-props";

export function TrailDetailScreen({ route }: ScreenProps<"TrailDetail">) {
  const { t } = useTranslation();
  const today = useToday();
  const query = useTrailDetail(route.params.recordId);
  const trail = query.data?.trail;
  const moment = trail && formatMoment(trail.startedAt, trail.utcOffsetMin, today);
  return (
    <Screen
      title={trail?.name ?? t("trail.title")}
      subtitle={moment && t("trail.subtitle", { moment })}
      exit="back"
      actions={trail && <TrailActions trail={trail} />}
    >
      <QueryContent query={query}>{(detail) => <TrailDetailBody detail={detail} />}</QueryContent>
    </Screen>
  );
}
