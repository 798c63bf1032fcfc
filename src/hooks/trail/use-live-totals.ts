import { getRecordingTimeMs } from "@/services/recording/recording-time";
import { getTrailDistanceM } from "@/services/recording/trail-builder";
import { formatStopwatch } from "@/utils/format/durations";
import { getTrailDistance } from "@/utils/format/measurements";

import { useNow } from "../location/use-now";
import { useSettings } from "../use-settings";
import { useRecorderStatus } from "./use-recorder-status";

/** The open trail's figures, or null. Re-renders the caller on each fix and each second. */
export function useLiveTotals() {
  const { units } = useSettings();
  const trail = useRecorderStatus((status) => status.trail);
  const now = useNow(trail?.state === "recording");
  if (!trail) return null;
  return {
    expeditionId: trail.expeditionId,
    state: trail.state === "recording" ? ("recording" as const) : ("paused" as const),
    elapsedTime: formatStopwatch(getRecordingTimeMs(trail, now)),
    distance: getTrailDistance(getTrailDistanceM(trail), units),
  };
}
