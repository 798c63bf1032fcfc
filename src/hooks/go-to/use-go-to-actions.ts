import { useSetAtom } from "jotai";

import { goToAtom } from "@/atoms/go-to-atom";
import type { DestinationReference } from "@/services/go-to/destination";

import { playHaptic } from "../haptics";
import { useOpenTab } from "../use-open-tab";

export function useGoToActions() {
  const setReference = useSetAtom(goToAtom);
  const openTab = useOpenTab();
  return {
    startGuidance: (reference: DestinationReference) => {
      playHaptic("selection");
      setReference(reference);
      openTab("map");
    },
    stopGuidance: () => setReference(null),
  };
}
