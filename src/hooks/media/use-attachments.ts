import { useSyncExternalStore } from "react";
import { useTranslation } from "react-i18next";

import type { Attachment } from "@/data/entities/media";
import type { AttachmentEditor } from "@/services/media/attachment-editor";

import { useConfirm } from "../use-confirm";

export function useAttachments(editor: AttachmentEditor) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const state = useSyncExternalStore(editor.state.subscribe, editor.state.get);

  async function removeAttachment(attachment: Attachment) {
    const isConfirmed = await confirm({
      title: t(`media.remove.title.${attachment.type}`),
      message: t("media.remove.message"),
      confirmLabel: t("media.remove.confirm"),
      isDestructive: true,
    });
    if (isConfirmed) await editor.remove(attachment);
  }

  return { state, removeAttachment };
}
