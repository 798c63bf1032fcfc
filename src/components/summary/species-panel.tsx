import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/layout";
import type { SpeciesTotal } from "@/data/expedition-summary";

import { Text } from "../display/text";
import { ExpandablePanel } from "./expandable-panel";

interface Props {
  species: readonly SpeciesTotal[];
}

export function SpeciesPanel({ species }: Props) {
  const { t } = useTranslation();
  return (
    <ExpandablePanel
      title={t("expedition.summary.species")}
      caption={String(species.length)}
      items={species}
      renderItem={({ speciesName, speciesCommonName, logCount, individualCount }) => (
        <View key={speciesName} accessible style={styles.row}>
          <View style={styles.names}>
            <Text isItalic>{speciesName}</Text>
            {speciesCommonName !== null && (
              <Text variant="bodySmall" tone="muted">
                {speciesCommonName}
              </Text>
            )}
          </View>
          <View style={styles.totals}>
            {individualCount !== null && (
              <Text variant="titleSmall" isTabular>
                {individualCount === 0
                  ? t("expedition.summary.absent")
                  : t("expedition.summary.individualCount", { count: individualCount })}
              </Text>
            )}
            <Text variant="bodySmall" tone="muted">
              {t("common.logCount", { count: logCount })}
            </Text>
          </View>
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  names: { flex: 1 },
  totals: { alignItems: "flex-end" },
});
