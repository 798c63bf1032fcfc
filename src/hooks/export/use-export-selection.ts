import { useAtom } from "jotai";
import { useState } from "react";

import { exportSelectionAtom } from "@/atoms/export-selection-atom";
import { EMPTY_SELECTION, type RecordSelection, type RecordType } from "@/data/record-selection";

export interface ExportSelectionControl {
  /** Null for the whole expedition. */
  selection: RecordSelection | null;
  /** Returning from the whole expedition restores the previous selection. */
  setIsSelection: (isSelection: boolean) => void;
  setSelectedIds: (recordType: RecordType, ids: readonly string[]) => void;
}

export function useExportSelection(expeditionId: string): ExportSelectionControl {
  const [storedSelection, setStoredSelection] = useAtom(exportSelectionAtom);
  const [previousSelection, setPreviousSelection] = useState(EMPTY_SELECTION);
  const selection = storedSelection?.expeditionId === expeditionId ? storedSelection.selection : null;
  const latestSelection = selection ?? previousSelection;

  return {
    selection,
    setIsSelection: (isSelection) => {
      setPreviousSelection(latestSelection);
      setStoredSelection(isSelection ? { expeditionId, selection: latestSelection } : null);
    },
    setSelectedIds: (recordType, ids) =>
      setStoredSelection({ expeditionId, selection: { ...latestSelection, [recordType]: ids } }),
  };
}
