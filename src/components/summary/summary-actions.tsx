import { useSetAtom } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { exportSelectionAtom } from "@/atoms/export-selection-atom";
import { SPACING } from "@/constants/layout";
import { useOpenTab } from "@/hooks/use-open-tab";
import { useSettings, useUpdateSettings } from "@/hooks/use-settings";

import { Button } from "../control/button";

const MIN_BUTTON_WIDTH = 130;

interface Props {
  expeditionId: string;
}

export function SummaryActions({ expeditionId }: Props) {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const { activeExpeditionId } = useSettings();
  const updateSettings = useUpdateSettings();
  const setExportSelection = useSetAtom(exportSelectionAtom);
  const buttonStyle = { flexGrow: 1, flexBasis: MIN_BUTTON_WIDTH * useWindowDimensions().fontScale };

  function openTabForExpedition(tab: "map" | "export") {
    // Another expedition can become active while this Summary stays open, for example through the recording bar.
    if (activeExpeditionId !== expeditionId) updateSettings({ activeExpeditionId: expeditionId });
    if (tab === "export") setExportSelection(null);
    openTab(tab);
  }

  return (
    <View style={styles.row}>
      <Button
        icon="map-outline"
        label={t("expedition.summary.openMap")}
        onPress={() => openTabForExpedition("map")}
        style={buttonStyle}
      />
      <Button
        variant="tonal"
        icon="share-variant-outline"
        label={t("expedition.summary.export")}
        onPress={() => openTabForExpedition("export")}
        style={buttonStyle}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.md },
});
