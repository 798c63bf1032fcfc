import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useExpedition } from "@/hooks/expedition/use-expedition";
import type { RecordFormStatus } from "@/hooks/record/use-record-form";

import { FormScreen } from "../form/form-screen";
import { AttachmentsPanel } from "../media/attachments-panel";
import { Notice } from "../status/notice";

interface Props {
  title: string;
  recordForm: RecordFormStatus;
  /** The panels with the record's own fields. */
  children: ReactNode;
  /** Rarely edited fields, which go below the attachments so that the camera stays within reach. */
  lastPanel?: ReactNode;
}

/** The frame of the Log form and the Zone form: draft notices, the fields, the attachments and Save. */
export function RecordFormScreen({ title, recordForm, children, lastPanel }: Props) {
  const { t } = useTranslation();
  const { expeditionId, attachmentEditor, submit, isSaving, isRestored, hasDraftFailed, errorMessage } = recordForm;
  const expedition = useExpedition(expeditionId).data;
  return (
    <FormScreen
      title={title}
      subtitle={expedition?.name}
      onSave={submit}
      isSaving={isSaving}
      errorMessage={errorMessage ?? (hasDraftFailed ? t("media.record.draftFailed") : null)}
    >
      {isRestored && <Notice tone="info" icon="history" message={t("media.record.restored")} />}
      {children}
      <AttachmentsPanel editor={attachmentEditor} isDisabled={isSaving} />
      {lastPanel}
    </FormScreen>
  );
}
