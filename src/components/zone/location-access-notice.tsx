import { useTranslation } from "react-i18next";

import { useLocationAccess } from "@/hooks/location/use-location-access";
import { useLocationRequests } from "@/hooks/location/use-location-requests";
import { diagnoseAccess } from "@/services/recording/location-problem";

import { Notice } from "../status/notice";

/** Explains why "Here" has no position. Renders nothing once the access is granted. */
export function LocationAccessNotice() {
  const { t } = useTranslation();
  const access = useLocationAccess();
  const requests = useLocationRequests();
  const remedy = access && diagnoseAccess(access)?.remedy;
  if (!remedy) return null;
  return (
    <Notice
      tone="warning"
      icon="map-marker-off-outline"
      message={t("zone.drawing.noLocationAccess")}
      action={{ label: t(`recording.remedy.${remedy}`), onPress: () => void requests[remedy]() }}
    />
  );
}
