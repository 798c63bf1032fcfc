import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";

import { attachPendingPhotos, findDraftToReopen } from "@/services/draft/recover-draft";
import { deleteOrphanFiles } from "@/services/media/delete-orphan-files";
import { logError } from "@/utils/log-error";

import { RECORD_FORM_ROUTES } from "../record/record-form-routes";
import { useRuntime } from "../use-runtime";
import { useSnackbar } from "../use-snackbar";

/** When the UI starts, reopens the form that was open when the app was killed, and then deletes orphan files. */
export function useDraftRecovery(): void {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();

  const recoverDraft = useEffectEvent(async () => {
    const draft = await findDraftToReopen(runtime.database);
    if (draft) {
      if (!(await attachPendingPhotos(runtime, draft))) showSnackbar({ text: t("media.problem.photoFailed") });
      const { recordType, recordId, expeditionId } = draft;
      navigation.navigate(RECORD_FORM_ROUTES[recordType], { recordId, expeditionId });
    }
    await deleteOrphanFiles(runtime);
  });

  useEffect(() => {
    recoverDraft().catch((error: unknown) => logError("Draft recovery", error));
  }, []);
}
