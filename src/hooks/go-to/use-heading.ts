import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState } from "react";

import { logError } from "@/utils/log-error";

import { useRuntime } from "../use-runtime";

/** Whole degrees clockwise from true north while the screen is focused. Null on a phone without a compass. */
export function useHeading(): number | null {
  const { locationProvider } = useRuntime();
  const isFocused = useIsFocused();
  const [headingDeg, setHeadingDeg] = useState<number | null>(null);

  useEffect(() => {
    if (!isFocused) return;
    const subscription = locationProvider
      .watchHeading((nextHeadingDeg) => setHeadingDeg(Math.round(nextHeadingDeg)))
      .catch((error: unknown) => logError("Compass subscription", error));
    return () => void subscription.then((unsubscribe) => unsubscribe?.());
  }, [locationProvider, isFocused]);

  return headingDeg;
}
