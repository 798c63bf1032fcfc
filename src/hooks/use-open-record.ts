import { useNavigation } from "@react-navigation/native";

import type { RecordType } from "@/data/record-selection";

const DETAIL_ROUTES = { log: "LogDetail", zone: "ZoneDetail", trail: "TrailDetail" } as const;

/** Returns a function that opens a record's Detail in the current tab. */
export function useOpenRecord(): (recordType: RecordType, recordId: string) => void {
  const navigation = useNavigation();
  return (recordType, recordId) => navigation.navigate(DETAIL_ROUTES[recordType], { recordId });
}
