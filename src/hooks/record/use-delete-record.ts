import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { recordQueryKeys } from "@/constants/query-keys";
import type { MediaOwner } from "@/data/entities/media";
import { deleteRecord } from "@/services/record/delete-record";

import { useMedia } from "../media/use-media";
import { useConfirm } from "../use-confirm";
import { useStorageMutation } from "../use-storage-mutation";

/** Returns a function that asks, deletes the log or zone with its files, and leaves its Detail. */
export function useDeleteRecord(owner: MediaOwner, name: string): () => Promise<void> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const mediaCount = useMedia(owner).data?.length ?? 0;
  const deletion = useStorageMutation({
    write: (runtime) => deleteRecord(runtime, owner),
    invalidates: recordQueryKeys[owner.ownerType],
    onSuccess: () => {
      if (navigation.isFocused()) navigation.goBack();
    },
  });

  return async () => {
    const isConfirmed = await confirm({
      title: t(`media.record.deleteTitle.${owner.ownerType}`),
      message: t("media.record.deleteMessage", { name, count: mediaCount }),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (isConfirmed) deletion.run();
  };
}
