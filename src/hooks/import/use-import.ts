import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { queryKeys } from "@/constants/query-keys";
import type { PickedFile } from "@/data/services/file-picker";
import { UserFacingError } from "@/data/user-facing-error";
import { AmbiguousDateError } from "@/formats/import/date-order";
import type { DateOrder } from "@/formats/import/parse-time";
import type { ProgressOptions } from "@/services/import/import-progress";
import { prepareImport } from "@/services/import/prepare-import";
import type { ImportResult, PreparedImport } from "@/services/import/prepared-import";
import { storeImport } from "@/services/import/store-import";
import { logError } from "@/utils/log-error";
import { CancelledError } from "@/utils/time-slicing";

import { playHaptic } from "../haptics";
import { useRuntime } from "../use-runtime";

export type ImportStep =
  | { type: "start" }
  | { type: "reading" }
  | { type: "dateOrder"; file: PickedFile; message: string }
  | { type: "refused"; message: string }
  | { type: "preview"; prepared: PreparedImport; errorMessage: string | null }
  | { type: "storing"; prepared: PreparedImport }
  | { type: "done"; prepared: PreparedImport; result: ImportResult };

const CHANGED_QUERY_KEYS = [
  queryKeys.expeditions,
  queryKeys.logs,
  queryKeys.zones,
  queryKeys.trails,
  queryKeys.settings,
];

function releaseFile(file: PickedFile): void {
  file.release().catch((error: unknown) => logError("Release of the picked file", error));
}

/** The steps from choosing a file to storing it. Leaving the screen cancels the running one. */
export function useImport() {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const queryClient = useQueryClient();
  const [step, setStep] = useState<ImportStep>({ type: "start" });
  const [file, setFile] = useState<PickedFile | null>(null);
  const [fraction, setFraction] = useState(0);
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => (file ? () => releaseFile(file) : undefined), [file]);
  useEffect(() => () => controllerRef.current?.abort(), []);

  /** Ignores a call while another action runs, so that a double tap acts once. */
  async function runAction(action: (options: ProgressOptions) => Promise<void>) {
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    setFraction(0);
    try {
      await action({ signal: controllerRef.current.signal, onProgress: setFraction });
    } finally {
      controllerRef.current = null;
    }
  }

  function showReadError(error: unknown) {
    if (error instanceof CancelledError) {
      setFile(null);
      setStep({ type: "start" });
      return;
    }
    logError("Reading of the imported file", error);
    setStep({
      type: "refused",
      message: error instanceof UserFacingError ? error.message : t("importing.refused.unreadable"),
    });
  }

  async function readFile(pickedFile: PickedFile, options: ProgressOptions, dateOrder?: DateOrder) {
    setStep({ type: "reading" });
    try {
      setStep({
        type: "preview",
        prepared: await prepareImport(runtime, pickedFile, { ...options, dateOrder }),
        errorMessage: null,
      });
    } catch (error) {
      if (error instanceof AmbiguousDateError) setStep({ type: "dateOrder", file: pickedFile, message: error.message });
      else showReadError(error);
    }
  }

  async function pickFile(options: ProgressOptions) {
    const pickedFile = await runtime.filePicker.pickFile().catch(showReadError);
    if (!pickedFile) return;
    if (options.signal?.aborted) return releaseFile(pickedFile);
    setFile(pickedFile);
    await readFile(pickedFile, options);
  }

  async function storeFile(prepared: PreparedImport, targetExpeditionId: string | undefined, options: ProgressOptions) {
    setStep({ type: "storing", prepared });
    try {
      const result = await storeImport(runtime, prepared, { ...options, targetExpeditionId });
      await Promise.all(CHANGED_QUERY_KEYS.map(({ all }) => queryClient.invalidateQueries({ queryKey: all })));
      playHaptic("success");
      setStep({ type: "done", prepared, result });
    } catch (error) {
      if (error instanceof CancelledError) return setStep({ type: "preview", prepared, errorMessage: null });
      logError("Import", error);
      const errorMessage = error instanceof UserFacingError ? error.message : t("common.saveFailed");
      setStep({ type: "preview", prepared, errorMessage });
    }
  }

  return {
    step,
    fileName: file?.name,
    fraction,
    chooseFile: () => runAction(pickFile),
    chooseDateOrder: (pickedFile: PickedFile, dateOrder: DateOrder) =>
      runAction((options) => readFile(pickedFile, options, dateOrder)),
    store: (prepared: PreparedImport, targetExpeditionId: string | undefined) =>
      runAction((options) => storeFile(prepared, targetExpeditionId, options)),
    cancel: () => controllerRef.current?.abort(),
  };
}
