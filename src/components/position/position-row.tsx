import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import type { Position } from "@/data/geo";
import { useCopyPosition } from "@/hooks/position/use-copy-position";
import { useSettings } from "@/hooks/use-settings";
import { formatPosition } from "@/utils/coordinates/format-position";

import { IconButton } from "../control/icon-button";
import { FieldGrid } from "../display/field-grid";

interface Props {
  position: Position;
}

/** A position in the user's coordinate format, with a button that copies it. */
export function PositionRow({ position }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const copyPosition = useCopyPosition();
  const value = formatPosition(position, useSettings().coordinateFormat);
  return (
    <View style={styles.row}>
      <View style={styles.field}>
        <FieldGrid fields={[{ label: t("position.label"), value, isFullWidth: true }]} />
      </View>
      <IconButton
        icon="content-copy"
        label={t("position.copy")}
        iconColour={colors.primary}
        onPress={() => void copyPosition(value)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  field: { flex: 1 },
});
