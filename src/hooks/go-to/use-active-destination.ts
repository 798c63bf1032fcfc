import { useAtom } from "jotai";
import { useEffect } from "react";

import { goToAtom } from "@/atoms/go-to-atom";
import type { Destination } from "@/services/go-to/destination";

import { useSettings } from "../use-settings";
import { useDestination } from "./use-destination";

/** Where the user is going. Guidance ends when the record is deleted or another expedition becomes active. */
export function useActiveDestination(): Destination | null {
  const [reference, setReference] = useAtom(goToAtom);
  const { activeExpeditionId } = useSettings();
  const destination = useDestination(reference);
  const hasEnded = destination !== undefined && destination?.expeditionId !== activeExpeditionId;

  useEffect(() => {
    if (hasEnded) setReference(null);
  }, [hasEnded, setReference]);

  return hasEnded ? null : (destination ?? null);
}
