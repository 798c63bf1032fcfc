import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import { SPACING } from "@/constants/layout";
import { useLiveTotals } from "@/hooks/trail/use-live-totals";

import { Figure } from "../display/figure";
import { Icon } from "../display/icon";
import { Text } from "../display/text";
import { Panel } from "../layout/panel";
import { AccuracyBadge } from "../location/accuracy-badge";
import { OtherExpeditionRow } from "./other-expedition-row";

const MAX_LABEL_SCALE = 1.3;

/** The open trail's time and distance, at the top of the Map. */
export function RecordingBanner() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const totals = useLiveTotals();
  if (!totals) return null;
  const { state, elapsedTime, distance, expeditionId } = totals;
  const stateColour = state === "recording" ? colors.tertiary : colors.onSurfaceVariant;
  return (
    <Panel isFloating style={styles.panel}>
      <View style={styles.figures}>
        <View accessible style={styles.figure}>
          <View style={styles.state}>
            <Icon name={state === "recording" ? "record" : "pause"} size={14} colour={stateColour} />
            <Text variant="labelSmall" maxFontSizeMultiplier={MAX_LABEL_SCALE} style={{ color: stateColour }}>
              {t(`recording.state.${state}`)}
            </Text>
          </View>
          <Figure quantity={{ value: elapsedTime, unit: "" }} />
        </View>
        <View accessible style={styles.figure}>
          <Text variant="labelSmall" tone="muted" maxFontSizeMultiplier={MAX_LABEL_SCALE}>
            {t("recording.distance")}
          </Text>
          <Figure quantity={distance} />
        </View>
        <AccuracyBadge />
      </View>
      <OtherExpeditionRow expeditionId={expeditionId} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { padding: 0, gap: 0 },
  figures: { flexDirection: "row", alignItems: "center", gap: SPACING.sm, padding: SPACING.md },
  figure: { flexGrow: 1, flexShrink: 1, minWidth: 88 },
  state: { flexDirection: "row", alignItems: "center", gap: 2, marginLeft: -2 },
});
