import { useTranslation } from "react-i18next";

import { queryKeys } from "@/constants/query-keys";
import type { OfflineMap } from "@/data/entities/offline-map";
import { deleteOfflineMap } from "@/services/offline-map/delete-offline-map";
import { formatByteSize } from "@/utils/format/measurements";

import { useConfirm } from "../use-confirm";
import { useStorageMutation } from "../use-storage-mutation";

/** Returns a function that deletes a map after the user confirms. */
export function useDeleteOfflineMap(): (offlineMap: OfflineMap) => Promise<void> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const deletion = useStorageMutation({
    write: deleteOfflineMap,
    invalidates: [queryKeys.offlineMaps.all, queryKeys.settings.all],
  });
  return async (offlineMap) => {
    const isConfirmed = await confirm({
      title: t("offlineMap.deleteTitle", { name: offlineMap.name }),
      message: t("offlineMap.deleteMessage", { size: formatByteSize(offlineMap.byteSize) }),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (isConfirmed) deletion.run(offlineMap);
  };
}
