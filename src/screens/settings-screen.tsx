import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { LinkRow } from "@/components/control/link-row";
import { Text } from "@/components/display/text";
import { Panel } from "@/components/layout/panel";
import { Screen, ScreenBody } from "@/components/layout/screen";
import { CoordinateFormatPanel } from "@/components/settings/coordinate-format-panel";
import { OptionPanel } from "@/components/settings/option-panel";
import { StoragePanel } from "@/components/settings/storage-panel";
import { useRuntime } from "@/hooks/use-runtime";
import { useSettings, useUpdateSettings } from "@/hooks/use-settings";

const UNITS = ["metric", "imperial"] as const;
const THEMES = ["system", "light", "dark"] as const;
const GPS_INTERVALS_S = [1, 5, 10, 30, 60];

export function SettingsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { appVersion } = useRuntime();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();

  return (
    <Screen title={t("settings.title")} exit="back">
      <ScreenBody>
        <OptionPanel
          title={t("settings.units.title")}
          values={UNITS}
          getLabel={(units) => t(`settings.units.${units}`)}
          value={settings.units}
          onChange={(units) => updateSettings({ units })}
        />
        <OptionPanel
          title={t("settings.gpsInterval.title")}
          hint={t("settings.gpsInterval.hint")}
          values={GPS_INTERVALS_S}
          getLabel={(seconds) => t("settings.gpsInterval.option", { seconds })}
          value={settings.gpsIntervalS}
          onChange={(gpsIntervalS) => updateSettings({ gpsIntervalS })}
        />
        <OptionPanel
          title={t("settings.theme.title")}
          values={THEMES}
          getLabel={(theme) => t(`settings.theme.${theme}`)}
          value={settings.theme}
          onChange={(theme) => updateSettings({ theme })}
        />
        <LinkRow
          icon="layers-outline"
          label={t("settings.offlineMaps")}
          onPress={() => navigation.navigate("OfflineMaps")}
        />
        <CoordinateFormatPanel
          value={settings.coordinateFormat}
          onChange={(coordinateFormat) => updateSettings({ coordinateFormat })}
        />
        <StoragePanel />
        <Panel title={t("settings.about.title")} caption={t("settings.about.version", { version: appVersion })}>
          <Text tone="muted">{t("settings.about.privacy")}</Text>
          <Text tone="muted">{t("settings.about.network")}</Text>
        </Panel>
      </ScreenBody>
    </Screen>
  );
}
