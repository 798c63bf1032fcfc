import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { SPACING } from "@/constants/layout";

import { Button } from "../control/button";
import { Panel } from "../layout/panel";
import { RecordingControls } from "../trail/recording-controls";

interface Props {
  expeditionId: string;
  onAddZone: () => void;
  onAddLog: () => void;
}

export function MapActionBar({ expeditionId, onAddZone, onAddLog }: Props) {
  const { t } = useTranslation();
  return (
    <Panel isFloating style={styles.bar}>
      <RecordingControls expeditionId={expeditionId} />
      <Button variant="tonal" label={t("map.addZone")} onPress={onAddZone} style={styles.button} />
      <Button label={t("map.addLog")} onPress={onAddLog} style={styles.button} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm, padding: SPACING.sm },
  button: { flexGrow: 1, paddingHorizontal: SPACING.sm },
});
