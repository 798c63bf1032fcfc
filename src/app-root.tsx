import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_400Regular_Italic } from "@expo-google-fonts/inter/400Regular_Italic";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { QueryClientProvider } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { Provider as JotaiProvider } from "jotai";
import { useEffect, useState } from "react";
import { I18nextProvider } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { ConfirmationHost } from "@/components/dialog/confirmation-host";
import { ThemeProvider } from "@/components/layout/theme-provider";
import { ErrorBoundary } from "@/components/status/error-boundary";
import { SnackbarHost } from "@/components/status/snackbar-host";
import type { AppServices } from "@/data/services/app-services";
import { createQueryClient } from "@/hooks/create-query-client";
import { useAppStart } from "@/hooks/use-app-start";
import { RuntimeContext } from "@/hooks/use-runtime";
import { useSettings } from "@/hooks/use-settings";
import { i18n } from "@/i18n";
import { RootNavigator } from "@/navigation/root-navigator";
import { DatabaseErrorScreen } from "@/screens/database-error-screen";

const FONTS = { Inter_400Regular, Inter_400Regular_Italic, Inter_600SemiBold, ...MaterialCommunityIcons.font };

interface Props {
  services: AppServices;
}

function StartedApp() {
  return (
    <ThemeProvider preference={useSettings().theme}>
      <ErrorBoundary>
        <RootNavigator />
        <ConfirmationHost />
        <SnackbarHost />
      </ErrorBoundary>
    </ThemeProvider>
  );
}

function StartGate({ services }: Props) {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const { runtime, hasFailed, isNewerVersion, retry } = useAppStart(services);
  const isReady = (areFontsLoaded || fontError !== null) && (runtime !== undefined || hasFailed);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  if (!runtime) {
    return (
      <ThemeProvider preference="system">
        <DatabaseErrorScreen services={services} isNewerVersion={isNewerVersion} onRetry={retry} />
      </ThemeProvider>
    );
  }
  return (
    <RuntimeContext value={runtime}>
      <StartedApp />
    </RuntimeContext>
  );
}

export function AppRoot({ services }: Props) {
  const [queryClient] = useState(createQueryClient);
  useEffect(() => () => queryClient.clear(), [queryClient]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            <QueryClientProvider client={queryClient}>
              <JotaiProvider>
                <StartGate services={services} />
              </JotaiProvider>
            </QueryClientProvider>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
