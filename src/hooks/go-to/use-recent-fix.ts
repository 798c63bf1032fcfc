import { useIsFocused } from "@react-navigation/native";

import type { LocationFix } from "@/data/services/location-provider";
import { isRecentFix } from "@/services/recording/location-problem";

import { useCurrentPosition } from "../location/use-current-position";
import { useNow } from "../location/use-now";

/** Null once the latest fix is old, because a direction from where the user once stood would mislead. */
export function useRecentFix(): LocationFix | null {
  const fix = useCurrentPosition();
  return isRecentFix(fix, useNow(useIsFocused())) ? fix : null;
}
