import { useKeepAwake } from "expo-keep-awake";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import { Button } from "../control/button";
import { Panel } from "../layout/panel";

interface Props {
  title: string;
  caption?: string;
  /** From 0 to 1. */
  fraction: number;
  onCancel: () => void;
}

export function ProgressPanel({ title, caption, fraction, onCancel }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  // Long work yields with timers, which the system stops when the screen locks.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const percentage = Math.round(Math.min(1, fraction) * 100);
  return (
    <Panel title={title} caption={caption}>
      <View
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percentage}
        style={[styles.track, { backgroundColor: colors.surfaceVariant }]}
      >
        <View style={[styles.track, { width: `${percentage}%`, backgroundColor: colors.primary }]} />
      </View>
      <Button variant="tonal" label={t("common.cancel")} onPress={onCancel} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: 3 },
});
