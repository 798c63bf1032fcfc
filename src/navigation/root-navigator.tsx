import { DefaultTheme, NavigationContainer, type Theme } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useTheme, type MD3Theme } from "react-native-paper";

import { ExpeditionFormScreen } from "@/screens/expedition-form-screen";
import { LogFormScreen } from "@/screens/log-form-screen";
import { ZoneFormScreen } from "@/screens/zone-form-screen";

import type { RootStackParamList } from "./param-lists";
import { NAVIGATOR_PROPS } from "./stack-options";
import { TabNavigator } from "./tab-navigator";

const Stack = createNativeStackNavigator<RootStackParamList>();

function toNavigationTheme({ dark, colors }: MD3Theme): Theme {
  return {
    ...DefaultTheme,
    dark,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.onSurface,
      border: colors.outlineVariant,
      notification: colors.tertiary,
    },
  };
}

export function RootNavigator() {
  return (
    <NavigationContainer theme={toNavigationTheme(useTheme())} documentTitle={{ enabled: false }}>
      <Stack.Navigator {...NAVIGATOR_PROPS}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {/* Not native modals: on iOS those would cover the snackbar and the confirmation dialog. */}
        <Stack.Group screenOptions={{ animation: "slide_from_bottom", gestureEnabled: false }}>
          <Stack.Screen name="ExpeditionForm" component={ExpeditionFormScreen} />
          <Stack.Screen name="LogForm" component={LogFormScreen} />
          <Stack.Screen name="ZoneForm" component={ZoneFormScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
