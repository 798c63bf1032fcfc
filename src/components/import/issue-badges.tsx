import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/layout";
import { IMPORT_ISSUE_EFFECTS, type ImportIssue } from "@/data/import-issue";

import { Badge } from "../display/badge";

/** Announces the issue panels, which are below the fold on most phones. */
export function IssueBadges({ issues }: { issues: readonly ImportIssue[] }) {
  const { t } = useTranslation();
  const changeCount = useMemo(
    () => issues.filter(({ reason }) => IMPORT_ISSUE_EFFECTS[reason] === "changed").length,
    [issues],
  );
  const skipCount = issues.length - changeCount;
  if (issues.length === 0) return null;
  return (
    <View style={styles.row}>
      {skipCount > 0 && <Badge tone="warning" label={t("importing.issueList.skipCount", { number: skipCount })} />}
      {changeCount > 0 && <Badge label={t("importing.issueList.changeCount", { number: changeCount })} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.xs, paddingTop: SPACING.sm },
});
