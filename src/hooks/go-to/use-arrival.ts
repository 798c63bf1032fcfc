import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo } from "react-native";

import type { Destination } from "@/services/go-to/destination";
import { watchArrival } from "@/services/go-to/watch-arrival";

import { playHaptic } from "../haptics";
import { useRuntime } from "../use-runtime";
import { useSnackbar } from "../use-snackbar";

/** Whether the user is at `destination`. Each arrival is signalled once, also while another screen is focused. */
export function useArrival(destination: Destination): boolean {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const isFocused = useIsFocused();
  const showSnackbar = useSnackbar();
  const [hasArrived, setHasArrived] = useState(false);

  const handleChange = useEffectEvent((isAtDestination: boolean) => {
    setHasArrived(isAtDestination);
    if (!isAtDestination) return;
    playHaptic("success");
    const text = t("goTo.arrivedAt", { name: destination.name });
    if (isFocused) AccessibilityInfo.announceForAccessibility(text);
    else showSnackbar({ text });
  });
  useEffect(() => watchArrival(runtime, destination, (value) => handleChange(value)), [runtime, destination]);

  return hasArrived;
}
