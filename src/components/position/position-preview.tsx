import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import { BORDER_RADIUS, SPACING } from "@/constants/layout";
import type { CoordinateFormat } from "@/data/entities/settings";
import type { Position } from "@/data/geo";
import { formatPosition } from "@/utils/coordinates/format-position";

import { Icon } from "../display/icon";
import { Text } from "../display/text";

interface Props {
  /** Null while the typed text is not a position. */
  position: Position | null;
  format: CoordinateFormat;
}

/** Shows how typed text was read, with hemisphere letters that expose a wrong sign, or else how to type it. */
export function PositionPreview({ position, format }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={[styles.preview, { backgroundColor: position ? colors.primaryContainer : colors.background }]}>
      <Icon
        name={position ? "map-marker-check" : "information-outline"}
        colour={position ? colors.onPrimaryContainer : colors.onSurfaceVariant}
      />
      {position ? (
        <View accessible style={styles.texts}>
          <Text variant="labelSmall" style={{ color: colors.onPrimaryContainer }}>
            {t("position.sheet.understoodAs")}
          </Text>
          <Text variant="titleSmall">{formatPosition(position, "decimal")}</Text>
          <Text variant="bodySmall">{formatPosition(position, "dms")}</Text>
        </View>
      ) : (
        <Text tone="muted" style={styles.texts}>
          {t(`position.sheet.hints.${format}`)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {
    minHeight: 78,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: BORDER_RADIUS,
  },
  texts: { flex: 1 },
});
