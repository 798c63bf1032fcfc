import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/layout";
import { playHaptic } from "@/hooks/haptics";
import { parseCount, stepCount } from "@/services/log/log-input";

import { IconButton } from "../control/icon-button";
import { Badge } from "../display/badge";
import { TextField } from "../form/text-field";

interface Props {
  value: string;
  onChange: (value: string) => void;
  errorMessage?: string;
}

export function CountField({ value, onChange, errorMessage }: Props) {
  const { t } = useTranslation();

  function changeCount(step: 1 | -1) {
    playHaptic("selection");
    onChange(stepCount(value, step));
  }

  return (
    <View style={styles.row}>
      <View style={styles.field}>
        <TextField
          label={t("log.count.label")}
          placeholder={t("log.count.notCounted")}
          value={value}
          onChangeText={onChange}
          errorMessage={errorMessage}
          keyboardType="number-pad"
          selectTextOnFocus
          trailing={
            parseCount(value) === 0 && (
              <View style={styles.badge}>
                <Badge tone="warning" label={t("log.count.absent")} />
              </View>
            )
          }
        />
      </View>
      <IconButton
        variant="tonal"
        icon="minus"
        label={t("log.count.decrease")}
        onPress={() => changeCount(-1)}
        style={styles.button}
      />
      <IconButton
        variant="tonal"
        icon="plus"
        label={t("log.count.increase")}
        onPress={() => changeCount(1)}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-start", gap: SPACING.sm },
  field: { flex: 1 },
  badge: { paddingRight: SPACING.sm },
  button: { width: 56, height: 56 },
});
