import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/layout";
import type { ImportCounts } from "@/services/import/prepared-import";

import { Text } from "../display/text";

const COUNT_TYPES = ["log", "zone", "trail", "media"] as const;

export function ImportCountRow({ counts }: { counts: ImportCounts }) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      {COUNT_TYPES.map((type) => (
        <View
          key={type}
          accessible
          aria-label={t(`common.${type === "media" ? "file" : type}Count`, { count: counts[type] })}
          style={styles.cell}
        >
          <Text variant="labelSmall" tone="muted">
            {t(`importing.preview.counts.${type}`)}
          </Text>
          <Text variant="titleLarge" tone={counts[type] === 0 ? "muted" : "default"} isTabular>
            {t("importing.number", { number: counts[type] })}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  cell: { flexGrow: 1, minWidth: 56 },
});
