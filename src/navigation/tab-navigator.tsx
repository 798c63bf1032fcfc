import { createBottomTabNavigator, type BottomTabNavigationOptions } from "@react-navigation/bottom-tabs";
import { useTranslation } from "react-i18next";

import { Icon } from "@/components/display/icon";
import type { IconName } from "@/constants/record-styles";
import { useDraftRecovery } from "@/hooks/draft/use-draft-recovery";
import { useRecordingLifecycle } from "@/hooks/trail/use-recording-lifecycle";
import { useUnfinishedWorkCleanup } from "@/hooks/use-unfinished-work-cleanup";
import { ExportScreen } from "@/screens/export-screen";

import type { TabParamList } from "./param-lists";
import { NAVIGATOR_PROPS } from "./stack-options";
import { TabBar } from "./tab-bar";
import { ExpeditionsStack, MapStack, RecordsStack } from "./tab-stacks";

const Tabs = createBottomTabNavigator<TabParamList>();

function createTabOptions(title: string, focusedIcon: IconName, icon: IconName): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ focused, color, size }) => <Icon name={focused ? focusedIcon : icon} colour={color} size={size} />,
  };
}

/** A component of its own, so that the state of these hooks does not re-render the navigator. */
function StartUpTasks() {
  useUnfinishedWorkCleanup();
  useRecordingLifecycle();
  useDraftRecovery();
  return null;
}

export function TabNavigator() {
  const { t } = useTranslation();
  return (
    <>
      <Tabs.Navigator {...NAVIGATOR_PROPS} tabBar={(props) => <TabBar {...props} />}>
        <Tabs.Screen
          name="ExpeditionsTab"
          component={ExpeditionsStack}
          options={createTabOptions(t("common.tabs.expeditions"), "compass", "compass-outline")}
        />
        <Tabs.Screen
          name="MapTab"
          component={MapStack}
          options={createTabOptions(t("common.tabs.map"), "map", "map-outline")}
        />
        <Tabs.Screen
          name="RecordsTab"
          component={RecordsStack}
          options={createTabOptions(t("common.tabs.records"), "text-box", "text-box-outline")}
        />
        <Tabs.Screen
          name="ExportTab"
          component={ExportScreen}
          options={createTabOptions(t("common.tabs.export"), "share-variant", "share-variant-outline")}
        />
      </Tabs.Navigator>
      <StartUpTasks />
    </>
  );
}
