import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import { BORDER_RADIUS, MIN_TOUCH_SIZE, SPACING } from "@/constants/layout";
import type { IconName } from "@/constants/record-styles";
import { useCurrentPosition } from "@/hooks/location/use-current-position";
import { useNow } from "@/hooks/location/use-now";
import { useSettings } from "@/hooks/use-settings";
import { isValidFix, toLogLocation } from "@/services/log/follow-fix";
import type { LogLocation } from "@/services/log/log-fields";
import { isRecentFix } from "@/services/recording/location-problem";
import { formatDuration } from "@/utils/format/durations";
import { formatQuantity, getLength } from "@/utils/format/measurements";
import { getDistanceM } from "@/utils/geo/distance";

import { Button } from "../control/button";
import { Icon } from "../display/icon";
import { Text } from "../display/text";
import { formatAccuracy } from "./format-accuracy";

interface StatusProps {
  icon: IconName;
  text: string;
  isWarning?: boolean;
  action?: { accessibilityLabel: string; onPress: () => void };
}

function GpsStatus({ icon, text, isWarning, action }: StatusProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const color = isWarning ? colors.onTertiaryContainer : colors.onSurfaceVariant;
  return (
    <View style={[styles.row, { backgroundColor: isWarning ? colors.tertiaryContainer : colors.background }]}>
      <Icon name={icon} size={18} colour={color} />
      <Text variant="bodySmall" isTabular style={[styles.text, { color }]}>
        {text}
      </Text>
      {action && <Button variant="text" label={t("log.gps.use")} {...action} />}
    </View>
  );
}

interface Props {
  location: LogLocation | null;
  hasAccess: boolean;
  onUseFix: (location: LogLocation) => void;
}

/** What the receiver reports right now. Always one row, so that the form does not move under the user's thumb. */
export function GpsRow({ location, hasAccess, onUseFix }: Props) {
  const { t } = useTranslation();
  const { units } = useSettings();
  const fix = useCurrentPosition();
  const now = useNow(true);
  if (!hasAccess) return <GpsStatus icon="crosshairs-off" text={t("log.gps.noAccess")} isWarning={!location} />;
  if (!fix || !isValidFix(fix)) return <GpsStatus icon="satellite-variant" text={t("log.gps.waiting")} />;

  const fixLocation = toLogLocation(fix);
  const onPress = () => onUseFix(fixLocation);
  if (!isRecentFix(fix, now)) {
    return (
      <GpsStatus
        icon="clock-alert-outline"
        text={t("log.gps.stale", { age: formatDuration(now - fix.timestamp) })}
        isWarning={!location}
        action={{ accessibilityLabel: t("log.gps.useStaleLabel"), onPress }}
      />
    );
  }

  const distanceM = location ? Math.round(getDistanceM(location, fix)) : 0;
  const isInUse = location?.accuracyM === fixLocation.accuracyM && distanceM === 0;
  const textParts = [t("log.gps.live"), formatAccuracy(fixLocation.accuracyM, units)];
  if (distanceM > 0) textParts.push(t("log.gps.distance", { length: formatQuantity(getLength(distanceM, units)) }));
  return (
    <GpsStatus
      icon="crosshairs-gps"
      text={textParts.join(" · ")}
      action={isInUse ? undefined : { accessibilityLabel: t("log.gps.useLabel"), onPress }}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    borderRadius: BORDER_RADIUS,
  },
  text: { flex: 1, paddingVertical: SPACING.xs },
});
