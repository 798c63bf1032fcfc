import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { queryKeys } from "@/constants/query-keys";
import { UserFacingError } from "@/data/user-facing-error";
import type { AppRuntime } from "@/services/app-runtime";
import type { ExportTarget } from "@/services/export/capture-snapshot";
import { exportExpedition, type ExportProgress, type ExportResult } from "@/services/export/export-expedition";
import { CancelledError } from "@/utils/time-slicing";

import { playHaptic } from "../haptics";
import { useSnackbar } from "../use-snackbar";
import { useStorageMutation } from "../use-storage-mutation";

const PROGRESS_INTERVAL_MS = 200;

export interface ExportControl {
  generate: () => void;
  cancel: () => void;
  shareAgain: () => void;
  isRunning: boolean;
  /** Null until the first bytes are written. */
  progress: ExportProgress | null;
  /** The outcome of the last export. Both are null once the user chooses another scope or format. */
  result: ExportResult | null;
  errorMessage: string | null;
}

/** Writes the export file of `target` and opens the share sheet. Unmounting cancels a running export. */
export function useExport(target: ExportTarget): ExportControl {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const abortControllerRef = useRef<AbortController>(null);
  const [lastTarget, setLastTarget] = useState<ExportTarget | null>(null);
  const [progress, setProgress] = useState<ExportProgress | null>(null);
  const [result, setResult] = useState<ExportResult | null>(null);

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  async function writeExportFile(runtime: AppRuntime): Promise<ExportResult | null> {
    abortControllerRef.current = new AbortController();
    setLastTarget(target);
    setProgress(null);
    setResult(null);
    let shownAt = -Infinity;
    function onProgress(nextProgress: ExportProgress) {
      if (performance.now() - shownAt < PROGRESS_INTERVAL_MS) return;
      shownAt = performance.now();
      setProgress(nextProgress);
    }
    try {
      return await exportExpedition(runtime, { ...target, signal: abortControllerRef.current.signal, onProgress });
    } catch (error) {
      if (!(error instanceof CancelledError)) throw error;
      showSnackbar({ text: t("exporting.cancelled") });
      return null;
    }
  }

  const sharing = useStorageMutation({
    write: ({ fileSharer }, { path, mimeType }: ExportResult) =>
      fileSharer.shareFile(path, mimeType).catch((cause: unknown) => {
        throw new UserFacingError(t("exporting.shareFailed"), { cause });
      }),
    invalidates: [],
    errorDisplay: "inline",
  });
  const generation = useStorageMutation({
    write: writeExportFile,
    // A whole-expedition ZIP sets lastBackupAt, and every export changes the storage used.
    invalidates: [queryKeys.expeditions.all, queryKeys.device.all],
    errorDisplay: "inline",
    onSuccess: (nextResult) => {
      if (!nextResult) return;
      setResult(nextResult);
      playHaptic("success");
      sharing.run(nextResult);
    },
  });

  const isOutcomeCurrent = lastTarget?.format === target.format && lastTarget.selection === target.selection;
  return {
    generate: () => {
      // A new export would delete the file that the share sheet is about to send.
      if (!sharing.isPending) generation.run();
    },
    cancel: () => abortControllerRef.current?.abort(),
    shareAgain: () => {
      if (result) sharing.run(result);
    },
    isRunning: generation.isPending && result === null,
    progress,
    result: isOutcomeCurrent ? result : null,
    errorMessage: isOutcomeCurrent ? (result ? sharing : generation).errorMessage : null,
  };
}
