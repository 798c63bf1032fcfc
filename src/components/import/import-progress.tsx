import { useTranslation } from "react-i18next";

import { EmptyState } from "../status/empty-state";
import { ProgressPanel } from "../status/progress-panel";
import { ImportFooter } from "./import-footer";

interface Props {
  phase: "reading" | "storing";
  title: string;
  /** From 0 to 1. */
  fraction: number;
  onCancel: () => void;
}

export function ImportProgress({ phase, title, fraction, onCancel }: Props) {
  const { t } = useTranslation();
  return (
    <>
      <EmptyState
        icon={phase === "reading" ? "file-search-outline" : "tray-arrow-down"}
        title={t(`importing.${phase}.heading`)}
        message={t(`importing.${phase}.message`)}
      />
      <ImportFooter>
        <ProgressPanel
          title={title}
          caption={t("importing.percentage", { percentage: Math.round(fraction * 100) })}
          fraction={fraction}
          onCancel={onCancel}
        />
      </ImportFooter>
    </>
  );
}
