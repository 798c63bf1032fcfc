import { useTranslation } from "react-i18next";

import { getExpedition } from "@/database/repositories/expedition-repository";

import { useConfirm } from "../use-confirm";
import { useRuntime } from "../use-runtime";
import { useSnackbar } from "../use-snackbar";

/**
 * Returns a function that resolves with true when the expedition has no open trail, or when the user agreed to stop
 * it and the stop was stored.
 */
export function useStopTrailFirst(
  purpose: "beforeChange" | "beforeStart" = "beforeChange",
): (expeditionId: string) => Promise<boolean> {
  const { t } = useTranslation();
  const { database, recorder } = useRuntime();
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();

  return async (expeditionId) => {
    const { trail, storedTrail } = recorder.status.get();
    if (storedTrail?.expeditionId !== expeditionId) return true;
    if (trail) {
      const expedition = await getExpedition(database, expeditionId);
      const isConfirmed = await confirm({
        title: t("recording.stopFirst.title"),
        message: t(`recording.stopFirst.${purpose}`, { name: expedition?.name ?? "" }),
        confirmLabel: t(purpose === "beforeStart" ? "recording.stopFirst.stopAndStart" : "recording.stop"),
      });
      if (!isConfirmed) return false;
    }
    await recorder.stop();
    const isStored = recorder.status.get().storedTrail === null;
    if (!isStored) showSnackbar({ text: t("common.saveFailed") });
    return isStored;
  };
}
