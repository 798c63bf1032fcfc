import { useTranslation } from "react-i18next";

import type { Attachment } from "@/data/entities/media";
import type { AttachmentEditor } from "@/services/media/attachment-editor";

import { useConfirm } from "../use-confirm";
import { useObservableValue } from "../use-observable-value";

export function useAttachments(editor: AttachmentEditor) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const state = useObservableValue(editor.state);

  async function removeAttachment(attachment: Attachment) {
    const isConfirmed = await confirm({
      title: t(`media.remove.title.${attachment.type}`),
      message: t("media.remove.message"),
      confirmLabel: t("media.remove.confirm"),
      isDestructive: true,
    });
    if (isConfirmed) await editor.remove(attachment);
  }

  async function leaveOutCaptures() {
    const count = state.captures.length;
    const isConfirmed = await confirm({
      title: t("media.leaveOut.title", { count }),
      message: t("media.leaveOut.message", { count }),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (isConfirmed) await editor.discardCaptures();
  }

  return { state, removeAttachment, leaveOutCaptures };
}
