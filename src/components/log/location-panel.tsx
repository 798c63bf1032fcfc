import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useTheme } from "react-native-paper";

import { SPACING } from "@/constants/layout";
import { useCurrentPosition } from "@/hooks/location/use-current-position";
import { useGpsStatus } from "@/hooks/log/use-gps-status";
import type { LogLocationField } from "@/hooks/log/use-log-location";
import { useSettings } from "@/hooks/use-settings";
import { formatAccuracy } from "@/services/log/format-accuracy";
import { formatPosition } from "@/utils/coordinates/format-position";

import { Button } from "../control/button";
import { Icon } from "../display/icon";
import { Text } from "../display/text";
import { Panel } from "../layout/panel";
import { PositionSheet } from "../position/position-sheet";

const MIN_SUMMARY_WIDTH = 160;

interface Props {
  field: LogLocationField;
}

/** The position of the log, or the reason why it has none. */
export function LocationPanel({ field }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { units, coordinateFormat } = useSettings();
  const { location, hasError, setLocation, handleFix } = field;
  const gpsStatus = useGpsStatus(field);
  const fix = useCurrentPosition();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  useEffect(() => {
    if (fix) handleFix(fix);
  }, [fix, handleFix]);

  return (
    <Panel style={styles.panel}>
      <View style={[styles.summary, { flexBasis: MIN_SUMMARY_WIDTH * fontScale }]}>
        <Icon name={location ? "map-marker" : gpsStatus.icon} colour={hasError ? colors.error : colors.primary} />
        <View style={styles.texts}>
          <Text variant="titleSmall" tone={hasError ? "error" : "default"} isTabular>
            {location ? formatPosition(location, coordinateFormat) : t("log.position.none")}
          </Text>
          <Text variant="bodySmall" tone="muted">
            {location ? formatAccuracy(location.accuracyM, units) : gpsStatus.text}
          </Text>
        </View>
      </View>
      {!location && gpsStatus.action && <Button variant="text" {...gpsStatus.action} />}
      <Button
        variant="text"
        label={t(location ? "common.edit" : "log.position.type")}
        accessibilityLabel={t(location ? "log.position.edit" : "log.position.typeLabel")}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <PositionSheet
          position={location}
          onSubmit={({ lat, lon }) => {
            setIsSheetOpen(false);
            setLocation({ lat, lon, accuracyM: null });
          }}
          onDismiss={() => setIsSheetOpen(false)}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: 0,
    paddingVertical: SPACING.xs,
    paddingRight: SPACING.xs,
  },
  summary: { flexGrow: 1, flexShrink: 1, flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  texts: { flex: 1, paddingVertical: SPACING.xs },
});
