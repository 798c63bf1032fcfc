import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";

import { SPACING } from "@/constants/layout";
import { IMPORT_ISSUE_EFFECTS, type ImportIssue, type ImportIssueReason } from "@/data/import-issue";
import { describeIssueReason, describeItem } from "@/formats/import/describe-issue";

import { Button } from "../control/button";
import { Icon } from "../display/icon";
import { Text } from "../display/text";

const INITIAL_ROW_COUNT = 3;
const ROWS_PER_PAGE = 50;

interface Props {
  reason: ImportIssueReason;
  issues: readonly ImportIssue[];
}

/** One reason, with the items that it applies to. */
export function IssueGroup({ reason, issues }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const isChange = IMPORT_ISSUE_EFFECTS[reason] === "changed";
  return (
    <View style={[styles.group, { borderTopColor: colors.outlineVariant }]}>
      <Icon
        name={isChange ? "pencil-outline" : "minus-circle-outline"}
        size={20}
        colour={isChange ? colors.onSurfaceVariant : colors.tertiary}
      />
      <View style={styles.texts}>
        <Text variant="titleSmall">{describeIssueReason(reason)}</Text>
        {issues.slice(0, rowCount).map(({ item, detail }, index) => (
          <Text key={index} variant="bodySmall">
            {describeItem(item)}
            {detail !== "" && <Text variant="bodySmall" tone="muted">{` · ${detail}`}</Text>}
          </Text>
        ))}
        {issues.length > rowCount && (
          <Button
            variant="text"
            label={t("importing.issueList.showMore", { remainingCount: issues.length - rowCount })}
            onPress={() => setRowCount(rowCount + ROWS_PER_PAGE)}
            style={styles.moreButton}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: "row", gap: SPACING.sm, paddingTop: SPACING.md, borderTopWidth: 1 },
  texts: { flex: 1, gap: SPACING.xs },
  moreButton: { alignSelf: "flex-start", marginLeft: -SPACING.md, marginVertical: -SPACING.sm },
});
