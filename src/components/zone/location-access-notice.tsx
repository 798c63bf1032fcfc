import { useTranslation } from "react-i18next";

import { useLocationRequests } from "@/hooks/location/use-location-requests";
import { useAccessRemedy } from "@/hooks/zone/use-access-remedy";

import { Notice } from "../status/notice";

/** Explains why "Here" has no position. Renders nothing once the access is granted. */
export function LocationAccessNotice() {
  const { t } = useTranslation();
  const remedy = useAccessRemedy();
  const requests = useLocationRequests();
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
