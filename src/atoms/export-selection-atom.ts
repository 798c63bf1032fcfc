import { atom } from "jotai";

import type { RecordSelection } from "@/data/record-selection";

export interface ExportSelection {
  expeditionId: string;
  selection: RecordSelection;
}

/** The scope of the Export tab. Null, or a selection from another expedition, means the whole expedition. */
export const exportSelectionAtom = atom<ExportSelection | null>(null);
