import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { IMPORT_ISSUE_EFFECTS, type ImportIssue, type ImportIssueReason } from "@/data/import-issue";

import { Panel } from "../layout/panel";
import { IssueGroup } from "./issue-group";

const REASON_ORDER = Object.keys(IMPORT_ISSUE_EFFECTS);

function groupByReason(issues: readonly ImportIssue[]): [ImportIssueReason, ImportIssue[]][] {
  const groups = new Map<ImportIssueReason, ImportIssue[]>();
  for (const issue of issues) {
    const group = groups.get(issue.reason);
    if (group) group.push(issue);
    else groups.set(issue.reason, [issue]);
  }
  return [...groups].sort(([first], [second]) => REASON_ORDER.indexOf(first) - REASON_ORDER.indexOf(second));
}

/** A panel of what is skipped and a panel of what is changed, each only when it has content. */
export function IssuePanels({ issues }: { issues: readonly ImportIssue[] }) {
  const { t } = useTranslation();
  const groups = useMemo(() => groupByReason(issues), [issues]);
  return (["skipped", "changed"] as const).map((section) => {
    const sectionGroups = groups.filter(
      ([reason]) => (IMPORT_ISSUE_EFFECTS[reason] === "changed") === (section === "changed"),
    );
    const issueCount = sectionGroups.reduce((sum, [, group]) => sum + group.length, 0);
    return (
      issueCount > 0 && (
        <Panel
          key={section}
          title={t(`importing.issueList.${section}`)}
          caption={t("importing.number", { number: issueCount })}
        >
          {sectionGroups.map(([reason, group]) => (
            <IssueGroup key={reason} reason={reason} issues={group} />
          ))}
        </Panel>
      )
    );
  });
}
