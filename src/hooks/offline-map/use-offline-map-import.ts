import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { queryKeys } from "@/constants/query-keys";
import type { AppRuntime } from "@/services/app-runtime";
import { importOfflineMap, type MapImportProgress } from "@/services/offline-map/import-offline-map";
import { logError } from "@/utils/log-error";
import { CancelledError } from "@/utils/time-slicing";

import { playHaptic } from "../haptics";
import { useSnackbar } from "../use-snackbar";
import { useStorageMutation } from "../use-storage-mutation";

/** Picks and imports a map. Leaving the screen cancels the import; switching tabs does not. */
export function useOfflineMapImport() {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const [progress, setProgress] = useState<MapImportProgress | null>(null);
  const abortControllerRef = useRef<AbortController>(null);
  const cancelImport = () => abortControllerRef.current?.abort();
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  /** Returns whether a map was imported. */
  async function pickAndImport(runtime: AppRuntime): Promise<boolean> {
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    const file = await runtime.filePicker.pickFile();
    if (!file) return false;
    try {
      await importOfflineMap(runtime, file, { signal, onProgress: setProgress });
      return true;
    } catch (error) {
      if (error instanceof CancelledError) return false;
      throw error;
    } finally {
      setProgress(null);
      await file.release().catch((error: unknown) => logError("Release of the picked file", error));
    }
  }

  const mutation = useStorageMutation({
    write: pickAndImport,
    invalidates: [queryKeys.offlineMaps.all, queryKeys.settings.all],
    errorDisplay: "inline",
    onSuccess: (isImported) => {
      if (!isImported) return;
      playHaptic("success");
      showSnackbar({ text: t("offlineMap.imported") });
    },
  });

  return {
    startImport: () => mutation.run(),
    cancelImport,
    progress,
    isImporting: mutation.isPending,
    errorMessage: mutation.errorMessage,
  };
}
