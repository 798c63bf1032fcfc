import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import { MIN_TOUCH_SIZE, SPACING } from "@/constants/layout";
import { useLiveTotals } from "@/hooks/trail/use-live-totals";
import { useRecorderStatus } from "@/hooks/trail/use-recorder-status";
import { useOpenTab } from "@/hooks/use-open-tab";
import { useSettings, useUpdateSettings } from "@/hooks/use-settings";
import { formatQuantity } from "@/utils/format/measurements";

import { Touchable } from "../control/touchable";
import { Icon } from "../display/icon";
import { Text } from "../display/text";

const MAX_FONT_SCALE = 1.4;

const BAR_STYLES = {
  recording: { icon: "record-circle-outline", background: "tertiary", foreground: "onTertiary" },
  paused: { icon: "pause-circle-outline", background: "tertiaryContainer", foreground: "onTertiaryContainer" },
  saveFailed: { icon: "database-alert-outline", background: "error", foreground: "onError" },
} as const;

/** Above the tabs on every screen but the Map, while a trail is open or waits to be stored. */
export function RecordingBar() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const openTab = useOpenTab();
  const { activeExpeditionId } = useSettings();
  const updateSettings = useUpdateSettings();
  const totals = useLiveTotals();
  const isSaveFailing = useRecorderStatus((status) => status.isSaveFailing);
  const state = isSaveFailing ? "saveFailed" : totals?.state;
  if (!state) return null;

  function openMap() {
    // The Map has no controls without an active expedition.
    if (activeExpeditionId === null && totals) updateSettings({ activeExpeditionId: totals.expeditionId });
    openTab("map");
  }

  const { icon, background, foreground } = BAR_STYLES[state];
  const color = colors[foreground];
  const stateText = t(state === "saveFailed" ? "common.saveFailed" : `recording.state.${state}`);
  const totalsText = totals && !isSaveFailing ? `${totals.elapsedTime} · ${formatQuantity(totals.distance)}` : null;
  const label = [stateText, totalsText, t("recording.openMap")].filter(Boolean).join(" ");
  return (
    <Touchable
      role="button"
      aria-label={label}
      onPress={openMap}
      style={[styles.bar, { backgroundColor: colors[background] }]}
    >
      <Icon name={icon} size={20} colour={color} />
      <View style={styles.status}>
        <Text variant="labelLarge" maxFontSizeMultiplier={MAX_FONT_SCALE} style={[styles.statusText, { color }]}>
          {stateText}
        </Text>
        {totalsText !== null && (
          <Text isTabular maxFontSizeMultiplier={MAX_FONT_SCALE} style={[styles.statusText, { color }]}>
            {totalsText}
          </Text>
        )}
      </View>
      <Text variant="labelLarge" maxFontSizeMultiplier={MAX_FONT_SCALE} style={{ color }}>
        {t("recording.openMap")}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  status: { flex: 1, flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: SPACING.sm },
  statusText: { flexShrink: 1 },
});
