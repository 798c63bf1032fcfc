import { useIsFocused } from "@react-navigation/native";

import { diagnoseLocation, findSignalProblem, type Diagnosis } from "@/services/recording/location-problem";

import { useRecorderStatus } from "../trail/use-recorder-status";
import { useObservableValue } from "../use-observable-value";
import { useRuntime } from "../use-runtime";
import { useCurrentPosition } from "./use-current-position";
import { useLocationAccess } from "./use-location-access";
import { useNow } from "./use-now";

/** Re-renders the caller on each fix and each second while its screen is focused. */
export function useLocationProblem(): Diagnosis | null {
  const { trackingController } = useRuntime();
  const access = useLocationAccess();
  const interruption = useObservableValue(trackingController.interruption);
  const isForegroundOnly = useObservableValue(trackingController.isForegroundOnly);
  const isSaveFailing = useRecorderStatus((status) => status.isSaveFailing);
  const signalProblem = findSignalProblem(useCurrentPosition(), useNow(useIsFocused()));
  return access ? diagnoseLocation({ access, interruption, signalProblem, isForegroundOnly, isSaveFailing }) : null;
}
