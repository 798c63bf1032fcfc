import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/layout";
import { playHaptic } from "@/hooks/haptics";
import { parseCount, stepCount } from "@/services/log/log-input";

import { IconButton } from "../control/icon-button";
import { Text } from "../display/text";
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
    <>
      <TextField
        label={t("log.count.label")}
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
      {parseCount(value) === 0 && (
        <Text variant="bodySmall" tone="muted" aria-live="polite" style={styles.caption}>
          {t("log.count.absent")}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", gap: 3, paddingRight: 3 },
  caption: { paddingHorizontal: SPACING.md, paddingTop: 2 },
});
