import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import { BORDER_RADIUS, SPACING } from "@/constants/layout";

import { Button } from "../control/button";
import { Icon } from "../display/icon";
import { Text } from "../display/text";
import { Panel } from "../layout/panel";
import { ScreenBody } from "../layout/screen";
import { ImportFooter } from "./import-footer";
import { ImportHeading } from "./import-heading";

const FORMATS = [
  { format: "backup", icon: "backup-restore" },
  { format: "gpx", icon: "map-marker-path" },
  { format: "kml", icon: "earth" },
  { format: "geojson", icon: "layers-outline" },
  { format: "csv", icon: "table" },
] as const;

export function ImportStart({ onChooseFile }: { onChooseFile: () => void }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <>
      <ScreenBody>
        <ImportHeading
          icon="tray-arrow-down"
          title={t("importing.start.title")}
          message={t("importing.start.message")}
        />
        <Panel>
          {FORMATS.map(({ format, icon }) => (
            <View key={format} accessible style={styles.row}>
              <View style={[styles.tile, { backgroundColor: colors.secondaryContainer }]}>
                <Icon name={icon} size={22} colour={colors.onSecondaryContainer} />
              </View>
              <View style={styles.texts}>
                <Text variant="titleSmall">{t(`importing.start.formats.${format}.title`)}</Text>
                <Text variant="bodySmall" tone="muted">
                  {t(`importing.start.formats.${format}.description`)}
                </Text>
              </View>
            </View>
          ))}
        </Panel>
      </ScreenBody>
      <ImportFooter>
        <Button icon="folder-open-outline" label={t("importing.start.chooseFile")} onPress={onChooseFile} />
      </ImportFooter>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  tile: { width: 40, height: 40, borderRadius: BORDER_RADIUS, alignItems: "center", justifyContent: "center" },
  texts: { flex: 1 },
});
