import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import { BORDER_RADIUS, MIN_TOUCH_SIZE, SPACING } from "@/constants/layout";
import { MAX_SEVERITY } from "@/data/entities/log";
import { playHaptic } from "@/hooks/haptics";

import { Touchable } from "../control/touchable";
import { Text } from "../display/text";

const LEVELS = Array.from({ length: MAX_SEVERITY }, (_, index) => index + 1);

interface Props {
  value: number | null;
  onChange: (value: number | null) => void;
}

/** A scale that fills up to the chosen level. Pressing that level again clears it. */
export function SeverityField({ value, onChange }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  function getLevelColours(level: number) {
    if (level === value) return { background: colors.error, foreground: colors.onError };
    if (level < (value ?? 0)) return { background: colors.errorContainer, foreground: colors.onErrorContainer };
    return { background: colors.background, foreground: colors.onSurface };
  }

  return (
    <View style={styles.field}>
      <View style={styles.captions}>
        <Text variant="labelSmall" tone="muted">
          {t("log.severity.label")}
        </Text>
        <Text variant="bodySmall" tone="muted">
          {value === null ? t("log.severity.scale") : t("log.severity.value", { level: value, max: MAX_SEVERITY })}
        </Text>
      </View>
      <View role="radiogroup" aria-label={t("log.severity.label")} style={styles.levels}>
        {LEVELS.map((level) => (
          <Touchable
            key={level}
            role="radio"
            aria-label={t("log.severity.option", { level })}
            aria-checked={level === value}
            onPress={() => {
              playHaptic("selection");
              onChange(level === value ? null : level);
            }}
            style={[styles.level, { backgroundColor: getLevelColours(level).background }]}
          >
            <Text variant="titleMedium" style={{ color: getLevelColours(level).foreground }}>
              {level}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  captions: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", justifyContent: "space-between" },
  levels: { flexDirection: "row", gap: 6 },
  level: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: BORDER_RADIUS,
  },
});
