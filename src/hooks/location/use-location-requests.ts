import { useTranslation } from "react-i18next";
import { Linking } from "react-native";

import { logError } from "@/utils/log-error";

import { useConfirm } from "../use-confirm";
import { useRuntime } from "../use-runtime";
import { useSnackbar } from "../use-snackbar";

/** The ways to ask for location access. Each resolves once the access has been read again, and never rejects. */
export function useLocationRequests() {
  const { t } = useTranslation();
  const { locationProvider, locationMonitor } = useRuntime();
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();

  async function runRequest(request: () => Promise<unknown>): Promise<void> {
    try {
      await request();
      await locationMonitor.refreshAccess();
    } catch (error) {
      logError("Location access request", error);
      showSnackbar({ text: t("recording.requestFailed") });
    }
  }

  async function requestBackgroundPermission(): Promise<void> {
    const isAccepted = await confirm({
      title: t("recording.background.title"),
      message: t("recording.background.message"),
      confirmLabel: t("recording.background.confirm"),
      cancelLabel: t("recording.background.cancel"),
    });
    if (isAccepted) await runRequest(() => locationProvider.requestBackgroundPermission());
  }

  return {
    requestPermission: () => runRequest(() => locationProvider.requestPermission()),
    requestServices: () => runRequest(() => locationProvider.requestServices()),
    requestBackgroundPermission,
    openSettings: () => runRequest(() => Linking.openSettings()),
  };
}
