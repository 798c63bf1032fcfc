import { createNativeStackNavigator } from "@react-navigation/native-stack";

import { useSettings } from "@/hooks/use-settings";
import { ArchivedExpeditionsScreen } from "@/screens/archived-expeditions-screen";
import { ExpeditionSummaryScreen } from "@/screens/expedition-summary-screen";
import { ExpeditionsScreen } from "@/screens/expeditions-screen";
import { ImportScreen } from "@/screens/import-screen";
import { LogDetailScreen } from "@/screens/log-detail-screen";
import { MapScreen } from "@/screens/map-screen";
import { OfflineMapsScreen } from "@/screens/offline-maps-screen";
import { RecordsScreen } from "@/screens/records-screen";
import { SettingsScreen } from "@/screens/settings-screen";
import { TrailDetailScreen } from "@/screens/trail-detail-screen";
import { ZoneDetailScreen } from "@/screens/zone-detail-screen";

import type { ExpeditionsStackParamList, MapStackParamList, RecordsStackParamList } from "./param-lists";
import { NAVIGATOR_PROPS } from "./stack-options";

const Stack = createNativeStackNavigator<ExpeditionsStackParamList & MapStackParamList & RecordsStackParamList>();

/** A Detail closes when another expedition becomes active. */
function useRecordDetailScreens() {
  const { activeExpeditionId } = useSettings();
  return (
    <Stack.Group navigationKey={activeExpeditionId ?? "none"}>
      <Stack.Screen name="LogDetail" component={LogDetailScreen} />
      <Stack.Screen name="ZoneDetail" component={ZoneDetailScreen} />
      <Stack.Screen name="TrailDetail" component={TrailDetailScreen} />
    </Stack.Group>
  );
}

export function ExpeditionsStack() {
  return (
    <Stack.Navigator {...NAVIGATOR_PROPS}>
      <Stack.Screen name="Expeditions" component={ExpeditionsScreen} />
      <Stack.Screen name="ArchivedExpeditions" component={ArchivedExpeditionsScreen} />
      <Stack.Screen name="ExpeditionSummary" component={ExpeditionSummaryScreen} />
      <Stack.Screen name="Import" component={ImportScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="OfflineMaps" component={OfflineMapsScreen} />
    </Stack.Navigator>
  );
}

export function MapStack() {
  const recordDetailScreens = useRecordDetailScreens();
  return (
    <Stack.Navigator {...NAVIGATOR_PROPS}>
      <Stack.Screen name="Map" component={MapScreen} />
      {recordDetailScreens}
    </Stack.Navigator>
  );
}

export function RecordsStack() {
  const recordDetailScreens = useRecordDetailScreens();
  return (
    <Stack.Navigator {...NAVIGATOR_PROPS}>
      <Stack.Screen name="Records" component={RecordsScreen} />
      {recordDetailScreens}
    </Stack.Navigator>
  );
}
