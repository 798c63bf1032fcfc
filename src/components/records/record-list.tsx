import { useTranslation } from "react-i18next";

import { RECORD_TYPE_ICONS } from "@/constants/record-styles";
import { EMPTY_FILTER } from "@/data/record-list";
import type { RecordType } from "@/data/record-selection";
import { useRecordPages } from "@/hooks/records/use-record-pages";

import { EmptyState } from "../status/empty-state";
import { RecordPages } from "./record-pages";

interface Props {
  expeditionId: string;
  recordType: RecordType;
  selectedIds: ReadonlySet<string>;
  onToggle: (id: string) => void;
}

/** A checklist of all of an expedition's records of one type. It fills its parent and scrolls by itself. */
export function RecordList({ expeditionId, recordType, selectedIds, onToggle }: Props) {
  const { t } = useTranslation();
  const query = useRecordPages({ expeditionId, recordType, filter: EMPTY_FILTER, sortOrigin: null });
  return (
    <RecordPages
      query={query}
      recordType={recordType}
      scrollKey={recordType}
      userPosition={null}
      selectedIds={selectedIds}
      onPress={onToggle}
      emptyState={
        <EmptyState
          icon={RECORD_TYPE_ICONS[recordType]}
          title={t("records.empty.title")}
          message={t(`records.empty.${recordType}`)}
        />
      }
    />
  );
}
