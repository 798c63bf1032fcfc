import { useTranslation } from "react-i18next";

import { Screen } from "@/components/layout/screen";
import { QueryContent } from "@/components/status/query-content";
import { ZoneDetail } from "@/components/zone/zone-detail";
import { useZone } from "@/hooks/zone/use-zone";

import type { ScreenProps } from "./screen-props";

export function ZoneDetailScreen({ route }: ScreenProps<"ZoneDetail">) {
  const { t } = useTranslation();
  const query = useZone(route.params.recordId);
  if (query.data) return <ZoneDetail zone={query.data} />;
  return (
    <Screen title={t("zone.detail.title")} exit="back">
      <QueryContent query={query} />
    </Screen>
  );
}
