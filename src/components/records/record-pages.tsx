import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useEffect, useMemo, useRef, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { SPACING } from "@/constants/layout";
import type { Position } from "@/data/geo";
import type { RecordType } from "@/data/record-selection";
import type { RecordPagesQuery } from "@/hooks/records/use-record-pages";
import { useSettings } from "@/hooks/use-settings";
import { useToday } from "@/hooks/use-today";
import { formatRelativeDay, formatTime } from "@/utils/format/dates";

import { Text } from "../display/text";
import { QueryContent } from "../status/query-content";
import { groupRecordRows, type RecordListItem } from "./group-record-rows";
import { RecordListRow } from "./record-list-row";

interface Props {
  query: RecordPagesQuery;
  recordType: RecordType;
  /** A change scrolls back to the top. */
  scrollKey?: string;
  userPosition: Position | null;
  /** Null outside selection mode. */
  selectedIds: ReadonlySet<string> | null;
  onPress: (id: string) => void;
  onLongPress?: (id: string) => void;
  emptyState: ReactNode;
}

/** The virtualised list of a search's records. It loads further pages as it scrolls. */
export function RecordPages({
  query,
  recordType,
  scrollKey,
  userPosition,
  selectedIds,
  onPress,
  onLongPress,
  emptyState,
}: Props) {
  const { t } = useTranslation();
  const { units } = useSettings();
  const today = useToday();
  const pages = query.data?.pages;
  const matches = pages?.[0]?.matches;
  const items = useMemo(
    () =>
      pages && matches
        ? groupRecordRows(
            pages.flatMap(({ rows }) => rows),
            matches,
          )
        : [],
    [pages, matches],
  );

  const listRef = useRef<FlashListRef<RecordListItem>>(null);
  useEffect(() => listRef.current?.scrollToTop(), [scrollKey]);

  function renderItem({ item }: { item: RecordListItem }) {
    if (item.type === "header") {
      const title = item.localDay === null ? t("records.sort.distance") : formatRelativeDay(item.localDay, today);
      return (
        <Text variant="labelSmall" tone="muted" role="heading" style={styles.header}>
          {title} · {t(`common.${recordType}Count`, { count: item.recordCount })}
        </Text>
      );
    }
    const { row, isFirst, isLast } = item;
    const needsDay = matches?.countsByDay === null && row.localDay !== today;
    return (
      <RecordListRow
        row={row}
        timeText={needsDay ? formatRelativeDay(row.localDay, today) : formatTime(row.instant, row.utcOffsetMin)}
        units={units}
        userPosition={userPosition}
        isFirst={isFirst}
        isLast={isLast}
        isSelected={selectedIds?.has(row.id)}
        onPress={onPress}
        onLongPress={onLongPress}
      />
    );
  }

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  return (
    <QueryContent query={query}>
      {() =>
        items.length === 0 ? (
          emptyState
        ) : (
          <FlashList
            ref={listRef}
            data={items}
            renderItem={renderItem}
            keyExtractor={({ key }) => key}
            getItemType={({ type }) => type}
            onEndReached={loadNextPage}
            onEndReachedThreshold={2}
            // Otherwise a new record would be inserted above the visible rows, out of sight.
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          />
        )
      }
    </QueryContent>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, paddingBottom: SPACING.sm },
  content: { paddingBottom: SPACING.lg },
});
