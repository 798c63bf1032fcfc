import { useIsFocused } from "@react-navigation/native";
import { useAtom } from "jotai";
import { useEffect } from "react";

import { onlineMapStatusAtom } from "@/atoms/map-atoms";

export const MAP_LOAD_TIMEOUT_MS = 10_000;

/**
 * Google's map reports neither a refused key nor a failed first start, so a map that has been on screen for
 * `MAP_LOAD_TIMEOUT_MS` without loading counts as failed. Returns the handler for its load event.
 */
export function useMapLoadTimeout(isOnlineMapShown: boolean): () => void {
  const [status, setStatus] = useAtom(onlineMapStatusAtom);
  const isWaiting = useIsFocused() && isOnlineMapShown && status === "pending";

  useEffect(() => {
    if (!isWaiting) return;
    const timer = setTimeout(() => setStatus("timedOut"), MAP_LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isWaiting, setStatus]);

  return () => setStatus("loaded");
}
