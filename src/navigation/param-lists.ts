import type { NavigatorScreenParams } from "@react-navigation/native";

import type { Position } from "@/data/geo";

/** In both the Map and the Records stack, so that Back returns to where the record was opened. */
export type RecordDetailParamList = {
  LogDetail: { recordId: string };
  ZoneDetail: { recordId: string };
  TrailDetail: { recordId: string };
};

export type ExpeditionsStackParamList = {
  Expeditions: undefined;
  ArchivedExpeditions: undefined;
  ExpeditionSummary: { expeditionId: string };
  Import: undefined;
  Settings: undefined;
  OfflineMaps: undefined;
};

export type MapStackParamList = RecordDetailParamList & { Map: undefined };

export type RecordsStackParamList = RecordDetailParamList & { Records: undefined };

export type TabParamList = {
  ExpeditionsTab: NavigatorScreenParams<ExpeditionsStackParamList>;
  MapTab: NavigatorScreenParams<MapStackParamList>;
  RecordsTab: NavigatorScreenParams<RecordsStackParamList>;
  ExportTab: undefined;
};

/** `recordId` names a stored record or a draft. For a new record, the caller creates the ID. */
type RecordFormParams = { expeditionId: string; recordId: string };

/** Forms cover the tabs. */
export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList>;
  ExpeditionForm: { expeditionId: string | null };
  /** `position` is the point of a long press; without it, a new log follows the GPS. */
  LogForm: RecordFormParams & { position?: Position };
  /** Starts in draw mode when the zone has no finished shape yet. */
  ZoneForm: RecordFormParams;
};

type AllScreensParamList = RootStackParamList & ExpeditionsStackParamList & MapStackParamList & RecordsStackParamList;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads its route types from this namespace
  namespace ReactNavigation {
    interface RootParamList extends AllScreensParamList {}
  }
}
