import { useTranslation } from "react-i18next";

import type { ExportProgress } from "@/services/export/export-expedition";
import { formatByteSize } from "@/utils/format/measurements";

import { ProgressPanel } from "../status/progress-panel";

interface Props {
  progress: ExportProgress | null;
  onCancel: () => void;
}

export function ExportProgressPanel({ progress, onCancel }: Props) {
  const { t } = useTranslation();
  if (!progress) return <ProgressPanel title={t("exporting.progress.preparing")} fraction={0} onCancel={onCancel} />;
  const { writtenBytes, expectedBytes, mediaStep } = progress;
  return (
    <ProgressPanel
      title={
        mediaStep
          ? t(`exporting.progress.${mediaStep.type}`, { number: mediaStep.index + 1, count: mediaStep.fileCount })
          : t("exporting.progress.records")
      }
      caption={t("exporting.progress.size", {
        written: formatByteSize(writtenBytes),
        expected: formatByteSize(expectedBytes),
      })}
      fraction={writtenBytes / expectedBytes}
      onCancel={onCancel}
    />
  );
}
