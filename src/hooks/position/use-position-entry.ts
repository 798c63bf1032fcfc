import { useState } from "react";

import type { CoordinateFormat } from "@/data/entities/settings";
import type { Position } from "@/data/geo";
import { createEntry, editEntry, readEntry, type EntryField } from "@/utils/coordinates/position-entry";

import { useSettings } from "../use-settings";

/** The state of typed position entry. It starts from `position` and ignores later changes, such as a new GPS fix. */
export function usePositionEntry(position: Position | null) {
  const { coordinateFormat } = useSettings();
  const [initialPosition] = useState(position);
  const [entry, setEntry] = useState(() => createEntry(position, coordinateFormat));
  const [areProblemsVisible, setAreProblemsVisible] = useState(false);
  const reading = readEntry(entry);

  function changeFormat(format: CoordinateFormat) {
    if (format === entry.format) return;
    // Unreadable text stays, so that switching back loses nothing.
    setEntry(reading.position ? createEntry(reading.position, format) : { ...entry, format, source: null });
    setAreProblemsVisible(false);
  }

  return {
    format: entry.format,
    position: reading.position,
    isUnchanged: reading.position?.lat === initialPosition?.lat && reading.position?.lon === initialPosition?.lon,
    changeFormat,
    showProblems: () => setAreProblemsVisible(true),
    getFieldProps: (field: EntryField) => ({
      value: entry.texts[field],
      errorMessage: areProblemsVisible ? reading.problems[field] : undefined,
      onChangeText: (text: string) => setEntry((current) => editEntry(current, field, text)),
    }),
  };
}
