import { useNavigation } from "@react-navigation/native";
import { useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { recordQueryKeys } from "@/constants/query-keys";
import type { Trail } from "@/data/entities/trail";
import { deleteTrail } from "@/services/trail/delete-trail";
import { formatQuantity, getTrailDistance } from "@/utils/format/measurements";

import { useConfirm } from "../use-confirm";
import { useSettings } from "../use-settings";
import { useSnackbar } from "../use-snackbar";
import { useStorageMutation } from "../use-storage-mutation";
import { useStopTrailFirst } from "./use-stop-trail-first";

/** Returns a function that asks, deletes the trail, and leaves its Detail. */
export function useDeleteTrail(trail: Trail): () => Promise<void> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { units } = useSettings();
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();
  const stopTrailFirst = useStopTrailFirst();

  function leaveDetail() {
    showSnackbar({ text: t("trail.delete.done") });
    if (navigation.isFocused()) navigation.goBack();
    for (const queryKey of recordQueryKeys.trail) void queryClient.invalidateQueries({ queryKey });
  }

  const deletion = useStorageMutation({
    // The trail disappears as soon as it is hidden, while its points are still being removed.
    write: (runtime) => deleteTrail(runtime, trail, leaveDetail),
    invalidates: recordQueryKeys.trail,
  });

  return async () => {
    if (trail.state !== "stopped" && !(await stopTrailFirst(trail.expeditionId))) return;
    const isConfirmed = await confirm({
      title: t("trail.delete.title"),
      message: t("trail.delete.message", {
        name: trail.name,
        distance: formatQuantity(getTrailDistance(trail.distanceM, units)),
      }),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (isConfirmed) deletion.run();
  };
}
