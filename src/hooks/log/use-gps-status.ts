import { useTranslation } from "react-i18next";

import type { IconName } from "@/constants/record-styles";
import { useCurrentPosition } from "../location/use-current-position";
import { useLocationAccess } from "../location/use-location-access";
import { useNow } from "../location/use-now";
import type { LogLocationField } from "./use-log-location";
import { useSettings } from "../use-settings";
import { isValidFix, toLogLocation } from "@/services/log/follow-fix";
import { canLocate } from "@/services/recording/location-monitor";
import { isRecentFix } from "@/services/recording/location-problem";
import { formatDuration } from "@/utils/format/durations";
import { formatQuantity, getLength } from "@/utils/format/measurements";
import { getDistanceM } from "@/utils/geo/distance";

import { formatAccuracy } from "@/services/log/format-accuracy";

interface GpsStatus {
  icon: IconName;
  text: string;
  /** The props of the button that moves the log to the fix; absent when there is no other position to offer. */
  action?: { label: string; accessibilityLabel: string; onPress: () => void };
}

/** Describes what the receiver reports right now, relative to `location`. Re-renders the caller on each fix. */
export function useGpsStatus({ location, setLocation }: LogLocationField): GpsStatus {
  const { t } = useTranslation();
  const { units } = useSettings();
  const access = useLocationAccess();
  const fix = useCurrentPosition();
  const now = useNow(true);
  if (access && !canLocate(access)) return { icon: "crosshairs-off", text: t("log.gps.noAccess") };
  if (!fix || !isValidFix(fix)) return { icon: "satellite-variant", text: t("log.gps.waiting") };

  const fixLocation = toLogLocation(fix);
  const action = { label: t("log.gps.use"), onPress: () => setLocation(fixLocation) };
  if (!isRecentFix(fix, now)) {
    return {
      icon: "clock-alert-outline",
      text: t("log.gps.stale", { age: formatDuration(now - fix.timestamp) }),
      action: { ...action, accessibilityLabel: t("log.gps.useStaleLabel") },
    };
  }

  const distanceM = location ? Math.round(getDistanceM(location, fix)) : 0;
  const isInUse = location?.accuracyM === fixLocation.accuracyM && distanceM === 0;
  const textParts = [t("log.gps.live"), formatAccuracy(fixLocation.accuracyM, units)];
  if (distanceM > 0) textParts.push(t("log.gps.distance", { length: formatQuantity(getLength(distanceM, units)) }));
  return {
    icon: "crosshairs-gps",
    text: textParts.join(" · "),
    action: isInUse ? undefined : { ...action, accessibilityLabel: t("log.gps.useLabel") },
  };
}
