import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import { SPACING } from "@/constants/layout";

import { Panel } from "../layout/panel";

const PLACEHOLDER_OPACITIES = [1, 0.7, 0.4];

/** Still placeholder rows: a local read ends too soon for a spinner to do more than flicker. */
export function LoadingState() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const fill = { backgroundColor: colors.surfaceVariant };
  return (
    <View accessible role="progressbar" aria-label={t("common.loading")} style={styles.list}>
      {PLACEHOLDER_OPACITIES.map((opacity) => (
        <Panel key={opacity} style={[styles.row, { opacity }]}>
          <View style={[styles.disc, fill]} />
          <View style={styles.lines}>
            <View style={[styles.line, fill, { width: "60%" }]} />
            <View style={[styles.line, fill, { width: "35%" }]} />
          </View>
        </Panel>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, paddingHorizontal: SPACING.md, gap: SPACING.md },
  row: { flexDirection: "row", alignItems: "center" },
  disc: { width: 40, height: 40, borderRadius: 20 },
  lines: { flex: 1, gap: SPACING.sm },
  line: { height: 10, borderRadius: 5 },
});
