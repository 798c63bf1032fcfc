import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { useEffect, useState, useSyncExternalStore } from "react";
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { AppState } from "react-native";

import { recordQueryKeys } from "@/constants/query-keys";
import type { AttachmentEditor } from "@/services/media/attachment-editor";
import type { RecordFormContent } from "@/services/record/load-record-form";
import { RecordEditor } from "@/services/record/record-editor";
import type { RecordFormDefinition } from "@/services/record/record-form-definition";

import { playHaptic } from "../haptics";
import { useDiscardGuard } from "../use-discard-guard";
import { useObservableValue } from "../use-observable-value";
import { useRuntime } from "../use-runtime";
import { useStorageMutation } from "../use-storage-mutation";

/** The part of a record form that does not depend on its fields. */
export interface RecordFormStatus {
  expeditionId: string;
  attachmentEditor: AttachmentEditor;
  submit: () => void;
  isSaving: boolean;
  isRestored: boolean;
  hasDraftFailed: boolean;
  errorMessage: string | null;
}

export interface RecordForm<Fields extends FieldValues, Input> extends RecordFormStatus {
  form: UseFormReturn<Fields, unknown, Input>;
}

/** The system pauses a recorder in the background, and an unfinished audio file does not survive a kill. */
function useMemoFinalisation(attachmentEditor: AttachmentEditor): void {
  useEffect(() => {
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState === "background" && attachmentEditor.state.get().memoRecording) void attachmentEditor.stopMemo();
    });
    return () => {
      subscription.remove();
      void attachmentEditor.stopMemo();
    };
  }, [attachmentEditor]);
}

/** A log or zone form: it keeps a draft, asks before discarding changes, and goes back after a save. */
export function useRecordForm<Fields extends FieldValues, Input>(
  definition: RecordFormDefinition<Fields, Input>,
  content: RecordFormContent<Fields>,
): RecordForm<Fields, Input> {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const navigation = useNavigation();
  const [editor] = useState(() => new RecordEditor(runtime, definition, content));
  const form = useForm<Fields, unknown, Input>({
    resolver: zodResolver(definition.inputSchema),
    // DefaultValues is a deep partial of Fields, which TypeScript cannot evaluate for a type parameter.
    defaultValues: content.fields as DefaultValues<Fields>,
  });
  const { isDirty, errors } = form.formState;
  const { subscribe, getValues, handleSubmit } = form;

  useEffect(() => {
    const updateDraft = () => void editor.setFields(getValues(), isDirty);
    updateDraft();
    return subscribe({ formState: { values: true }, callback: updateDraft });
  }, [editor, subscribe, getValues, isDirty]);
  useMemoFinalisation(editor.attachments);

  const hasDraftFailed = useObservableValue(editor.draftWriter.hasFailed);
  const areAttachmentsChanged = useSyncExternalStore(editor.attachments.state.subscribe, editor.attachments.hasChanges);
  const leaveAfterSave = useDiscardGuard(
    content.isRestored || isDirty || areAttachmentsChanged,
    () => void editor.discard(),
  );

  const save = useStorageMutation({
    write: async () => {
      // Before validation, so that text typed while a photo is being stored is saved too.
      await editor.attachments.finish();
      await handleSubmit((input) => editor.save(input))();
    },
    invalidates: recordQueryKeys[definition.recordType],
    errorDisplay: "inline",
    onSuccess: () => {
      if (editor.isOpen) return playHaptic("error");
      playHaptic("success");
      if (navigation.isFocused()) leaveAfterSave(() => navigation.goBack());
    },
  });

  return {
    form,
    expeditionId: content.target.expeditionId,
    attachmentEditor: editor.attachments,
    submit: () => save.run(),
    isSaving: save.isPending,
    isRestored: content.isRestored,
    hasDraftFailed,
    errorMessage: save.errorMessage ?? (Object.keys(errors).length > 0 ? t("media.record.invalidFields") : null),
  };
}
