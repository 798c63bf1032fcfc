import { queryOptions, useMutation, useQueryClient, useSuspenseQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { queryKeys } from "@/constants/query-keys";
import type { Settings } from "@/data/entities/settings";
import { getSettings, updateSettings } from "@/database/repositories/settings-repository";
import type { Database } from "@/database/schema";
import { logError } from "@/utils/log-error";

import { useRuntime } from "./use-runtime";
import { useSnackbar } from "./use-snackbar";

export function createSettingsQuery(database: Database) {
  return queryOptions({ queryKey: queryKeys.settings.all, queryFn: () => getSettings(database) });
}

/** Never suspends: the settings are loaded before the first screen mounts. */
export function useSettings(): Settings {
  return useSuspenseQuery(createSettingsQuery(useRuntime().database)).data;
}

/** Unlike `useStorageMutation`, this applies every call, since quick changes to two settings are both intended. */
export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const { t } = useTranslation();
  const { database } = useRuntime();
  const queryClient = useQueryClient();
  const showSnackbar = useSnackbar();
  return useMutation({
    mutationFn: (changes: Partial<Settings>) => updateSettings(database, changes),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: queryKeys.settings.all }),
    onError: (error) => {
      logError("Settings update", error);
      showSnackbar({ text: t("common.saveFailed") });
    },
  }).mutate;
}
