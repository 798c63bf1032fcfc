import type { RecordRow } from "@/data/record-list";
import type { RecordMatches } from "@/services/records/search-records";

export type RecordListItem =
  | {
      type: "header";
      key: string;
      /** Null above a list that is sorted by distance. */
      localDay: string | null;
      recordCount: number;
    }
  | { type: "row"; key: string; row: RecordRow; isFirst: boolean; isLast: boolean };

/** Puts a header before each day's rows, or one before all rows when `matches` is not grouped by day. */
export function groupRecordRows(rows: readonly RecordRow[], { ids, countsByDay }: RecordMatches): RecordListItem[] {
  const isSameGroup = (row: RecordRow, neighbour: RecordRow | undefined) =>
    neighbour !== undefined && (countsByDay === null || neighbour.localDay === row.localDay);

  return rows.flatMap((row, index): RecordListItem[] => {
    const isFirst = !isSameGroup(row, rows[index - 1]);
    const rowItem = { type: "row", key: row.id, row, isFirst, isLast: !isSameGroup(row, rows[index + 1]) } as const;
    if (!isFirst) return [rowItem];
    const group = countsByDay
      ? { localDay: row.localDay, recordCount: countsByDay.get(row.localDay) ?? 0 }
      : { localDay: null, recordCount: ids.length };
    return [{ type: "header", key: `header-${row.id}`, ...group }, rowItem];
  });
}
