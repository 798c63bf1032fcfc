import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/layout";
import type { Expedition } from "@/data/entities/expedition";
import { EMPTY_FILTER, type RecordFilter, type RecordSortOrder } from "@/data/record-list";
import type { RecordType } from "@/data/record-selection";
import { useExpeditionOverview } from "@/hooks/expedition/use-expedition-overview";
import { useListOrigin } from "@/hooks/records/use-list-origin";
import { useRecordPages } from "@/hooks/records/use-record-pages";
import { useRecordSelection } from "@/hooks/records/use-record-selection";
import { useOpenRecord } from "@/hooks/use-open-record";

import { Button } from "../control/button";
import { SegmentedControl } from "../control/segmented-control";
import { Screen } from "../layout/screen";
import { FilterChips } from "./filter-chips";
import { NoRecordsState } from "./no-records-state";
import { RecordPages } from "./record-pages";
import { SearchField } from "./search-field";
import { SelectionBar } from "./selection-bar";
import { SortButton } from "./sort-button";

const RECORD_TYPES = ["log", "zone", "trail"] as const;

interface Props {
  expedition: Expedition;
}

export function RecordsBrowser({ expedition }: Props) {
  const { t } = useTranslation();
  const openRecord = useOpenRecord();
  const userPosition = useListOrigin();
  const { data: overview } = useExpeditionOverview(expedition.id);
  const selection = useRecordSelection(expedition.id);
  const [recordType, setRecordType] = useState<RecordType>("log");
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const [sortOrder, setSortOrder] = useState<RecordSortOrder>("time");
  const sortOrigin = sortOrder === "distance" ? userPosition : null;
  const query = useRecordPages({ expeditionId: expedition.id, recordType, filter, sortOrigin });

  const isSelecting = selection.selectedIds !== null;
  const getRecordCount = (type: RecordType) => overview?.[`${type}Count`] ?? 0;
  const updateFilter = (changes: Partial<RecordFilter>) => setFilter({ ...filter, ...changes });
  const toggleRecord = (id: string) => selection.toggleRecords(recordType, [id]);

  return (
    <Screen
      title={isSelecting ? t("records.selection.count", { count: selection.selectedCount }) : t("common.tabs.records")}
      subtitle={expedition.name}
      actions={
        <Button
          variant="text"
          label={t(isSelecting ? "common.cancel" : "records.selection.start")}
          onPress={isSelecting ? selection.endSelection : selection.startSelection}
        />
      }
    >
      <View style={styles.controls}>
        <SegmentedControl
          label={t("records.recordType")}
          options={RECORD_TYPES.map((type) => ({
            value: type,
            label: `${t(`records.types.${type}`)} ${getRecordCount(type)}`,
          }))}
          value={recordType}
          onChange={setRecordType}
        />
        <View style={styles.searchRow}>
          <SearchField
            value={filter.searchText}
            placeholder={t(`records.search.${recordType}`)}
            onChange={(searchText) => updateFilter({ searchText })}
          />
          <SortButton sortOrder={sortOrder} hasPosition={userPosition !== null} onChange={setSortOrder} />
        </View>
      </View>
      <FilterChips recordType={recordType} filter={filter} onChange={updateFilter} />
      <RecordPages
        query={query}
        recordType={recordType}
        scrollKey={JSON.stringify([recordType, filter, sortOrder])}
        userPosition={userPosition}
        selectedIds={selection.selectedIds?.[recordType] ?? null}
        onPress={isSelecting ? toggleRecord : (id) => openRecord(recordType, id)}
        onLongPress={toggleRecord}
        emptyState={
          <NoRecordsState
            recordType={recordType}
            isFiltered={getRecordCount(recordType) > 0}
            onClearFilter={() => setFilter(EMPTY_FILTER)}
          />
        }
      />
      <SelectionBar
        selection={selection}
        recordType={recordType}
        matchingIds={query.data?.pages[0]?.matches.ids ?? []}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.sm, paddingHorizontal: SPACING.md },
  searchRow: { flexDirection: "row", gap: SPACING.sm },
});
