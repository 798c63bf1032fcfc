import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import { SPACING } from "@/constants/layout";
import { useLocationAccess } from "@/hooks/location/use-location-access";
import { useLogLocation, type LogFormApi } from "@/hooks/log/use-log-location";
import { useSettings } from "@/hooks/use-settings";
import { canLocate } from "@/services/recording/location-monitor";
import { formatPosition } from "@/utils/coordinates/format-position";

import { Button } from "../control/button";
import { Icon } from "../display/icon";
import { Text } from "../display/text";
import { PositionSheet } from "../position/position-sheet";
import { formatAccuracy } from "./format-accuracy";
import { GpsRow } from "./gps-row";

interface Props {
  form: LogFormApi;
  startsFromGps: boolean;
}

export function LocationField({ form, startsFromGps }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { units, coordinateFormat } = useSettings();
  const access = useLocationAccess();
  const { location, hasError, setLocation } = useLogLocation(form, startsFromGps);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasAccess = access === undefined || canLocate(access);
  const emptyHint = t(hasAccess ? "log.position.noneHint" : "log.position.noAccessHint");

  return (
    <View style={styles.field}>
      <View style={styles.row}>
        <Icon
          name={location ? "map-marker" : "map-marker-question-outline"}
          colour={hasError ? colors.error : colors.primary}
        />
        <View style={styles.texts}>
          <Text variant="titleSmall" tone={hasError ? "error" : "default"} isTabular>
            {location ? formatPosition(location, coordinateFormat) : t("log.position.none")}
          </Text>
          <Text variant="bodySmall" tone="muted">
            {location ? formatAccuracy(location.accuracyM, units) : emptyHint}
          </Text>
        </View>
        <Button
          variant={location ? "text" : "tonal"}
          label={t(location ? "common.edit" : "log.position.type")}
          accessibilityLabel={t(location ? "log.position.edit" : "log.position.typeLabel")}
          onPress={() => setIsSheetOpen(true)}
        />
      </View>
      <GpsRow location={location} hasAccess={hasAccess} onUseFix={setLocation} />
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
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  texts: { flex: 1 },
});
