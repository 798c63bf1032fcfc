import { useEffect } from "react";

import type { AppRuntime } from "@/services/app-runtime";
import { purgeHiddenExpeditions } from "@/services/expedition/delete-expedition";
import { deleteOrphanMapFiles } from "@/services/offline-map/delete-offline-map";
import { logError } from "@/utils/log-error";

import { useRuntime } from "./use-runtime";

// Android can mount the UI again in a running process, where a hidden expedition may be an import in progress.
const cleanedRuntimes = new WeakSet<AppRuntime>();

/** Once per process, removes what an interrupted import or delete left. */
export function useUnfinishedWorkCleanup(): void {
  const runtime = useRuntime();
  useEffect(() => {
    if (cleanedRuntimes.has(runtime)) return;
    cleanedRuntimes.add(runtime);
    purgeHiddenExpeditions(runtime).catch((error: unknown) => logError("Purge of hidden expeditions", error));
    deleteOrphanMapFiles(runtime).catch((error: unknown) => logError("Deletion of orphan map files", error));
  }, [runtime]);
}
