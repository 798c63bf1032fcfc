import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { playHaptic } from "@/hooks/haptics";
import { parseCount, stepCount } from "@/services/log/log-input";

import { IconButton } from "../control/icon-button";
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
    <TextField
      label={t(parseCount(value) === 0 ? "log.count.absent" : "log.count.label")}
      aria-label={t("log.count.label")}
      placeholder={t("log.count.placeholder")}
      value={value}
      onChangeText={onChange}
      errorMessage={errorMessage}
      keyboardType="number-pad"
      selectTextOnFocus
      trailing={
        <View style={styles.buttons}>
          <IconButton variant="tonal" icon="minus" label={t("log.count.decrease")} onPress={() => changeCount(-1)} />
          <IconButton variant="tonal" icon="plus" label={t("log.count.increase")} onPress={() => changeCount(1)} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", gap: 3, paddingRight: 3 },
});
