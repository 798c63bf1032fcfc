import { useTranslation } from "react-i18next";

import { useActiveDestination } from "@/hooks/go-to/use-active-destination";
import { useArrival } from "@/hooks/go-to/use-arrival";
import { useRecentFix } from "@/hooks/go-to/use-recent-fix";
import { useLocationAccess } from "@/hooks/location/use-location-access";
import { useSettings } from "@/hooks/use-settings";
import type { Destination } from "@/services/go-to/destination";
import { getGuidance, isArea } from "@/services/go-to/guidance";
import { canLocate } from "@/services/recording/location-monitor";
import { formatQuantity, getLength } from "@/utils/format/measurements";
import { getCompassPoint } from "@/utils/geo/bearing";

import { GuidanceStatus } from "./guidance-status";
import { LiveGuidance } from "./live-guidance";

/** The Map's guidance to a record, or nothing. */
export function GoToPanel() {
  const destination = useActiveDestination();
  return destination && <DestinationPanel destination={destination} />;
}

function DestinationPanel({ destination }: { destination: Destination }) {
  const { t } = useTranslation();
  const { units } = useSettings();
  const access = useLocationAccess();
  const fix = useRecentFix();
  const hasArrived = useArrival(destination);
  const { name } = destination;

  if (access && !canLocate(access)) {
    return <GuidanceStatus name={name} status="noAccess" />;
  }
  if (!fix) return <GuidanceStatus name={name} status="noFix" />;

  const guidance = getGuidance(destination, fix);
  if (isArea(destination) && hasArrived && guidance.distanceM === 0) {
    return <GuidanceStatus name={name} status="insideZone" />;
  }
  if (!hasArrived) return <LiveGuidance name={name} guidance={guidance} />;
  const detail = t("goTo.remainingDistance", {
    distance: formatQuantity(getLength(guidance.distanceM, units)),
    direction: t(`goTo.compassPoints.${getCompassPoint(guidance.bearingDeg)}`),
  });
  return <GuidanceStatus name={name} status="arrived" detail={detail} />;
}
