import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import { SPACING } from "@/constants/layout";
import { useStorageUsage } from "@/hooks/use-storage-usage";
import { formatByteSize } from "@/utils/format/measurements";

import { Bar } from "../display/bar";
import { Text } from "../display/text";
import { Panel } from "../layout/panel";
import { QueryContent } from "../status/query-content";

const USAGE_TYPES = ["records", "media", "offlineMaps", "exports"] as const;

export function StoragePanel() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const query = useStorageUsage();
  return (
    <Panel
      title={t("settings.storage.title")}
      caption={query.data && t("settings.storage.free", { size: formatByteSize(query.data.freeBytes) })}
    >
      <QueryContent query={query}>
        {({ usedBytes }) =>
          USAGE_TYPES.map((type) => (
            <View key={type} accessible style={styles.row}>
              <Text style={styles.label}>{t(`settings.storage.${type}`)}</Text>
              <Bar value={usedBytes[type]} maxValue={Math.max(...Object.values(usedBytes))} colour={colors.primary} />
              <Text variant="titleSmall" isTabular style={styles.size}>
                {formatByteSize(usedBytes[type])}
              </Text>
            </View>
          ))
        }
      </QueryContent>
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  label: { width: "42%" },
  size: { minWidth: 60, textAlign: "right" },
});
