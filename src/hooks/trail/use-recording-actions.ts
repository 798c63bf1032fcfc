import { useRef } from "react";
import { useTranslation } from "react-i18next";

import { UserFacingError } from "@/data/user-facing-error";
import { canLocate } from "@/services/recording/location-monitor";
import { logError } from "@/utils/log-error";

import { playHaptic } from "../haptics";
import { useLocationRequests } from "../location/use-location-requests";
import { useConfirm } from "../use-confirm";
import { useOpenRecord } from "../use-open-record";
import { useRuntime } from "../use-runtime";
import { useSnackbar } from "../use-snackbar";
import { useStopTrailFirst } from "./use-stop-trail-first";

/** Start, pause, resume and stop, with their prompts and feedback. Calls are ignored while another one runs. */
export function useRecordingActions() {
  const { t } = useTranslation();
  const { recorder, locationMonitor, trackingController } = useRuntime();
  const { requestPermission, requestServices, requestBackgroundPermission } = useLocationRequests();
  const stopTrailFirst = useStopTrailFirst("beforeStart");
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();
  const openRecord = useOpenRecord();
  const isRunningRef = useRef(false);

  async function runAction(action: () => Promise<void>): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    try {
      await action();
    } catch (error) {
      logError("Recording action", error);
      playHaptic("error");
      showSnackbar({ text: error instanceof UserFacingError ? error.message : t("common.saveFailed") });
    } finally {
      isRunningRef.current = false;
    }
  }

  /** When this resolves with false, the location banner shows the reason. */
  async function ensureLocationAccess(): Promise<boolean> {
    const { permission, areServicesEnabled } = await locationMonitor.refreshAccess();
    if (!areServicesEnabled) await requestServices();
    if (permission !== "granted") await requestPermission();
    return canLocate(locationMonitor.access.get());
  }

  async function startTrail(expeditionId: string) {
    if (!(await ensureLocationAccess())) return;
    const openTrail = recorder.status.get().trail;
    if (openTrail && !(await stopTrailFirst(openTrail.expeditionId))) return;
    await recorder.start(expeditionId);
    playHaptic("impact");
    await trackingController.synchronise();
    // The trail already records, so an unanswered question loses nothing.
    if (locationMonitor.access.get()?.backgroundPermission === "undetermined") await requestBackgroundPermission();
  }

  async function pauseTrail() {
    await recorder.pause();
    playHaptic("impact");
  }

  async function resumeTrail() {
    if (!(await ensureLocationAccess())) return;
    await recorder.resume();
    playHaptic("impact");
  }

  async function stopTrail() {
    const { trail } = recorder.status.get();
    if (!trail) return;
    const isConfirmed = await confirm({
      title: t("recording.confirmStop.title"),
      message: t("recording.confirmStop.message"),
      confirmLabel: t("recording.confirmStop.confirm"),
    });
    if (!isConfirmed) return;
    await recorder.stop();
    if (recorder.status.get().isSaveFailing) return playHaptic("error");
    playHaptic("success");
    showSnackbar({
      text: t("recording.saved"),
      action: { label: t("recording.viewTrail"), onPress: () => openRecord("trail", trail.trailId) },
    });
  }

  return {
    start: (expeditionId: string) => runAction(() => startTrail(expeditionId)),
    pause: () => runAction(pauseTrail),
    resume: () => runAction(resumeTrail),
    stop: () => runAction(stopTrail),
  };
}
