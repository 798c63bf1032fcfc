import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useLocationProblem } from "@/hooks/location/use-location-problem";
import { useLocationRequests } from "@/hooks/location/use-location-requests";
import { useRecordingActions } from "@/hooks/trail/use-recording-actions";
import { useRuntime } from "@/hooks/use-runtime";
import type { LocationProblem } from "@/services/recording/location-problem";

import { GpsTipsSheet } from "./gps-tips-sheet";
import { StatusBanner, type StatusBannerProps } from "./status-banner";

const PROBLEM_STYLES: Record<LocationProblem, Pick<StatusBannerProps, "tone" | "icon">> = {
  storageFull: { tone: "error", icon: "database-alert-outline" },
  notAsked: { tone: "info", icon: "map-marker-question-outline" },
  denied: { tone: "warning", icon: "map-marker-off-outline" },
  revoked: { tone: "error", icon: "map-marker-off-outline" },
  servicesOff: { tone: "warning", icon: "crosshairs-off" },
  approximate: { tone: "warning", icon: "map-marker-radius-outline" },
  interrupted: { tone: "warning", icon: "pause-circle-outline" },
  foregroundOnly: { tone: "warning", icon: "cellphone-lock" },
  waiting: { tone: "info", icon: "satellite-variant" },
  weak: { tone: "warning", icon: "signal-cellular-1" },
};

/** The most urgent problem with location or recording, and its remedy. Renders nothing when all is well. */
export function LocationBanner() {
  const { t } = useTranslation();
  const { recorder } = useRuntime();
  const diagnosis = useLocationProblem();
  const requests = useLocationRequests();
  const { resume } = useRecordingActions();
  const [areTipsVisible, setAreTipsVisible] = useState(false);
  const remedyHandlers = {
    ...requests,
    resume,
    retrySave: () => recorder.retrySave(),
    showTips: () => setAreTipsVisible(true),
  };

  if (areTipsVisible) return <GpsTipsSheet onDismiss={() => setAreTipsVisible(false)} />;
  if (!diagnosis) return null;
  const { problem, remedy } = diagnosis;
  return (
    <StatusBanner
      {...PROBLEM_STYLES[problem]}
      title={t(problem === "storageFull" ? "common.saveFailed" : `recording.problem.${problem}.title`)}
      message={t(`recording.problem.${problem}.message`)}
      action={{ label: t(`recording.remedy.${remedy}`), onPress: () => void remedyHandlers[remedy]() }}
    />
  );
}
