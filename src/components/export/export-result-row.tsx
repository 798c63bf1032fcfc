import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import { SPACING } from "@/constants/layout";
import type { ExportResult } from "@/services/export/export-expedition";
import { formatByteSize } from "@/utils/format/measurements";

import { Button } from "../control/button";
import { Icon } from "../display/icon";
import { Text } from "../display/text";

interface Props {
  result: ExportResult;
  onShare: () => void;
}

export function ExportResultRow({ result: { fileName, byteSize }, onShare }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View role="status" aria-live="polite" style={styles.row}>
      <View style={styles.file}>
        <Icon name="check-circle" size={28} colour={colors.primary} />
        <View style={styles.texts}>
          <Text variant="titleSmall">{t("exporting.result.ready", { size: formatByteSize(byteSize) })}</Text>
          <Text variant="bodySmall" tone="muted" numberOfLines={1} ellipsizeMode="middle">
            {fileName}
          </Text>
        </View>
      </View>
      <Button variant="tonal" label={t("exporting.result.share")} onPress={onShare} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", justifyContent: "flex-end", gap: SPACING.sm },
  file: { flexGrow: 1, flexShrink: 1, flexBasis: 170, flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  texts: { flex: 1 },
});
