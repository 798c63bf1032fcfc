import { useSetAtom } from "jotai";

import { exportSelectionAtom } from "@/atoms/export-selection-atom";
import type { Trail } from "@/data/entities/trail";
import { EMPTY_SELECTION } from "@/data/record-selection";

import { useOpenTab } from "../use-open-tab";
import { useSettings, useUpdateSettings } from "../use-settings";

/** Returns a function that opens the Export tab with only this trail selected. */
export function useExportTrail({ id, expeditionId }: Trail): () => void {
  const setExportSelection = useSetAtom(exportSelectionAtom);
  const openTab = useOpenTab();
  const { activeExpeditionId } = useSettings();
  const updateSettings = useUpdateSettings();
  return () => {
    // A Detail stays open in its tab when another expedition becomes active.
    if (activeExpeditionId !== expeditionId) updateSettings({ activeExpeditionId: expeditionId });
    setExportSelection({ expeditionId, selection: { ...EMPTY_SELECTION, trail: [id] } });
    openTab("export");
  };
}
