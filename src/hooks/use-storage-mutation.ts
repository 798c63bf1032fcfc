import { useMutation, useQueryClient, type QueryKey } from "@tanstack/react-query";
import { useRef } from "react";
import { useTranslation } from "react-i18next";

import { UserFacingError } from "@/data/user-facing-error";
import type { AppRuntime } from "@/services/app-runtime";
import { logError } from "@/utils/log-error";

import { useRuntime } from "./use-runtime";
import { useSnackbar } from "./use-snackbar";

interface StorageMutationOptions<Input, Result> {
  write: (runtime: AppRuntime, input: Input) => Promise<Result>;
  invalidates: readonly QueryKey[];
  onSuccess?: (result: Result, input: Input) => void;
  /** `inline` when the caller shows `errorMessage` itself, as forms do. */
  errorDisplay?: "snackbar" | "inline";
}

export interface StorageMutation<Input> {
  /** Ignores calls until the running write has finished, so a double tap acts once. */
  run: (input: Input) => void;
  isPending: boolean;
  errorMessage: string | null;
}

/** A write that the user starts: it refreshes the affected queries, and reports a failure in the user's words. */
export function useStorageMutation<Input = void, Result = void>({
  write,
  invalidates,
  onSuccess,
  errorDisplay = "snackbar",
}: StorageMutationOptions<Input, Result>): StorageMutation<Input> {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const queryClient = useQueryClient();
  const showSnackbar = useSnackbar();
  const isRunningRef = useRef(false);

  const describeError = (error: Error) => (error instanceof UserFacingError ? error.message : t("common.saveFailed"));

  const mutation = useMutation({
    mutationFn: (input: Input) => write(runtime, input),
    onSuccess,
    onError: (error) => {
      logError("Storage write", error);
      if (errorDisplay === "snackbar") showSnackbar({ text: describeError(error) });
    },
    onSettled: async () => {
      await Promise.all(invalidates.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
      isRunningRef.current = false;
    },
  });

  function run(input: Input) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    mutation.mutate(input);
  }

  return { run, isPending: mutation.isPending, errorMessage: mutation.error && describeError(mutation.error) };
}
