import { useEffect, useState } from "react";
import { AccessibilityInfo } from "react-native";

import type { LocationFix } from "@/data/services/location-provider";
import { i18n } from "@/i18n";
import type { Destination } from "@/services/go-to/destination";
import { detectArrival } from "@/services/go-to/guidance";

import { playHaptic } from "../haptics";

/** Whether the user is at `destination`. Each arrival is signalled once, by touch and to screen readers. */
export function useArrival(destination: Destination, fix: LocationFix | null): boolean {
  const [reachedDestination, setReachedDestination] = useState<Destination | null>(null);
  const hadArrived = reachedDestination === destination;
  const hasArrived = fix ? detectArrival(destination, fix, hadArrived) : hadArrived;
  if (hasArrived !== hadArrived) setReachedDestination(hasArrived ? destination : null);

  useEffect(() => {
    if (!hasArrived) return;
    playHaptic("success");
    AccessibilityInfo.announceForAccessibility(i18n.t("goTo.arrived"));
  }, [hasArrived]);

  return hasArrived;
}
