import { useIsFocused } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";

import { updateLiveLine, type LiveLine } from "@/services/recording/live-line";
import { createSerialQueue } from "@/utils/create-serial-queue";
import { logError } from "@/utils/log-error";

import { useObservableValue } from "../use-observable-value";
import { useRuntime } from "../use-runtime";

export type LiveSegment = Pick<LiveLine, "trailId" | "expeditionId" | "coordinates">;

/** The open segment, bounded in size. It follows new points only while the screen is visible. */
export function useLiveSegment(): LiveSegment | null {
  const { database, recorder, locationMonitor } = useRuntime();
  const isFocused = useIsFocused();
  const isForeground = useObservableValue(locationMonitor.isForeground);
  const [line, setLine] = useState<LiveLine | null>(null);
  const lineRef = useRef(line);
  const [runSerially] = useState(createSerialQueue);

  useEffect(() => {
    if (!isFocused || !isForeground) return;
    function updateLine() {
      runSerially(async () => {
        lineRef.current = await updateLiveLine(database, recorder.status.get(), lineRef.current);
        setLine(lineRef.current);
      }).catch((error: unknown) => logError("Update of the live segment", error));
    }
    updateLine();
    return recorder.status.subscribe(updateLine);
  }, [isFocused, isForeground, database, recorder, runSerially]);

  return line;
}
