import { useSetAtom } from "jotai";
import { useCallback, useState } from "react";

import { exportSelectionAtom } from "@/atoms/export-selection-atom";
import type { RecordType } from "@/data/record-selection";

import { useBackButton } from "../use-back-button";
import { useOpenTab } from "../use-open-tab";

type SelectedIds = Record<RecordType, ReadonlySet<string>>;

const NO_SELECTED_IDS: SelectedIds = { log: new Set(), zone: new Set(), trail: new Set() };

/** The selection mode of the Records tab. The selection spans logs, zones and trails, and survives filter changes. */
export function useRecordSelection(expeditionId: string) {
  const openTab = useOpenTab();
  const setExportSelection = useSetAtom(exportSelectionAtom);
  /** Null outside selection mode. */
  const [selectedIds, setSelectedIds] = useState<SelectedIds | null>(null);
  const endSelection = useCallback(() => setSelectedIds(null), []);
  useBackButton(selectedIds !== null, endSelection);

  /** Selects all of `ids`, or deselects them when all are selected already. Starts selection mode if needed. */
  const toggleRecords = useCallback((recordType: RecordType, ids: readonly string[]) => {
    setSelectedIds((previousIds) => {
      const nextIds = new Set(previousIds?.[recordType]);
      const areAllSelected = ids.every((id) => nextIds.has(id));
      for (const id of ids) {
        if (areAllSelected) nextIds.delete(id);
        else nextIds.add(id);
      }
      return { ...(previousIds ?? NO_SELECTED_IDS), [recordType]: nextIds };
    });
  }, []);

  const { log, zone, trail } = selectedIds ?? NO_SELECTED_IDS;

  function exportSelection() {
    setExportSelection({ expeditionId, selection: { log: [...log], zone: [...zone], trail: [...trail] } });
    endSelection();
    openTab("export");
  }

  return {
    selectedIds,
    selectedCount: log.size + zone.size + trail.size,
    startSelection: () => setSelectedIds(NO_SELECTED_IDS),
    endSelection,
    toggleRecords,
    exportSelection,
  };
}

export type RecordSelectionState = ReturnType<typeof useRecordSelection>;
